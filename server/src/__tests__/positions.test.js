import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { cellAt } from '@hereabouts/core/cells';
import { HOUR } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { until } from '../../testing/client.js';
import { photoTakenAt } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';
import { LANDMARKS, importTestTown } from '../../testing/test-town.js';

// Each is within 150 m of the café, and has digits that nothing else in the town has.
const SPOTS = [
  { lat: 52.5171357913, lon: 13.4082468024 },
  { lat: 52.5178642086, lon: 13.4097531975 },
  { lat: 52.5169182736, lon: 13.4091827364 },
];
const CAMERA = 'Test camera';

/** Every form in which a coordinate could be kept or sent: as text to six decimals, or as a double either way round. */
function tracesOf(number) {
  const double = Buffer.from(new Float64Array([number]).buffer);
  return [String(number).slice(0, 9), number.toFixed(6), double, Buffer.from(double).reverse()];
}
const TRACES = [CAMERA, ...SPOTS.flatMap(({ lat, lon }) => [lat, lon].flatMap(tracesOf))];
const holdsTrace = (content, traces = TRACES) => traces.some((trace) => Buffer.from(content).includes(trace));

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file, { throwIfNoEntry: false })?.isFile());

/** What the site keeps on disk. A PostgreSQL server's files are read through the database, since they are its own. */
async function storedBytes({ config, site }) {
  const own = filesIn(config.DATA_DIR).map((file) => readFileSync(file));
  if (!config.DATABASE_URL) return own;
  await sql`checkpoint`.execute(site.db);
  const { rows } = await sql`select pg_read_binary_file(pg_relation_filepath(oid)) as bytes from pg_class
    where oid >= 16384 and relkind in ('r', 't', 'i')`.execute(site.db);
  return [...own, ...rows.map(({ bytes }) => bytes)];
}

test("after a whole day of use, nobody's coordinates are in any reply, frame, log, notification or file", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { cafe, farCafe } = await importTestTown(server.site);
  const photo = await photoTakenAt({ GPSLatitude: '52/1 31/1 169/100', GPSLongitude: '13/1 24/1 2969/100' });
  const cell = cellAt(cafe);
  const replies = [];

  const people = [];
  for (const [n, spot] of SPOTS.entries()) {
    const person = await server.signUp(`walker_${n}`);
    async function call(expected, method, route, body) {
      const reply = await person.request(method, route, body);
      assert.equal(reply.status, expected, `${method} ${route}`);
      replies.push(
        JSON.stringify([...reply.headers]),
        Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body),
      );
      return reply.body;
    }
    await call(200, 'POST', '/location', spot);
    await call(200, 'POST', '/devices', {
      token: `t${n}`,
      platform: 'ios',
      notifyChats: true,
      notifyBadges: true,
      notifyNearby: true,
    });
    const map = await person.socket();
    map.send({ type: 'watch', cell });
    people.push({ ...person, spot, call, sockets: [map] });
  }

  for (let hour = 0; hour <= 24; hour += 6) {
    for (const { spot, call, upload, socket, sockets } of people) {
      await call(200, 'POST', '/location', spot);
      await call(400, 'POST', '/location', { lat: String(spot.lat), lon: [spot.lon] });
      await call(200, 'POST', '/checkins', { placeId: cafe.id, ...spot });
      await call(409, 'POST', '/checkins', { placeId: cafe.id, ...spot });
      await call(422, 'POST', '/checkins', { placeId: farCafe.id, ...spot });
      await call(404, 'POST', '/checkins', { placeId: 'nowhere', ...spot });
      const { mediaUrl } = await call(200, 'POST', '/posts', {
        text: 'Here',
        mediaUrl: (await upload(photo)).body.url,
        ...spot,
      });
      await call(200, 'POST', '/posts', { text: 'There', placeId: cafe.id });
      await call(200, 'PUT', '/reviews', { placeId: cafe.id, stars: 5, text: 'Good' });

      const room = await socket(`/ws?chat=${cell}`);
      sockets.push(room);
      room.send({ type: 'send', text: 'Hello', clientId: String(hour), ...spot });
      await room.next('message', ({ clientId }) => clientId);
      room.close();

      const place = `/places/${cafe.id}`;
      const reads = [
        '/me',
        '/me/visits',
        '/me/posts',
        '/feed',
        '/leaderboard',
        '/chats',
        `/chats/${cell}/messages`,
        '/places',
        '/places/nearby',
        '/places/search?q=cafe',
        place,
        `${place}/posts`,
        `${place}/reviews`,
        mediaUrl,
      ];
      for (const route of reads) await call(200, 'GET', route);
    }
    await server.advance(6 * HOUR);
  }

  const frames = () => people.flatMap(({ sockets }) => sockets.flatMap((socket) => socket.frames));
  for (const type of ['trend', 'room', 'notification'])
    await until(() => frames().some((frame) => frame.type === type), type);
  const stored = await storedBytes(server);

  // The search can find a position where there is one: the café's, which is public.
  for (const contents of [replies, stored])
    assert.ok(contents.some((content) => holdsTrace(content, tracesOf(LANDMARKS.cafe.lat).slice(0, 3))));
  assert.equal(
    replies.some((reply) => holdsTrace(reply)),
    false,
  );
  assert.equal(holdsTrace(JSON.stringify(frames())), false);
  assert.equal(holdsTrace(server.logs.join('')), false);
  assert.equal(
    stored.some((bytes) => holdsTrace(bytes)),
    false,
  );
});
