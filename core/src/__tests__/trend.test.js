import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { trendDirection, trendScore } from '../trend.js';
import { holds } from './seeded.js';

const direction = (earlier, lately) => trendDirection({ trendScore: 1, earlier, lately });

test('a fresh check-in is worth 4, an older one 1 and a post 2', () => {
  assert.equal(trendScore({ checkins3h: 1, checkins24h: 1, posts24h: 0 }), 4);
  assert.equal(trendScore({ checkins3h: 0, checkins24h: 1, posts24h: 1 }), 3);
});

test('a place rises or fades when its pace changes by more than a quarter', () => {
  assert.deepEqual(
    [direction(8, 11), direction(8, 10), direction(10, 8), direction(11, 8)],
    ['rising', 'steady', 'steady', 'fading'],
  );
  assert.deepEqual([direction(0, 1), direction(0, 0)], ['rising', 'fading']);
  assert.equal(trendDirection({ trendScore: 0, earlier: 0, lately: 0 }), 'steady');
});

test('one more check-in never turns a place downward', () => {
  const height = (...pace) => ['fading', 'steady', 'rising'].indexOf(direction(...pace));
  holds(fc.nat(50), fc.nat(50), (earlier, lately) => height(earlier, lately + 1) >= height(earlier, lately));
});
