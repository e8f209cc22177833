import { deleteReview, getPlaceReviews, saveReview } from '@hereabouts/core/wire/reviews';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import PlaceReviews from '../../components/reviews/PlaceReviews';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { signedIn } from '../../testing/people';
import { aReview } from '../../testing/posts';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import ReviewEditorScreen from '../ReviewEditorScreen';

const MINE = aReview('Good coffee', { userId: 'me', handle: 'river_fox' });

async function openEditor(mine) {
  await signedIn();
  fakeServer.on(getPlaceReviews, { reviews: [], hasMore: false, mine });
  return renderScreen(ReviewEditorScreen, { placeId: 'cafe' });
}

test('a review needs stars, keeps its text when saving fails, and closes once it is saved', async () => {
  const { currentRoute } = await openEditor(null);
  fireEvent.changeText(await screen.findByLabelText(/^Your review/), 'Good coffee');
  await press('Save review');
  expect(screen.getByText('Choose 1 to 5 stars')).toBeOnTheScreen();

  await press('4 stars', 'radio');
  await press('Save review');
  await screen.findByText(/^The server can't be reached/);
  fakeServer.on(saveReview, MINE);
  await press('Retry');
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
  expect(fakeServer.requestsTo(saveReview)).toMatchObject([
    { body: { placeId: 'cafe', stars: 4, text: 'Good coffee' } },
  ]);
});

test('leaving with changes asks first, and a review can be deleted', async () => {
  const { currentRoute } = await openEditor(MINE);
  fireEvent.changeText(await screen.findByDisplayValue('Good coffee'), 'Good tea');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Good tea')).toBeOnTheScreen();

  fakeServer.on(deleteReview);
  await press('Delete review');
  await press('Delete');
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
  expect(fakeServer.requestsTo(deleteReview)[0].params.id).toBe(MINE.id);
});

test("a place lists the user's review first and once, and pages on when its last review has been deleted", async () => {
  await signedIn();
  const page = (reviews, hasMore) => ({ reviews, hasMore, mine: MINE });
  fakeServer.on(getPlaceReviews, page([aReview('Newer'), MINE, aReview('Doomed')], true));
  await renderScreen(() => <PlaceReviews placeId="cafe" />);
  await screen.findByText('Doomed');

  fakeServer.on(getPlaceReviews, ({ query }) =>
    query.before ? refusal(404, 'not_found') : page([aReview('Newer'), MINE, aReview('Older')], false),
  );
  await press('More reviews');
  await screen.findByText('Older');
  const texts = screen.getAllByText(/^(Good coffee|Newer|Doomed|Older)$/).map(({ props }) => props.children);
  expect(texts).toEqual(['Good coffee', 'Newer', 'Older']);
});
