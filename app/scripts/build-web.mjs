import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIR, expo, resolveModule } from './expo.mjs';

// The map fetches these by URL, from beside index.html, once it is first shown.
const RUNTIME_FILES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'maplibre-gl/dist/maplibre-gl-worker.mjs'];

// The web build talks to the server that serves it, so it has no variants.
Object.assign(process.env, { WEB_BUILD: '1', APP_VARIANT: '' });
expo('export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2));
for (const file of RUNTIME_FILES) copyFileSync(resolveModule(file), path.join(APP_DIR, 'dist', path.basename(file)));
