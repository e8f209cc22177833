import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellAt } from '@hereabouts/core/cells';
import fc from 'fast-check';
import { distinctName, listedWith, namesake, plainName, withNeighbours } from '../naming.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const middles = fc.record({
  lat: fc.oneof(between(-89, 89), fc.constantFrom(90, -90)),
  lon: fc.oneof(between(-180, 180), fc.constant(179.9995)),
});
// Few names, and one that looks like another's wind, so that they collide.
const offsets = fc.record({
  name: fc.constantFrom('Ribeira', 'Ribeira North', 'Porto'),
  north: between(-0.03, 0.03),
  east: between(-0.04, 0.04),
});

function placed(middle, { name, north, east }) {
  const point = { lat: Math.max(-90, Math.min(90, middle.lat + north)), lon: ((middle.lon + east + 540) % 360) - 180 };
  return { name, ...point, cell: cellAt(point) };
}

test('rooms that are listed together have different labels, whatever the map holds', () => {
  const property = fc.property(middles, offsets, fc.array(offsets, { maxLength: 5 }), (middle, city, others) => {
    const neighbourhoods = others.map((offset) => placed(middle, offset));
    const listed = withNeighbours([cellAt(middle)]);
    const nameOf = (cell) => plainName(cell, namesake(cell, neighbourhoods) ?? placed(middle, city));
    const plainNames = new Map(listedWith(listed).map((cell) => [cell, nameOf(cell)]));
    assert.equal(new Set(listed.map((cell) => distinctName(cell, plainNames))).size, listed.length);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});
