import { cellCentre } from '@hereabouts/core/cells';
import { SEARCH_COUNT, SEARCH_RADIUS_M } from '@hereabouts/core/limits';
import { sql } from 'kysely';
import { inCircle, remoteness } from './geography.js';
import { listedPlaces, readList } from './listed.js';
import { fold, unspaced } from './search-names.js';

const literally = (text) => text.replace(/[\\%_]/g, '\\$&');

/** The names hold these texts, in this order. LIKE is a quarter quicker than strpos on names this short. */
const holds = (...texts) => sql`search_names like ${`%${texts.map(literally).join('%')}%`}`;

// What is found only among the unspaced names runs across two words, as "art" does in "Bar Tolo".
const holdsAsWritten = (text) => holds(text, '\n');

const beginsWord = (text) => sql`(${holds(`\n${text}`)} or ${holds(` ${text}`)})`;

/**
 * Places within 5 km whose names hold every word of the text, or begin with it however it is spaced.
 * Better matches come first, and among equals the nearer place.
 */
export async function searchNearby(db, cell, typed) {
  const text = fold(typed);
  if (!text) return { reply: JSON.stringify({ places: [] }) };
  const centre = cellCentre(cell);
  const words = [...new Set(text.split(' '))];
  const everyWord = (condition) => sql.join(words.map(condition), sql` and `);
  const quality = sql`case
    when ${holds(`\t${unspaced(text)}\t`)} then 0
    when ${holds(`\n${text}`)} then 1
    when ${everyWord(beginsWord)} then 2
    when ${holdsAsWritten(text)} then 3
    else 4 end`;
  const matches = listedPlaces(db)
    // Either kind of match holds the first word, and this one test turns away nearly every place.
    .where(holds(words[0]))
    .where(sql`(${everyWord(holdsAsWritten)} or ${holds(`\t${unspaced(text)}`)})`)
    .where(inCircle(centre, SEARCH_RADIUS_M));
  return readList(db, matches.orderBy(quality).orderBy(remoteness(centre)).orderBy('id').limit(SEARCH_COUNT));
}
