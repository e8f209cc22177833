import { sql } from 'kysely';
import { createCache } from '../cluster/cache.js';

// This is core's `isVisible` for queries, which must filter before they page. A test holds the two together.

/** True unless the author is leaving, or a block stands between them and the viewer. With no viewer, blocks are moot. */
export function authorVisibleTo(viewerId, authorColumn) {
  const author = sql.ref(authorColumn);
  const staying = sql`not exists (select from users leaving where leaving.id = ${author} and leaving.status = 'deletionRequested')`;
  if (!viewerId) return staying;
  return sql`(${staying} and ${author} not in (${blockedWith(viewerId)}))`;
}

/** The condition for every read of messages, posts and reviews. `author` is the name of the table's author column. */
export function visibleTo(viewerId, now, { table, author, expires = true }) {
  const expiresAt = sql.ref(`${table}.expiresAt`);
  const unexpired = expires ? sql`(${expiresAt} is null or ${expiresAt} > ${now})` : sql`true`;
  return sql`(${sql.ref(`${table}.status`)} = 'visible' and ${unexpired} and ${authorVisibleTo(viewerId, `${table}.${author}`)})`;
}

const blockedWith = (userId) =>
  sql`select blocked_id as id from blocks where blocker_id = ${userId}
      union all select blocker_id from blocks where blocked_id = ${userId}`;

export function createVisibility({ db, bus }) {
  const cache = createCache(bus, 'blocks', 50_000);
  const load = async (userId) => new Set((await blockedWith(userId).execute(db)).rows.map(({ id }) => id));

  return {
    /** Everyone on either side of a block with this user. The set is cached and shared: do not change it. */
    blockedWith: (userId) => cache.get(userId, load),

    /** Call after committing a block or an unblock between two people. */
    async blocksChanged(...userIds) {
      await cache.drop(...userIds);
      await bus.enforce('blocks-changed', { userIds });
    },
  };
}
