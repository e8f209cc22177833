// This runs before anything is installed, so it may import nothing but Node's own modules.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, npmCommand, readJson, run, stop } from './run.js';

// npm writes this record of the tree last, so an install that was cut short has none.
const RECORD = 'node_modules/.package-lock.json';

function matchesLock() {
  const installed = readJson(RECORD).packages;
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([folder, { optional }]) => folder.includes('node_modules/') && !optional)
    .every(([folder, { version }]) => folder in installed && installed[folder].version === version);
}

export function ensureInstalled() {
  const least = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(least, 'en', { numeric: true }) < 0) {
    stop(`This needs Node ${least} or later, and you have ${process.versions.node}.`);
  }
  const isWhole = existsSync(path.join(ROOT, RECORD));
  if (isWhole && matchesLock()) return;
  console.error(isWhole ? 'Updating packages…' : 'Installing packages, which takes a few minutes…');
  // Both follow the lock file, but `ci` starts from nothing.
  const how = isWhole ? ['install', '--no-save'] : ['ci'];
  const installed = run(...npmCommand(...how, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'));
  if (!installed) stop('The packages could not be installed.');
}
