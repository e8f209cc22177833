import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { canReachRoom, cellAt, cellBounds, cellCentre, cellsWithin, neighbours } from '../cells.js';
import { metresBetween } from '../distance.js';
import { holds, position } from './seeded.js';

test('a position lies inside its cell', () => {
  holds(position(), (point) => {
    const { south, west, north, east } = cellBounds(cellAt(point));
    assert.ok(south <= point.lat && point.lat <= north && west <= point.lon && point.lon <= east);
  });
});

test('what is not a position has no cell', () => {
  for (const point of [{ lat: NaN, lon: 0 }, { lat: 91, lon: 0 }, { lat: 0, lon: -181 }, {}]) {
    assert.throws(() => cellAt(point), RangeError);
  }
});

test('the rooms in reach are the own cell and its neighbours, and reach is mutual', () => {
  holds(position(), (point) => {
    const cell = cellAt(point);
    const near = new Set([cell, ...neighbours(cell)]);
    for (const other of [...near].flatMap(neighbours)) {
      assert.equal(canReachRoom(cell, other), near.has(other));
      assert.equal(canReachRoom(other, cell), near.has(other));
    }
  });
});

test('cells wrap at 180°', () => {
  const [west, east] = [179.9995, -179.9995].map((lon) => ({ lat: -16.8, lon }));
  assert.deepEqual([cellAt(west), cellAt(east)], ['rvpbrv', '2j002j']);
  assert.ok(canReachRoom('rvpbrv', '2j002j'));
  assert.equal(Math.round(metresBetween(west, east)), 106);
});

test('cells end at the poles', () => {
  for (const lat of [90, -90]) assert.equal(new Set(neighbours(cellAt({ lat, lon: 10 }))).size, 5);
  assert.equal(new Set(neighbours('ez3f5q')).size, 8);
});

test('cellsWithin misses no point inside the radius', () => {
  const offset = fc.integer({ min: -3000, max: 3000 }).map((n) => n / 1e5);
  holds(position(80), offset, offset, (point, north, east) => {
    const cell = cellAt(point);
    const other = { lat: point.lat + north, lon: ((point.lon + east + 540) % 360) - 180 };
    fc.pre(metresBetween(cellCentre(cell), other) <= 3000);
    assert.ok(cellsWithin(cell, 3000).includes(cellAt(other)));
  });
});
