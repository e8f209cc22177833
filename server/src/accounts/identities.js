import { randomUUID } from 'node:crypto';
import { keyedHash } from './hashes.js';

/**
 * Which account belongs to a person who has proved who they are. A proof is `{email, subject}`: an address that they
 * were shown to own, a social login provider's name for them, or both. An unverified address is never part of one.
 */
export function createIdentities({ db, clock, secrets }) {
  const markOf = (name) => keyedHash(secrets.auth, 'suspended-identity', name);

  async function find({ email, subject }) {
    const users = db.selectFrom('users').selectAll('users');
    const linked =
      subject &&
      (await users.innerJoin('identities', 'userId', 'users.id').where('subject', '=', subject).executeTakeFirst());
    return linked ?? users.where('authSubject', '=', email ?? subject).executeTakeFirst();
  }

  async function create(proof) {
    const { email, subject } = proof;
    const marked = await db
      .selectFrom('suspendedIdentities')
      .select('hash')
      .where('hash', 'in', [email, subject].filter(Boolean).map(markOf))
      .executeTakeFirst();
    const status = marked ? 'suspended' : 'active';
    await db
      .insertInto('users')
      .values({ id: randomUUID(), authSubject: email ?? subject, status, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return find(proof);
  }

  async function marksOf(trx, user) {
    const linked = await trx.selectFrom('identities').select('subject').where('userId', '=', user.id).execute();
    return [user.authSubject, ...linked.map(({ subject }) => subject)].map(markOf);
  }

  return {
    find,

    async findOrCreate(proof) {
      const user = (await find(proof)) ?? (await create(proof));
      if (proof.subject) {
        await db
          .insertInto('identities')
          .values({ subject: proof.subject, userId: user.id })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      return user;
    },

    /** Makes a suspension outlast the account: a new one for any of the same identities starts suspended. */
    async rememberSuspension(trx, user) {
      await trx
        .insertInto('suspendedIdentities')
        .values((await marksOf(trx, user)).map((hash) => ({ hash })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async forgetSuspension(trx, user) {
      const marks = await marksOf(trx, user);
      await trx.deleteFrom('suspendedIdentities').where('hash', 'in', marks).execute();
    },
  };
}
