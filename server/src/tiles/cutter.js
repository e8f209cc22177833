import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { MAX_ZOOM } from './layers.js';
import { mergeTiles } from './merge.js';
import { createSpool } from './spool.js';

const BATCH_POINTS = 20_000;

const EXTENT = 4096;

function countPoints({ type, coordinates }) {
  const paths = type === 'MultiPolygon' ? coordinates.map(([outer]) => outer) : coordinates;
  return type === 'Point' ? 1 : paths.reduce((sum, path) => sum + path.length, 0);
}

/**
 * Cuts shapes into vector tiles. A city's shapes would not fit in memory as objects, so they are cut a batch at a
 * time. The encoded pieces wait on disk, and each tile's are merged at the end.
 */
export function createCutter() {
  const batches = new Map();
  const pieces = new Map();
  const spool = createSpool();

  function cut(style) {
    // The top zoom is never simplified. For what shows only there, a huge tolerance saves building the other zooms.
    const tolerance = style.minZoom === MAX_ZOOM ? EXTENT : 3;
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: batches.get(style).features },
      { maxZoom: MAX_ZOOM, indexMaxZoom: MAX_ZOOM, indexMaxPoints: 0, extent: EXTENT, tolerance },
    );
    batches.delete(style);
    for (const { z, x, y } of index.tileCoords) {
      const tile = z >= style.minZoom && index.getTile(z, x, y);
      if (!tile || tile.features.length === 0) continue;
      const key = `${z}/${x}/${y}`;
      if (!pieces.has(key)) pieces.set(key, []);
      pieces.get(key).push(spool.put(fromGeojsonVt({ [style.layer]: tile }, { version: 2, extent: EXTENT })));
    }
  }

  function* tiles() {
    for (const [key, parts] of pieces) {
      pieces.delete(key);
      const [z, x, y] = key.split('/').map(Number);
      yield { z, x, y, data: new Uint8Array(gzipSync(mergeTiles(parts.map(spool.take)))) };
    }
    spool.close();
  }

  return {
    add(style, geometry, name) {
      if (!batches.has(style)) batches.set(style, { features: [], points: 0 });
      const batch = batches.get(style);
      const properties = { ...(style.kind && { kind: style.kind }), ...(name && { name }) };
      batch.features.push({ type: 'Feature', geometry, properties });
      batch.points += countPoints(geometry);
      if (batch.points >= BATCH_POINTS) cut(style);
    },

    /** Gives the count of tiles, and the tiles themselves, gzipped, one at a time. */
    finish() {
      for (const style of batches.keys()) cut(style);
      return { tileCount: pieces.size, tiles: tiles() };
    },
  };
}
