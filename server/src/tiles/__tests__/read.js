import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { isInside } from '../../importer/shapes.js';

export function tileAt({ lat, lon }, z) {
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return { z, x: Math.floor(((lon + 180) / 360) * 2 ** z), y: Math.floor(y * 2 ** z) };
}

/** A tile's features as GeoJSON, each with its `layer`. */
export const decodeTile = (bytes, { z, x, y }) =>
  Object.entries(new VectorTile(new Pbf(bytes)).layers).flatMap(([layer, content]) =>
    Array.from({ length: content.length }, (_, index) => ({ ...content.feature(index).toGeoJSON(x, y, z), layer })),
  );

/** Answers questions about the tiles that an import cut. */
export function readTiles(tiles) {
  const atZoom = (z) => tiles.filter((tile) => tile.z === z).flatMap((tile) => decodeTile(gunzipSync(tile.data), tile));
  const features = (layer, z) => atZoom(z).filter((feature) => feature.layer === layer);
  const describe = ({ layer, properties }) => [layer, ...Object.values(properties)].join(' ');
  return {
    features,
    contents: (z) => [...new Set(atZoom(z).map(describe))].sort(),
    covers: (layer, point) =>
      features(layer, 14)
        .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
        .some((polygon) => isInside(point, polygon)),
  };
}
