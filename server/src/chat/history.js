import { sql } from 'kysely';
import { readMessages } from './queries.js';

const PAGE_SIZE = 100;
const LARGEST_PAGE = 500;

/** Reads of one room's messages, as one viewer may see them. */
export function createHistory({ db, clock }) {
  async function read(viewerId, cell, limit, where) {
    const messages = await readMessages(db, cell, { viewerId, now: clock.now(), limit, where });
    for (const message of messages) if (message.senderId !== viewerId) message.clientId = undefined;
    return messages;
  }

  return {
    /** Ids are only compared, so `before` still works when its message has gone. */
    async page(viewerId, cell, { before, limit = PAGE_SIZE }) {
      const size = Math.min(limit, LARGEST_PAGE);
      const messages = await read(viewerId, cell, size + 1, before && sql`id < ${before}`);
      return { messages: messages.slice(-size), hasMore: messages.length > size, serverTime: clock.now() };
    },

    find: async (viewerId, cell, id) => (await read(viewerId, cell, 1, sql`id = ${id}`))[0],

    /** These people's newest messages, whoever has blocked them. */
    sentBy: (senderIds, cell, limit) => read(null, cell, limit, sql`sender_id = any(${senderIds}::text[])`),
  };
}
