import { LRUCache } from 'lru-cache';

/**
 * Token buckets on the injected clock. A limit is `{burst, interval}`: so many at once, then one each interval.
 * A bucket is one number, the time at which it will be full again.
 */
export function createLocalLimiter(clock) {
  const fullAt = new LRUCache({ max: 200_000 });
  return {
    /** Takes a token and gives 0, or gives the milliseconds until there is one. Await it: a shared limiter is async. */
    take(key, { burst, interval }) {
      const now = clock.now();
      const span = burst * interval;
      // A clock that was set back must not leave the bucket emptier than empty.
      const debt = Math.min(Math.max((fullAt.get(key) ?? now) - now, 0), span);
      const wait = Math.max(Math.ceil(debt + interval - span), 0);
      fullAt.set(key, now + debt + (wait ? 0 : interval));
      return wait;
    },
  };
}
