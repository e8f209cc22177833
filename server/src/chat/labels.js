import { cellsWithin } from '@hereabouts/core/cells';
import { sql } from 'kysely';
import { createCache } from '../cluster/cache.js';
import { NAME_REACH_M, labelRooms, listedWith, withNeighbours } from './naming.js';

// A list's labels depend on cells up to three steps from its middle, which is at most this far.
const THREE_STEPS_M = 4200;

// What people find their way by. A room named after a bar would pass for that bar's own.
const LANDMARK_CATEGORIES = ['outdoors', 'culture', 'events'];
const LONGEST_LANDMARK = 24;

/** Gives `labelsAround(cell)`: a map from that cell, and each that touches it, to its room's label. */
export function createLabels({ db, bus, location }) {
  const cache = createCache(bus, 'room-labels', 10_000);
  bus.on('imported', () => cache.clear());

  const namedIn = (table, cells) =>
    db
      .selectFrom(table)
      .select(['name', 'lat', 'lon', 'cell'])
      .where(sql`cell = any(${cells}::text[])`);

  async function load(middle) {
    const listed = withNeighbours([middle]);
    const [neighbourhoods, landmarks] = await Promise.all([
      namedIn('neighbourhoods', cellsWithin(middle, THREE_STEPS_M + NAME_REACH_M))
        .select('mentions')
        .execute(),
      namedIn('places', listedWith(listed))
        .where('category', 'in', LANDMARK_CATEGORIES)
        .where(sql`not retired and length(name) <= ${LONGEST_LANDMARK}`)
        .execute(),
    ]);
    return labelRooms(listed, { neighbourhoods, landmarks, cityAt: location.cityAt });
  }

  return (cell) => cache.get(cell, load);
}
