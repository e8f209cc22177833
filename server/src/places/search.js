import { cellCentre } from '@hereabouts/core/cells';
import { SEARCH_COUNT, SEARCH_RADIUS_M } from '@hereabouts/core/limits';
import { sql } from 'kysely';
import { inCircle, remoteness } from './geography.js';
import { listedPlaces } from './listed.js';
import { fold } from './search-names.js';

// strpos has no wildcards, so `%` and `_` are characters like any other.
const holds = (text) => sql`strpos(search_names, ${text}) > 0`;
const holdsUnspaced = (text) => sql`strpos(replace(search_names, ' ', ''), ${text.replaceAll(' ', '')}) > 0`;

/**
 * Places within 5 km whose names hold every word of the text, or begin with it however it is spaced.
 * Better matches come first, and among equals the nearer place.
 */
export async function searchNearby(db, cell, typed) {
  const text = fold(typed);
  if (!text) return [];
  const centre = cellCentre(cell);
  const everyWord = sql.join([...new Set(text.split(' '))].map(holds), sql` and `);
  const quality = sql`case
    when ${holdsUnspaced(`\n${text}\n`)} then 0
    when ${holds(`\n${text}`)} then 1
    when ${holds(` ${text}`)} then 2
    when ${holds(text)} then 3
    else 4 end`;
  return listedPlaces(db)
    .where(sql`(${everyWord} or ${holdsUnspaced(`\n${text}`)})`)
    .where(inCircle(centre, SEARCH_RADIUS_M))
    .orderBy(quality)
    .orderBy(remoteness(centre))
    .orderBy('id')
    .limit(SEARCH_COUNT)
    .execute();
}
