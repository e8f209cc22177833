import { createLocalBus } from './bus.js';
import { createLocalLimiter } from './limiter.js';
import { createSharedBus } from './shared-bus.js';
import { createSharedLimiter } from './shared-limiter.js';

/** The event bus and the rate limiter: shared through Redis if there is one, and otherwise this process's own. */
export async function joinCluster(site) {
  if (!site.config.REDIS_URL) return { bus: createLocalBus(site.log), limiter: createLocalLimiter(site.clock) };
  // The client is a tenth of the server's loading time, and most sites never use it.
  const { connectRedis } = await import('./redis.js');
  const [commands, subscriber] = [await connectRedis(site), await connectRedis(site)];
  return { bus: await createSharedBus(site, commands, subscriber), limiter: createSharedLimiter(site, commands) };
}
