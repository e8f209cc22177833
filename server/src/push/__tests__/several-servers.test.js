import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatter, freshSpot } from '../../../testing/chat.js';
import { skipWithout } from '../../../testing/programs.js';
import { startTestServer } from '../../../testing/server.js';
import { startRedis } from '../../../testing/services.js';
import { createStorage } from '../../../testing/storage.js';
import { register, sayAndNotify, startRelay } from './relay.js';

const skip = process.env.TEST_POSTGRES_URL ? skipWithout('redis-server') : 'it runs in the PostgreSQL round';

test('two servers notify once, and not somebody who has the room open on either', { skip }, async (t) => {
  const [relay, redis, storage] = await Promise.all([startRelay(), startRedis(), createStorage()]);
  const env = { ...relay.env, REDIS_URL: redis.url, AUTH_SECRET: 'a'.repeat(32), STAFF_SECRET: 'b'.repeat(32) };
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await Promise.all([relay.close(), redis.remove(), storage.remove()]);
  });
  while (servers.length < 2) servers.push(await startTestServer({ storage, env }));

  const spot = freshSpot();
  const [sender, away] = [await servers[0].signUp('sender', spot), await servers[1].signUp('away', spot)];
  const readers = await Promise.all(servers.map((server) => chatter(server, spot)));
  for (const person of [away, ...readers]) {
    await servers[0].site.chat.join(person, spot.cell);
    await register(person);
  }
  const onTheMap = await away.socket();

  await sayAndNotify(servers, sender, spot.cell, 'hello');
  assert.equal((await onTheMap.next('notification')).targetId, spot.cell);
  assert.deepEqual(
    relay.calls.map(({ devices }) => devices.map(({ token }) => token)),
    [[away.id]],
  );
});
