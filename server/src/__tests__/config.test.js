import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { OperatorError } from '../errors.js';
import { createLog } from '../log.js';

const PUBLISHED = { HOST: '0.0.0.0', PUBLIC_URL: 'https://hereabouts.example' };

test('with nothing set, the server is in local mode on port 4000', () => {
  const { HOST, PORT, localMode, MEDIA_DIR, DATA_DIR } = readConfig({ PORT: '' });
  assert.deepEqual({ HOST, PORT, localMode }, { HOST: '127.0.0.1', PORT: 4000, localMode: true });
  assert.ok(MEDIA_DIR.startsWith(DATA_DIR));
});

test('local mode needs a loopback host, a loopback address and no proxy', () => {
  const localMode = (env) => readConfig(env).localMode;
  assert.equal(localMode({ HOST: '::1', PUBLIC_URL: 'http://localhost:4000' }), true);
  assert.equal(localMode({ TRUST_PROXY: '127.0.0.1' }), false);
  assert.equal(localMode({ ...PUBLISHED, TRUST_PROXY: '10.0.0.0/24, ::1' }), false);
  assert.equal(localMode({ PUBLIC_URL: PUBLISHED.PUBLIC_URL, TLS_CERT: 'a', TLS_KEY: 'b' }), false);
});

test('TRUST_PROXY=true trusts one proxy, on this machine or a private network', () => {
  const trusts = readConfig({ ...PUBLISHED, TRUST_PROXY: 'true' }).TRUST_PROXY;
  assert.deepEqual(
    [trusts('::ffff:10.0.0.2', 0), trusts('10.0.0.3', 1), trusts('81.2.69.142', 0)],
    [true, false, false],
  );
  assert.equal(readConfig({ TRUST_PROXY: 'false' }).localMode, true);
});

for (const [env, names] of [
  [{ PORT: 'eighty' }, /PORT/],
  [{ PUBLIC_URL: 'http://hereabouts.example', TRUST_PROXY: '127.0.0.1' }, /PUBLIC_URL must be HTTPS/],
  [{ PUBLIC_URL: 'http://127.0.0.1.example' }, /PUBLIC_URL must be HTTPS/],
  [{ PUBLIC_URL: 'http://localhost/app' }, /PUBLIC_URL must be an origin/],
  [PUBLISHED, /TLS_CERT.*TRUST_PROXY/],
  [{ ...PUBLISHED, TRUST_PROXY: 'nginx' }, /TRUST_PROXY must list/],
  [{ TLS_CERT: 'cert.pem' }, /TLS_KEY/],
  [{ DATABASE_URL: 'mysql://db' }, /DATABASE_URL/],
  [{ REDIS_URL: 'redis://localhost' }, /REDIS_URL needs DATABASE_URL/],
  [{ REDIS_URL: 'redis://localhost', DATABASE_URL: 'postgres://db' }, /AUTH_SECRET and STAFF_SECRET/],
  [{ AUTH_SECRET: 'short' }, /AUTH_SECRET/],
]) {
  test(`${JSON.stringify(env)} stops the start, and the message names the setting`, () => {
    assert.throws(
      () => readConfig(env),
      (error) => error instanceof OperatorError && names.test(error.message),
    );
  });
}

test('a database error is logged without the values that it quotes', () => {
  let line;
  const err = Object.assign(new Error('invalid input: "secret42"'), { code: '22P02', detail: 'secret42' });
  createLog('error', { write: (text) => (line = text) }).error({ err }, 'failed');
  assert.match(line, /22P02/);
  assert.doesNotMatch(line, /secret42/);
});
