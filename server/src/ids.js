import { v7 } from 'uuid';

let last = { msecs: 0, seq: 0 };

/** An id that sorts by `now`, and within one millisecond by the order of the calls. For messages and posts only. */
export function timeOrderedId(now) {
  last = { msecs: now, seq: now === last.msecs ? last.seq + 1 : 0 };
  return v7(last);
}
