import { SECOND } from '@hereabouts/core/time';
import { Redis } from 'ioredis';
import { OperatorError } from '../errors.js';

/** A connection that fails its commands at once while it is down, and keeps trying to come back. */
export async function connectRedis({ config, log, onClose }) {
  const redis = new Redis(config.REDIS_URL, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
    autoResendUnfulfilledCommands: false,
    enableAutoPipelining: true,
    socketTimeout: 5 * SECOND,
    retryStrategy: (attempt) => Math.min(attempt * 100, SECOND),
  });
  onClose(() => redis.disconnect());
  let failure;
  redis.on('error', (err) => {
    failure = err;
    log.debug({ err }, 'the link to Redis failed');
  });
  await redis.connect().catch((error) => {
    throw new OperatorError(`Redis at REDIS_URL cannot be reached: ${(failure ?? error).message || failure.code}`);
  });
  return redis;
}
