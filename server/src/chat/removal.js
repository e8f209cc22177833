import { LIFETIME } from '@hereabouts/core/expiry';
import { HOUR } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { notFound } from '../errors.js';
import { firstIdAt } from './id-times.js';
import { hasId } from './queries.js';

const EXPIRY_BATCH = 2000;
const REMOVED = ['id', 'chatId', 'senderId'];

/** Every way that a message leaves a room. Each publishes `chat-removed`, and `chat-members` when a count falls. */
export function createRemoval({ db, bus, clock, media }, history) {
  async function announce(topic, rows) {
    if (rows.length > 0) await bus.enforce(topic, rows);
  }

  async function erase(condition) {
    const rows = await db.transaction().execute(async (trx) => {
      const erased = await trx
        .deleteFrom('messages')
        .where(condition)
        .returning([...REMOVED, 'imageUrl'])
        .execute();
      for (const { imageUrl } of erased) await media.retire(trx, imageUrl);
      return erased;
    });
    await announce('chat-removed', rows);
    if (rows.some(({ imageUrl }) => imageUrl)) await media.sweep();
    return rows;
  }

  async function endMemberships(...condition) {
    const ended = db.deleteFrom('chatMembers').where(...condition);
    await announce('chat-members', await ended.returning(['chatId', 'userId']).execute());
  }

  /** A sender is a member for as long as their messages live, which says in which rooms to look. */
  async function withdrawAuthor(userId) {
    await erase(
      sql`sender_id = ${userId} and chat_id = any(array(select chat_id from chat_members where user_id = ${userId}))`,
    );
    await endMemberships('userId', '=', userId);
  }

  return {
    /** Deletes the user's own message, and gives its room. */
    async deleteOwn(userId, id) {
      const [erased] = await erase(sql`${hasId(id)} and sender_id = ${userId}`);
      if (!erased) throw notFound('That message');
      return erased.chatId;
    },

    /** Deletes what has expired by `now`. An image has the same expiry as its message, and goes by itself. */
    async expire(now) {
      // The bound on the id spares every partition but the oldest.
      const isDue = sql`id < ${firstIdAt(now - LIFETIME + 1)} and expires_at <= ${now}`;
      for (let more = true; more;) {
        const { rows } = await sql`
          delete from messages where ${isDue} and expires_at <= (
            select max(expires_at) from (select expires_at from messages where ${isDue} order by 1 limit ${EXPIRY_BATCH}) batch)
          returning id, chat_id, sender_id`.execute(db);
        await announce('chat-removed', rows);
        more = rows.length >= EXPIRY_BATCH;
      }
      await endMemberships(sql`seen_hour <= ${Math.floor((now - LIFETIME) / HOUR)} and seen_at <= ${now - LIFETIME}`);
    },

    /** What moderation and account deletion need. */
    content: {
      find: (id) =>
        db
          .selectFrom('messages')
          .select(['senderId as authorId', 'status', 'expiresAt', 'text', 'imageUrl as mediaUrl'])
          .where(hasId(id))
          .executeTakeFirst(),

      async setHidden(id, hidden) {
        const status = hidden ? 'hidden' : 'visible';
        const changed = await db.transaction().execute(async (trx) => {
          const row = await trx
            .updateTable('messages')
            .set({ status })
            .where(sql`${hasId(id)} and status <> ${status} and expires_at > ${clock.now()}`)
            .returning([...REMOVED, 'imageUrl'])
            .executeTakeFirst();
          await media.update(trx, row?.imageUrl, { hidden });
          return row;
        });
        if (!changed) return;
        if (hidden) return announce('chat-removed', [changed]);
        const restored = await history.find(changed.senderId, changed.chatId, id);
        if (restored) await announce('chat-restored', [restored]);
      },

      withdrawAuthor,
      eraseAuthor: withdrawAuthor,
    },
  };
}
