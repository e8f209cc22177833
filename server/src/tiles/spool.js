import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Keeps bytes on disk until they are wanted. The file has no name, so even a crash leaves nothing behind. */
export function createSpool() {
  const name = path.join(tmpdir(), `hereabouts-tiles-${randomUUID()}`);
  const file = openSync(name, 'wx+', 0o600);
  unlinkSync(name);
  let size = 0;

  return {
    /** Gives a ticket for `take`. */
    put(bytes) {
      writeFileSync(file, bytes);
      size += bytes.length;
      return { position: size - bytes.length, length: bytes.length };
    },

    take({ position, length }) {
      const bytes = Buffer.allocUnsafe(length);
      readSync(file, bytes, 0, length, position);
      return bytes;
    },

    close: () => closeSync(file),
  };
}
