import { cellCentre } from '@hereabouts/core/cells';
import { metresBetween } from '@hereabouts/core/distance';
import { TRENDING_COUNT, TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { hottestFirst } from '@hereabouts/core/trend';
import { Place } from '@hereabouts/core/wire/places';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { createCache } from '../cluster/cache.js';
import { anyBox, inBox } from './geography.js';
import { TRENDS, listedPlaces } from './listed.js';
import { patchAt, patchBounds, patchesAround } from './patches.js';

/** Each list is sorted by score, so it is read only as far as it can still reach the top. */
function topOf(lists, centre, category) {
  const top = [];
  for (const list of lists) {
    for (const place of list) {
      if (place.trendScore < top[TRENDING_COUNT - 1]?.trendScore) break;
      if (category && place.category !== category) continue;
      const entry = { id: place.id, trendScore: place.trendScore, distanceM: metresBetween(centre, place), place };
      if (entry.distanceM > TRENDING_RADIUS_M) continue;
      top.splice(top.findLastIndex((other) => hottestFirst(other, entry) < 0) + 1, 0, entry);
      if (top.length > TRENDING_COUNT) top.pop();
    }
  }
  return top.map(({ place }) => place);
}

const serialise = (places) =>
  `{"places":[${places.map((place) => (place.json ??= JSON.stringify(Place.encode(place)))).join(',')}]}`;

/**
 * The trending list, which is the most read thing on the server.
 *
 * The places that trend are cached patch by patch, so a check-in drops one patch and costs one small query, however
 * many cells can see it. A reply is kept with the lists that it was made from, and is good while they are the cached ones.
 */
export function createTrending({ db, bus }) {
  const patches = createCache(bus, 'trending', 50_000);
  const replies = new LRUCache({ max: 5000 });

  async function loadPatches(wanted) {
    const rows = await listedPlaces(db)
      .where(TRENDS)
      .where(
        sql`(${sql.join(
          wanted.map((patch) => anyBox(patchBounds(patch), inBox)),
          sql` or `,
        )})`,
      )
      .orderBy('trendScore', 'desc')
      .execute();
    const lists = new Map(wanted.map((patch) => [patch, []]));
    for (const row of rows) lists.get(patchAt(row))?.push(row);
    return lists;
  }

  /** The patches that one request misses are loaded together. */
  function listsOf(wanted) {
    const missed = [];
    let loading;
    async function load(patch) {
      missed.push(patch);
      loading ??= Promise.resolve(missed).then(loadPatches);
      return (await loading).get(patch);
    }
    return wanted.map((patch) => patches.get(patch, load));
  }

  return {
    /** Resolves with the reply, serialised. */
    around(cell, category = '') {
      const key = cell + category;
      const last = replies.get(key);
      const wanted = last?.wanted ?? patchesAround(cellCentre(cell), TRENDING_RADIUS_M);
      const lists = listsOf(wanted);
      if (last?.lists.every((list, index) => list === lists[index])) return last.reply;
      const reply = Promise.all(lists).then((loaded) => serialise(topOf(loaded, cellCentre(cell), category)));
      replies.set(key, { wanted, lists, reply });
      return reply;
    },

    drop: (places) => patches.drop(...new Set(places.map(patchAt))),
    clear: () => patches.clear(),
  };
}
