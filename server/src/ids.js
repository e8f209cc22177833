import { randomFillSync } from 'node:crypto';
import { v7 } from 'uuid';

// Asking the system for each id's random bytes took a twentieth of the chat's time.
const pool = new Uint8Array(4096);
let used = pool.length;

function randomBytes() {
  if (used === pool.length) {
    randomFillSync(pool);
    used = 0;
  }
  return pool.subarray(used, (used += 16));
}

let last = { msecs: 0, seq: 0 };

/** An id that sorts by `now`, and within one millisecond by the order of the calls. For messages and posts only. */
export function timeOrderedId(now) {
  last = { msecs: now, seq: now === last.msecs ? last.seq + 1 : 0 };
  return v7({ ...last, random: randomBytes() });
}
