import { FRESH_WINDOW, TREND_WINDOW, trendDirection, trendScore } from '@hereabouts/core/trend';
import { sql } from 'kysely';
import { visibleTo } from '../safety/visibility.js';

const FIGURES = ['checkins3h', 'checkins24h', 'posts24h', 'trendScore', 'direction'];

const tally = (now) => sql`
  count(*) as today,
  count(*) filter (where created_at > ${now - FRESH_WINDOW}) as lately,
  count(*) filter (where created_at > ${now - 2 * FRESH_WINDOW}) as since_earlier`;

/** These places' `columns` with their figures counted afresh, `previousScore`, and whether any figure `differs` from the stored one. */
async function countActivity(db, placeIds, now, columns) {
  const since = now - TREND_WINDOW;
  const { rows } = await sql`
    select ${columns},
      visits.today as visits_today, visits.lately as visits_lately, shared.today as posts_today,
      visits.lately + shared.lately as lately, visits.since_earlier + shared.since_earlier as since_earlier
    from places,
      lateral (select ${tally(now)} from checkins where place_id = places.id and created_at > ${since}) visits,
      lateral (
        select ${tally(now)} from posts
        where place_id = places.id and created_at > ${since}
          and ${visibleTo(null, now, { table: 'posts', author: 'authorId' })}
      ) shared
    where id = any(${placeIds})`.execute(db);

  return rows.map(({ visitsToday, visitsLately, postsToday, lately, sinceEarlier, ...place }) => {
    const figures = { checkins3h: visitsLately, checkins24h: visitsToday, posts24h: postsToday };
    figures.trendScore = trendScore(figures);
    figures.direction = trendDirection({ ...figures, lately, earlier: sinceEarlier - lately });
    const differs = FIGURES.some((figure) => figures[figure] !== place[figure]);
    return { ...place, ...figures, previousScore: place.trendScore, differs };
  });
}

/** Those of these places whose stored figures no longer hold. */
export async function findStale(db, placeIds, now) {
  const places = await countActivity(db, placeIds, now, sql.join(['id', ...FIGURES].map((name) => sql.ref(name))));
  return places.filter(({ differs }) => differs).map(({ id }) => id);
}

/**
 * Brings these places' figures up to date inside a transaction, and gives their rows, each with a new version.
 *
 * The lock is a statement of its own so that the count, which begins after it, sees what the last holder committed.
 * Locks are taken in the order of the ids, so two callers cannot deadlock.
 */
export async function recount(trx, placeIds, clock) {
  await sql`select from places where id = any(${placeIds}) order by id for no key update`.execute(trx);
  const places = await countActivity(trx, placeIds, clock.now(), sql`places.*`);
  const column = (name) => places.map((place) => place[name]);
  await sql`
    update places set checkins3h = fresh.checkins3h, checkins24h = fresh.checkins24h, posts24h = fresh.posts24h,
      trend_score = fresh.trend_score, direction = fresh.direction, version = version + 1
    from unnest(
      ${column('id')}::text[], ${column('checkins3h')}::int[], ${column('checkins24h')}::int[],
      ${column('posts24h')}::int[], ${column('trendScore')}::int[], ${column('direction')}::text[]
    ) as fresh (id, checkins3h, checkins24h, posts24h, trend_score, direction)
    where places.id = fresh.id`.execute(trx);
  return places.map((place) => ({ ...place, version: place.version + 1 }));
}

/** Places that have a score, and those that should have one: a server may have died between a post and its rescoring. */
export async function findActive(db, now) {
  const since = now - TREND_WINDOW;
  const { rows } = await sql`
    select id from places where trend_score > 0
    union select place_id from checkins where created_at > ${since}
    union select place_id from posts where created_at > ${since} and place_id is not null`.execute(db);
  return rows.map(({ id }) => id);
}
