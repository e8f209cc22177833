import { Refusal } from '../errors.js';

/**
 * A server that is cut off from Redis only reads. The others would not hear of its writes, so a block or a deletion
 * would be acknowledged without being in force. Tokens are still renewed, so that people can go on reading.
 */
export function guardWrites(app, { bus, config }) {
  if (!config.REDIS_URL) return;
  app.addHook('preHandler', ({ method, routeOptions }, reply, done) => {
    if (bus.connected || method === 'GET' || method === 'HEAD' || routeOptions.url === '/auth/token') return done();
    done(new Refusal(503, 'unavailable', 'Nothing can be saved for a moment. Try again shortly.'));
  });
}
