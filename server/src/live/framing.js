import { ServerFrame } from '@hereabouts/core/wire/frames';
import { Sender } from 'ws';

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };

/** A frame in its wire form. It goes through the schema, so a field cannot leak by accident. */
export const toWire = (frame) => ServerFrame.encode(frame);

/** The bytes of one WebSocket frame. A server's frames are not masked, so the same bytes suit every socket. */
export const wireBytes = (wireFrame) => Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(wireFrame)), TEXT_FRAME));

export const frameBytes = (frame) => wireBytes(toWire(frame));
