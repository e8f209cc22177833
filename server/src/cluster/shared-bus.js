import { randomUUID } from 'node:crypto';
import { SECOND } from '@hereabouts/core/time';
import { createLocalBus } from './bus.js';

const BEAT_EVERY = SECOND;
const SILENT_BEATS = 4;
const ACK_PATIENCE = 2 * SECOND;

/**
 * The bus for servers that share Redis. Redis's pub/sub stores nothing, so each way of losing an event ends in `gap`:
 *
 * - This server's own link drops: it is not `connected` until the link is back, and then it raises `gap`.
 * - Another server could not publish: it numbers its packets, and the next one to arrive shows the hole.
 * - Another server died between a commit and its event: its beats stop without a goodbye.
 */
export async function createSharedBus({ config, log, onClose }, publisher, subscriber) {
  const local = createLocalBus(log);
  const self = randomUUID();
  // Channels ignore Redis's database number, so two sites that differ only in that would hear each other.
  const channel = `hereabouts:events:${new URL(config.REDIS_URL).pathname.slice(1) || 0}`;
  const peers = new Map();
  const awaited = new Map();
  let sent = 0;
  let queue = [];
  let flushed;
  let lastAsk = 0;

  function raiseGap(why) {
    log.warn({ why }, 'events may have been lost, so caches are dropped and clients fetch again');
    local.publish('gap');
  }

  /** Everything said in one turn of the event loop goes as one packet. Resolves with how many servers received it. */
  function say(item) {
    queue.push(item);
    return (flushed ??= new Promise(setImmediate).then(() => {
      const packet = JSON.stringify({ from: self, number: ++sent, items: queue });
      [queue, flushed] = [[], null];
      return publisher.publish(channel, packet).catch((err) => {
        log.debug({ err }, 'events could not be published');
        return 0;
      });
    }));
  }

  function hear({ from, number, items }) {
    if (from === self) return;
    const known = peers.get(from);
    peers.set(from, { number, silentBeats: 0 });
    if (known && number !== known.number + 1) raiseGap("a packet of another server's is missing");
    for (const { topic, payload, ask, ack, leaving } of items) {
      if (ask) local.enforce(topic, payload).then(() => say({ ack: ask }));
      else if (topic) local.publish(topic, payload);
      else if (ack) awaited.get(ack)?.();
      else if (leaving) peers.delete(from);
    }
  }

  async function enforceElsewhere(topic, payload) {
    const ask = `${self}:${++lastAsk}`;
    let [acks, receivers, timer] = [0, Infinity, null];
    await new Promise((resolve) => {
      // This server receives its own packets too, and does not answer them.
      const check = () => acks >= receivers - Number(bus.connected) && resolve();
      awaited.set(ask, () => check(++acks));
      say({ topic, payload, ask }).then((count) => check((receivers = count)));
      timer = setTimeout(resolve, ACK_PATIENCE);
    });
    clearTimeout(timer);
    awaited.delete(ask);
  }

  const bus = {
    connected: false,
    on: local.on,
    publish(topic, payload) {
      say({ topic, payload });
      local.publish(topic, payload);
    },
    enforce: (topic, payload) => Promise.all([enforceElsewhere(topic, payload), local.enforce(topic, payload)]),
  };

  async function subscribe() {
    await subscriber.subscribe(channel);
    bus.connected = true;
  }

  function beat() {
    say({});
    if (!bus.connected) return;
    // A link that died without a word only fails when it is used.
    subscriber.ping().catch((err) => log.debug({ err }, 'Redis did not answer a ping'));
    // A silent server is remembered, so that its numbers are still checked if it comes back.
    for (const peer of peers.values())
      if (++peer.silentBeats === SILENT_BEATS) raiseGap('another server has gone silent');
  }

  subscriber.on('message', (_, packet) => hear(JSON.parse(packet)));
  subscriber.on('close', () => (bus.connected = false));
  subscriber.on('ready', () =>
    subscribe().then(
      () => raiseGap('the link to Redis was down'),
      (err) => log.debug({ err }, 'the link to Redis dropped again'),
    ),
  );
  await subscribe();
  await say({});

  const beating = setInterval(beat, BEAT_EVERY);
  onClose(() => {
    clearInterval(beating);
    return say({ leaving: true });
  });
  return bus;
}
