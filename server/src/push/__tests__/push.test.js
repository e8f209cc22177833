import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@hereabouts/core/time';
import { chatter, freshSpot } from '../../../testing/chat.js';
import { holding } from '../../../testing/client.js';
import { startTestServer } from '../../../testing/server.js';
import { signIn } from '../../../testing/sign-in.js';
import { readConfig } from '../../config.js';
import { webhookSender } from '../senders.js';
import { register, sayAndNotify, startRelay } from './relay.js';

const relay = await startRelay();
const server = await startTestServer({ env: relay.env });
after(() => server.close().then(relay.close));

async function personAt(spot, toggles) {
  const person = await server.signUp(`p${randomUUID().slice(0, 8)}`, spot);
  await register(person, toggles);
  return person;
}

async function memberOf(spot, toggles) {
  const person = await personAt(spot, toggles);
  await server.site.chat.join(person, spot.cell);
  return person;
}

async function noticesOn(socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
  return socket.frames.filter(({ type }) => type === 'notification');
}

const countsFor = (...people) => people.map(({ id }) => relay.sentTo(id).length);

describe('chat notifications', () => {
  test('reach a member who is away, on the socket and the webhook, and never hold the text', async () => {
    const spot = freshSpot();
    const [sender, away, muted] = [
      await memberOf(spot),
      await memberOf(spot),
      await memberOf(spot, { notifyChats: false }),
    ];
    const [passerBy, reading] = [await personAt(spot), await chatter(server, spot)];
    await server.site.chat.join(reading, spot.cell);
    await register(reading);
    const onTheMap = await away.socket();
    const tablet = holding(server, await signIn(server, `${away.handle}@example.com`));
    await register(tablet, { token: 'tablet', notifyChats: false });
    const onTheTablet = await tablet.socket();

    await sayAndNotify([server], sender, spot.cell, 'secret42');
    const { label } = (await away.get(`/chats/${spot.cell}`)).body;
    const notice = {
      kind: 'chat',
      targetId: spot.cell,
      title: label,
      body: 'There are new messages in this area chat.',
    };
    assert.deepEqual(await noticesOn(onTheMap), [{ type: 'notification', ...notice }]);
    assert.deepEqual(relay.sentTo(away.id), [notice]);
    assert.doesNotMatch(JSON.stringify(relay.calls), new RegExp(`secret42|${sender.handle}`));
    assert.deepEqual(countsFor(sender, muted, passerBy, reading, { id: 'tablet' }), [0, 0, 0, 0, 0]);
    assert.deepEqual(await noticesOn(onTheTablet), []);
  });

  test('never cross a block, in either direction, and come once a quarter of an hour', async () => {
    const spot = freshSpot();
    const [sender, blocker, blocked, other] = await Promise.all([1, 2, 3, 4].map(() => memberOf(spot)));
    await blocker.post('/blocks', { userId: sender.id });
    await sender.post('/blocks', { userId: blocked.id });
    const connected = await blocker.socket();
    await sayAndNotify([server], sender, spot.cell, 'one');
    assert.deepEqual(countsFor(blocker, blocked, other), [0, 0, 1]);
    assert.deepEqual(await noticesOn(connected), []);

    await sayAndNotify([server], blocked, spot.cell, 'two');
    assert.deepEqual(countsFor(blocker, sender, other), [1, 0, 1]);
    await server.advance(15 * MINUTE);
    await sender.moveTo(spot);
    await sayAndNotify([server], sender, spot.cell, 'three');
    assert.deepEqual(countsFor(blocker, other), [1, 2]);
  });

  test('stop at sign-out, and follow a token to its new owner', async () => {
    const spot = freshSpot();
    const [sender, leaver, seller] = await Promise.all([1, 2, 3].map(() => memberOf(spot)));
    await leaver.post('/auth/signout');
    await personAt(spot, { token: seller.id });
    await sayAndNotify([server], sender, spot.cell, 'anyone?');
    assert.deepEqual(countsFor(leaver, seller), [0, 0]);
  });
});

test('a badge is announced once, by a call that the relay can verify', async () => {
  const spot = freshSpot();
  const [scout, muted] = [await personAt(spot), await personAt(spot, { notifyBadges: false })];
  for (let visited = 0; visited < 11; visited++) {
    const { id: placeId } = await server.addPlace(spot);
    for (const person of [scout, muted]) await person.post('/checkins', { placeId, ...spot });
  }
  await server.site.push.settled();
  const notice = { kind: 'badge', targetId: 'scout_1', title: 'New badge', body: 'You earned Scout I.' };
  assert.deepEqual([relay.sentTo(scout.id), relay.sentTo(muted.id)], [[notice], []]);

  const { headers, raw, devices } = relay.calls.at(-1);
  assert.deepEqual(devices, [{ token: scout.id, platform: 'android' }]);
  assert.equal(Number(headers['hereabouts-timestamp']), server.clock.now() / 1000);
  const signed = createHmac('sha256', relay.env.PUSH_WEBHOOK_SECRET).update(
    `${headers['hereabouts-timestamp']}.${raw}`,
  );
  assert.equal(headers['hereabouts-signature'], signed.digest('hex'));
});

test('a place that gets busy is announced to those who were lately near it, once in four hours', async () => {
  const spot = freshSpot();
  const longGone = await personAt(spot);
  await server.advance(DAY);
  const [near, muted] = [await personAt(spot), await personAt(spot, { notifyNearby: false })];
  const far = await personAt({ ...spot, lat: spot.lat + 0.02 });
  const crowd = await Promise.all([1, 2, 3, 4, 5].map(() => personAt(spot)));
  async function visit(place, visitors) {
    for (const person of visitors) await person.post('/checkins', { placeId: place.id, ...spot });
    await server.site.push.settled();
  }

  const bar = await server.addPlace({ ...spot, name: 'Harbour Bar' });
  for (let posted = 0; posted < 10; posted++) await crowd[0].post('/posts', { text: 'Come!', placeId: bar.id });
  await visit(bar, crowd.slice(0, 4));
  assert.deepEqual(countsFor(near), [0]);
  await visit(bar, crowd.slice(4));
  const notice = { kind: 'nearby', targetId: bar.id, title: 'Harbour Bar', body: 'Getting busy near you.' };
  assert.deepEqual(relay.sentTo(near.id), [notice]);
  assert.deepEqual(countsFor(muted, far, longGone, crowd[0], crowd[4]), [0, 0, 0, 0, 0]);

  await visit(await server.addPlace(spot), crowd);
  assert.deepEqual(countsFor(near), [1]);
  await server.advance(4 * HOUR);
  await near.moveTo(spot);
  await visit(bar, crowd);
  assert.deepEqual(countsFor(near), [1]);
  await visit(await server.addPlace(spot), crowd);
  assert.deepEqual(countsFor(near), [2]);
});

describe('the webhook', () => {
  test('that fails is logged, and the socket is still served', async () => {
    relay.answer = (response) => response.writeHead(500).end();
    const person = await personAt(freshSpot());
    const socket = await person.socket();
    await server.site.bus.enforce('badge', { userId: person.id, code: 'streak_7' });
    assert.equal((await noticesOn(socket)).length, 1);
    assert.match(server.logs.at(-1), /PUSH_WEBHOOK_URL answered 500/);
  });

  test('is given up on when it does not answer, and is not followed elsewhere', async () => {
    const devices = [{ token: 'lost' }];
    relay.answer = (response) => response.writeHead(307, { location: '/elsewhere' }).end();
    await assert.rejects(webhookSender(server.site).send({}, devices));
    assert.equal(relay.sentTo('lost').length, 1);
    relay.answer = () => {};
    await assert.rejects(webhookSender(server.site, { timeout: 20 }).send({}, devices), { name: 'TimeoutError' });
  });

  test('must be HTTPS off loopback, and have a secret', () => {
    assert.throws(() => readConfig({ ...relay.env, PUSH_WEBHOOK_URL: 'http://push.example' }), /must be HTTPS/);
    assert.throws(() => readConfig({ ...relay.env, PUSH_WEBHOOK_SECRET: '' }), /must be set together/);
  });
});
