import fc from 'fast-check';

/** Checks a property on the same inputs every run, so that a failure can be repeated. */
export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 300 });

export const position = (mostLat = 90) =>
  fc.record({
    lat: fc.integer({ min: -mostLat * 1e6, max: mostLat * 1e6 }).map((micro) => micro / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((micro) => micro / 1e6),
  });
