import { cellsWithin } from '@hereabouts/core/cells';
import { sql } from 'kysely';
import { createCache } from '../cluster/cache.js';
import { NAME_REACH_M, distinctName, listedWith, namesake, plainName, withNeighbours } from './naming.js';

// A list's labels depend on cells up to three steps from its middle, which is at most this far.
const THREE_STEPS_M = 4200;

/** Gives `labelsAround(cell)`: a map from that cell, and each that touches it, to its room's label. */
export function createLabels(site) {
  const { db, bus } = site;
  const cache = createCache(bus, 'room-labels', 10_000);
  bus.on('imported', () => cache.clear());

  async function load(middle) {
    const neighbourhoods = await db
      .selectFrom('neighbourhoods')
      .select(['name', 'lat', 'lon', 'cell'])
      .where(sql`cell = any(${cellsWithin(middle, THREE_STEPS_M + NAME_REACH_M)}::text[])`)
      .execute();
    const listed = withNeighbours([middle]);
    const plainNames = new Map();
    for (const cell of listedWith(listed)) {
      plainNames.set(cell, plainName(cell, namesake(cell, neighbourhoods) ?? (await site.location.cityAt(cell))));
    }
    return new Map(listed.map((cell) => [cell, distinctName(cell, plainNames)]));
  }

  return (cell) => cache.get(cell, load);
}
