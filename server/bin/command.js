import { OperatorError } from '../src/errors.js';

/** Runs a command, and prints what the operator has to put right without a stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Shuts down cleanly on Ctrl-C or a service manager's stop, and says that the server is ready. */
export function serveUntilStopped({ url, close }) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => runCommand(close).then(() => process.exit(0)));
  }
  console.log(`Listening on ${url}`);
}
