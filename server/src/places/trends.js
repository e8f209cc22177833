import { AGEING_INTERVAL } from '@hereabouts/core/trend';
import { findActive, findChanges, recount } from './scores.js';

// Small enough that requests get their turn at the embedded database's one connection.
const BATCH = 250;

const toEvent = ({
  id,
  lat,
  lon,
  cell,
  name,
  category,
  trendScore,
  previousScore,
  checkins24h,
  direction,
  scoreVersion,
}) => ({
  placeId: id,
  lat,
  lon,
  cell,
  name,
  category,
  trendScore,
  previousScore,
  checkins24h,
  direction,
  // Events from racing requests may overtake each other. The one with the higher version is the later.
  version: scoreVersion,
});

/** Keeps places' scores right, and tells the caches and the open maps when they change. */
export function createTrends(site) {
  const { db, bus, clock, jobs, trending } = site;

  /** Call after the commit, with what `recount` gave. A map that refetches on hearing of it gets the new list. */
  async function announce(changes) {
    const listed = changes.filter(({ retired }) => !retired);
    if (!listed.length) return;
    await trending.drop(listed);
    bus.publish('trend', { places: listed.map(toEvent) });
  }

  const commitRecount = (placeIds) => db.transaction().execute((trx) => recount(trx, placeIds, clock));

  /** Looks before it locks, so that a place whose figures still hold is neither written to nor held up. */
  async function refresh(placeIds) {
    for (let start = 0; start < placeIds.length; start += BATCH) {
      const stale = await findChanges(db, placeIds.slice(start, start + BATCH), clock.now());
      if (stale.length) await announce(await commitRecount(stale.map(({ id }) => id)));
    }
  }

  const age = async () => refresh(await findActive(db, clock.now()));
  jobs.every('age-trends', AGEING_INTERVAL, age);

  return {
    /** Call after committing anything that changes a place's check-ins or visible posts. */
    async rescore(placeId) {
      const changes = await commitRecount([placeId]);
      // With no change, a racing request may have counted this write too, and not yet have told the caches.
      await (changes.length ? announce(changes) : site.places.changed([placeId]));
    },

    recount: (trx, placeId) => recount(trx, [placeId], clock),
    announce,
    refresh,
    age,
  };
}
