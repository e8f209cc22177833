import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTiles } from '../../tiles/__tests__/read.js';
import { readExtract } from '../extract.js';
import { asXml, fileOf, lonLat, multipolygon, node, square, through, way } from './files.js';

const [[minlon, minlat], [maxlon, maxlat]] = [lonLat([0, 0]), lonLat([100, 100])];
const BOUNDS = { type: 'bounds', minlon, minlat, maxlon, maxlat };
const COAST = { natural: 'coastline' };
const WATER = { natural: 'water' };

const house = (x, y) => way(1000 + x * 100 + y, square(x, y, x + 2, y + 2), { building: 'yes' });
const across = (y) => [-20, 50, 120].map((x) => [x, y]);
const draw = async (elements) => readTiles([...(await readExtract(fileOf(asXml(elements)))).tiles]);

async function wetAt(elements, points) {
  const map = await draw(elements);
  return through(points).map((point) => map.covers('water', lonLat(point)));
}

test('draws each layer from the zoom where it is of use', async () => {
  const map = await draw([
    ...way(1, across(10), { highway: 'primary', name: 'High Street' }),
    ...way(2, across(20), { highway: 'footway' }),
    ...way(3, across(30), { railway: 'subway', tunnel: 'yes' }),
    ...way(4, across(40), { waterway: 'river' }),
    ...way(5, square(0, 50, 40, 90), { leisure: 'park' }),
    ...house(60, 60),
    node(6, [50, 50], { place: 'suburb', name: 'Docks' }),
  ]);
  const far = ['labels neighbourhood Docks', 'parks', 'roads major High Street', 'waterways'];
  assert.deepEqual(map.contents(11), far);
  assert.deepEqual(map.contents(14), [...far, 'buildings', 'roads path'].sort());
});

test('never joins a street across nodes that the file lacks', async () => {
  const map = await draw(way(1, through('1,1 5,1 ? 20,1 25,1'), { highway: 'residential' }));
  assert.equal(map.features('roads', 12)[0].geometry.type, 'MultiLineString');
});

test('fills the sea on the side where nothing is built, round its islands', async () => {
  const coast = [BOUNDS, ...way(1, across(50), COAST), ...way(2, square(40, 10, 60, 30), COAST)];
  const built = [...house(20, 70), ...house(45, 15)];
  assert.deepEqual(await wetAt([...coast, ...built], '10,10 50,20 10,80'), [true, false, false]);
});

test('draws no sea when both sides of a coast are built on, or the coast stops in the middle', async () => {
  const bothSides = [BOUNDS, ...way(1, across(50), COAST), ...house(20, 70), ...house(20, 20)];
  const stub = [BOUNDS, ...way(1, across(50).slice(0, 2), COAST), ...house(20, 70)];
  for (const elements of [bothSides, stub]) assert.deepEqual(await wetAt(elements, '10,10 10,90'), [false, false]);
});

test('surrounds an island with sea', async () => {
  const island = [BOUNDS, ...way(1, square(30, 30, 70, 70), COAST), ...house(40, 40)];
  assert.deepEqual(await wetAt(island, '10,10 60,60'), [true, false]);
});

test('fills a river between its banks when the extract has neither end of it', async () => {
  const river = [...way(1, across(40)), ...way(2, across(60)), multipolygon(3, { outer: [1, 2, 404] }, WATER)];
  const town = [...river, ...house(5, 5), ...house(90, 90)];
  for (const elements of [town, [BOUNDS, ...town]]) {
    assert.deepEqual(await wetAt(elements, '50,20 50,50 50,80'), [false, true, false]);
  }
});

test('does not flood a headland by closing a clipped lake across it', async () => {
  const shore = way(1, through('-20,90 30,90 30,30 70,30 70,90 120,90 ?'), WATER);
  assert.deepEqual(await wetAt([BOUNDS, ...shore, ...house(50, 60)], '40,50 40,10'), [false, true]);
});
