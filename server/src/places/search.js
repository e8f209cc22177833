import { cellCentre } from '@hereabouts/core/cells';
import { SEARCH_COUNT, SEARCH_RADIUS_M } from '@hereabouts/core/limits';
import { fold, searchRule } from '@hereabouts/core/search';
import { sql } from 'kysely';
import { inCircle, remoteness } from './geography.js';
import { listedPlaces, readList } from './listed.js';

const literally = (text) => text.replace(/[\\%_]/g, '\\$&');

const IN_SQL = {
  // LIKE is a quarter quicker than strpos on names this short.
  holds: (...texts) => sql`search_names like ${`%${texts.map(literally).join('%')}%`}`,
  all: (conditions) => sql`(${sql.join(conditions, sql` and `)})`,
  any: (conditions) => sql`(${sql.join(conditions, sql` or `)})`,
};

/** Places within 5 km whose names match the text. Better matches come first, and among equals the nearer place. */
export async function searchNearby(db, cell, typed) {
  const text = fold(typed);
  if (!text) return { reply: JSON.stringify({ places: [] }) };
  const centre = cellCentre(cell);
  const { matches, grades } = searchRule(text, IN_SQL);
  const cases = grades.map((grade, rank) => sql`when ${grade} then ${sql.lit(rank)}`);
  const quality = sql`case ${sql.join(cases, sql` `)} else ${sql.lit(grades.length)} end`;
  const found = listedPlaces(db).where(matches).where(inCircle(centre, SEARCH_RADIUS_M));
  return readList(db, found.orderBy(quality).orderBy(remoteness(centre)).orderBy('id').limit(SEARCH_COUNT));
}
