import { randomUUID } from 'node:crypto';
import { SECOND } from '@hereabouts/core/time';
import { createLocalBus } from './bus.js';

const BEAT_EVERY = SECOND;
// A server that is cut off must know it, and stop writing, before the others make their one allowance for its silence.
const UNECHOED_BEATS = 3;
const SILENT_BEATS = 5;
const ACK_PATIENCE = 2 * SECOND;

/**
 * The bus for servers that share Redis. Redis's pub/sub stores nothing, so each way of losing an event ends in `gap`:
 *
 * - This server's own link drops, or its packets stop coming back to it: it is not `connected` until they do again, and
 *   raises `gap` at both ends of that time.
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
  let unechoedBeats = 0;

  function raiseGap(why) {
    log.warn({ why }, 'events may have been lost, so caches are dropped and clients fetch again');
    local.publish('gap');
  }

  function setConnected(connected) {
    if (bus.connected === connected) return;
    bus.connected = connected;
    raiseGap(`the link to Redis is ${connected ? 'back' : 'down'}`);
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
    if (from === self) {
      unechoedBeats = 0;
      return setConnected(true);
    }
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
    connected: true,
    on: local.on,
    publish(topic, payload) {
      say({ topic, payload });
      local.publish(topic, payload);
    },
    enforce: (topic, payload) => Promise.all([enforceElsewhere(topic, payload), local.enforce(topic, payload)]),
  };

  function beat() {
    say({});
    // A link that died without a word only fails when it is used.
    subscriber.ping().catch((err) => log.debug({ err }, 'Redis did not answer a ping'));
    if (++unechoedBeats === UNECHOED_BEATS) setConnected(false);
    if (!bus.connected) return;
    // A silent server is remembered, so that its numbers are still checked if it comes back.
    for (const peer of peers.values())
      if (++peer.silentBeats === SILENT_BEATS) raiseGap('another server has gone silent');
  }

  subscriber.on('message', (_, packet) => hear(JSON.parse(packet)));
  const onLinkLost = () => setConnected(false);
  subscriber.on('close', onLinkLost);
  subscriber.on('ready', () =>
    subscriber.subscribe(channel).then(
      () => say({}),
      (err) => log.debug({ err }, 'the link to Redis dropped again'),
    ),
  );
  await subscriber.subscribe(channel);
  await say({});

  const beating = setInterval(beat, BEAT_EVERY);
  onClose(() => {
    clearInterval(beating);
    subscriber.off('close', onLinkLost);
    return say({ leaving: true });
  });
  return bus;
}
