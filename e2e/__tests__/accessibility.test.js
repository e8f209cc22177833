import { picture } from '../../server/testing/pictures.js';
import { importTestTown } from '../../server/testing/test-town.js';
import { expect, test } from '../support/fixtures.js';
import { expectAccessible, expectToFit, screenshot, setTextSize } from '../support/looks.js';
import { signInByEmail } from '../support/signIn.js';

// The smallest phone, where things are likeliest to collide.
test.use({ ownServer: true, viewport: { width: 320, height: 568 } });

/** Gives every screen something to show, with the longest handle and with text that runs right to left. */
async function liven(server) {
  const { cafe } = await importTestTown(server.site);
  const neighbour = await server.signUp('W'.repeat(20), cafe);
  const { url } = (await neighbour.upload(await picture(640, 480).jpeg().toBuffer())).body;
  await neighbour.post('/checkins', { placeId: cafe.id, lat: cafe.lat, lon: cafe.lon });
  await neighbour.post('/posts', { text: 'قهوة ممتازة هنا', mediaUrl: url, placeId: cafe.id });
  await neighbour.put('/reviews', { placeId: cafe.id, stars: 4, text: `Good coffee. ${'Longword'.repeat(9)}` });
  const room = await neighbour.socket(`/ws?chat=${cafe.cell}`);
  room.send({ type: 'send', text: 'מישהו בסביבה?' });
  await room.next('message');
  room.close();
  return cafe;
}

test('all 14 screens pass axe in light and dark, have no small target, and fit at usual and double text size', async ({
  server,
  openGuest,
}) => {
  test.slow();
  const cafe = await liven(server);
  const page = await openGuest({ at: cafe });
  const inspect = async (name, sign) => {
    await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
    await screenshot(page, `small-${name}`);
    await expectAccessible(page, name);
  };
  const press = (name) => page.getByRole('button', { name }).click();

  await inspect('welcome', 'See what’s buzzing');
  await signInByEmail(page, server, 'newcomer@example.com');
  await inspect('setup', 'Set up your profile');
  await page.getByLabel('Handle').fill('newcomer');
  await press('Create profile');
  await inspect('permission', "See what's around you");
  await press('Allow location');
  await expect(page.getByText("Know when it's happening")).toBeVisible();
  await press('Not now');
  await inspect('explore', cafe.name);

  const SCREENS = [
    ['map', '/map', 'OpenStreetMap'],
    ['place', `/places/${cafe.id}`, 'Good coffee'],
    ['check-in', `/places/${cafe.id}/check-in`, cafe.name],
    ['chats', '/chats', /\d members?/],
    ['room', `/chats/${cafe.cell}`, 'מישהו בסביבה?'],
    ['compose', '/compose', 'This area'],
    ['feed', '/feed', 'قهوة ممتازة هنا'],
    ['review', `/places/${cafe.id}/review`, cafe.name],
    ['leaderboard', '/leaderboard', 'Your total is live'],
    ['profile', '/profile', 'Scout'],
    ['settings', '/settings', "You haven't blocked anyone"],
  ];
  for (const [name, path, sign] of SCREENS) {
    await page.goto(`${server.url}/app${path}`);
    await inspect(name, sign);
  }

  await press('Delete account');
  await inspect('dialog', 'Delete your account?');

  await setTextSize(page, 2);
  for (const [name, path, sign] of [['explore', '/explore', cafe.name], ...SCREENS]) {
    await page.goto(`${server.url}/app${path}`);
    await expect(page.getByText(sign).first()).toBeAttached();
    await screenshot(page, `large-${name}`);
    await expectToFit(page, `${name} with large text`);
  }
  await expect(page.getByText('Area chats')).toHaveCSS('font-size', '32px');
});
