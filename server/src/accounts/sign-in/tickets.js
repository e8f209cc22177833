import { HOUR } from '@hereabouts/core/time';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import { invalid } from '../../errors.js';
import { keyedHash } from '../hashes.js';

/**
 * The pages use no cookies: what one step knows travels to the next in a ticket, which the browser can neither read nor
 * change, and which any server can open. A ticket is good for the one `step` that it was sealed for.
 */
export function createTickets({ clock, secrets }) {
  const key = Buffer.from(keyedHash(secrets.auth, 'ticket-key'), 'base64url');
  return {
    seal: (step, contents, lifetime = HOUR) =>
      new EncryptJWT({ contents })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .setAudience(step)
        .setExpirationTime(new Date(clock.now() + lifetime))
        .encrypt(key),

    async open(step, ticket) {
      try {
        const options = { audience: step, keyManagementAlgorithms: ['dir'], currentDate: new Date(clock.now()) };
        return (await jwtDecrypt(ticket, key, options)).payload.contents;
      } catch (error) {
        throw error instanceof errors.JOSEError ? invalid('This page has expired. Go back and start again.') : error;
      }
    },
  };
}
