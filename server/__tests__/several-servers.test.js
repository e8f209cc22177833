import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SEND_BURST } from '@hereabouts/core/limits';
import { CLOSE_CODES } from '@hereabouts/core/wire/frames';
import { createClient, until } from '../testing/client.js';
import { LONG_ROUND, SQUARE, SQUARE_CELL, followRoom, populate, wholeRoom } from '../testing/faults.js';
import { picture } from '../testing/pictures.js';
import { runProgram, startProcess } from '../testing/process.js';
import { skipWithout } from '../testing/programs.js';
import { startPostgres, startRedis } from '../testing/services.js';
import { createStorage } from '../testing/storage.js';

const SECRETS = { AUTH_SECRET: 'a'.repeat(32), STAFF_SECRET: 's'.repeat(32) };
const ROOM = `/ws?chat=${SQUARE_CELL}`;

describe('two servers on PostgreSQL and Redis', { skip: skipWithout('postgres', 'redis-server') }, () => {
  let postgres, redis, storage, env, people, places;
  let servers = [];
  const on = (person, index) => person.at(() => servers[index].url);
  const admin = (index, ...args) => runProgram('admin', { ...env, PORT: new URL(servers[index].url).port }, ...args);
  const health = (server) => createClient(() => server.url).get('/health');
  const healthy = () =>
    until(async () => (await Promise.all(servers.map(health))).every(({ status }) => status === 200));

  before(async () => {
    [postgres, redis] = [await startPostgres(), await startRedis()];
    storage = await createStorage(postgres.url);
    env = { ...storage.env, ...SECRETS, REDIS_URL: redis.url };
    // Both start at once on a database with no tables, and race to migrate it.
    servers = await Promise.all([startProcess(env), startProcess(env)]);
    ({ people, places } = await populate(storage, env, { people: 200, places: 1 }));
  });
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await storage.remove();
    await Promise.all([postgres.remove(), redis.remove()]);
  });

  test('a message, its image and its removal cross from one to the other', async () => {
    const [ann, bob] = [on(people.pop(), 0), on(people.pop(), 1)];
    const [sender, reader] = [await ann.socket(ROOM), await bob.socket(ROOM)];
    const imageUrl = (await ann.upload(await picture().jpeg().toBuffer())).body.url;
    sender.send({ type: 'send', text: 'across', imageUrl });
    const { id, text } = await reader.next('message');
    assert.deepEqual([text, (await bob.get(imageUrl)).status], ['across', 200]);
    sender.send({ type: 'delete', id });
    assert.equal((await reader.next('removed')).id, id);
    assert.equal((await bob.get(imageUrl)).status, 404);
  });

  test("a check-in reaches the other's maps, and its cached list at once", async () => {
    const bob = on(people.pop(), 1);
    const map = await bob.socket();
    [{ type: 'watch', cell: SQUARE_CELL }, { type: 'ping' }].forEach(map.send);
    await map.next('pong');
    assert.deepEqual((await bob.get('/places')).body.places, []);
    await on(people.pop(), 0).post('/checkins', { placeId: places[0].id, ...SQUARE });
    assert.equal((await bob.get('/places')).body.places[0].trendScore, 4);
    assert.equal((await map.next('trend')).trendScore, 4);
  });

  test("a block made on one holds at once on the other's sockets", async () => {
    const [ann, bob] = [people.pop(), people.pop()];
    const [reader, sender] = [await on(ann, 1).socket(ROOM), await on(bob, 1).socket(ROOM)];
    await on(ann, 0).post('/blocks', { userId: bob.id });
    sender.send({ type: 'send', text: 'unheard' });
    await sender.next('message');
    reader.send({ type: 'ping' });
    await reader.next('pong');
    assert.deepEqual(
      reader.frames.filter(({ type }) => type === 'message'),
      [],
    );
  });

  test('a suspension and a sign-out on one hold at once on the other', async () => {
    const person = people.pop();
    const socket = await on(person, 1).socket(ROOM);
    assert.equal((await admin(0, 'suspend', person.handle)).code, 0);
    socket.send({ type: 'send', text: 'muted' });
    assert.equal((await socket.next('error')).code, 'suspended');
    await on(person, 0).post('/auth/signout');
    assert.equal((await on(person, 1).get('/me')).status, 401);
    assert.equal(await socket.closed, 4401);
  });

  test('they count one send limit between them', async () => {
    const person = people.pop();
    const sockets = [await on(person, 0).socket(ROOM), await on(person, 1).socket(ROOM)];
    for (let n = 0; n < SEND_BURST * 2; n++) sockets[n % 2].send({ type: 'send', text: 'again' });
    assert.ok(await until(() => sockets.flatMap(({ frames }) => frames).find(({ code }) => code === 'rate_limited')));
  });

  test('a server whose link to Redis hangs sends its sockets away, and reads but does not write', async () => {
    const [ann, bob] = [on(people.pop(), 0), people.pop()];
    const socket = await ann.socket(ROOM);
    redis.signal('SIGSTOP');
    try {
      assert.equal(await socket.closed, CLOSE_CODES.resync);
      const [write, read] = await Promise.all([ann.post('/blocks', { userId: bob.id }), ann.get('/blocks')]);
      assert.deepEqual([write.status, write.body.code, read.body], [503, 'unavailable', { blocks: [] }]);
    } finally {
      redis.signal('SIGCONT');
    }
    await healthy();
    assert.ok((await ann.post('/blocks', { userId: bob.id })).status < 300);
  });

  /** People on both servers talk before, during and after a fault, and must all end with exactly the stored room. */
  async function talkThrough(fault) {
    // As behind a proxy, a client whose server has died is sent to the other.
    const urlFor = (index) => () => servers[servers[index].child.killed ? 1 - index : index].url;
    const group = people.splice(0, 4);
    const followers = group.map((person, n) => followRoom(person.at(urlFor(n % 2))));
    const allSay = (word) => Promise.all(followers.map((follower, n) => follower.say(`${word} ${group[n].handle}`)));
    try {
      await allSay('before');
      await Promise.all([allSay('during'), fault(), allSay('meanwhile')]);
      await allSay('after');
      const stored = (await wholeRoom(group[0].at(urlFor(0)))).map(({ text }) => text);
      assert.equal(stored.filter((text) => group.some(({ handle }) => text.endsWith(` ${handle}`))).length, 16);
      await until(() => followers.every((follower) => follower.texts().join() === stored.join()), 'clients to agree');
    } finally {
      await Promise.all(followers.map((follower) => follower.stop()));
    }
  }

  const restart = (service) => async () => {
    await service.stop();
    await until(async () => (await health(servers[0])).status === 503);
    await service.start();
    await healthy();
  };

  for (let round = 0; round < (LONG_ROUND ? 5 : 1); round++) {
    test('Redis restarts, and no client is left missing a message', () => talkThrough(restart(redis)));
    test('PostgreSQL restarts, and no client is left missing a message', () => talkThrough(restart(postgres)));
    test('one server dies, and its clients carry on at the other without a gap', async () => {
      await talkThrough(() => servers[0].stop('SIGKILL'));
      servers[0] = await startProcess(env);
    });
  }
});
