import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../testing/client.js';
import { LONG_ROUND, SQUARE, SQUARE_CELL, populate, wholeRoom } from '../testing/faults.js';
import { startProcess } from '../testing/process.js';
import { skipWithout } from '../testing/programs.js';
import { startPostgres } from '../testing/services.js';
import { createStorage } from '../testing/storage.js';

const KILLS = LONG_ROUND ? 20 : 2;
const CALLS_A_ROUND = 10;

/** Chats without pause, and checks in and posts beside that, noting only what the server acknowledged. */
async function writeUntilKilled(client, places, acknowledged) {
  await client.post('/location', SQUARE);
  const { ws, send, closed } = await client.socket(`/ws?chat=${SQUARE_CELL}`);
  let sent = 0;
  const sendNext = () => send({ type: 'send', text: 'hello', clientId: `${places[0].id}-${sent++}` });
  ws.on('message', (data) => {
    const { type, id, clientId } = JSON.parse(data);
    if (type !== 'message' || !clientId) return;
    acknowledged.messages.add(id);
    sendNext();
  });
  ws.on('error', ({ code }) => assert.match(code, /ECONNRESET|EPIPE/));
  for (let inFlight = 0; inFlight < 5; inFlight++) sendNext();

  try {
    for (const { id: placeId } of places) {
      if ((await client.post('/checkins', { placeId, ...SQUARE })).status === 200) acknowledged.places.add(placeId);
      const post = await client.post('/posts', { text: 'hello' });
      if (post.status === 200) acknowledged.posts.add(post.body.id);
    }
  } catch (error) {
    assert.match(error.message, /fetch failed|terminated/);
  }
  await closed;
}

async function allPostIds(client) {
  const ids = [];
  for (let more = true; more;) {
    const { body } = await client.get(`/feed?before=${ids.at(-1) ?? ''}`);
    ids.push(...body.posts.map(({ id }) => id));
    more = body.hasMore;
  }
  return ids;
}

async function survivesKills(t, storage) {
  const env = { ...storage.env, SEND_BURST: 1000, SENDS_PER_SECOND: 1000 };
  const { people, places } = await populate(storage, {}, { people: 3, places: KILLS * 3 * CALLS_A_ROUND });
  const acknowledged = { messages: new Set(), places: new Set(), posts: new Set() };
  let server = await startProcess(env);
  const clients = people.map(({ at }) => at(() => server.url));

  try {
    for (let kill = 0; kill < KILLS; kill++) {
      // A different moment each round, and always with every kind of write under way.
      const enough = acknowledged.posts.size + 3 + ((kill * 7) % 12);
      const writing = clients.map((client) => writeUntilKilled(client, places.splice(0, CALLS_A_ROUND), acknowledged));
      await until(() => acknowledged.posts.size >= enough && acknowledged.messages.size > kill * 20);
      await server.stop('SIGKILL');
      await Promise.all(writing);
      server = await startProcess(env);
    }

    const [reader] = clients;
    const lost = (noted, found) => [...noted].filter((id) => !found.has(id));
    assert.deepEqual(lost(acknowledged.messages, new Set((await wholeRoom(reader)).map(({ id }) => id))), []);
    assert.deepEqual(lost(acknowledged.posts, new Set(await allPostIds(reader))), []);
    const { places: nearby } = (await reader.get('/places/nearby')).body;
    assert.deepEqual(
      lost(acknowledged.places, new Set(nearby.filter((one) => one.checkins24h === 1).map(({ id }) => id))),
      [],
    );
    t.diagnostic(
      Object.entries(acknowledged)
        .map(([kind, { size }]) => `${size} ${kind}`)
        .join(', '),
    );
  } finally {
    await server.stop();
    await storage.remove();
  }
}

test(`killed ${KILLS} times under load, the embedded database keeps every acknowledged write`, async (t) =>
  survivesKills(t, await createStorage(null)));

test(
  `killed ${KILLS} times under load, a server on PostgreSQL keeps every acknowledged write`,
  { skip: skipWithout('postgres') },
  async (t) => {
    const postgres = await startPostgres();
    t.after(postgres.remove);
    await survivesKills(t, await createStorage(postgres.url));
  },
);
