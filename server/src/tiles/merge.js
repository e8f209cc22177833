import { VectorTile } from '@mapbox/vector-tile';
import { fromVectorTileJs } from '@maplibre/vt-pbf';
import Pbf from 'pbf';

function distinct(features) {
  const byLook = features.map((feature) => [JSON.stringify([feature.properties, feature.loadGeometry()]), feature]);
  return [...new Map(byLook).values()];
}

/** Makes one vector tile of several that cover the same square. Where extracts `overlap`, a shape is kept once. */
export function mergeTiles(pieces, { overlap = false } = {}) {
  const byLayer = {};
  for (const piece of pieces) {
    for (const [name, layer] of Object.entries(new VectorTile(new Pbf(piece)).layers)) {
      const features = (byLayer[name] ??= []);
      for (let index = 0; index < layer.length; index++) features.push(layer.feature(index));
    }
  }
  const layers = Object.entries(byLayer).map(([name, all]) => {
    const features = overlap ? distinct(all) : all;
    return [name, { name, version: 2, extent: all[0].extent, length: features.length, feature: (i) => features[i] }];
  });
  return fromVectorTileJs({ layers: Object.fromEntries(layers) });
}
