import { HOUR } from '@hereabouts/core/time';
import { LANDMARKS } from '../../server/testing/test-town.js';
import { expect, openTab, test } from '../support/fixtures.js';
import { screenshot } from '../support/looks.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const answer = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();
const accountKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('device:')));

test('acceptance check 12: Account deletion', async ({ server, openApp }) => {
  const leaver = await openApp({ at: LANDMARKS.cafe, path: '/settings' });
  const { page } = leaver;
  await press(page, 'Delete account');
  await screenshot(page, 'delete-question');
  await answer(page, 'Delete my account');

  await expect(page.getByText('Deletion requested')).toBeVisible();
  await screenshot(page, 'deleted');
  expect((await server.site.users.get(leaver.id)).status).toBe('deletionRequested');
  expect((await leaver.get('/me')).status).toBe(401);
  await expect.poll(() => accountKeys(page)).toEqual([]);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('signing out leaves nothing of the account in the browser or its push token on the server', async ({
  server,
  openApp,
}) => {
  const { page, session } = await openApp({ at: LANDMARKS.cafe, path: '/settings' });
  const device = () =>
    server.site.db.selectFrom('devices').selectAll().where('sessionId', '=', session.id).executeTakeFirst();
  await page.getByRole('switch', { name: 'Badges' }).click();
  await expect.poll(device).toMatchObject({ notifyChats: true, notifyBadges: false });

  await press(page, 'Sign out');
  await answer(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await expect.poll(() => accountKeys(page)).toEqual([]);
  expect(await device()).toBeUndefined();
});

test('Settings unblocks, edits the profile and remembers the theme', async ({ server, openApp }) => {
  const [person, pest] = [await server.signUp('tidy_wren', LANDMARKS.cafe), await server.signUp('loud_gull')];
  await person.post('/blocks', { userId: pest.id });
  const { page } = await openApp({ person, at: LANDMARKS.cafe, path: '/settings' });
  await expect(page.getByText('@loud_gull')).toBeVisible();
  await screenshot(page, 'settings');
  await page.getByText('City names').scrollIntoViewIfNeeded();
  await screenshot(page, 'settings-end');
  await press(page, 'Unblock loud_gull');
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();

  await press(page, 'Edit profile');
  await page.getByLabel('Handle').fill('tidier_wren');
  await press(page, 'Back');
  await answer(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByText('@tidier_wren')).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a suspension shows its banner at once, and until it is lifted', async ({ server, openApp }) => {
  const { page, handle } = await openApp({ at: LANDMARKS.cafe, path: '/feed' });
  const banner = page.getByText('Your account is suspended');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await server.site.moderation.suspend(handle);
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(banner).toBeVisible();
  await screenshot(page, 'suspended');

  await server.site.moderation.unsuspend(handle);
  await expect(banner).toBeHidden();
});

test('losing the network shows Offline, and is not a sign-out', async ({ openApp }) => {
  const { page } = await openApp({ at: LANDMARKS.cafe, path: '/feed' });
  const banner = page.getByRole('alert').filter({ hasText: 'Offline' });
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await screenshot(page, 'offline');
  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test.describe('as time passes', () => {
  test.use({ ownServer: true });

  test('an expired token is renewed unseen, and an ended session signs out', async ({ server, openApp }) => {
    const { page, session } = await openApp({ at: LANDMARKS.cafe, path: '/feed' });
    await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
    const renewed = page.waitForResponse('**/auth/token');
    await server.advance(HOUR);
    await openTab(page, 'Leaderboard');
    expect((await renewed).status()).toBe(200);

    await server.site.sessions.end(session.id);
    await expect(page.getByText('You were signed out')).toBeVisible();
  });
});
