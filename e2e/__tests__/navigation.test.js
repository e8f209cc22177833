import { expect, openTab, test } from '../support/fixtures.js';
import { screenshot } from '../support/looks.js';

test('a reload stays on the same tab, and Back returns to the one before', async ({ openApp }) => {
  const { page } = await openApp({ path: '/feed' });
  const selected = page.getByRole('tab', { selected: true });
  await openTab(page, 'Leaderboard');
  await expect(page).toHaveURL(/\/app\/leaderboard$/);

  await page.reload();
  await expect(selected).toHaveAccessibleName('Leaderboard');
  await screenshot(page, 'tabs');

  await page.goBack();
  await expect(selected).toHaveAccessibleName('Feed');
});

test('a screen opened by its link has a way back, and sits in a centred column on a wide window', async ({
  openApp,
}) => {
  const { page } = await openApp({ path: '/settings', viewport: { width: 1280, height: 800 } });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  const { x, width } = await page.getByRole('main').boundingBox();
  expect(width).toBeLessThan(600);
  expect(x + width / 2).toBe(640);
  await screenshot(page, 'wide');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/app\/explore$/);
});

test('an address that names no screen opens Explore', async ({ openApp }) => {
  const { page } = await openApp({ path: '/no/such/screen' });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Explore');
});

test('the keyboard works switches and dialogs, and a dialog goes with its screen', async ({ openApp }) => {
  const { page } = await openApp({ path: '/profile' });
  const [dialog, signOut] = [page.getByRole('dialog'), page.getByRole('button', { name: 'Sign out' }).first()];
  await page.getByRole('button', { name: 'Settings' }).press('Enter');
  await expect(page).toHaveTitle(/^Settings/);
  await page.getByRole('switch', { name: 'Badges' }).press('Space');
  await expect(page.getByRole('switch', { name: 'Badges' })).not.toBeChecked();

  await signOut.press('Enter');
  await expect(dialog.locator(':focus')).toContainText('Sign out?');
  await page.keyboard.press('Tab');
  await expect(dialog.getByRole('button', { name: 'Sign out' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(signOut).toBeFocused();

  await signOut.press('Enter');
  await expect(dialog).toBeVisible();
  await page.goBack();
  await expect(dialog).toBeHidden();
});
