import { Message } from '@hereabouts/core/wire/chat';
import { ServerFrame } from '@hereabouts/core/wire/frames';
import { Sender } from 'ws';

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };
const PUBLIC_FIELDS = Object.keys(Message.shape).filter((field) => field !== 'clientId');

/** The bytes of one WebSocket frame. A server's frames are not masked, so the same bytes suit every socket. */
const framed = (json) => Buffer.concat(Sender.frame(Buffer.from(json), TEXT_FRAME));

/** Any frame, from its memory form. It goes through the schema, so a field cannot leak by accident. */
export const frameBytes = (frame) => framed(JSON.stringify(ServerFrame.encode(frame)));

/**
 * A `message` frame as `bytes`, and as `ownBytes` with the clientId that only its sender is told. It takes the schema's
 * fields without running the schema, which would cost more than the rest of a message's handling.
 */
export function messageBytes(message) {
  const frame = { type: 'message' };
  for (const field of PUBLIC_FIELDS) frame[field] = message[field];
  frame.createdAt = new Date(message.createdAt).toISOString();
  frame.expiresAt = new Date(message.expiresAt).toISOString();
  const json = JSON.stringify(frame);
  const ownBytes = message.clientId && framed(`${json.slice(0, -1)},"clientId":${JSON.stringify(message.clientId)}}`);
  return { bytes: framed(json), ownBytes };
}
