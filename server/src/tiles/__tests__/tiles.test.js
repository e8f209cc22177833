import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../../testing/server.js';
import { LANDMARKS, importTestTown } from '../../../testing/test-town.js';
import { asPbf, fileOf, lonLat, through, way } from '../../importer/__tests__/files.js';
import { decodeTile, tileAt } from './read.js';

let server, ann;
before(async () => {
  server = await startTestServer();
  await importTestTown(server.site);
  ann = await server.signUp('ann');
});
after(() => server.close());

const pathOf = ({ z, x, y }) => `/tiles/${z}/${x}/${y}`;
const CENTRE = tileAt(LANDMARKS.cafe, 14);

const street = (name, y) => way(y + 1, through(`0,${y} 40,${y + 3}`), { highway: 'primary', name });
const importAs = (name, elements, options) => server.site.importer.importFile(fileOf(asPbf(elements), name), options);

async function streets() {
  const [lon, lat] = lonLat([20, 20]);
  const tile = tileAt({ lon, lat }, 10);
  const { status, body } = await ann.get(pathOf(tile));
  const features = status === 204 ? [] : decodeTile(body, tile);
  return features.map(({ properties }) => properties.name).sort();
}

test('serves the imported map, packed or not, also after a restart', async () => {
  await server.stop();
  await server.start();
  const { headers, body } = await ann.get(pathOf(CENTRE));
  const layers = new Set(decodeTile(body, CENTRE).map(({ layer }) => layer));
  assert.deepEqual([...layers].sort(), ['buildings', 'labels', 'parks', 'roads', 'water']);
  assert.deepEqual([headers.get('content-encoding'), headers.get('cache-control')], ['gzip', 'private, max-age=300']);

  const plain = await ann.get(pathOf(CENTRE), { 'accept-encoding': 'identity' });
  assert.deepEqual([plain.headers.get('content-encoding'), plain.body], [null, body]);
  assert.equal((await ann.get(pathOf(CENTRE), { 'if-none-match': headers.get('etag') })).status, 304);
});

test('answers 204 where the map is empty, 400 where there is no tile, and 401 to a guest', async () => {
  const paths = ['/tiles/14/0/0', '/tiles/15/0/0', '/tiles/2/4/0', '/tiles/2/-1/0', '/tiles/2/1.5/0'];
  const replies = await Promise.all([...paths.map((path) => ann.get(path)), server.guest.get(pathOf(CENTRE))]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [204, 400, 400, 400, 400, 401],
  );
});

test('a new import shows at once, and replaces only what it makes stale', async () => {
  assert.deepEqual(await streets(), []);
  await importAs('map.osm.pbf', street('Old Road', 10));
  await importAs('map.osm.pbf', street('New Road', 10));
  assert.deepEqual(await streets(), ['New Road']);

  await importAs('map.osm.pbf', street('Next Town', 60));
  await importAs('overlap.osm.pbf', [...street('New Road', 10), ...street('Side Road', 30)]);
  assert.deepEqual(await streets(), ['New Road', 'Next Town', 'Side Road']);

  await importAs('map.osm.pbf', street('Only Road', 90), { replace: true });
  assert.deepEqual(await streets(), ['New Road', 'Only Road', 'Side Road']);
});

test('a busy map does not use up the allowance for other reads', async () => {
  for (let round = 0; round < 13; round++) {
    const replies = await Promise.all(Array.from({ length: 50 }, () => ann.get('/tiles/14/0/0')));
    assert.ok(replies.every(({ status }) => status === 204));
  }
  assert.equal((await ann.get('/me')).status, 200);
});
