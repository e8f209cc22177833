import { HOUR, SECOND } from '@hereabouts/core/time';
import { checkIn, getPlace } from '@hereabouts/core/wire/places';
import { act, screen } from '@testing-library/react-native';
import { sensor } from '../../services/location/sensor';
import { rememberPlaces } from '../../stores/places';
import { usePosition } from '../../stores/position';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { fakeTheClock } from '../../testing/fakeTimers';
import { detailOf, servePlaces } from '../../testing/mapScreens';
import { signedIn } from '../../testing/people';
import { aPlace, metresFrom } from '../../testing/places';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import CheckInScreen from '../CheckInScreen';
import PlaceDetailScreen from '../PlaceDetailScreen';

const cafe = aPlace('Cafe', { trendScore: 13, checkins24h: 5 });
const params = { placeId: cafe.id };
const button = (name) => screen.getByRole('button', { name });

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('Place detail', () => {
  async function openDetail(fields, at = cafe) {
    await signedIn({ at });
    fakeServer.on(getPlace, detailOf(cafe, fields));
    const rendered = await renderScreen(PlaceDetailScreen, params);
    await screen.findByText("Why it's trending");
    return rendered;
  }

  test('it draws from the tapped row before the server answers', async () => {
    await signedIn();
    rememberPlaces([cafe], 0);
    fakeServer.on(getPlace, () => new Promise(() => {}));
    await renderScreen(PlaceDetailScreen, params);
    expect(screen.getByRole('heading', { name: 'Cafe' })).toBeOnTheScreen();
    expect(screen.getByLabelText('5 check-ins in the last 24 hours')).toBeOnTheScreen();
  });

  test('it explains the score, and has no chart until the server gives one', async () => {
    await openDetail({ checkins3h: 2, posts24h: 1 });
    for (const words of ['2 check-ins in the last 3 hours', '+6', '+5', '1 post in the last 24 hours', '+2']) {
      expect(screen.getByText(words)).toBeOnTheScreen();
    }
    expect(screen.queryByLabelText(/by hour/)).toBeNull();
  });

  test('the chart says its peak aloud', async () => {
    await openDetail({ hourlyCheckins: [...Array(22).fill(0), 4, 1] });
    expect(screen.getByLabelText(/by hour. Busiest at \d\d:\d\d, with 4 check-ins/)).toBeOnTheScreen();
  });

  test.each([
    ['Check in', 'CheckIn', params],
    ['Write review', 'ReviewEditor', params],
    ['Post here', 'Compose', params],
    ['Open area chat', 'ChatRoom', { cell: cafe.cell }],
    ['Share to area chat', 'ChatRoom', { cell: cafe.cell, sharePlaceId: cafe.id }],
  ])('%s opens %s', async (action, name, routeParams) => {
    const { currentRoute } = await openDetail();
    await press(action);
    expect(currentRoute()).toMatchObject({ name, params: routeParams });
  });

  test('from afar, sharing goes to the room that the user can send in', async () => {
    const { currentRoute } = await openDetail({}, metresFrom(cafe, 2500));
    await press('Share to area chat');
    expect(currentRoute().params.cell).toBe(usePosition.getState().cell);
  });

  test('after a check-in it says when the next is allowed', async () => {
    await openDetail({ nextCheckInAt: Date.now() + HOUR + 10 * SECOND });
    expect(screen.getByText(/check in again at \d\d:\d\d, in 1 h\./)).toBeOnTheScreen();
  });

  test('without location, Check in is disabled beside a way to turn it on', async () => {
    usePosition.setState({ permission: 'denied' });
    await openDetail({}, null);
    expect(button('Check in')).toBeDisabled();
    expect(button('Turn on location')).toBeEnabled();
  });

  test('a place that is gone says so', async () => {
    await signedIn();
    rememberPlaces([cafe], 0);
    servePlaces([]);
    await renderScreen(PlaceDetailScreen, params);
    expect(await screen.findByText("This place isn't on the map")).toBeOnTheScreen();
  });
});

describe('Check-in', () => {
  const near = { ...metresFrom(cafe, 50), accuracy: 10 };

  async function openCheckIn(current, { user, detail, ...state } = {}) {
    await signedIn(user);
    servePlaces([{ ...cafe, ...detail }]);
    rememberPlaces([cafe], 0);
    usePosition.setState({ permission: 'granted', ...state });
    jest.spyOn(sensor, 'current').mockImplementation(current);
    return renderScreen(CheckInScreen, params);
  }

  test('just past the limit, the refusal does not read 150 m', async () => {
    await openCheckIn(async () => ({ ...near, ...metresFrom(cafe, 150.4) }));
    expect(await screen.findByText(/You are 151 m away/)).toBeOnTheScreen();
  });

  test.each([
    ['a fix with 3,000 m accuracy', { ...near, accuracy: 3000 }, {}],
    ['approximate permission', near, { approximate: true }],
  ])('%s asks for precise location', async (_, fix, state) => {
    await openCheckIn(async () => fix, state);
    expect(await screen.findByRole('button', { name: 'Use precise location' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  test('a position that never comes offers Retry within 10 seconds', async () => {
    fakeTheClock();
    await openCheckIn(() => new Promise(() => {}));
    expect(button('Check in')).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(10 * SECOND));
    sensor.current.mockResolvedValue(near);
    await press('Retry');
    expect(await screen.findByText("You're close enough")).toBeOnTheScreen();
  });

  test('someone who walks up to the place can check in without asking again', async () => {
    fakeTheClock();
    await openCheckIn(async () => ({ ...near, ...metresFrom(cafe, 400) }));
    await screen.findByText(/You are 400 m away/);
    sensor.current.mockResolvedValue(near);
    await act(() => jest.advanceTimersByTimeAsync(6 * SECOND));
    expect(button('Check in')).toBeEnabled();
    sensor.current.mockClear();
    await act(() => jest.advanceTimersByTimeAsync(30 * SECOND));
    expect(sensor.current).not.toHaveBeenCalled();
  });

  test('too soon, it says when to come back, and allows a check-in once that time has come', async () => {
    fakeTheClock();
    await openCheckIn(async () => near, { detail: { nextCheckInAt: Date.now() + 10 * SECOND } });
    expect(await screen.findByText(/check in again at \d\d:\d\d, in 1 min/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(11 * SECOND));
    expect(button('Check in')).toBeEnabled();
  });

  test('Done works for a suspended account too', async () => {
    const detail = { nextCheckInAt: Date.now() + HOUR };
    const { currentRoute } = await openCheckIn(async () => near, { detail, user: { status: 'suspended' } });
    await press('Done');
    expect(currentRoute().name).toBe('Tabs');
  });

  test('someone who has walked on since opening it is measured again', async () => {
    fakeTheClock();
    await openCheckIn(async () => near);
    await screen.findByText("You're close enough");
    await act(() => jest.advanceTimersByTimeAsync(60 * SECOND));
    const gone = metresFrom(cafe, 400);
    sensor.current.mockResolvedValue({ ...gone, accuracy: 10 });
    fakeServer.on(checkIn, refusal(422, 'too_far', 'Too far.', { distanceM: 400 }));
    await press('Check in');
    expect(await screen.findByText(/You are 400 m away/)).toBeOnTheScreen();
    expect(fakeServer.requestsTo(checkIn).map(({ body }) => body)).toEqual([{ placeId: cafe.id, ...gone }]);
  });

  test('a failed check-in can be retried, and too soon says when to come back', async () => {
    await openCheckIn(async () => near);
    await screen.findByText("You're close enough");
    await press('Check in');
    await screen.findByText("You're not checked in yet");
    const retryAt = new Date(Date.now() + 2.5 * HOUR).toISOString();
    fakeServer.on(checkIn, refusal(409, 'too_soon', 'Too soon.', { retryAt }));
    await press('Retry');
    expect(await screen.findByText(/check in again at \d\d:\d\d, in 2 h (29|30) min/)).toBeOnTheScreen();
  });
});
