import { createSecretKey, randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@hereabouts/core/time';
import { SignJWT, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { createCache } from '../cluster/cache.js';
import { unauthorized } from '../errors.js';

export const ACCESS_LIFETIME = 15 * MINUTE;

export function createSessions({ db, bus, clock, secrets, users }) {
  const key = createSecretKey(Buffer.from(secrets.auth));
  const sessions = createCache(bus, 'sessions', 50_000);
  const load = (id) => db.selectFrom('sessions').select(['id', 'userId']).where('id', '=', id).executeTakeFirst();
  // Checking a signature costs more than the rest of a cached read, and its outcome never changes.
  const verified = new LRUCache({ max: 50_000 });

  async function verify(token) {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(clock.now()) });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? unauthorized() : error;
    }
  }

  return {
    async begin(userId) {
      const session = { id: randomUUID(), userId };
      await db
        .insertInto('sessions')
        .values({ ...session, createdAt: clock.now() })
        .execute();
      return session;
    },

    accessToken: (session) =>
      new SignJWT({ sid: session.id })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.now() + ACCESS_LIFETIME))
        .sign(key),

    /** Gives `{user, sessionId}` for an access token, or throws a 401. */
    async authenticate(token) {
      const { sid, exp } = verified.get(token) ?? (await verify(token));
      const session = exp * SECOND > clock.now() && (await sessions.get(sid, load));
      const user = session && (await users.get(session.userId));
      if (!user || user.status === 'deletionRequested') throw unauthorized();
      return { user, sessionId: sid };
    },

    async end(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      await sessions.drop(sessionId);
      await bus.enforce('session-ended', { sessionId });
    },
  };
}
