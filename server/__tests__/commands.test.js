import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runProgram } from '../testing/process.js';
import { launch } from '../testing/services.js';
import { createStorage, scratchFolder } from '../testing/storage.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const TOWN = path.join(ROOT, 'server/testing/test-town.osm');
const folder = scratchFolder();
after(() => rmSync(folder, { recursive: true }));

test('a wrong file, a port in use or an unusable folder is named before anything is made', async (t) => {
  const taken = createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  t.after(() => taken.close());
  const settings = { DATA_DIR: path.join(folder, 'data'), TMPDIR: folder };

  for (const [program, env, args, expected] of [
    ['start', {}, ['maps/nowhere.pbf'], /^Cannot import maps\/nowhere\.pbf: there is no such file/],
    ['start', {}, ['--port', '80'], /^Usage: npm start -- \[FILE\.\.\.\]/],
    ['start', { DATA_DIR: TOWN }, [], /^DATA_DIR must be a folder/],
    ['demo', { PORT: taken.address().port }, [], /^Cannot listen on \S+ which is in use/],
  ]) {
    const { code, output } = await runProgram(program, { ...settings, ...env }, ...args);
    assert.match(output, expected);
    assert.equal(code, 1);
    assert.deepEqual(readdirSync(folder), []);
  }
});

test('a path is taken from where the command was typed, and a start prints no log lines', async (t) => {
  const storage = await createStorage(null);
  t.after(storage.remove);
  copyFileSync(TOWN, path.join(folder, 'town.osm'));
  const server = await launch(
    process.execPath,
    ['scripts/launch.js', 'server/bin/start.js', 'town.osm'],
    /Listening on/,
    {
      cwd: ROOT,
      env: { ...storage.env, PORT: '0', INIT_CWD: folder },
    },
  );
  assert.equal(await server.stop(), 0);
  assert.match(server.output(), /Imported \d+ places from town\.osm/);
  assert.doesNotMatch(server.output(), /"level"/);
});
