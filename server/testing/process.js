import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { launch } from './services.js';

const program = (name) => fileURLToPath(new URL(`../bin/${name}.js`, import.meta.url));

// Optimising the embedded database's WebAssembly costs more than so short a run earns back.
const commandLine = (name, args) => ['--liftoff-only', program(name), ...args];

// Only what the test gives, so that a developer's own settings never point a test at real data.
const only = (env) => ({ env: { PATH: process.env.PATH, PORT: '0', ...env } });

/** Starts the server as its own process, as an operator would, and gives `launch`'s result with its `url`. */
export async function startProcess(env, args = [], name = 'start') {
  const running = await launch(process.execPath, commandLine(name, args), /Listening on (\S+)\n/, only(env));
  return { ...running, url: running.ready[1] };
}

/** Runs one of the server's programs to its end, and gives `{code, output}`. */
export const runProgram = (name, env, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, commandLine(name, args), only(env), (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
