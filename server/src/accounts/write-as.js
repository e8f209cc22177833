import { unauthorized } from '../errors.js';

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
