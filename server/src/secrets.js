import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const fileOf = (config, name) => path.join(config.DATA_DIR, 'secrets', name);

/** The secret from the environment, or else the one that a server generated into the data folder. */
export function findSecret(config, name) {
  const file = fileOf(config, name);
  return config[name] ?? (existsSync(file) ? readFileSync(file, 'utf8') : undefined);
}

export function storeSecret(config, name, value) {
  const file = fileOf(config, name);
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // A crash must not leave an empty file behind to be taken for the secret.
  writeFileSync(`${file}.new`, value, { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
  return value;
}

export const ensureSecret = (config, name) =>
  findSecret(config, name) ?? storeSecret(config, name, randomBytes(32).toString('base64url'));
