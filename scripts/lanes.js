// The two ways to run a test step. Each is `{succeeds([command, args], env), print(text), held}`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT } from './run.js';

const { REAL_DATA_DIR } = process.env;

const start = ([command, args], env, output) =>
  spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', output, output],
    env: { ...process.env, ...(REAL_DATA_DIR && { REAL_DATA_DIR: path.resolve(REAL_DATA_DIR) }), ...env },
  });

/** Prints as it goes. */
export const frontLane = {
  held: [],
  print: (text) => process.stdout.write(text),
  succeeds: async (command, env) => (await once(start(command, env, 'inherit'), 'exit'))[0] === 0,
};

/** Holds its output back, so that it does not mix with the front lane's. */
export function asideLane() {
  const held = [];
  const print = (text) => held.push(Buffer.from(text));
  return {
    held,
    print,
    async succeeds(command, env) {
      const child = start(command, env, 'pipe');
      for (const stream of [child.stdout, child.stderr]) stream.on('data', print);
      return (await once(child, 'close'))[0] === 0;
    },
  };
}
