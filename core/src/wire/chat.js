import { z } from 'zod';
import { Cell, Count, Id, Time, endpoint, optionalParam } from './common.js';

export const RoomActivity = z.object({
  id: Cell,
  memberCount: Count,
  lastMessageAt: Time.nullable(),
  messagesLastHour: Count,
});

const Room = RoomActivity.extend({ centerLat: z.number(), centerLon: z.number(), label: z.string() });

export const Message = z.object({
  id: Id,
  chatId: Cell,
  senderId: Id,
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  // A quote is only a reference. Its words are never copied, so they end with the original and obey blocks.
  replyToId: Id.nullable(),
  placeId: Id.nullable(),
  createdAt: Time,
  expiresAt: Time,
  status: z.literal('visible'),
  // Only the sender is told it.
  clientId: z.string().optional(),
});

const ByRoom = z.object({ id: Cell });
const Around = z.object({ cell: optionalParam(Cell) });

export const getRooms = endpoint('GET /chats', {
  summary: "The cell's room, then every neighbour's, empty or not",
  query: Around,
  reply: z.object({ chats: z.array(Room.extend({ unreadCount: Count })) }),
});

export const getActiveRooms = endpoint('GET /chats/active', {
  summary: 'Rooms within 3 km of the cell that hold messages, for the heat rings',
  query: Around,
  reply: z.object({ chats: z.array(RoomActivity) }),
});

export const getRoom = endpoint('GET /chats/:id', {
  summary: 'One room, and the id up to which the caller has read it',
  params: ByRoom,
  reply: Room.extend({ lastReadId: Id.nullable() }),
});

export const getMessages = endpoint('GET /chats/:id/messages', {
  summary: 'The newest page of messages, or the page before a message id; oldest first, in the order of their ids',
  params: ByRoom,
  query: z.object({ before: optionalParam(Id), limit: optionalParam(z.coerce.number().int().min(1)) }),
  reply: z.object({ messages: z.array(Message), hasMore: z.boolean(), serverTime: Time }),
});

export const getMessage = endpoint('GET /chats/:id/messages/:messageId', {
  summary: 'One message, to show a quote of it; 404 once it is gone',
  params: ByRoom.extend({ messageId: Id }),
  reply: Message,
});

export const markRead = endpoint('PUT /chats/:id/read', {
  summary: 'Note that the caller has read the room up to a message',
  params: ByRoom,
  body: z.object({ messageId: Id }),
});
