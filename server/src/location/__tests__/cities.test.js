import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellAt } from '@hereabouts/core/cells';
import fc from 'fast-check';
import { cityAt } from '../cities.js';

for (const [where, lat, lon, name, timeZone] of [
  ['downtown El Paso', 31.7587, -106.4869, 'El Paso', 'America/Denver'],
  ['Juárez, across the river', 31.72, -106.44, 'Juárez', 'America/Ciudad_Juarez'],
  ['downtown Juárez, nearer to the middle of El Paso', 31.744, -106.486, 'Juárez', 'America/Ciudad_Juarez'],
  ["Windsor's riverfront", 42.317, -83.039, 'Windsor', 'America/Toronto'],
  ['Windsor, facing Detroit', 42.305, -83.02, 'Windsor', 'America/Toronto'],
  ['Vila Nova de Gaia', 41.1239, -8.6118, 'Porto', 'Europe/Lisbon'],
  ['Neukölln', 52.4811, 13.4353, 'Berlin', 'Europe/Berlin'],
  ['Brooklyn', 40.6782, -73.9442, 'New York City', 'America/New_York'],
  ['the desert, 80 km from any town', -24.6, 131.0, 'Yulara', 'Australia/Darwin'],
]) {
  test(`${where} belongs to ${name}`, () => {
    const city = cityAt(cellAt({ lat, lon }));
    assert.deepEqual([city.name, city.timeZone], [name, timeZone]);
  });
}

test('both sides of 180° belong to one city', () => {
  assert.equal(cityAt('rvpbrv').id, cityAt('2j002j').id);
});

test('towns of one name are different cities', () => {
  const [oregon, maine] = [cellAt({ lat: 45.52, lon: -122.68 }), cellAt({ lat: 43.66, lon: -70.26 })].map(cityAt);
  assert.equal(oregon.name, maine.name);
  assert.notEqual(oregon.id, maine.id);
});

test('every cell, at sea and at the poles too, has a city whose time zone this runtime knows', () => {
  const anywhere = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });
  const property = fc.property(anywhere, (position) => {
    const { name, timeZone } = cityAt(cellAt(position));
    assert.ok(name && new Intl.DateTimeFormat('en', { timeZone }));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
