import { X509Certificate } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { listeningUrl } from '../../src/config.js';
import { OperatorError } from '../../src/errors.js';
import { readCertificate } from '../../src/http/transport.js';
import { findSecret } from '../../src/secrets.js';

const SAME_SETTINGS = 'Start it first, and give this command the same settings.';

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
    request.on('error', ({ code, message }) =>
      reject(
        new OperatorError(
          code === 'ECONNREFUSED'
            ? `No server is running at ${url.origin}. ${SAME_SETTINGS}`
            : `The server at ${url.origin} could not be reached: ${message}`,
        ),
      ),
    );
    if (body instanceof Readable) body.on('error', reject).pipe(request);
    else request.end(body && JSON.stringify(body));
  });
}

/**
 * The staff API of the running server. `call(endpoint, {params, query, body})` gives the decoded reply, and `open` the
 * response as a stream. A `body` that is a stream goes as application/octet-stream. Both throw an OperatorError.
 */
export function connectAsStaff(config) {
  const origin = listeningUrl(config, config.PORT);

  async function open({ method, path }, { params, query, body } = {}) {
    const secret = findSecret(config, 'STAFF_SECRET');
    if (!secret) throw new OperatorError(`No server is running on ${config.DATA_DIR}. ${SAME_SETTINGS}`);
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
