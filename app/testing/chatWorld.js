import { startChatPhone } from './chatPhone.js';
import { ROOM, createFakeChatServer } from './fakeChatServer.js';
import { createFakeClock, settle } from './fakeClock.js';

export const NOON = Date.UTC(2027, 0, 6, 12);

/** A fake server, and ways to start the app against it and to open a room in it. */
export function createWorld({ clock = createFakeClock(NOON), ...serverOptions } = {}) {
  const server = createFakeChatServer({ now: clock.trueNow, ...serverOptions });
  const startApp = (options) => startChatPhone({ clock, open: server.open, call: server.call, cell: ROOM, ...options });
  return { clock, server, startApp };
}

export async function enter(phone, cell = ROOM) {
  const { room, leave } = phone.client.enter(cell);
  await settle();
  const state = room.history.store.getState;
  return { room, leave, state, texts: () => state().messages.map(({ text }) => text) };
}

/** Holds the server's replies back until the returned function is called. */
export function holdReplies(server) {
  let release;
  server.replyGate = new Promise((resolve) => (release = resolve));
  return () => {
    server.replyGate = null;
    release();
    return settle();
  };
}
