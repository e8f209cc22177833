import assert from 'node:assert/strict';
import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { cellAt } from '@hereabouts/core/cells';
import { createClient } from '../testing/client.js';
import { picture } from '../testing/pictures.js';
import { runProgram } from '../testing/process.js';
import { skipWithout } from '../testing/programs.js';
import { startTestServer } from '../testing/server.js';
import { startPostgres } from '../testing/services.js';
import { createStorage, scratchFolder } from '../testing/storage.js';
import { LANDMARKS, importTestTown } from '../testing/test-town.js';

const folder = scratchFolder();
const file = path.join(folder, 'site.backup');
const here = { lat: LANDMARKS.cafe.lat, lon: LANDMARKS.cafe.lon };
const cell = cellAt(here);
let token, photoUrl, chatImageUrl, paths, original;

const backUp = (server, to) =>
  runProgram('admin', { DATA_DIR: server.config.DATA_DIR, PORT: server.config.PORT }, 'backup', to);

async function readAll(client) {
  const replies = await Promise.all(paths.map((one) => client.get(one)));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  return replies.map(({ body }) => body);
}

before(async () => {
  const storage = await createStorage(null);
  const server = await startTestServer({ storage });
  const { cafe } = await importTestTown(server.site);
  const [ann, bob] = [await server.signUp('ann', here), await server.signUp('bob', here)];
  const upload = async () => (await ann.upload(await picture().jpeg().toBuffer())).body.url;
  [token, photoUrl, chatImageUrl] = [await ann.token(), await upload(), await upload()];

  await ann.post('/checkins', { placeId: cafe.id, ...here });
  await ann.post('/posts', { text: 'Quotes " and \\ and\nlines 👨‍👩‍👧‍👦', mediaUrl: photoUrl, pinned: true });
  await ann.put('/reviews', { placeId: cafe.id, stars: 4, text: 'Good' });
  await ann.post('/blocks', { userId: bob.id });
  const socket = await ann.socket(`/ws?chat=${cell}`);
  socket.send({ type: 'send', text: 'secret42', imageUrl: chatImageUrl });
  await socket.next('message');

  const place = `/places/${cafe.id}`;
  paths = [
    '/me',
    '/me/badges',
    '/feed',
    '/blocks',
    '/places',
    '/places/search?q=weiss',
    place,
    `${place}/reviews`,
    photoUrl,
    '/tiles/14/8802/5373',
  ];
  original = await readAll(ann);
  const { code, output } = await backUp(server, file);
  assert.equal(code, 0, output);
  await server.close();
  storage.remove();
});
after(() => rmSync(folder, { recursive: true }));

/** Restores into the storage, checks that the site reads as it did, and gives its running server. */
async function restoreAndCheck(from, storage) {
  const { code, output } = await runProgram('admin', storage.env, 'restore', from);
  assert.equal(code, 0, output);
  const server = await startTestServer({ storage });
  const ann = createClient(
    () => server.url,
    () => token,
  );
  try {
    assert.deepEqual(await readAll(ann), original);
    assert.deepEqual((await ann.get(`/chats/${cell}/messages`)).body.messages, []);
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}

test('a backup holds no chat', () => {
  const content = gunzipSync(readFileSync(file));
  assert.ok(content.includes(photoUrl));
  assert.ok(!content.includes('secret42') && !content.includes(path.basename(chatImageUrl)));
});

test('a damaged backup changes nothing, a whole one restores, and a site in use is refused', async (t) => {
  const storage = await createStorage(null);
  t.after(storage.remove);
  const cut = path.join(folder, 'cut.backup');
  writeFileSync(cut, readFileSync(file).subarray(0, -40));
  const damaged = await runProgram('admin', storage.env, 'restore', cut);
  assert.equal(damaged.code, 1);
  assert.match(damaged.output, /not a whole backup.*Nothing was restored/);
  assert.deepEqual(readdirSync(path.join(storage.env.DATA_DIR, 'media')), []);

  await (await restoreAndCheck(file, storage)).close();
  assert.match((await runProgram('admin', storage.env, 'restore', file)).output, /already has users/);
});

test('a site moves to PostgreSQL, and is backed up from there', { skip: skipWithout('postgres') }, async (t) => {
  const postgres = await startPostgres();
  const [first, second] = [await createStorage(postgres.url), await createStorage(postgres.url)];
  t.after(async () => (await first.remove(), await second.remove(), postgres.remove()));
  const server = await restoreAndCheck(file, first);
  const again = path.join(folder, 'again.backup');
  await backUp(server, again);
  await server.close();
  await (await restoreAndCheck(again, second)).close();
});
