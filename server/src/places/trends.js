import { AGEING_INTERVAL } from '@hereabouts/core/trend';
import { findActive, findStale, recount } from './scores.js';

// Small enough that requests get their turn at the embedded database's one connection.
const BATCH = 250;

const TOLD = 'lat lon cell name category trendScore previousScore checkins24h direction version'.split(' ');
const toEvent = (place) => ({ placeId: place.id, ...Object.fromEntries(TOLD.map((field) => [field, place[field]])) });

const batchesOf = (ids) =>
  Array.from({ length: Math.ceil(ids.length / BATCH) }, (_, at) => ids.slice(at * BATCH, (at + 1) * BATCH));

/** Keeps places' scores right, and tells the cached lists and the open maps when they change. */
export function createTrends({ db, bus, clock, jobs, trending }) {
  /** Call after the commit, with what `recount` gave. A map that refetches on hearing of it gets the new list. */
  async function announce(places) {
    await trending.revise(places);
    const news = places.filter(({ differs, retired }) => differs && !retired);
    if (news.length) bus.publish('trend', { places: news.map(toEvent) });
  }

  async function refresh(placeIds) {
    for (const batch of batchesOf(placeIds)) {
      await announce(await db.transaction().execute((trx) => recount(trx, batch, clock)));
    }
  }

  /**
   * The periodic pass. It looks before it locks, so that a place whose figures still hold is neither written to nor held
   * up. Gives the number of places that it looked at.
   */
  async function age() {
    const active = await findActive(db, clock.now());
    for (const batch of batchesOf(active)) await refresh(await findStale(db, batch, clock.now()));
    return active.length;
  }
  jobs.every('age-trends', AGEING_INTERVAL, age, { slow: true });

  return {
    /** Call after committing anything that changes a place's check-ins or visible posts. */
    rescore: (placeId) => refresh([placeId]),
    /** The same for many places. */
    refresh,
    /** For a caller that rescores inside its own transaction, and then calls `announce`. */
    recount: (trx, placeIds) => recount(trx, placeIds, clock),
    announce,
    age,
  };
}
