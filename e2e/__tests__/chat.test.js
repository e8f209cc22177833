import { cellCentre, neighbours } from '@hereabouts/core/cells';
import { DAY, HOUR, MINUTE } from '@hereabouts/core/time';
import { chatter, freshSpot } from '../../server/testing/chat.js';
import { picture } from '../../server/testing/pictures.js';
import {
  attachPhoto,
  bubble,
  composer,
  cuttableNetwork,
  deviceStorage,
  longPress,
  openRoom,
  press,
  say,
  swipeLeft,
} from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { expectAccessible, screenshot } from '../support/looks.js';

const photoFrom = (page, who) => page.getByRole('button', { name: `Photo from ${who}` });
const drawnWidth = (photo) =>
  photo
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);
const onScreen = (page) => page.locator('body');

test('two people chat, with an image, while one goes offline and comes back', async ({ openApp, server }) => {
  const spot = freshSpot();
  const [ana, bo] = await Promise.all([openRoom(openApp, spot), openRoom(openApp, spot)]);
  const network = await cuttableNetwork(bo.page);
  await say(ana.page, 'Meet at six?');
  await expect(bubble(bo.page, 'Meet at six?')).toBeVisible();
  await expect(ana.page.getByText('2 members')).toBeVisible();

  await network.cut();
  await expect(bo.page.getByText('Reconnecting…')).toBeVisible();
  await attachPhoto(bo.page, await picture(3200, 2400).jpeg().toBuffer());
  await say(bo.page, 'The view from here');
  await expect(bubble(bo.page, 'The view from here')).toHaveAccessibleName(/sending$/);
  await longPress(bubble(ana.page, 'Meet at six?'));
  await press(ana.page, 'Delete for everyone');
  await composer(ana.page).fill('Make that seven');
  await composer(ana.page).press('Enter');
  await expect(bubble(ana.page, 'Make that seven')).toHaveAccessibleName(/, sent$/);

  await network.mend();
  await expect(bubble(bo.page, 'The view from here')).toHaveAccessibleName(/, sent$/);
  for (const { page } of [ana, bo]) {
    await expect(bubble(page, 'Make that seven')).toHaveCount(1);
    await expect(bubble(page, 'The view from here')).toHaveCount(1);
    await expect(onScreen(page)).not.toContainText('Meet at six?');
    expect(await deviceStorage(page)).not.toContain('Meet at six?');
  }
  await expect.poll(() => drawnWidth(photoFrom(ana.page, bo.handle))).toBe(1600);
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'chat-room');

  await photoFrom(ana.page, bo.handle).click();
  await expect(ana.page.getByRole('button', { name: 'Close photo' })).toBeVisible();
  await screenshot(ana.page, 'chat-photo');
  const { imageUrl } = (await bo.get(`/chats/${spot.cell}/messages`)).body.messages.at(-1);
  await longPress(photoFrom(bo.page, 'you'));
  await press(bo.page, 'Delete for everyone');
  await expect(ana.page.getByRole('button', { name: 'Close photo' })).toBeHidden();
  expect((await server.guest.get(imageUrl)).status).toBe(404);
});

test('acceptance check 7: blocking (messages)', async ({ openApp }) => {
  const spot = freshSpot();
  const [a, b] = await Promise.all([openRoom(openApp, spot), openRoom(openApp, spot)]);
  await say(a.page, 'From A');
  await say(b.page, 'From B');
  await expect(bubble(b.page, 'From A')).toBeVisible();

  await longPress(bubble(a.page, 'From B'));
  await expect(a.page.getByRole('timer')).toHaveText(/^2[34]:\d\d:\d\d$/);
  await press(a.page, 'Block sender');
  await press(a.page, 'Block');
  await expect(onScreen(a.page)).not.toContainText('From B');
  await expect(onScreen(b.page)).not.toContainText('From A');

  await say(b.page, 'From B again');
  await expect(bubble(b.page, 'From B again')).toHaveAccessibleName(/, sent$/);
  // This is stored after B's, so by its arrival B's would have come too.
  await say(a.page, 'From A again');
  await expect(bubble(a.page, 'From A again')).toHaveAccessibleName(/, sent$/);
  await expect(onScreen(a.page)).not.toContainText('From B');
  expect(await deviceStorage(a.page)).not.toContain('From B');
  await b.page.reload();
  await expect(bubble(b.page, 'From B again')).toBeVisible();
  await expect(onScreen(b.page)).not.toContainText('From A');
});

test('the list is live, and a room turns its composer on as the user walks into range', async ({ openApp, server }) => {
  const spot = freshSpot();
  const { page, walkTo } = await openApp({ at: spot, path: '/chats' });
  await expect(page.getByRole('button', { name: /Quiet/ })).toHaveCount(9);

  const neighbour = await chatter(server, spot, neighbours(spot.cell)[1]);
  const { id } = await neighbour.say('Anyone about?');
  await expect(page.getByRole('button', { name: /1 member · just now, 1 unread, North$/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'chats');
  await page.getByRole('button', { name: /^People are talking in/ }).click();
  await expect(bubble(page, 'Anyone about?')).toBeVisible();
  await swipeLeft(bubble(page, 'Anyone about?'));
  await expect(page.getByText(`Replying to ${neighbour.handle}`)).toBeVisible();
  await composer(page).fill('Half a thought');

  await walkTo(cellCentre(neighbours(spot.cell)[6]));
  await expect(page.getByText("You're too far away to send")).toBeVisible();
  await expect(composer(page)).toBeHidden();
  await page.reload();
  await walkTo(spot);
  await expect(composer(page)).toHaveValue('Half a thought');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByRole('button', { name: /2 members · .*, Draft: Half a thought, North$/ })).toBeVisible();

  expect(await deviceStorage(page)).toContain('Anyone about?');
  neighbour.send({ type: 'delete', id });
  await expect.poll(() => deviceStorage(page), 'a closed room forgets too').not.toContain('Anyone about?');
  neighbour.close();
});

test.describe(() => {
  test.use({ ownServer: true });

  test('acceptance check 4: message expiry', async ({ openApp, server }) => {
    const spot = freshSpot();
    const { page } = await openRoom(openApp, spot);
    await say(page, 'secret42');
    await expect.poll(() => deviceStorage(page)).toMatch(/chat\.rooms.*secret42/);
    await page.goto(`${server.url}/app/chats`);
    const reopen = () => page.getByRole('button', { name: /your area$/ }).click();

    // Only the server's clock moves, so the browser's is as wrong as a day.
    await server.advance(DAY - HOUR / 2);
    await reopen();
    await expect(bubble(page, 'secret42')).toHaveAccessibleName(/\d+ min left$/);
    await press(page, 'Back');

    await server.advance(HOUR / 2 + MINUTE);
    await reopen();
    await expect(page.getByText("It's quiet here")).toBeVisible();
    await expect(onScreen(page)).not.toContainText('secret42');
    expect(await deviceStorage(page)).not.toContain('secret42');
  });
});
