// A start can take minutes, with its import. These look first for the mistakes that would otherwise end it.
import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { OperatorError, cannotListen } from '../src/errors.js';
import { detectFormat } from '../src/importer/formats/detect.js';
import { cannotImport } from '../src/importer/formats/faults.js';

export const checkMapFile = (file) =>
  detectFormat(file).catch((error) => Promise.reject(cannotImport(file, error.message)));

export async function checkPort(config) {
  const probe = createServer((socket) => socket.destroy()).listen(config.PORT, config.HOST);
  await once(probe, 'listening').catch((error) => Promise.reject(cannotListen(config, error)));
  await once(probe.close(), 'close');
}

export async function checkFolders(config) {
  for (const name of ['DATA_DIR', 'MEDIA_DIR']) {
    try {
      await mkdir(config[name], { recursive: true, mode: 0o700 });
      await access(config[name], constants.W_OK);
    } catch ({ code }) {
      throw new OperatorError(`${name} must be a folder that you can write to, and ${config[name]} is not (${code}).`);
    }
  }
}
