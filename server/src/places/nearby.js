import { cellCentre } from '@hereabouts/core/cells';
import { metresBetween } from '@hereabouts/core/distance';
import { NEARBY_COUNT, NEARBY_RADIUS_M, TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { inCircle, remoteness } from './geography.js';
import { listedPlaces, readList } from './listed.js';

const nearestFirst = (db, centre, metres, category) =>
  listedPlaces(db, category).where(inCircle(centre, metres)).orderBy(remoteness(centre)).orderBy('id');

const topUp = (db, centre, category) => nearestFirst(db, centre, TRENDING_RADIUS_M, category).limit(NEARBY_COUNT);

/** Every place within 1 km of the cell's centre, topped up to 50 from within 3 km, nearest first. */
export async function findNearby(db, cell, category) {
  const centre = cellCentre(cell);
  const close = await readList(db, nearestFirst(db, centre, NEARBY_RADIUS_M, category));
  return close.count >= NEARBY_COUNT ? close : readList(db, topUp(db, centre, category));
}

/** Whether the cell's nearby list holds this place. A city centre's list runs to a thousand, so it is not read for that. */
export async function isNearby(db, cell, place) {
  const centre = cellCentre(cell);
  if (metresBetween(centre, place) <= NEARBY_RADIUS_M) return !place.retired;
  return (await topUp(db, centre).execute()).some(({ id }) => id === place.id);
}
