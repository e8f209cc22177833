import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE, SECOND } from '@hereabouts/core/time';
import fc from 'fast-check';
import { startChatPhone } from '../../app/testing/chatPhone.js';
import { createFakeClock, settle } from '../../app/testing/fakeClock.js';
import { chatter, freshSpot } from '../../server/testing/chat.js';
import { startTestServer } from '../../server/testing/server.js';
import { createBadNetwork } from './bad-network.js';
import { CLOCK_ERRORS, EVENTS, anEvent, wait } from './chat-events.js';

// CHAT_RUNS and CHAT_SEED search further than the suite has time for.
const { CHAT_RUNS = 20, CHAT_SEED = 20270106 } = process.env;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** The app's own chat client on a bad network. Tiny pages make a few messages enough to exercise paging. */
async function createUser(spot, index, story) {
  const person = await server.signUp(`u${spot.cell}${index}`, spot);
  const clock = createFakeClock(server.clock.now(), { error: CLOCK_ERRORS[index] });
  const removed = new Set();
  const onFrame = ({ type, id }) => type === 'removed' && removed.add(id);
  const network = createBadNetwork(server.url, { token: person.token, onFrame });
  const shown = () => user.room.history.store.getState().messages;
  let token = await person.token();

  function checkScreen({ messages }) {
    const ids = messages.map(({ id }) => id);
    if (ids.some((id, at) => at > 0 && id <= ids[at - 1])) story.faults.push(`Out of order or doubled: ${ids}`);
    // Lifting a block rightly brings messages back.
    if (!story.blocked.has(user) && ids.some((id) => removed.has(id))) story.faults.push(`A message came back: ${ids}`);
  }

  function start() {
    user.phone?.client.stop();
    user.phone = startChatPhone({
      clock,
      open: network.open,
      call: network.call,
      disk: user.phone?.disk,
      pageSize: 2,
      random: () => index / CLOCK_ERRORS.length,
      token: async ({ refresh }) => (refresh ? (token = await network.track(person.token())) : token),
      where: { cell: () => spot.cell, report: () => network.track(person.moveTo(spot)) },
      onFailed: ({ payload }) => story.givenBack.add(payload.text),
    });
    user.room = user.phone.client.enter(spot.cell).room;
    user.room.history.store.subscribe(checkScreen);
  }

  const user = { person, clock, network, shown, start };
  start();
  return user;
}

async function quiet(users) {
  const activity = () => users.reduce((sum, { network }) => sum + network.activity, 0);
  for (let calmRounds = 0; calmRounds < 2;) {
    const before = activity();
    await Promise.all(users.map(({ network }) => network.drain()));
    await settle();
    calmRounds = activity() === before ? calmRounds + 1 : 0;
  }
}

/** The faults end, but nothing is reconnected or refetched for the clients: they must notice for themselves. */
async function recover(users) {
  for (const { network } of users) network.mend();
  await quiet(users);
  const isBusy = ({ phone }) => phone.unsent().some(({ failure }) => !failure);
  for (let waited = 0; waited < MINUTE || users.some(isBusy); waited += 5 * SECOND) {
    await wait(server, users, 5 * SECOND);
    await quiet(users);
  }
  for (const { room } of users) {
    for (let page = 0; page < 100 && room.history.store.getState().floor !== null; page++) {
      room.history.loadOlder();
      await quiet(users);
    }
  }
}

async function play(events) {
  const spot = freshSpot();
  const story = { sent: [], givenBack: new Set(), blocked: new Set(), faults: [] };
  const witness = await chatter(server, spot);
  const users = await Promise.all(CLOCK_ERRORS.map((_, index) => createUser(spot, index, story)));
  try {
    await quiet(users);
    for (const { name, who, n } of events) {
      await EVENTS[name]({ server, user: users[who], users, story, spot, n, quiet: () => quiet(users) });
      await quiet(users);
    }
    await recover(users);

    assert.deepEqual(story.faults, []);
    for (const { person, shown } of users) {
      const { messages } = (await person.get(`/chats/${spot.cell}/messages`)).body;
      assert.deepEqual(
        shown().map(({ id, text }) => [id, text]),
        messages.map(({ id, text }) => [id, text]),
      );
    }
    await witness.settle();
    const stored = witness.ofType('message').map(({ text }) => text);
    assert.equal(new Set(stored).size, stored.length, `A send was stored twice: ${stored}`);
    assert.deepEqual(
      story.sent.filter((text) => !stored.includes(text) && !story.givenBack.has(text)),
      [],
    );
  } finally {
    users.forEach(({ phone }) => phone.client.stop());
    witness.close();
  }
}

test("through drops, delays, resends, deletes and clock jumps, every client ends with the server's messages, in order", () =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.array(anEvent, { minLength: 10, maxLength: 90, size: 'max' })), play), {
    seed: Number(CHAT_SEED),
    numRuns: Number(CHAT_RUNS),
    // Shrinking a failure could otherwise go on for many minutes.
    interruptAfterTimeLimit: 8 * MINUTE,
  }));
