import { MINUTE } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { authorVisibleTo } from '../safety/visibility.js';
import { withdrawLikes } from './likes.js';

const PURGE_BATCH = 1000;

/** What happens to posts without their author's hand: expiry, moderation and the deletion of an account. */
export function managePostLifecycle(site) {
  const { db, clock, jobs, media } = site;

  // Reads do not wait for this. A post's media has the same expiry, and its points stay in the ledger.
  jobs.every('purge-posts', MINUTE, async () => {
    for (let purged = PURGE_BATCH; purged === PURGE_BATCH;) {
      const { numAffectedRows } = await sql`delete from posts where id in (
        select id from posts where expires_at <= ${clock.now()} limit ${PURGE_BATCH} for update skip locked
      )`.execute(db);
      purged = Number(numAffectedRows);
    }
  });

  async function withdrawAuthor(userId) {
    await withdrawLikes(db, userId);
    const posts = await db.selectFrom('posts').select(['placeId', 'mediaUrl']).where('authorId', '=', userId).execute();
    for (const { mediaUrl } of posts) await media.update(db, mediaUrl, { hidden: true });
    for (const placeId of new Set(posts.map((post) => post.placeId))) if (placeId) await site.trends.rescore(placeId);
  }

  site.content.post = {
    find: (id) =>
      db
        .selectFrom('posts')
        .select(['authorId', 'status', 'expiresAt', 'text', 'mediaUrl'])
        .where('id', '=', id)
        .executeTakeFirst(),

    async setHidden(id, hidden) {
      const post = await db.transaction().execute(async (trx) => {
        const row = await trx
          .updateTable('posts')
          .set({ status: hidden ? 'hidden' : 'visible' })
          .where('id', '=', id)
          // Dismissing a report must not bring back the media of someone who is leaving.
          .where(authorVisibleTo(null, 'posts.authorId'))
          .returning(['placeId', 'mediaUrl'])
          .executeTakeFirst();
        await media.update(trx, row?.mediaUrl, { hidden });
        return row;
      });
      if (post?.placeId) await site.trends.rescore(post.placeId);
    },

    withdrawAuthor,
    // The cascade removes the rows. This mends the counts if the server stopped before it had withdrawn them.
    eraseAuthor: withdrawAuthor,
  };
}
