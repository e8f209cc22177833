import { LIFETIME, messageExpiry } from '@hereabouts/core/expiry';
import { HOUR } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { authorVisibleTo, visibleTo } from '../safety/visibility.js';
import { firstIdAt, timeOfId } from './id-times.js';

// Counts stop here, so that a packed room costs no more to list than a lively one.
export const MOST_UNREAD = 100;
const MOST_LAST_HOUR = 50;

const sendKey = (chatId, senderId, clientId) =>
  sql`sha256(convert_to(${chatId}::text || ${senderId}::text || ' ' || ${clientId}::text, 'UTF8'))`;

/**
 * Stores messages and makes members of their senders, in one statement and so one commit. Gives the ids of those that
 * it left out because they repeat an earlier send. Rows are taken in a fixed order, so that servers cannot deadlock.
 */
export async function insertMessages(db, messages) {
  const { rows } = await sql`
    with incoming as (
      select * from json_to_recordset(${JSON.stringify(messages)}::text::json) as given (
        id text, "chatId" text, "senderId" text, "clientId" text, text text, "imageUrl" text, "replyToId" text,
        "placeId" text, "createdAt" bigint, "expiresAt" bigint)
    ), claimed as (
      insert into chat_sends
      select ${sendKey(sql`"chatId"`, sql`"senderId"`, sql`"clientId"`)}, id collate "C"
      from incoming where "clientId" is not null order by 1, 2
      on conflict do nothing returning message_id
    ), repeats as (
      select id collate "C" from incoming where "clientId" is not null except select message_id from claimed
    ), stored as (
      insert into messages (id, chat_id, sender_id, client_id, text, image_url, reply_to_id, place_id, created_at, expires_at)
      select * from incoming where id not in (select id from repeats)
      returning chat_id, sender_id, created_at
    ), joined as (
      insert into chat_members select chat_id, sender_id, max(created_at) from stored group by 1, 2 order by 1, 2
      on conflict (chat_id, user_id) do update set seen_at = greatest(chat_members.seen_at, excluded.seen_at)
    )
    select id from repeats`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

/** The id that an earlier send with this clientId was given, if there was one. */
export async function firstSendId(db, { chatId, senderId, clientId }) {
  const key = sendKey(chatId, senderId, clientId);
  return (await db.selectFrom('chatSends').select('messageId').where('key', '=', key).executeTakeFirst())?.messageId;
}

/** Finds a message when its room is not known. The id gives its expiry, which is indexed. */
export const hasId = (id) => sql`(id = ${id} and expires_at = ${messageExpiry(timeOfId(id)) || 0})`;

/**
 * A room's newest messages that the viewer may see. A new partition has no statistics, so the planner expects a row or
 * two and would sort the whole room. With the filter and the limit hidden from it, it walks the index and stops early.
 */
export const newestIn = (chatId, { viewerId, now, limit, where = sql`true` }) => sql`
  select * from messages
  where chat_id = ${chatId} and id >= ${firstIdAt(now - LIFETIME + 1)} and ${where}
    and case when ${visibleTo(viewerId, now, { table: 'messages', author: 'senderId' })} then true end
  order by id desc limit (select ${limit}::int)`;

/** The same as whole messages, oldest first, with the sender's present name and picture. */
export async function readMessages(db, chatId, options) {
  const { rows } = await sql`
    select page.*, sender.handle, sender.avatar_url from (${newestIn(chatId, options)}) page,
      lateral (select handle, avatar_url from users where id = page.sender_id offset 0) sender
    order by page.id`.execute(db);
  for (const row of rows) row.clientId ??= undefined;
  return rows;
}

/** Each room's activity as the viewer sees it, in the order asked, with the `senderIds` whose messages were counted. */
export async function readActivity(db, cells, { viewerId, now }) {
  const { rows } = await sql`
    select room.id, recent.*,
      (select count(*) from chat_members
       where chat_id = room.id and seen_at > ${now - LIFETIME} and ${authorVisibleTo(null, 'userId')}) as member_count
    from unnest(${cells}::text[]) with ordinality as room (id, position),
      lateral (
        select max(created_at) as last_message_at,
          count(*) filter (where created_at > ${now - HOUR}) as messages_last_hour,
          coalesce(array_agg(distinct sender_id), '{}') as sender_ids
        from (${newestIn(sql`room.id`, { viewerId, now, limit: MOST_LAST_HOUR })}) newest
      ) recent
    order by room.position`.execute(db);
  return rows;
}

/** How many of other people's messages the viewer has not read, for each room in the order asked. */
export async function readUnreadCounts(db, cells, { viewerId, now }) {
  const where = sql`id > coalesce(mark.message_id, '') and sender_id <> ${viewerId}`;
  const { rows } = await sql`
    select (select count(*) from (${newestIn(sql`room.id`, { viewerId, now, limit: MOST_UNREAD, where })}) unread)
    from unnest(${cells}::text[]) with ordinality as room (id, position)
      left join chat_reads mark on mark.user_id = ${viewerId} and mark.chat_id = room.id
    order by room.position`.execute(db);
  return rows.map(({ count }) => count);
}
