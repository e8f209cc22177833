import { cellCentre, cellsWithin } from '@hereabouts/core/cells';
import { metresBetween } from '@hereabouts/core/distance';
import { NEARBY_RADIUS_M } from '@hereabouts/core/limits';
import { HOUR } from '@hereabouts/core/time';
import { FRESH_WINDOW, TREND_WINDOW } from '@hereabouts/core/trend';
import { sql } from 'kysely';
import { devicesWanting } from './devices.js';

// Five fresh check-ins. Posts add to a score too, but one person's posts must not call a neighbourhood out.
const BUSY_SCORE = 20;
const BUSY_CHECK_INS = 5;
const EACH_PLACE = { burst: 1, interval: 12 * HOUR };
const EACH_PERSON = { burst: 1, interval: 4 * HOUR };

const isGettingBusy = ({ trendScore, previousScore, checkins24h }) =>
  trendScore > previousScore && trendScore >= BUSY_SCORE && checkins24h >= BUSY_CHECK_INS;

/** Tells those who were lately within a walk of a place that it is getting busy, unless they have just been there. */
export function nearbyNotices({ db, clock }, { first, notify }) {
  async function tellAbout(place) {
    const { placeId, name } = place;
    if (!(await first(`place:${placeId}`, EACH_PLACE))) return;
    const now = clock.now();
    const cells = cellsWithin(place.cell, 2 * NEARBY_RADIUS_M).filter(
      (cell) => metresBetween(cellCentre(cell), place) <= NEARBY_RADIUS_M,
    );
    const devices = await devicesWanting(db, 'notifyNearby')
      .innerJoin('users', 'users.id', 'devices.userId')
      .where('users.cell', '=', sql`any(${cells})`)
      .where('users.cellAt', '>', now - FRESH_WINDOW)
      .where(
        sql`not exists (select from checkins
          where user_id = users.id and place_id = ${placeId} and created_at > ${now - TREND_WINDOW})`,
      )
      .execute();
    await notify(
      { kind: 'nearby', targetId: placeId, title: name, body: 'Getting busy near you.' },
      devices,
      (userId) => first(`nearby:${userId}`, EACH_PERSON),
    );
  }

  return ({ places }) => Promise.all(places.filter(isGettingBusy).map(tellAbout));
}
