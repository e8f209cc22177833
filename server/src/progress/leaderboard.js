import { weekStart } from '@hereabouts/core/calendar';
import { LEADERBOARD_COUNT } from '@hereabouts/core/limits';
import { settledBefore } from '@hereabouts/core/points';
import { sql } from 'kysely';
import { createCache } from '../cluster/cache.js';
import { authorVisibleTo } from '../safety/visibility.js';

const PERIODS = ['weekly', 'all'];

/** Which board a user sees at `now`. `since` is null for all time. */
const boardOf = (user, period, now) => ({
  cityId: user.homeCityId,
  since: period === 'weekly' ? weekStart(now, user.timeZone) : null,
  until: settledBefore(now),
});

const keyOf = ({ cityId, since, until }) => `${cityId}:${since}:${until}`;

/**
 * A city's settled totals, which are the live ones less what is too fresh to show: the leaders, and how many people
 * hold each total. New points leave both as they are, so one load serves for the hour.
 */
async function loadBoard(db, { cityId, since, until }) {
  const live = since === null ? sql`users.points` : sql`users.week_points`;
  const { rows } = await sql`
    with fresh as (
      select user_id, sum(points) as points from awards where earned_at >= ${Math.max(until, since ?? 0)} group by user_id
    ), totals as materialized (
      select users.id, ${live} - coalesce(fresh.points, 0) as points
      from users left join fresh on fresh.user_id = users.id
      where users.home_city_id = ${cityId} and ${live} > coalesce(fresh.points, 0)
        and ${since === null ? sql`true` : sql`users.week_start = ${since}`}
    )
    (select id as user_id, points, 1 as people from totals order by points desc, id limit ${LEADERBOARD_COUNT})
    union all
    select null, points, count(*) from totals group by points`.execute(db);
  return { leaders: rows.filter(({ userId }) => userId), tally: rows.filter(({ userId }) => !userId) };
}

const peopleAbove = (rows, points) => rows.reduce((sum, row) => sum + (row.points > points ? row.people : 0), 0);

/** The leaders as one viewer sees them, with the viewer's live total in place of their settled one. Ties share a rank. */
function rankLeaders(leaders, viewer) {
  const rows = leaders.filter(({ userId }) => userId !== viewer.userId);
  if (viewer.points > 0) rows.push({ ...viewer, people: 1 });
  const tieOrder = ({ userId }) => (userId === viewer.userId ? '' : userId);
  rows.sort((a, b) => b.points - a.points || (tieOrder(a) < tieOrder(b) ? -1 : 1));
  return rows
    .slice(0, LEADERBOARD_COUNT)
    .map(({ userId, points }) => ({ userId, points, rank: peopleAbove(rows, points) + 1 }));
}

export function createLeaderboard({ db, bus, clock }) {
  const boards = createCache(bus, 'leaderboards', 2000);

  async function visiblePeople(viewerId, ids) {
    const people = await db
      .selectFrom('users')
      .select(['id', 'handle', 'avatarUrl'])
      .where(sql`users.id = any(${ids})`)
      .where(authorVisibleTo(viewerId, 'users.id'))
      .execute();
    return new Map(people.map(({ id, ...person }) => [id, person]));
  }

  return {
    async read(user, period) {
      const board = boardOf(user, period, clock.now());
      const { leaders, tally } = await boards.get(keyOf(board), () => loadBoard(db, board));
      const points = board.since === null ? user.points : user.weekStart === board.since ? user.weekPoints : 0;
      const ranked = rankLeaders(leaders, { userId: user.id, points });
      // People are left out after ranking, so that the numbers are the same with and without a block.
      const people = await visiblePeople(
        user.id,
        ranked.map(({ userId }) => userId),
      );
      return {
        city: user.homeCity,
        entries: ranked
          .filter(({ userId }) => people.has(userId))
          .map((row) => ({ ...row, ...people.get(row.userId) })),
        me: { rank: peopleAbove(tally, points) + 1, points },
      };
    },

    /** Call after committing the loss of points that were earned at `earnedAt`. */
    async pointsLost(user, earnedAt) {
      const now = clock.now();
      if (earnedAt < settledBefore(now)) await boards.drop(...PERIODS.map((one) => keyOf(boardOf(user, one, now))));
    },

    clear: boards.clear,
  };
}
