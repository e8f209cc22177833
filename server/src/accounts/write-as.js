import { suspended, unauthorized } from '../errors.js';

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row. One user's racing requests take turns, and
 * nothing is added behind the back of an account's deletion.
 */
export const writeAs = ({ db, users }, userId, work) =>
  db.transaction().execute(async (trx) => {
    const user = await users.lock(trx, userId);
    if (!user || user.status === 'deletionRequested') throw unauthorized();
    return work(trx, user);
  });

/** The same for what a suspended user may not do. A request that was let in just before the suspension is refused. */
export const publishAs = (site, userId, work) =>
  writeAs(site, userId, (trx, user) => {
    if (user.status === 'suspended') throw suspended();
    return work(trx, user);
  });
