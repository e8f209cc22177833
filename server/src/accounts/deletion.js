import { DAY, MINUTE } from '@hereabouts/core/time';
import { sql } from 'kysely';

// We promise seven days. The day in hand covers a server that is down when the time comes.
const ERASE_AFTER = 6 * DAY;

/** Deleting an account has two steps: everything is withdrawn from sight at once, and erased some days later. */
export function createDeletion(site) {
  const { db, clock, jobs, users, sessions, identities, media } = site;

  async function withdraw(userId) {
    await users.statusChanged(userId, 'deletionRequested');
    await sessions.endAllOf(userId);
    for (const content of Object.values(site.content)) await content.withdrawAuthor(userId);
    await db.updateTable('deletions').set({ withdrawn: true }).where('userId', '=', userId).execute();
  }

  async function erase(userId) {
    for (const content of Object.values(site.content)) await content.eraseAuthor?.(userId);
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await users.changed(userId);
    await media.sweep();
  }

  // It also finishes a withdrawal that a crash cut short. One account that fails does not hold up the others.
  jobs.every('erase-accounts', MINUTE, async () => {
    const now = clock.now();
    const pending = await db
      .selectFrom('deletions')
      .selectAll()
      .where((eb) => eb('eraseAt', '<=', now).or('withdrawn', '=', false))
      .execute();
    for (const { userId, eraseAt, withdrawn } of pending) {
      try {
        if (!withdrawn) await withdraw(userId);
        if (eraseAt <= now) await erase(userId);
      } catch (err) {
        site.log.error({ err }, 'an account could not be erased, and will be tried again');
      }
    }
  });

  // Somebody who never set up a profile, and is signed in nowhere, has left nothing but their address.
  jobs.every('purge-unfinished-accounts', DAY, () =>
    db
      .deleteFrom('users')
      .where('handle', 'is', null)
      .where('status', '!=', 'deletionRequested')
      .where('createdAt', '<', clock.now() - DAY)
      .where(sql`not exists (select from sessions where user_id = users.id)`)
      .where(sql`not exists (select from auth_codes where user_id = users.id)`)
      .execute(),
  );

  return {
    async request(userId) {
      await db.transaction().execute(async (trx) => {
        const user = await users.lock(trx, userId);
        if (!user || user.status === 'deletionRequested') return;
        if (user.status === 'suspended') await identities.rememberSuspension(trx, user);
        await trx
          .updateTable('users')
          .set({ status: 'deletionRequested', avatarUrl: null, bio: null, cell: null, cellAt: null })
          .where('id', '=', userId)
          .execute();
        await trx.updateTable('media').set({ expiresAt: 0 }).where('ownerId', '=', userId).execute();
        await trx
          .insertInto('deletions')
          .values({ userId, eraseAt: clock.now() + ERASE_AFTER })
          .execute();
      });
      await withdraw(userId);
    },
  };
}
