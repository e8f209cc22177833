import { getNearby, getTrending } from '@hereabouts/core/wire/places';
import { ApiError, call } from '../../services/api';
import { setDraftPhoto } from '../../services/composing';
import { PHOTO_SOURCES, pickMedia } from '../../services/media';
import { changeDraft } from '../../stores/chatDrafts';
import { showActions, toast } from '../../stores/dialogs';

const PLACES_OFFERED = 6;

async function attachPhoto(cell, source) {
  const photo = await pickMedia({ source });
  if (photo) setDraftPhoto(cell, photo);
}

/** What trends around the room, then what is simply near it. Namesakes could not be told apart, so only one shows. */
async function placesAround(cell) {
  const replies = await Promise.all([getTrending, getNearby].map((route) => call(route, { query: { cell } })));
  const byName = new Map();
  for (const place of replies.flatMap(({ places }) => places))
    if (!byName.has(place.name)) byName.set(place.name, place);
  return [...byName.values()].slice(0, PLACES_OFFERED);
}

async function attachPlace(cell) {
  try {
    const places = await placesAround(cell);
    if (places.length === 0) return toast('There are no places around here to share.');
    const placeId = await showActions({
      title: 'Share a place',
      message: 'Any other can be shared from its own page.',
      actions: places.map(({ id, name, trendScore }) => ({
        label: name,
        icon: trendScore > 0 ? 'flame' : 'location-outline',
        value: id,
      })),
    });
    if (placeId) changeDraft(cell, { placeId });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    toast(error.message);
  }
}

export async function offerAttachments(cell) {
  const choice = await showActions({
    title: 'Add to your message',
    actions: [...PHOTO_SOURCES, { label: 'Share a place', icon: 'location', value: 'place' }],
  });
  if (choice === 'place') await attachPlace(cell);
  else if (choice) await attachPhoto(cell, choice);
}
