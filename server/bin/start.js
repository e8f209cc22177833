#!/usr/bin/env node
import { readConfig } from '../src/config.js';
import { describeReport, progressPrinter } from '../src/importer/report.js';
import { startServer } from '../src/server.js';
import { runCommand, serveUntilStopped } from './command.js';

async function importFiles(site) {
  for (const file of process.argv.slice(2)) {
    console.log(describeReport(await site.importer.importFile(file, { onProgress: progressPrinter(process.stdout) })));
  }
}

await runCommand(async () => {
  serveUntilStopped(await startServer({ config: readConfig(process.env), prepare: importFiles }));
});
