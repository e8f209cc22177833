import { z } from 'zod';
import { KEPT_MESSAGES, KEPT_ROOMS, MESSAGE_LENGTH } from '../limits.js';
import { UserStatus } from './accounts.js';
import { Message, RoomActivity } from './chat.js';
import { Cell, ClientId, Count, Id, MediaUrl, Time, typedText } from './common.js';
import { Direction } from './places.js';
import { Notification } from './push.js';

const frame = (type, shape = {}) => z.object({ type: z.literal(type), ...shape });

export const ClientFrame = z.discriminatedUnion('type', [
  frame('join'),
  frame('send', {
    text: typedText(MESSAGE_LENGTH).nullish(),
    imageUrl: MediaUrl.nullish(),
    replyToId: Id.nullish(),
    placeId: Id.nullish(),
    clientId: ClientId.nullish(),
  }).refine(({ text, imageUrl, placeId }) => text || imageUrl || placeId, 'A message needs text, an image or a place.'),
  frame('delete', { id: Id }),
  frame('watch', { cell: Cell }),
  // What the device holds of closed rooms, in place of the last `keep`. Each gets a `removed` once it has gone.
  frame('keep', { rooms: z.array(z.object({ id: Cell, messageIds: z.array(Id).max(KEPT_MESSAGES) })).max(KEPT_ROOMS) }),
  // Browsers cannot see protocol pings, so the app's heartbeat is a frame. The answer also corrects its clock.
  frame('ping'),
]);

export const ServerFrame = z.discriminatedUnion('type', [
  frame('message', Message.shape),
  frame('removed', { id: Id }),
  frame('trend', { placeId: Id, trendScore: Count, checkins24h: Count, direction: Direction }),
  frame('room', RoomActivity.shape),
  frame('account', { status: UserStatus }),
  frame('notification', Notification.shape),
  frame('pong', { serverTime: Time }),
  // `clientId` names the send that was refused, and `id` the message that could not be deleted.
  frame('error', {
    code: z.string(),
    message: z.string(),
    clientId: z.string().optional(),
    id: Id.optional(),
    retryAfterMs: Count.optional(),
  }),
]);

export const CLOSE_CODES = {
  /** The session was signed out or the account deleted. */
  signedOut: 4401,
  /** The client may have missed frames, and should reconnect and refetch. */
  resync: 4409,
};
