import { BADGES, LEGEND_WINDOW } from '@hereabouts/core/badges';
import { sql } from 'kysely';

/** The figures that check-ins move. With a `placeId`, repeat visits are counted there, and else at the favourite. */
export async function measureVisits(from, userId, now, placeId) {
  const { rows } = await sql`
    select count(*) as places_visited,
      coalesce(max(recent) filter (where ${placeId ? sql`place_id = ${placeId}` : sql`true`}), 0) as visits_to_one_place,
      coalesce(max(ever) filter (where place_id = ${placeId ?? null}), 0) as visits_here
    from (
      select place_id, count(*) as ever, count(*) filter (where created_at > ${now - LEGEND_WINDOW}) as recent
      from checkins where user_id = ${userId} group by place_id
    ) visits`.execute(from);
  return rows[0];
}

/** Grants each badge whose threshold one of `measures` has reached, and gives the codes that are new. */
export async function grantBadges(trx, userId, measures, earnedAt) {
  const reached = BADGES.filter(({ measure, threshold }) => measures[measure] >= threshold);
  if (reached.length === 0) return [];
  const granted = await trx
    .insertInto('userBadges')
    .values(reached.map(({ code }) => ({ userId, badgeCode: code, earnedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('badgeCode')
    .execute();
  return granted.map(({ badgeCode }) => badgeCode);
}

/** Progress toward every badge. One that was earned is kept, whatever its figure does later. */
export async function describeBadges(from, userId, measures) {
  const held = await from.selectFrom('userBadges').selectAll().where('userId', '=', userId).execute();
  return BADGES.map(({ code, measure, threshold }) => {
    const earnedAt = held.find(({ badgeCode }) => badgeCode === code)?.earnedAt ?? null;
    const earned = earnedAt !== null;
    return { code, threshold, earned, earnedAt, progress: earned ? threshold : Math.min(threshold, measures[measure]) };
  });
}
