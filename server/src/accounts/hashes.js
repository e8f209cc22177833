import { createHash, createHmac, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For values too random to guess, and for PKCE. */
export const sha256 = (text) => createHash('sha256').update(text).digest('base64url');

/** For values that could be guessed from a plain hash, such as an address. `purpose` keeps the secret's uses apart. */
export const keyedHash = (secret, purpose, ...values) =>
  createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
