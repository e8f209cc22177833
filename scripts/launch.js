// Usage: node scripts/launch.js [--web] [PROGRAM [ARGUMENT...]]
// Installs, and with --web builds, whatever is missing or stale. The program then runs in this same process, so that
// it receives the signals that are sent to the command. For the same reason package.json starts servers with `exec`:
// npm passes a signal on to its shell, and Debian's would end and leave the server running.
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

// npm runs scripts from the project's root. A relative path means what it meant where the command was typed, but the
// site stays the checkout's own.
process.chdir(process.env.INIT_CWD ?? '.');
process.env.DATA_DIR ||= path.join(ROOT, 'data');

if (args.length > 0) {
  const program = path.join(ROOT, args.shift());
  process.argv = [process.execPath, program, ...args];
  await import(pathToFileURL(program));
}
