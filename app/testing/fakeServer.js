import axios, { AxiosError } from 'axios';

const routes = new Map();
const requests = [];

class Refusal {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

/** A failed reply for `fakeServer.on`, such as `refusal(409, 'handle_taken', 'That handle is taken.')`. */
export const refusal = (status, code, message = code, details = {}) =>
  new Refusal(status, { code, message, ...details });

/** Answers the app's real API client. A route with no answer is unreachable, as if the phone were offline. */
export const fakeServer = {
  /** `answer` is a decoded reply or a refusal, or a function of `{params, query, body, token}` that gives one. */
  on: (endpoint, answer = { ok: true }) => void routes.set(endpoint, answer),
  off: (endpoint) => void routes.delete(endpoint),
  requestsTo: (endpoint) => requests.filter((request) => request.endpoint === endpoint),
  reset() {
    routes.clear();
    requests.length = 0;
  },
};

function route(method, path) {
  // `/places/nearby` must win over `/places/:id`.
  const endpoints = [...routes.keys()].sort((a, b) => a.path.includes(':') - b.path.includes(':'));
  for (const endpoint of endpoints.filter((candidate) => candidate.method === method)) {
    const match = path.match(new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`));
    if (match) return { endpoint, params: { ...match.groups } };
  }
  return null;
}

axios.defaults.adapter = async (config) => {
  const found = route(config.method.toUpperCase(), new URL(config.url).pathname);
  if (!found) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const token = config.headers.Authorization?.replace('Bearer ', '');
  const request = { ...found, query: config.params ?? {}, body, token };
  requests.push(request);

  const answer = routes.get(found.endpoint);
  const reply = typeof answer === 'function' ? await answer(request) : answer;
  const { status, data } = reply instanceof Refusal ? reply : { status: 200, data: found.endpoint.reply.encode(reply) };
  return { status, data, headers: {}, config };
};
