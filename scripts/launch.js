// Usage: node scripts/launch.js [--web] PROGRAM [ARGUMENT...]
// Installs, and with --web builds, whatever is missing or stale. The program then runs in this same process, so that
// it receives the signals that are sent to the command.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureInstalled } from './install.js';
import { ROOT } from './run.js';
import { ensureWebBuild } from './web-build.js';

const args = process.argv.slice(2);
ensureInstalled();
if (args[0] === '--web') {
  args.shift();
  await ensureWebBuild();
}

const program = path.join(ROOT, args.shift());
process.argv = [process.execPath, program, ...args];
await import(pathToFileURL(program));
