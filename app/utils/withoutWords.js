const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** A copy of an error with only its class and stack frames. A message may quote a position, a token or someone's text. */
export function withoutWords(thrown) {
  const known = thrown instanceof Error;
  const copy = new Error(known ? thrown.name : 'A value that is not an error was thrown');
  // The stack begins with the message, which may itself hold lines that look like frames.
  const lines = known ? String(thrown.stack).replace(thrown.message, '').split('\n') : [];
  copy.stack = [copy.message, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return copy;
}
