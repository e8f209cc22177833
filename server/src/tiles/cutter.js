import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { MAX_ZOOM } from './layers.js';
import { mergeTiles } from './merge.js';

const BATCH_POINTS = 40_000;

const countPoints = (coordinates) =>
  typeof coordinates[0] === 'number' ? 1 : coordinates.reduce((sum, part) => sum + countPoints(part), 0);

/**
 * Cuts shapes into vector tiles. A city's shapes would not fit in memory as objects, so they are cut a batch at a
 * time, and each tile's encoded pieces are merged at the end.
 */
export function createCutter() {
  const batches = new Map();
  const pieces = new Map();

  function cut(style) {
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: batches.get(style).features },
      { maxZoom: MAX_ZOOM, indexMaxZoom: MAX_ZOOM, indexMaxPoints: 0 },
    );
    batches.delete(style);
    for (const { z, x, y } of index.tileCoords) {
      const tile = z >= style.minZoom && index.getTile(z, x, y);
      if (!tile || tile.features.length === 0) continue;
      const key = `${z}/${x}/${y}`;
      if (!pieces.has(key)) pieces.set(key, []);
      // Copied, because the encoder's buffer may be twice as long as what it holds.
      pieces.get(key).push(Buffer.from(fromGeojsonVt({ [style.layer]: tile }, { version: 2, extent: 4096 })));
    }
  }

  function* tiles() {
    for (const [key, parts] of pieces) {
      pieces.delete(key);
      const [z, x, y] = key.split('/').map(Number);
      yield { z, x, y, data: new Uint8Array(gzipSync(mergeTiles(parts))) };
    }
  }

  return {
    add(style, geometry, name) {
      if (!batches.has(style)) batches.set(style, { features: [], points: 0 });
      const batch = batches.get(style);
      const properties = { ...(style.kind && { kind: style.kind }), ...(name && { name }) };
      batch.features.push({ type: 'Feature', geometry, properties });
      batch.points += countPoints(geometry.coordinates);
      if (batch.points >= BATCH_POINTS) cut(style);
    },

    /** Gives the count of tiles, and the tiles themselves, gzipped, one at a time. */
    finish() {
      for (const style of batches.keys()) cut(style);
      return { tileCount: pieces.size, tiles: tiles() };
    },
  };
}
