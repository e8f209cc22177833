import { setTimeout as sleep } from 'node:timers/promises';
import { cellAt } from '@hereabouts/core/cells';
import { createClient, until } from './client.js';
import { startTestServer } from './server.js';

/** `FAULTS=long` asks for the long round of the fault tests. */
export const LONG_ROUND = process.env.FAULTS === 'long';

export const SQUARE = { lat: 41.1469, lon: -8.6107 };
export const SQUARE_CELL = cellAt(SQUARE);

/** Puts people and places in the square, for servers that will run as processes on the real clock. */
export async function populate(storage, env, { people, places }) {
  const server = await startTestServer({ storage, env, now: Date.now() });
  const made = { people: [], places: [] };
  for (let n = 0; n < places; n++) made.places.push(await server.addPlace({ name: `Stall ${n}`, ...SQUARE }));
  for (let n = 0; n < people; n++) {
    const { id, handle, token } = await server.signUp(`person_${n}`, SQUARE);
    const accessToken = await token();
    const at = (getUrl) => createClient(getUrl, () => accessToken);
    made.people.push({ id, handle, at });
  }
  await server.close();
  return made;
}

/** Every message in the square's room, oldest first. */
export async function wholeRoom(client) {
  const messages = [];
  for (let more = true; more;) {
    const { status, body } = await client.get(
      `/chats/${SQUARE_CELL}/messages?limit=500&before=${messages[0]?.id ?? ''}`,
    );
    if (status !== 200) throw new Error(`The room's history answered ${status}.`);
    messages.unshift(...body.messages);
    more = body.hasMore;
  }
  return messages;
}

/**
 * Does what the API asks of a client, and no more: it fetches the room each time that its socket opens, and resends
 * until it is answered. So whatever it lacks in the end, the servers lost without saying so.
 */
export function followRoom(client) {
  let socket;
  let fetched = [];
  let stopped = false;

  async function stay() {
    const opened = await client.socket(`/ws?chat=${SQUARE_CELL}`);
    try {
      [fetched, socket] = [await wholeRoom(client), opened];
      if (!stopped) await opened.closed;
    } finally {
      opened.close();
    }
  }
  const following = (async () => {
    while (!stopped) await stay().catch(() => sleep(100));
  })();

  const heard = () => socket?.frames.filter(({ type }) => type === 'message') ?? [];
  const texts = () =>
    [...new Map([...fetched, ...heard()].map(({ id, text }) => [id, text]))].sort().map(([, text]) => text);

  return {
    texts,
    say: (text) =>
      until(async () => {
        if (socket?.ws.readyState === 1) socket.send({ type: 'send', text, clientId: text });
        await sleep(100);
        return texts().includes(text);
      }, `"${text}" to be stored`),
    stop() {
      stopped = true;
      socket?.close();
      return following;
    },
  };
}
