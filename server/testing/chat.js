import { randomUUID } from 'node:crypto';
import { cellAt } from '@hereabouts/core/cells';

let spots = 0;

/** A position some 20 km from any other that this gave, so that tests can share a server and not a room. */
export function freshSpot() {
  const spot = { lat: 41.15 + Math.floor(spots / 20) * 0.2, lon: -8.61 + (spots++ % 20) * 0.25 };
  return { ...spot, cell: cellAt(spot) };
}

/** A new person who stands at `spot`, with a socket open on its room, or on `cell`'s. */
export async function chatter(server, spot, cell = spot.cell) {
  const person = await server.signUp(`u${randomUUID().slice(0, 8)}`, spot);
  const socket = await person.socket(`/ws?chat=${cell}`);
  const ofType = (type) => socket.frames.filter((frame) => frame.type === type);

  return {
    ...person,
    ...socket,
    ofType,
    history: async (query = '') => (await person.get(`/chats/${cell}/messages${query}`)).body.messages,
    room: async () => (await person.get(`/chats?cell=${cell}`)).body.chats[0],

    /** Resolves once the server has answered every frame so far, and all that it had queued has arrived. */
    settle() {
      socket.send({ type: 'ping' });
      return socket.next('pong');
    },

    /** Sends, and resolves with the answer: a `message` or an `error`. */
    async say(text, fields = {}) {
      const { clientId = randomUUID() } = fields;
      const before = socket.frames.length;
      socket.send({ type: 'send', text, clientId, ...fields });
      await this.settle();
      return socket.frames.slice(before).find((frame) => frame.clientId === clientId);
    },
  };
}
