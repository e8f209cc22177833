import { createSecretKey, randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@hereabouts/core/time';
import { SignJWT, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { createCache } from '../cluster/cache.js';
import { unauthorized } from '../errors.js';
import { keyedHash, randomToken, sha256 } from './hashes.js';

export const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 90 * DAY;

export function createSessions({ db, bus, clock, jobs, secrets, users }) {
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

  // A refresh token is `session.secret.mark`. Only its hash is kept; the mark tells a spent token from a made-up one.
  const marked = (id, secret) => `${id}.${secret}.${keyedHash(secrets.auth, 'refresh-mark', id, secret)}`;
  const renewal = (refreshToken) => ({ refreshHash: sha256(refreshToken), expiresAt: clock.now() + REFRESH_LIFETIME });

  async function endWhere(...condition) {
    const ended = await db
      .deleteFrom('sessions')
      .where(...condition)
      .returning('id')
      .execute();
    for (const { id } of ended) {
      await sessions.drop(id);
      await bus.enforce('session-ended', { sessionId: id });
    }
  }
  const end = (sessionId) => endWhere('id', '=', sessionId);
  jobs.every('purge-sessions', HOUR, () => endWhere('expiresAt', '<=', clock.now()));

  return {
    /** Gives `{id, userId, refreshToken}`. */
    async begin(userId) {
      const id = randomUUID();
      const refreshToken = marked(id, randomToken());
      await db
        .insertInto('sessions')
        .values({ id, userId, createdAt: clock.now(), ...renewal(refreshToken) })
        .execute();
      return { id, userId, refreshToken };
    },

    /**
     * Trades a refresh token for the next, and gives the session or undefined. The next token is derived from this one,
     * so a client whose reply was lost gets the same answer again, for as long as that answer has not been used.
     */
    async refresh(token) {
      const [, id, secret] = /^([\w-]+)\.([\w-]+)\.[\w-]+$/.exec(token) ?? [];
      if (!id) return undefined;
      const refreshToken = marked(id, keyedHash(secrets.auth, 'refresh-next', token));
      const session = await db
        .updateTable('sessions')
        .set(renewal(refreshToken))
        .where('id', '=', id)
        .where('refreshHash', 'in', [sha256(token), sha256(refreshToken)])
        .where('expiresAt', '>', clock.now())
        .returning(['id', 'userId'])
        .executeTakeFirst();
      if (session) return { ...session, refreshToken };
      // An older token of ours means that two parties hold this session, and nothing says which is its owner (RFC 9700).
      if (sha256(token) === sha256(marked(id, secret))) await end(id);
      return undefined;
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

    end,
    endAllOf: (userId) => endWhere('userId', '=', userId),
  };
}
