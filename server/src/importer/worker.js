// One import's reading and geometry run here, off the main thread, so that the server goes on answering.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { OperatorError } from '../errors.js';
import { readExtract } from './extract.js';

// Small enough that other work gets the embedded database's one connection in between.
const BATCH_ROWS = 500;
const BATCH_BYTES = 512 * 1024;

let last = {};
function onProgress(stage, fraction) {
  const percent = Math.floor(fraction * 100);
  if (stage !== last.stage || percent !== last.percent)
    parentPort.postMessage({ progress: (last = { stage, percent }) });
}

async function handOver(table, rows, total) {
  let batch = [];
  let bytes = 0;
  let sent = 0;
  for (const row of rows) {
    batch.push(row);
    bytes += row.data?.length ?? 0;
    if (++sent < total && batch.length < BATCH_ROWS && bytes < BATCH_BYTES) continue;
    parentPort.postMessage({ table, rows: batch });
    await once(parentPort, 'message');
    onProgress(table, sent / total);
    batch = [];
    bytes = 0;
  }
}

try {
  // Nothing is handed over until all of the file has been read, so a bad file changes nothing.
  const { places, neighbourhoods, unplaced, barred, tiles, tileCount, ...summary } = await readExtract(
    workerData.path,
    onProgress,
  );
  parentPort.postMessage({ summary: { ...summary, neighbourhoods: neighbourhoods.length, tiles: tileCount } });
  await handOver('tiles', tiles, tileCount);
  await handOver('neighbourhoods', neighbourhoods, neighbourhoods.length);
  await handOver('unplaced', unplaced, unplaced.length);
  await handOver('barred', barred, barred.length);
  await handOver('places', places, places.length);
  parentPort.postMessage({ done: true });
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  parentPort.postMessage({ fault: error.message });
}
