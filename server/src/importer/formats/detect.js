import { open } from 'node:fs/promises';
import { OperatorError } from '../../errors.js';
import { notMapData } from './faults.js';
import { readJson } from './json.js';
import { readPbf } from './pbf.js';
import { readXml } from './xml.js';

// By their first bytes, read as Latin-1.
const ARCHIVES = {
  gzip: ['\x1f\x8b', 'gunzip'],
  bzip2: ['BZh', 'bunzip2'],
  xz: ['\xfd7zXZ', 'unxz'],
  Zstandard: ['\x28\xb5\x2f\xfd', 'unzstd'],
  zip: ['PK\x03\x04', 'unzip'],
};

async function firstBytes(path) {
  let file;
  try {
    file = await open(path);
    const { buffer, bytesRead } = await file.read(Buffer.alloc(4096));
    return buffer.subarray(0, bytesRead);
  } catch (error) {
    const causes = { ENOENT: 'there is no such file', EISDIR: 'it is a folder', EACCES: 'it may not be read' };
    throw new OperatorError(`${causes[error.code] ?? error.message}.`);
  } finally {
    await file?.close();
  }
}

/**
 * Picks a file's reader by its content, because downloads are often misnamed. A reader is
 * `read(path, {onElement, onBytes})`: it hands over every element in the shape that Overpass JSON gives it.
 */
export async function detectFormat(path) {
  const head = await firstBytes(path);
  const bytes = head.toString('latin1');
  if (bytes.startsWith('\n\tOSMHeader', 4)) return { format: 'OSM PBF', read: readPbf };
  for (const [name, [magic, tool]] of Object.entries(ARCHIVES)) {
    if (bytes.startsWith(magic))
      throw new OperatorError(`it is compressed with ${name}. Unpack it with ${tool} first.`);
  }
  if (/^(\xff\xfe|\xfe\xff)/.test(bytes)) throw new OperatorError('it is UTF-16 text. Save it as UTF-8.');

  const text = new TextDecoder().decode(head).trimStart();
  if (text === '') throw new OperatorError('it is empty.');
  if (/^<(!doctype html|html)/i.test(text) || /<html[\s>]/.test(text)) throw notMapData('it is a web page');
  if (text.startsWith('<')) return { format: 'OSM XML', read: readXml };
  if (/^[{[\x1e]/.test(text)) return { format: 'JSON', read: readJson };
  throw notMapData('it is some other kind of file');
}
