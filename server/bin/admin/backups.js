import { createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../src/errors.js';
import { createLog } from '../../src/log.js';
import { restoreBackup } from '../../src/operations/restore.js';

export const backup = {
  takes: ['FILE'],
  summary: 'Write the whole site but its chat to a file',
  async run({ staff }, file) {
    const download = await staff.open({ method: 'GET', path: '/staff/backup' });
    // Written aside, so that a backup that fails never replaces a good one.
    const draft = `${file}.partial`;
    try {
      await pipeline(download, createWriteStream(draft, { mode: 0o600, flush: true }));
      await rename(draft, file);
    } catch (error) {
      await rm(draft, { force: true });
      throw new OperatorError(`No backup was written to ${file}: ${error.message}`);
    }
    console.log(`Wrote ${file} (${Math.ceil((await stat(file)).size / 1024)} KB).`);
  },
};

export const restore = {
  takes: ['FILE'],
  summary: 'Fill an empty site from a backup, while its server is stopped',
  alone: true,
  async run({ config }, file) {
    const warnings = await restoreBackup(file, config, createLog(config.LOG_LEVEL));
    console.log(`Restored ${file}. Start the server.`);
    for (const warning of warnings) console.warn(warning);
  },
};
