import { createReadStream } from 'node:fs';
import { OperatorError } from '../../errors.js';

/** A file's text, piece by piece. Bytes that are not UTF-8 stop the import, since they would garble names. */
export async function* textOf(path, onBytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const stream = createReadStream(path, { highWaterMark: 256 * 1024 });
  for await (const bytes of stream) {
    let text;
    try {
      text = decoder.decode(bytes, { stream: true });
    } catch {
      throw new OperatorError('it is not UTF-8 text. Save it as UTF-8.');
    }
    yield text;
    onBytes(stream.bytesRead);
  }
}
