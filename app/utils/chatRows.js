import { MINUTE } from '@hereabouts/core/time';
import dayjs from 'dayjs';

const GROUP_WITHIN = 5 * MINUTE;

const standIns = new WeakMap();

/** An outbox entry in the shape of a message, so that one row draws both. The same entry gives the same object. */
function asMessage(entry, senderId) {
  if (!standIns.has(entry)) standIns.set(entry, { ...entry.payload, senderId, createdAt: entry.queuedAt });
  return standIns.get(entry);
}

/**
 * The rows of a room: its messages, then the user's unsent ones. How a row looks depends only on the row above it,
 * so a new message changes no other row.
 */
export function chatRows({ messages, unsent, userId, firstUnreadId }) {
  const arrived = new Set(unsent.length > 0 ? messages.map(({ clientId }) => clientId) : []);
  const rows = [
    ...messages.map((message) => ({ key: message.clientId ?? message.id, message })),
    ...unsent
      .filter(({ id }) => !arrived.has(id))
      .map((entry) => ({ key: entry.id, message: asMessage(entry, userId), entry })),
  ];
  let nextMidnight = -Infinity;
  return rows.map((row, index) => {
    const { id, senderId, createdAt } = row.message;
    const above = rows[index - 1]?.message;
    const startsDay = createdAt >= nextMidnight;
    if (startsDay) nextMidnight = dayjs(createdAt).add(1, 'day').startOf('day').valueOf();
    const startsUnread = !row.entry && id === firstUnreadId;
    const continues = above?.senderId === senderId && createdAt - above.createdAt < GROUP_WITHIN;
    return {
      ...row,
      isOwn: senderId === userId,
      startsDay,
      startsUnread,
      startsGroup: startsDay || startsUnread || !continues,
    };
  });
}

/** What other people said after one message and up to another. With no mark to start from, nothing is unread. */
export function othersBetween(messages, afterId, lastId, userId) {
  if (!afterId || !lastId) return [];
  return messages.filter(({ id, senderId }) => id > afterId && id <= lastId && senderId !== userId);
}
