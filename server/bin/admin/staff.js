import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { listeningUrl } from '../../src/config.js';
import { databaseExists } from '../../src/database/open.js';
import { OperatorError } from '../../src/errors.js';
import { readCertificate } from '../../src/http/transport.js';
import { findSecret } from '../../src/secrets.js';

const noSite = ({ DATA_DIR }) =>
  new OperatorError(
    `There is no site in ${DATA_DIR}. Start the server first, and give this command the same settings.`,
  );

/** The certificate names the public address and not this one, so we trust exactly the one in TLS_CERT instead. */
function pinnedTo({ cert }) {
  const { fingerprint256 } = new X509Certificate(cert);
  return {
    ca: cert,
    allowPartialTrustChain: true,
    checkServerIdentity: (host, peer) =>
      peer.fingerprint256 === fingerprint256 ? undefined : new Error('its certificate is not the one in TLS_CERT'),
  };
}

function send(url, options, body) {
  return new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, { ...options, agent: false }, resolve);
    request.on('error', ({ message }) =>
      reject(new OperatorError(`The server at ${url.origin} could not be reached: ${message}`)),
    );
    if (body instanceof Readable) body.on('error', reject).pipe(request);
    else request.end(body && JSON.stringify(body));
  });
}

/**
 * The staff API of the running server. `call(endpoint, {params, query, body})` gives the decoded reply, and `open` the
 * response as a stream. A `body` that is a stream goes as application/octet-stream. Both throw an OperatorError.
 */
function connectAsStaff(config, origin) {
  const secret = findSecret(config, 'STAFF_SECRET');
  if (!secret) throw noSite(config);

  async function open({ method, path }, { params, query, body } = {}) {
    const url = new URL(
      path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name])),
      origin,
    );
    url.search = new URLSearchParams(query);
    const headers = { authorization: `Bearer ${secret}` };
    if (body) headers['content-type'] = body instanceof Readable ? 'application/octet-stream' : 'application/json';
    const response = await send(
      url,
      { method, headers, ...(config.TLS_CERT && pinnedTo(readCertificate(config))) },
      body,
    );

    const { statusCode } = response;
    if (statusCode < 300) return response;
    const answer = await text(response);
    if (statusCode === 401) {
      throw new OperatorError(`The server at ${origin} has another staff secret. Use its DATA_DIR or STAFF_SECRET.`);
    }
    const ours = response.headers['content-type']?.includes('json') && JSON.parse(answer).message;
    throw new OperatorError(ours || `Something other than the server answered at ${origin}, with ${statusCode}.`);
  }

  return {
    open,
    call: async (endpoint, parts) => endpoint.reply.parse(JSON.parse(await text(await open(endpoint, parts)))),
  };
}

async function isListening({ HOST, PORT }) {
  const probe = connect(PORT, HOST);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return error.code !== 'ECONNREFUSED';
  } finally {
    probe.destroy();
  }
}

/**
 * Runs `work(staff)` against the site's server. If that is stopped, one is started on loopback for the time it takes;
 * the database's lock keeps it from running beside one that listens elsewhere.
 */
export async function withStaff(config, work) {
  if (await isListening(config)) return work(connectAsStaff(config, listeningUrl(config, config.PORT)));
  if (!databaseExists(config) || !findSecret(config, 'AUTH_SECRET')) throw noSite(config);
  const { startServer } = await import('../../src/server.js');
  const { url, close } = await startServer({ config: { ...config, HOST: '127.0.0.1', PORT: 0, LOG_LEVEL: 'error' } });
  try {
    await work(connectAsStaff(config, url));
  } finally {
    await close();
  }
}
