import { FIRST_NAME_LAYER } from './style';

/** A heat ring is an image laid on the ground, as it is on phones. */
export function createRing(map, { key }) {
  let shown;
  return {
    update({ picture, northEast, southWest }) {
      if (picture === shown) return;
      shown = picture;
      const east = northEast.lon < southWest.lon ? northEast.lon + 360 : northEast.lon;
      const coordinates = [
        [southWest.lon, northEast.lat],
        [east, northEast.lat],
        [east, southWest.lat],
        [southWest.lon, southWest.lat],
      ];
      if (!map.getSource(key)) {
        map.addSource(key, { type: 'image', coordinates });
        map.addLayer({ id: key, source: key, type: 'raster', paint: { 'raster-fade-duration': 0 } }, FIRST_NAME_LAYER);
      }
      const image = new Image();
      image.onload = () => shown === picture && map.getSource(key)?.updateImage({ image, coordinates });
      image.src = picture.uri;
    },
    remove() {
      map.removeLayer(key);
      map.removeSource(key);
    },
  };
}

const CLEARING = 'clearing';
const CLEARING_SIDE = 16;

/** MapLibre cannot see the markers. Blank symbols under them keep its street names out of their way. */
export function createClearings(map) {
  const data = new Uint8Array(CLEARING_SIDE ** 2 * 4);
  map.addImage(CLEARING, { width: CLEARING_SIDE, height: CLEARING_SIDE, data });
  map.addSource(CLEARING, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  map.addLayer({
    id: CLEARING,
    source: CLEARING,
    type: 'symbol',
    layout: {
      'icon-image': CLEARING,
      'icon-size': ['get', 'size'],
      'icon-offset': ['array', 'number', 2, ['get', 'offset']],
      'icon-allow-overlap': true,
      'icon-padding': 0,
    },
  });

  // A symbol can only be scaled as a whole, so a wide label is covered by a row of squares.
  function squaresUnder({ lat, lon, picture, shape }) {
    const size = shape.height / CLEARING_SIDE;
    const x = (0.5 - picture.anchor.x) * (2 * picture.width - shape.width);
    const y = (0.5 - picture.anchor.y) * (2 * picture.height - shape.height);
    const count = Math.ceil(shape.width / shape.height);
    return Array.from({ length: count }, (_, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { size, offset: [(x + (index - (count - 1) / 2) * shape.height) / size, y / size] },
    }));
  }

  let last;
  return (pins) => {
    const features = pins.filter(({ look }) => look.kind !== 'dot').flatMap(squaresUnder);
    // Most live changes move nothing, and new data would have every label on the map placed again.
    const signature = JSON.stringify(features);
    if (signature !== last) map.getSource(CLEARING).setData({ type: 'FeatureCollection', features });
    last = signature;
  };
}
