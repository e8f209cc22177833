import { HOUR, SECOND } from '@hereabouts/core/time';
import { ClientFrame } from '@hereabouts/core/wire/frames';
import { invalid } from '../errors.js';
import { createDigest } from './digest.js';
import { createHistory } from './history.js';
import { createPartitions } from './partitions.js';
import { createRemoval } from './removal.js';
import { createRooms } from './rooms.js';
import { createSending } from './sending.js';
import { createWriter } from './writer.js';

/** Tells notifications, about once a second and never with text, which rooms this server has stored messages in. */
function reportActivity(site, rooms) {
  const note = createDigest(site, SECOND, async (changes) => {
    for (const [cell, { userIds, lastMessageId }] of changes) {
      const label = await rooms.label(cell);
      site.bus.publish('chat-activity', { cell, label, senderIds: [...userIds], lastMessageId });
      // If a later room's label fails, the retry must not repeat this one.
      changes.delete(cell);
    }
  });
  return ({ id, chatId, senderId }) => note(chatId, senderId, id);
}

/** The area chats' rules and storage. What happens here reaches open sockets as bus events, which `live` hears. */
export function createChat(site) {
  const { bus, clock, jobs } = site;
  const partitions = createPartitions(site);
  const history = createHistory(site);
  const rooms = createRooms(site);
  const removal = createRemoval(site, history);
  const writer = createWriter(site, partitions, reportActivity(site, rooms));
  const submit = createSending(site, writer, history);

  site.content.message = removal.content;
  // A send that was let in just before a suspension or a deletion is stored before that takes force, never after.
  bus.on('user-status', writer.settled);
  site.onClose(writer.settled);

  let starting = true;
  jobs.every('expire-messages', SECOND, async () => {
    const now = clock.now();
    // After a long stop whole hours are due, with no socket open to tell. Dropping them beats deleting their rows.
    if (starting) await partitions.purge(now);
    starting = false;
    await removal.expire(now);
    await partitions.purge(now);
  });
  jobs.every('forget-read-marks', HOUR, () => rooms.forgetOldMarks(clock.now()));

  return {
    history,
    rooms,
    submit,
    settled: writer.settled,
    join: rooms.join,
    deleteOwn: removal.deleteOwn,

    /** Sends as a socket would, and resolves with the stored message. */
    async send(user, cell, content) {
      const { data, error } = ClientFrame.safeParse({ ...content, type: 'send' });
      if (error) throw invalid(error.issues[0].message);
      const { outcome } = await submit(user, cell, data);
      return (await outcome).message;
    },
  };
}
