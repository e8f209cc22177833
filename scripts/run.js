import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const readJson = (file) => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

/** Runs a program from the project's root and says whether it succeeded. */
export const run = (command, args) => spawnSync(command, args, { cwd: ROOT, stdio: 'inherit' }).status === 0;

/** npm names its own script when it runs one of ours, so the same npm runs the rest. */
export const npmCommand = (...args) =>
  process.env.npm_execpath ? [process.execPath, [process.env.npm_execpath, ...args]] : ['npm', args];

export function stop(message) {
  console.error(message);
  process.exit(1);
}
