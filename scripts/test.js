// Usage: npm test [-- STEP...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { chromiumPath } from '../e2e/support/chromium.js';
import { findProgram } from '../server/testing/programs.js';
import { startPostgres } from '../server/testing/services.js';
import { ROOT, npmCommand, stop } from './run.js';
import { ensureWebBuild } from './web-build.js';

const { CI, REAL_DATA_DIR } = process.env;
const CORES = availableParallelism();

async function succeeds([command, args], env = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...(REAL_DATA_DIR && { REAL_DATA_DIR: path.resolve(REAL_DATA_DIR) }), ...env },
  });
  return (await once(child, 'exit'))[0] === 0;
}

function nodeTests(folders, env) {
  const files = folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => path.join(folder, file)),
  );
  const flags = [
    // Optimising PGlite's WebAssembly costs each test file seconds that so short a run never earns back.
    '--liftoff-only',
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${CORES}`,
    '--test-timeout=600000',
  ];
  return succeeds([process.execPath, [...flags, ...files]], env);
}

async function onPostgres() {
  // These tests are about what the queries do. The fault tests start their own server, with fsync on.
  const postgres = await startPostgres({ fsync: 'off', max_connections: 300 });
  return nodeTests(['server/src'], { TEST_POSTGRES_URL: postgres.url }).finally(postgres.remove);
}

async function inChromium() {
  await ensureWebBuild();
  return succeeds(npmCommand('test', '-w', 'e2e', '--', `--workers=${Math.min(CORES, 3)}`));
}

const INSTALLED = {
  Chromium: chromiumPath,
  PostgreSQL: findProgram('postgres'),
  Redis: findProgram('redis-server'),
  'ffmpeg and exiftool': findProgram('ffmpeg') && findProgram('exiftool'),
};

// A step is left out without what it `needs`. It runs without what it `wants`, and skips some of its tests.
const STEPS = {
  lint: { run: () => succeeds(npmCommand('run', 'lint')) },
  server: { run: () => nodeTests(['core/src', 'server/src']), wants: ['PostgreSQL', 'Redis', 'ffmpeg and exiftool'] },
  postgres: { run: onPostgres, needs: ['PostgreSQL'] },
  system: { run: () => nodeTests(['server/__tests__', 'e2e/protocol']), wants: ['PostgreSQL', 'Redis'] },
  app: { run: () => succeeds(npmCommand('test', '-w', 'app', '--', `--maxWorkers=${CORES}`)) },
  phones: { run: () => succeeds(npmCommand('run', 'export:native', '-w', 'app')) },
  prebuild: { run: () => succeeds(npmCommand('run', 'test:prebuild', '-w', 'app')) },
  browser: { run: inChromium, needs: ['Chromium'] },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
if (!chosen.every((name) => name in STEPS)) stop(`The steps are: ${Object.keys(STEPS).join(', ')}.`);

const summary = [];
const missing = (names = []) => names.filter((name) => !INSTALLED[name]).join(', ');
for (const name of chosen) {
  const { run, needs, wants } = STEPS[name];
  console.log(`\n=== ${name} ===`);
  const began = performance.now();
  const outcome = missing(needs) ? 'skipped' : (await run()) ? 'passed' : 'FAILED';
  const lacking = missing(needs) || missing(wants);
  if (outcome === 'FAILED' || (lacking && CI === 'true')) process.exitCode = 1;
  const seconds = Math.round((performance.now() - began) / 1000);
  summary.push(`${name.padEnd(9)} ${outcome} (${seconds} s)${lacking && `; tests skipped for want of ${lacking}`}`);
}

if (!REAL_DATA_DIR) summary.push('Tests on real extracts and camera files were skipped: REAL_DATA_DIR is not set.');
console.log(`\n${summary.join('\n')}`);
