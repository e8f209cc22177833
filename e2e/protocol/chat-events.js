import assert from 'node:assert/strict';
import { HOUR, MINUTE, SECOND } from '@hereabouts/core/time';
import fc from 'fast-check';

/** One phone for each: right, 25 hours fast and 25 hours slow. */
export const CLOCK_ERRORS = [0, 25 * HOUR, -25 * HOUR];

const pick = (list, n) => list[n % list.length];

function nextText({ sent }) {
  sent.push(`t${sent.length}`);
  return sent.at(-1);
}

function reconnect({ room: { link } }) {
  link.stop();
  link.start();
}

export async function wait(server, users, ms) {
  server.clock.set(server.clock.now() + ms);
  for (const { clock } of users) await clock.advance(ms);
}

/** What can happen to a room. Each is given the `user` to whom it happens, and a random number `n`. */
export const EVENTS = {
  send: ({ user, story, spot }) => user.phone.client.send(spot.cell, { text: nextText(story) }),
  delete({ user, n }) {
    const own = user.shown().filter(({ senderId }) => senderId === user.person.id);
    if (own.length === 0) return;
    user.room.deleteMessage(pick(own, n).id).catch(({ code }) => assert.match(code, /offline|not_found/));
  },
  pageBack: ({ user }) => user.room.history.loadOlder(),
  wait: ({ server, users, n }) => wait(server, users, pick([1, 1, 3, 11], n) * SECOND),
  delay: ({ user, n }) => pick(Object.values(user.network.gates), n).hold(),
  release: ({ user }) => Object.values(user.network.gates).forEach((gate) => gate.release()),
  drop: ({ user }) => user.network.drop(),
  /** The classic race: a new socket is live while the reply to its refetch is still on its way. */
  reconnectSlowly({ user }) {
    user.network.gates.replies.hold();
    reconnect(user);
  },
  /**
   * A reply from before a reconnect arrives after the new socket's own, having missed a deletion in between. The next
   * reconnect would cover its traces, so it is judged here and not at the end.
   */
  async straggle({ server, user, story, spot, n, quiet }) {
    const { chat, users } = server.site;
    user.network.mend();
    await quiet();
    const author = await server.signUp(`a${spot.cell}${story.sent.length}`, spot);
    const say = async () => chat.send(await users.get(author.id), spot.cell, { text: nextText(story) });
    const said = [await say(), await say(), await say()];
    // A fresh start loads two messages, which leaves the first of these on an earlier page.
    user.start();
    await quiet();
    const isPage = n % 2 === 0;
    const arrive = user.network.holdNextReply();
    if (isPage) user.room.history.loadOlder();
    else reconnect(user);
    await quiet();

    user.room.link.stop();
    await chat.deleteOwn(author.id, said.at(isPage ? 0 : -1).id);
    user.room.link.start();
    await quiet();
    const shown = user.shown();
    arrive();
    await quiet();
    assert.deepEqual(user.shown(), shown, 'A reply from before a reconnect was applied');
  },
  silence: ({ user }) => user.network.silence(),
  toggleOffline({ user: { network } }) {
    network.isOffline = !network.isOffline;
    if (network.isOffline) network.drop();
  },
  resend: ({ user }) => user.network.repeatLastSend(),
  restartApp: ({ user }) => user.start(),
  setPhoneClock: ({ server, user, n }) => user.clock.observe(server.clock.now() + pick(CLOCK_ERRORS, n)),
  hoursPass({ server, users, n }) {
    const ms = pick([6 * MINUTE, 9 * HOUR, 16 * HOUR], n);
    users.forEach(({ clock }) => clock.sleep(ms));
    return server.advance(ms);
  },
  blockOrUnblock({ user, users, story, n }) {
    const others = users.filter((other) => other !== user);
    const other = pick(others, n);
    const userId = other.person.id;
    story.blocked.add(user).add(other);
    return n % 4 < 2 ? user.person.post('/blocks', { userId }) : user.person.delete(`/blocks/${userId}`);
  },
};

const WEIGHTS = {
  send: 20,
  delete: 10,
  wait: 10,
  release: 10,
  pageBack: 8,
  delay: 5,
  drop: 4,
  reconnectSlowly: 3,
  resend: 3,
};

export const anEvent = fc.record({
  name: fc.oneof(...Object.keys(EVENTS).map((name) => ({ weight: WEIGHTS[name] ?? 1, arbitrary: fc.constant(name) }))),
  who: fc.nat(CLOCK_ERRORS.length - 1),
  n: fc.nat(11),
});
