import { cellCentre } from '@hereabouts/core/cells';
import { NEARBY_COUNT, NEARBY_RADIUS_M, TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { inCircle, remoteness } from './geography.js';
import { listedPlaces } from './listed.js';

/** Every place within 1 km of the cell's centre, topped up to 50 from within 3 km, nearest first. */
export async function findNearby(db, cell, category) {
  const centre = cellCentre(cell);
  const within = (metres) =>
    listedPlaces(db, category).where(inCircle(centre, metres)).orderBy(remoteness(centre)).orderBy('id');
  const close = await within(NEARBY_RADIUS_M).execute();
  return close.length >= NEARBY_COUNT ? close : within(TRENDING_RADIUS_M).limit(NEARBY_COUNT).execute();
}
