import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { MINUTE } from '@hereabouts/core/time';
import { ClientFrame } from '@hereabouts/core/wire/frames';
import fc from 'fast-check';
import { LONG_ROUND, SQUARE, SQUARE_CELL } from '../../testing/faults.js';
import { picture } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';
import { BODY_BYTES } from '../http/app.js';

const runs = (quick) => ({ seed: 42, numRuns: LONG_ROUND ? quick * 20 : quick });

let server, plausible;
let people = 0;
const newcomer = () => server.signUp(`person_${people++}`, SQUARE);

before(async () => {
  server = await startTestServer();
  const [other, place] = [await newcomer(), await server.addPlace(SQUARE)];
  const post = (await other.post('/posts', { text: 'hello' })).body;
  const review = (await other.put('/reviews', { placeId: place.id, stars: 3, text: 'fine' })).body;
  const message = await server.site.chat.send(await server.site.users.get(other.id), SQUARE_CELL, { text: 'hello' });
  const ids = [place.id, post.id, review.id, message.id, other.id, 'ffffffff-ffff-7fff-bfff-ffffffffffff'];
  plausible = [...ids, SQUARE_CELL, 'zzzzzz', '000000', 'person_0', 'food', 'spam', 'post', 'message', 'web', 1, true];
});
after(() => server.close());

const NASTY = ['', ' ', '\0', 'a\0b', '\ud83d', "'; --", '%', '_', '\\', '../', '__proto__', 'x'.repeat(3000)];
const ODD_NUMBERS = [0, -1, 1.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, '1e999', '/media/none.jpg'];

const anyValue = () =>
  fc.oneof(
    fc.constantFrom(...plausible),
    fc.constantFrom(...NASTY, ...ODD_NUMBERS),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );

/** Mostly values that a schema accepts, so that the handler behind it gets tried too, and otherwise anything. */
function near(schema) {
  if (!schema) return fc.constant({});
  if (schema.options?.[0].shape) return fc.oneof(...schema.options.map(near));
  if (!schema.shape) return anyValue();
  const field = (part) => {
    const accepted = [...plausible, ...NASTY, ...ODD_NUMBERS, ...(part.values ?? []), undefined].filter(
      (value) => part.safeParse(value).success,
    );
    return accepted.length ? fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...accepted) }, anyValue()) : anyValue();
  };
  return fc.record(Object.fromEntries(Object.entries(schema.shape).map(([name, part]) => [name, field(part)])));
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed();
const asQuery = (fields) => new URLSearchParams(Object.entries(fields).map(([name, value]) => [name, asText(value)]));

function bodies(schema) {
  const types = [
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data; boundary=x',
    'text/plain',
    'application/octet-stream',
  ];
  return fc.oneof(
    { weight: 6, arbitrary: near(schema).map((body) => ['application/json', JSON.stringify(body)]) },
    fc.tuple(
      fc.constantFrom(...types),
      fc.oneof(fc.json(), fc.uint8Array().map(Buffer.from), fc.constant('['.repeat(50_000))),
    ),
  );
}

test('no route answers a malformed request with a 500', async () => {
  for (const { method, url, access, schema = {} } of server.app.routeTable.filter((route) => route.method !== 'HEAD')) {
    const params = schema.params ? near(schema.params) : anyValue();
    const body = method === 'GET' ? fc.constant([]) : bodies(schema.body);
    let person = await newcomer();
    const property = fc.asyncProperty(params, near(schema.querystring), body, async (given, query, [type, payload]) => {
      const path = url.replace(/:(\w+)|\*/g, (_, name) =>
        encodeURIComponent(asText(schema.params ? given[name] : given)),
      );
      const token = access === 'staff' ? server.site.secrets.staff : await person.token();
      const headers = { host: 'localhost', authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
      const reply = await server.app.inject({ method, url: `${path}?${asQuery(query)}`, headers, payload });
      assert.ok(reply.statusCode < 500, `${method} ${url} answered ${reply.statusCode}`);
      // Signing out, deleting the account and running out of turns would each end the trial early.
      if ([401, 429].includes(reply.statusCode)) person = await newcomer();
    });
    await fc.assert(property, runs(url === '/staff/backup' ? 1 : url === '/staff/import' ? 3 : 25));
  }
  assert.deepEqual(
    server.logs.filter((line) => JSON.parse(line).level >= 50),
    [],
  );
});

test('a malformed frame gets an error, and the socket goes on working', async () => {
  const person = await newcomer();
  const sockets = [await person.socket(`/ws?chat=${SQUARE_CELL}`), await person.socket()];
  const frames = fc.oneof(
    { weight: 6, arbitrary: near(ClientFrame).map(JSON.stringify) },
    fc.json(),
    fc.string(),
    fc.uint8Array(),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...sockets),
    fc.array(frames, { maxLength: 5 }),
    async (socket, batch) => {
      server.clock.set(server.clock.now() + MINUTE);
      await person.moveTo(SQUARE);
      batch.forEach((frame) => socket.ws.send(frame));
      socket.send({ type: 'delete', id: 'last', clientId: 'last' });
      await socket.next('error', ({ clientId }) => clientId === 'last');
      assert.deepEqual(
        socket.frames.filter(({ code }) => code === 'internal'),
        [],
      );
    },
  );
  await fc.assert(property, runs(60));
});

test('a corrupted photo or a broken form is stored clean or refused, never a 500', async () => {
  const photos = await Promise.all(['jpeg', 'png', 'webp'].map((format) => picture().toFormat(format).toBuffer()));
  const head = Buffer.from('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  const forms = photos.map((photo) => Buffer.concat([head, photo, Buffer.from('\r\n--x--\r\n')]));
  const flips = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
  const property = fc.asyncProperty(
    fc.constantFrom(...forms),
    flips,
    fc.option(fc.nat(600), { freq: 2 }),
    async (form, changes, cut) => {
      const body = Buffer.from(form.subarray(0, cut ?? undefined));
      for (const [at, byte] of changes) body[at % body.length] = byte;
      const headers = {
        authorization: `Bearer ${await (await newcomer()).token()}`,
        'content-type': 'multipart/form-data; boundary=x',
      };
      const { status } = await fetch(`${server.url}/media`, { method: 'POST', headers, body });
      assert.ok([200, 400, 413, 415].includes(status), `answered ${status}`);
    },
  );
  await fc.assert(property, runs(60));
});

test('a damaged video or HEIC is refused as such', async () => {
  const person = await newcomer();
  for (const brand of ['isom', 'heic']) {
    const header = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}mif1`, 'latin1');
    const { status, body } = await person.upload(
      Buffer.concat([header, Buffer.alloc(4000, '\xff\xff\xff\xf0moov', 'latin1')]),
    );
    assert.deepEqual([status, /damaged/.test(body.message)], [415, true]);
  }
});

test('an oversized body is refused on its declared length, before any of it is sent', async () => {
  const authorization = `Bearer ${await (await newcomer()).token()}`;
  for (const [path, type, length] of [
    ['/posts', 'application/json', BODY_BYTES + 1],
    ['/media', 'multipart/form-data; boundary=x', 2 ** 30],
  ]) {
    const headers = { authorization, 'content-type': type, 'content-length': length };
    const request = http.request(server.url + path, { method: 'POST', headers, agent: false });
    request.flushHeaders();
    const [{ statusCode }] = await once(request, 'response');
    request.destroy();
    assert.equal(statusCode, 413);
  }
});
