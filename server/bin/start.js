#!/usr/bin/env node
import { readConfig } from '../src/config.js';
import { startServer } from '../src/server.js';
import { runCommand, serveUntilStopped } from './command.js';

await runCommand(async () => {
  serveUntilStopped(await startServer({ config: readConfig(process.env) }));
});
