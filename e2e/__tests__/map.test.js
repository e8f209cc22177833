import { WEB_APP_PATH } from '@hereabouts/core/product';
import sharp from 'sharp';
import { LANDMARKS, importTestTown, northOf } from '../../server/testing/test-town.js';
import { expect, openTab, test } from '../support/fixtures.js';

test.use({ ownServer: true });

const EMPTY = 'Nothing trending here yet';
const LIGHT_PARK = 'DAECDD';
const shown = (locator) => locator.filter({ visible: true }).first();
const words = (page, text) => shown(page.getByText(text));
const checkInButton = (page) => page.getByTestId('Check-in').getByRole('button', { name: 'Check in', exact: true });
const checkInAt = (person, { id, lat, lon }) => person.post('/checkins', { placeId: id, lat, lon });

async function openCheckIn(server, openApp, at) {
  const { cafe } = await importTestTown(server.site);
  const visitor = await openApp({ at, path: `/places/${cafe.id}` });
  await visitor.page.getByRole('button', { name: 'Check in', exact: true }).click();
  return { ...visitor, cafe };
}

test('acceptance check 2: check-in too far', async ({ server, openApp }) => {
  const { page, get } = await openCheckIn(server, openApp, northOf(LANDMARKS.cafe, 400));
  await expect(words(page.getByTestId('Check-in'), /\b40[01]\sm/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(checkInButton(page)).toHaveCount(0);
  expect((await get('/me')).body.points).toBe(0);
});

test('acceptance check 3: check-in succeeds', async ({ server, openApp }) => {
  const { page, get, cafe } = await openCheckIn(server, openApp, northOf(LANDMARKS.cafe, 50));
  await checkInButton(page).click();
  await expect(words(page, '+10 points')).toBeVisible();
  expect((await get('/me')).body.points).toBe(10);
  expect((await get(`/places/${cafe.id}`)).body.checkins24h).toBe(1);
});

test('a fix that is 3,000 m rough asks for precise location, and offers no check-in', async ({ server, openApp }) => {
  const { page } = await openCheckIn(server, openApp, { ...northOf(LANDMARKS.cafe, 50), accuracy: 3000 });
  await expect(shown(page.getByTestId('Check-in').getByRole('button', { name: 'Use precise location' }))).toBeVisible();
  await expect(checkInButton(page)).toHaveCount(0);
});

test("another person's check-in changes the map with no reload", async ({ server, openApp }) => {
  const { cafe } = await importTestTown(server.site);
  const { page } = await openApp({ at: cafe });
  await expect(words(page, EMPTY)).toBeVisible();
  await checkInAt(await server.signUp('passer_by', cafe), cafe);
  await expect(page.getByRole('button', { name: /^Marker: Corner Café.*score 4/ })).toBeVisible();
  await expect(page.getByText(EMPTY)).toHaveCount(0);

  // A drag of the sheet's handle is not also a press on it, which would raise the sheet.
  const handle = page.getByRole('button', { name: /^Trending now/ });
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 190, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await handle.boundingBox()).y).toBeGreaterThan(y + 100);
  await page.getByRole('button', { name: 'List what is on the map' }).click();
  await expect(page.getByRole('dialog').getByText('Corner Café')).toBeVisible();
  await expect(page.locator('[aria-expanded=true]')).toHaveCount(0);
});

/** Whether the screen has the light theme's park colour, which only a tile can draw. */
async function showsPark(page) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.includes(Buffer.from(LIGHT_PARK.repeat(8), 'hex'));
}

/** The mean brightness, from 0 to 255, of a strip across the upper half of the map that is in front. */
async function mapBrightness(page) {
  const { x, y, width, height } = await page
    .locator('canvas.maplibregl-canvas')
    .filter({ visible: true })
    .last()
    .boundingBox();
  const strip = await page.screenshot({ clip: { x: x + 20, y: y + height * 0.3, width: width - 40, height: 30 } });
  const pixels = await sharp(strip).greyscale().raw().toBuffer();
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

test('with the server out of reach, a reload shows the last streets and places under the banner', async ({
  server,
  openApp,
}) => {
  const { cafe } = await importTestTown(server.site);
  const person = await server.signUp('offline_fox', cafe);
  await checkInAt(person, cafe);
  const { page } = await openApp({ person, at: cafe });
  const marker = page.getByRole('button', { name: /^Marker: Corner Café.*score 4/ });
  await expect(marker).toBeVisible();
  await expect.poll(() => showsPark(page)).toBe(true);
  await page.waitForFunction(() => localStorage.getItem('account:places')?.includes('Corner Café'));

  await page.route(
    (url) => !url.pathname.startsWith(WEB_APP_PATH),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/ws/, (socket) => socket.close());
  await page.reload();
  await expect(words(page, 'Offline')).toBeVisible();
  await expect(marker).toBeVisible();
  await expect.poll(() => showsPark(page)).toBe(true);
});

test('acceptance check 9: theme', async ({ server, openApp }) => {
  const { cafe } = await importTestTown(server.site);
  const { page, ...visitor } = await openApp({ at: cafe, colorScheme: 'light' });
  await checkInAt(visitor, cafe);
  const marker = page.getByRole('button', { name: /^Marker: Corner Café/ });
  await expect(marker).toBeVisible();
  await expect.poll(() => mapBrightness(page)).toBeGreaterThan(170);

  const lightPicture = await marker.locator('img').getAttribute('src');

  // Explore's map and the profile's stay mounted, out of sight, while the theme changes.
  await openTab(page, 'Profile');
  const miniMap = page.getByRole('group', { name: /^Map of your check-ins/ });
  await expect(miniMap.locator('[data-pin=cluster] img')).toBeAttached();
  await page.getByRole('button', { name: 'Settings' }).click();
  await words(page.getByRole('radiogroup', { name: 'Theme' }), 'Dark').click();
  await page.goBack();
  await miniMap.scrollIntoViewIfNeeded();
  await expect.poll(() => mapBrightness(page)).toBeLessThan(80);

  await openTab(page, 'Explore');
  await expect.poll(() => mapBrightness(page)).toBeLessThan(80);
  await expect(marker).toBeVisible();
  await expect(marker.locator('img')).not.toHaveAttribute('src', lightPicture);

  await page.getByRole('button', { name: 'Full map' }).click();
  await expect(page.getByTestId('Map View').getByRole('button', { name: /^Marker: Corner Café/ })).toBeVisible();
  await expect.poll(() => mapBrightness(page)).toBeLessThan(80);
});
