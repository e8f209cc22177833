import { createLocalLimiter } from './limiter.js';

// The local limiter's sum, run inside Redis so that servers take turns. The time is the caller's, not Redis's.
const TAKE = `
  local now, burst, interval = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
  local span = burst * interval
  local debt = math.min(math.max((tonumber(redis.call('get', KEYS[1])) or now) - now, 0), span)
  local wait = math.max(math.ceil(debt + interval - span), 0)
  redis.call('set', KEYS[1], string.format('%.3f', now + debt + (wait > 0 and 0 or interval)), 'px', math.ceil(span) + 1000)
  return wait`;

/** Token buckets that all servers share. While Redis is away, each server keeps the same limits by itself. */
export function createSharedLimiter({ clock, log }, redis) {
  const alone = createLocalLimiter(clock);
  redis.defineCommand('takeToken', { numberOfKeys: 1, lua: TAKE });

  return {
    take: (key, limit) =>
      redis.takeToken(`hereabouts:limit:${key}`, clock.now(), limit.burst, limit.interval).catch((err) => {
        log.debug({ err }, 'a limit was counted locally');
        return alone.take(key, limit);
      }),
  };
}
