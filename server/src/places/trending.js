import { cellCentre } from '@hereabouts/core/cells';
import { metresBetween } from '@hereabouts/core/distance';
import { TRENDING_COUNT, TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { hottestFirst } from '@hereabouts/core/trend';
import { Place } from '@hereabouts/core/wire/places';
import { LRUCache } from 'lru-cache';
import { inCircle, remoteness } from './geography.js';
import { TRENDS, listedPlaces } from './listed.js';
import { createNewsCheck } from './news.js';
import { createReachIndex } from './reach-index.js';

// About 12 KB each.
const MOST_LISTS = 5000;

const ranked = (place, centre) => ({
  id: place.id,
  trendScore: place.trendScore,
  distanceM: metresBetween(centre, place),
  place,
});

const serialise = (top) => Buffer.from(JSON.stringify({ places: top.map(({ place }) => place) }));

/**
 * The trending list, which is the most read thing on the server.
 *
 * Lists are cached serialised, and some fifty cells can see each place, so a check-in must not send them all back to the
 * database. A place that gains can only move up or enter, and that is done to the lists where they lie. Only when one
 * of a list's own places loses is the list read again, since it does not know who is 21st.
 */
export function createTrending({ db, bus }) {
  const index = createReachIndex();
  const lists = new LRUCache({ max: MOST_LISTS, dispose: index.delete });
  const isNews = createNewsCheck();

  async function readTop(centre, category) {
    const places = await listedPlaces(db, category)
      .where(TRENDS)
      .where(inCircle(centre, TRENDING_RADIUS_M))
      .orderBy('trendScore', 'desc')
      .orderBy(remoteness(centre))
      .orderBy('id')
      .limit(TRENDING_COUNT)
      .execute();
    return places.map((place) => ranked(place, centre));
  }

  function open(key, cell, category) {
    const list = { key, ...cellCentre(cell), category, top: null, reply: null };
    list.reply = readTop(list, category).then((top) => serialise((list.top = top)));
    // While events may be getting lost, nothing can be kept right.
    if (!bus.connected) return list;
    lists.set(key, list);
    index.add(list);
    list.reply.catch(() => lists.peek(key) === list && lists.delete(key));
    return list;
  }

  function revise(list, place) {
    const held = list.top?.find(({ id }) => id === place.id);
    // A list that is still being read may or may not have seen the change.
    if (!list.top || place.trendScore < held?.trendScore) return lists.delete(list.key);
    const entry = ranked(place, list);
    const last = list.top[TRENDING_COUNT - 1];
    if (!held && (place.trendScore === 0 || (last && hottestFirst(last, entry) < 0))) return;
    list.top = [...list.top.filter((other) => other !== held), entry].sort(hottestFirst).slice(0, TRENDING_COUNT);
    list.reply = null;
  }

  bus.on('places-revised', (revisions) => {
    for (const { place, version } of revisions) {
      if (!isNews(place.id, version)) continue;
      for (const list of index.around(place))
        if (!list.category || list.category === place.category) revise(list, place);
    }
  });
  for (const topic of ['places-replaced', 'gap']) bus.on(topic, () => lists.clear());

  return {
    /** The serialised reply, or a promise of it. */
    around(cell, category = '') {
      const key = cell + category;
      const list = (bus.connected && lists.get(key)) || open(key, cell, category);
      return (list.reply ??= serialise(list.top));
    },

    /** Takes rows that were just committed. They are in every server's lists when this resolves. */
    revise: (rows) =>
      bus.enforce(
        'places-revised',
        rows.map((row) => ({
          place: Place.encode(row.retired ? { ...row, trendScore: 0 } : row),
          version: row.version,
        })),
      ),

    clear: () => bus.enforce('places-replaced', {}),
  };
}
