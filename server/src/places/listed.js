import { Place } from '@hereabouts/core/wire/places';
import { sql } from 'kysely';

const COLUMNS = Object.keys(Place.shape);

// A literal, because the planner only takes a partial index when it can see the index's own condition.
export const TRENDS = sql`trend_score > 0`;

/** Starts a query for the places that lists may show, which a retired one is not. */
export function listedPlaces(db, category) {
  const query = db
    .selectFrom('places')
    .select(COLUMNS)
    .where(sql`not retired`);
  return category ? query.where('category', '=', category) : query;
}
