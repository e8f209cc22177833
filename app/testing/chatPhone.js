import { createChatClient } from '../services/chat/client.js';
import { createLink } from '../services/socket/link.js';

let sends = 0;

/**
 * The app's real chat client, on whatever clock and server a test hands it. Start a second one on the same `disk` to
 * restart the app.
 */
export function startChatPhone({ clock, open, call, cell, token = async () => 'token', disk = new Map(), ...options }) {
  const phone = { clock, disk, cell, failed: [], discardedPhotos: [], cacheClearings: 0, told: [] };
  phone.client = createChatClient({
    clock,
    call,
    connect: (roomId, handlers) =>
      createLink({ open: (bearer) => open(roomId, bearer), token, clock, random: options.random, ...handlers }),
    storage: (name) => ({
      read: async () => JSON.parse(disk.get(name) ?? 'null'),
      write: (value) => disk.set(name, JSON.stringify(value)),
    }),
    where: { cell: () => phone.cell, report: async () => {} },
    photos: {
      upload: options.upload,
      discard: (photo) => phone.discardedPhotos.push(photo),
      clearCache: () => phone.cacheClearings++,
    },
    tell: (frame) => phone.told.push(frame),
    newId: () => `a${++sends}`,
    onFailed: (entry) => phone.failed.push(entry),
    ...options,
  });
  phone.unsent = () => phone.client.outbox.store.getState().entries;
  phone.diskText = () => [...disk.values()].join();
  return phone;
}
