import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { until } from '../testing/client.js';
import { SQUARE, SQUARE_CELL } from '../testing/faults.js';
import { picture } from '../testing/pictures.js';
import { startTestServer } from '../testing/server.js';

// Every write to this device fails as it would on a full disk.
const FULL = '/dev/full';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

for (const [owner, writer] of [
  [fs, 'createWriteStream'],
  [fs.promises, 'writeFile'],
]) {
  test(
    `when the media disk fills during ${writer}, uploads say so and the rest carries on`,
    { skip: !fs.existsSync(FULL) && `no ${FULL}` },
    async (t) => {
      const person = await server.signUp(`full_${writer.length}`, SQUARE);
      const photo = await picture(1500, 1500).png({ compressionLevel: 0 }).toBuffer();
      const { MEDIA_DIR } = server.config;
      const files = () =>
        fs.readdirSync(MEDIA_DIR, { recursive: true }).filter((name) => path.basename(name) !== 'incoming');
      const filesBefore = files();

      const real = owner[writer];
      const full = t.mock.method(owner, writer, (file, ...rest) =>
        real(file.startsWith(MEDIA_DIR) ? FULL : file, ...rest),
      );
      syncBuiltinESMExports();
      server.expectErrors = true;
      const refused = await person.upload(photo);
      const posted = await person.post('/posts', { text: 'Words still fit' });
      full.mock.restore();
      syncBuiltinESMExports();

      assert.deepEqual([refused.status, refused.body.code, posted.status], [507, 'storage_full', 200]);
      assert.deepEqual(files(), filesBefore);
      assert.equal((await person.upload(photo)).status, 200);
    },
  );
}

test('2,000 clients reconnect at once after a restart, fetch the room, and all get the next message', async () => {
  const people = [];
  for (let n = 0; n < 500; n++) people.push(await server.signUp(`crowd_${n}`, SQUARE));
  await server.stop();
  await server.start();

  const sockets = await Promise.all(
    [...people, ...people, ...people, ...people].map(async (person) => {
      const socket = await person.socket(`/ws?chat=${SQUARE_CELL}`);
      assert.equal((await person.get(`/chats/${SQUARE_CELL}/messages`)).status, 200);
      return socket;
    }),
  );
  sockets[0].send({ type: 'send', text: 'Is everyone back?' });
  await until(() => sockets.every(({ frames }) => frames.some(({ type }) => type === 'message')), 'every client');
  assert.equal(server.site.live.socketCount(), 2000);
});
