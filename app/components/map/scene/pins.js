import { fromScreen } from './camera';
import { isBusy } from './sizes';

// A pin is one picture at one position. Its `look` holds all that the picture depends on, and so is its cache key.
// `places` or `room` is what a tap on it leads to, and `shape` is the room that it takes on the screen.
const LAYERS = { dot: 1, label: 2, room: 3, disc: 10, me: 100 };

export const shortCount = (count) => (count > 999 ? `${Math.floor(count / 1000)}k` : String(count));
const at = ({ lat, lon }) => ({ lat, lon });

export function groupPin({ spots, size }, shape, camera) {
  const places = spots.map(({ place }) => place);
  const [first] = places;
  const shared = { places, shape, layer: LAYERS.disc + size };
  if (places.length > 1) {
    const look = { kind: 'cluster', size, count: shortCount(places.length) };
    return { ...shared, key: `cluster:${first.id}`, ...fromScreen(camera, shape), look };
  }
  const busy = isBusy(first.trendScore) || spots[0].chosen;
  const count = isBusy(first.trendScore) ? shortCount(first.trendScore) : null;
  const kind = busy || first.trendScore > 0 ? 'place' : 'quiet';
  return {
    ...shared,
    key: `place:${first.id}`,
    ...at(first),
    look: { kind, size, category: first.category, busy, count },
  };
}

export const dotPin = (place, shape) => ({
  key: `dot:${place.id}`,
  ...at(place),
  places: [place],
  shape,
  layer: LAYERS.dot,
  look: { kind: 'dot', trending: place.trendScore > 0 },
});

export const labelPin = (owner, text, { side, gap, ...shape }) => ({
  key: `label:${owner.key}`,
  ...at(owner),
  places: owner.places,
  shape,
  layer: LAYERS.label,
  look: { kind: 'label', text, side, gap, quiet: owner.look.kind === 'quiet' },
});

export const roomPin = ({ room }, shape, camera) => ({
  key: `room:${room.id}`,
  ...fromScreen(camera, shape),
  room,
  shape,
  layer: LAYERS.room,
  look: { kind: 'room', count: shortCount(room.memberCount) },
});

export const mePin = (position, shape) => ({
  key: 'me',
  ...at(position),
  shape,
  layer: LAYERS.me,
  look: { kind: 'me' },
});
