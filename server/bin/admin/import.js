import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../../src/errors.js';
import { describeReport, progressPrinter } from '../../src/importer/report.js';
import { checkMapFile } from '../checks.js';
import { typed } from '../command.js';

const ROUTE = { method: 'POST', path: '/staff/import' };

const lostServer = () => new OperatorError('The server went away before the import ended. It is safe to repeat it.');

async function follow(response) {
  const showProgress = progressPrinter(process.stdout);
  for await (const line of createInterface({ input: response })) {
    const { progress, report, error } = JSON.parse(line);
    if (progress) showProgress(progress);
    if (error) throw new OperatorError(error.message);
    if (report) return report;
  }
  throw lostServer();
}

export const importFile = {
  takes: ['FILE', '[--replace]'],
  summary: 'Import an OpenStreetMap file; --replace retires what earlier files of its name had and it lacks',
  async run({ staff }, ...given) {
    const files = given.filter((word) => word !== '--replace');
    if (files.length !== 1) throw new OperatorError(`Usage: ${typed('admin', 'import FILE [--replace]')}`);
    const [file] = files;
    const query = { name: path.basename(file), replace: given.includes('--replace') };
    // A look at its first bytes saves uploading a file that would be refused.
    await checkMapFile(file);

    const response = await staff.open(ROUTE, { query, body: createReadStream(file) });
    const report = await follow(response).catch((error) =>
      Promise.reject(error.code === 'ECONNRESET' ? lostServer() : error),
    );
    console.log(describeReport(report));
  },
};
