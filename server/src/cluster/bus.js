/**
 * Events between features, and between servers when they share Redis. Payloads are plain JSON.
 *
 * The topic `gap` says that events may have been lost: whoever keeps state from them must drop it, and whoever passes
 * them on must have their clients fetch again. `connected` is false for as long as more may be lost.
 */
export function createLocalBus(log) {
  const listeners = new Map();

  async function call(listener, topic, payload) {
    try {
      await listener(payload);
    } catch (err) {
      log.error({ err, topic }, 'an event listener failed');
    }
  }

  const deliver = (topic, payload) =>
    Promise.all((listeners.get(topic) ?? []).map((listener) => call(listener, topic, payload)));

  return {
    connected: true,

    on(topic, listener) {
      listeners.set(topic, [...(listeners.get(topic) ?? []), listener]);
    },

    /** Calls this server's listeners at once and tells the other servers, without waiting for them. */
    publish(topic, payload) {
      deliver(topic, payload);
    },

    /** Like `publish`, but resolves when every server's listeners are done, so that a write is in force on return. */
    enforce: deliver,
  };
}
