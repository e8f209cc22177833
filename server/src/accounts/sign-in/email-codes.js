import { randomInt, randomUUID } from 'node:crypto';
import { APP_NAME } from '@hereabouts/core/product';
import { HOUR, MINUTE } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { Refusal, invalid } from '../../errors.js';
import { keyedHash } from '../hashes.js';
import { createSmtpMailer } from './mailer.js';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
// A code that was used does not count, so signing in on one device after another never meets this limit.
const UNUSED_CODES_PER_HOUR = 5;

const mailOf = ({ email, code, deleting }) => ({
  to: email,
  subject: `${code} is your ${APP_NAME} code`,
  text:
    `Your code ${deleting ? `for deleting your ${APP_NAME} account` : `for signing in to ${APP_NAME}`} is ${code}\n\n` +
    `It works for ${CODE_MINUTES} minutes, on the page where you asked for it.\n` +
    'Never pass it on. If you did not ask for it, you can ignore this email.\n',
});

function chooseDelivery({ config, mailer = config.SMTP_URL && createSmtpMailer(config) }) {
  if (mailer) return (letter) => mailer.send(mailOf(letter));
  if (config.localMode) return ({ email, code }) => process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  return undefined;
}

function tooMany(retryAfterMs) {
  const minutes = Math.ceil(retryAfterMs / MINUTE);
  const message = `Too many codes were sent to that address. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`;
  return new Refusal(429, 'rate_limited', message, { retryAfterMs });
}

/**
 * Proves that somebody reads an address's mail. Nothing here looks at the accounts, so nothing can reveal who has one.
 * A code works only in the visit that asked for it, so a stranger's guesses never use up its owner's tries.
 */
export function createEmailCodes(site) {
  const { db, clock, jobs, secrets, log } = site;
  const deliver = chooseDelivery(site);
  const hashOf = (...values) => keyedHash(secrets.auth, 'email-code', ...values);

  jobs.every('purge-email-codes', 10 * MINUTE, () =>
    db
      .deleteFrom('emailCodes')
      .where('sentAt', '<=', clock.now() - HOUR)
      .execute(),
  );

  async function reserve(trx, row) {
    await sql`select pg_advisory_xact_lock(hashtext(${row.addressHash}))`.execute(trx);
    const unused = await trx
      .selectFrom('emailCodes')
      .select('sentAt')
      .where('addressHash', '=', row.addressHash)
      .where('sentAt', '>', row.sentAt - HOUR)
      .orderBy('sentAt')
      .execute();
    if (unused.length >= UNUSED_CODES_PER_HOUR) throw tooMany(unused[0].sentAt + HOUR - row.sentAt);
    await trx.insertInto('emailCodes').values(row).execute();
  }

  return {
    available: Boolean(deliver),

    async send({ visit, email, deleting }) {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const id = randomUUID();
      const row = { id, visit, addressHash: hashOf(email), codeHash: hashOf(email, code), sentAt: clock.now() };
      await db.transaction().execute((trx) => reserve(trx, row));
      try {
        await deliver({ email, code, deleting });
      } catch (error) {
        // An outage must not use up somebody's codes, but a code that was guessed at still counts.
        await db.deleteFrom('emailCodes').where('id', '=', id).where('tries', '=', 0).execute();
        // The relay's own words may quote the address.
        const { code: cause, command, responseCode } = error;
        log.error({ cause, command, responseCode }, 'a sign-in code could not be mailed; check SMTP_URL');
        throw new Refusal(503, 'unavailable', 'We could not send the code. Check the address, or try again soon.');
      }
    },

    /** Spends the code, or throws. After "Send a new code" the earlier ones still work, as mail arrives in any order. */
    async spend({ visit, email }, code) {
      const ofVisit = (eb) => eb.and({ visit, addressHash: hashOf(email) });
      // The try is counted before it is judged, so guesses made at the same moment get no more than their share.
      const live = await db
        .updateTable('emailCodes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where(ofVisit)
        .where('tries', '<', TRIES_PER_CODE)
        .where('sentAt', '>', clock.now() - CODE_MINUTES * MINUTE)
        .returning(['codeHash', 'tries'])
        .execute();
      if (live.some(({ codeHash }) => codeHash === hashOf(email, code))) {
        const { numDeletedRows } = await db.deleteFrom('emailCodes').where(ofVisit).executeTakeFirst();
        if (numDeletedRows > 0) return;
      }
      throw invalid(
        live.some(({ tries }) => tries < TRIES_PER_CODE)
          ? 'That is not the code we sent. Check it and try again.'
          : 'That code no longer works. Send a new one.',
      );
    },
  };
}
