import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
// Pinned to 1.5.0: the binary in 1.6 crashes Node 20 as it loads.
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../errors.js';

/**
 * Two processes on one embedded database silently lose rows. The operating system holds this lock, so it ends with the
 * process, however that ends. Returns the function that releases it.
 */
export function lockFolder(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(path.join(folder, 'lock'), 'a+');
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new OperatorError(`Another server is using ${folder}. Stop it, or set another DATA_DIR.`);
  }
  return () => closeSync(descriptor);
}
