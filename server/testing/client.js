import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

const PATIENCE = 30_000;

/** Polls until `check` gives something truthy, and gives that. The deadline only keeps a failure from hanging. */
export async function until(check, what = check.toString()) {
  for (const deadline = performance.now() + PATIENCE; performance.now() < deadline; await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Opens a socket that keeps every frame. `next(type, matches)` gives the first such frame that it has not yet given. */
async function openSocket(url, token) {
  const ws = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  const frames = [];
  const given = new Set();
  ws.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => ws.on('close', resolve));
  await once(ws, 'open');

  const send = (frame) => ws.send(JSON.stringify(frame));
  async function next(type, matches = () => true) {
    const frame = await until(
      () => frames.find((one) => one.type === type && !given.has(one) && matches(one)),
      `a ${type} frame`,
    );
    given.add(frame);
    return frame;
  }
  return { ws, frames, closed, send, next, close: () => ws.terminate() };
}

/** Calls a server over real HTTP. Each method resolves with `{status, headers, body}`, whatever the status. */
export function createClient(getUrl, getToken = () => null) {
  async function request(method, path, body, headers = {}) {
    const token = await getToken();
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(getUrl() + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: content };
  }

  return {
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    upload(bytes, name = 'upload') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return request('POST', '/media', form);
    },
    socket: async (path = '/ws') => openSocket(getUrl().replace(/^http/, 'ws') + path, await getToken()),
  };
}

/** A client of a test server that holds the tokens of a real sign-in, and never refreshes them. */
export const holding = (server, tokens) =>
  createClient(
    () => server.url,
    () => tokens.access_token,
  );
