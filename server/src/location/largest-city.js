import { cellAt } from '@hereabouts/core/cells';
import { sql } from 'kysely';
import { cityAt } from './cities.js';

// Before the first import there is nothing to show anywhere, and a map has to open somewhere.
const GREENWICH = cellAt({ lat: 51.4779, lon: 0 });

/**
 * The city in which this server has the most places, as `{name, cell}`. The cell is where they are thickest, since an
 * extract need not cover its city's centre.
 */
export async function findLargestCity(db) {
  // Five characters of a cell name a square of about 5 km.
  const { rows: squares } = await sql`
    select (array_agg(cell order by places desc, cell))[1] as cell, sum(places) as places
    from (select cell, count(*) as places from places where not retired group by cell) cells
    group by left(cell, 5) order by 2 desc, 1 limit 500`.execute(db);

  const cities = new Map();
  for (const { cell, places } of squares) {
    const { id } = cityAt(cell);
    if (!cities.has(id)) cities.set(id, { cell, places: 0 });
    cities.get(id).places += places;
  }
  const [{ cell } = { cell: GREENWICH }] = [...cities.values()].sort((a, b) => b.places - a.places);
  return { name: cityAt(cell).name, cell };
}
