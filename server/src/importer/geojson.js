import { OperatorError } from '../errors.js';
import { addPath, degrees, emptyOutline, isOnEarth, pointAt } from './outline.js';

const TYPES = { n: 'node', w: 'way', r: 'relation' };

export const listOf = (value) => (Array.isArray(value) ? value : []);

/** Tags as text. GIS programs write null or '' in every column that a feature does not use. */
export const tagsFrom = (properties) =>
  Object.fromEntries(
    Object.entries(properties ?? {})
      .filter(([, value]) => ['string', 'number'].includes(typeof value) && value !== '')
      .map(([key, value]) => [key, String(value)]),
  );

// ogr2ogr folds the tags that have no column of their own into one: "amenity"=>"cafe","cuisine"=>"tea".
const foldedTags = (text) =>
  Object.fromEntries(
    [...String(text ?? '').matchAll(/"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g)].map((pair) =>
      pair.slice(1).map((part) => part.replace(/\\(.)/g, '$1')),
    ),
  );

/** The OpenStreetMap object that a feature was made from, as each exporter spells it. */
function sourceIdOf({ id, geometry }, columns) {
  const type = columns['@type'] ?? columns.osm_type ?? columns.element_type ?? columns.element ?? columns.type;
  const number = columns['@id'] ?? columns.osm_id ?? columns.osmid ?? columns.id;
  const spellings = [
    typeof id === 'string' ? id : '',
    columns['@id'],
    columns.full_id,
    columns.id,
    `${type}/${number}`,
  ];
  for (const spelling of spellings) {
    // overpass-turbo writes way/123 and osmium w123. osmium's areas are twice a way's id, or one more for a relation.
    const [, word, digits] = /^(node|way|relation|[nwra])s?(?:_poly|_line)?\/?(\d{1,15})$/i.exec(spelling) ?? [];
    const letter = word?.[0].toLowerCase();
    if (letter === 'a') return `${digits % 2 ? 'relation' : 'way'}/${Math.floor(digits / 2)}`;
    if (letter) return `${TYPES[letter]}/${Number(digits)}`;
  }
  // ogr2ogr tells the type by the layer.
  if (/^\d{1,15}$/.test(columns.osm_way_id)) return `way/${columns.osm_way_id}`;
  if (/^\d{1,15}$/.test(columns.osm_id)) {
    return `${{ Point: 'node', LineString: 'way' }[geometry?.type] ?? 'relation'}/${columns.osm_id}`;
  }
  return null;
}

function pointFrom(coordinates) {
  const [lon, lat] = listOf(coordinates).map(degrees);
  if (Number.isFinite(lon) && Number.isFinite(lat) && !isOnEarth(lon, lat)) {
    throw new OperatorError(`[${lon}, ${lat}] is not a longitude and a latitude. Export it in that order (EPSG:4326).`);
  }
  return pointAt(lon, lat);
}

function addGeometry(outline, geometry) {
  const parts = listOf(geometry?.coordinates);
  const addLine = (line, role) => addPath(outline, listOf(line).map(pointFrom), role);
  const addPolygon = (rings) => listOf(rings).forEach((ring, index) => addLine(ring, index ? 'inner' : 'outer'));
  switch (geometry?.type) {
    case 'Point':
      return void (outline.point ??= pointFrom(parts));
    case 'MultiPoint':
      return void (outline.point ??= pointFrom(parts[0]));
    case 'LineString':
      return addLine(parts);
    case 'MultiLineString':
      return parts.forEach((line) => addLine(line));
    case 'Polygon':
      return addPolygon(parts);
    case 'MultiPolygon':
      return parts.forEach(addPolygon);
    case 'GeometryCollection':
      return listOf(geometry.geometries).forEach((part) => addGeometry(outline, part));
  }
}

/** A GeoJSON feature as `{sourceId, tags, outline}`. */
export function objectFromFeature(feature) {
  const columns = tagsFrom(feature.properties);
  const outline = emptyOutline();
  addGeometry(outline, feature.geometry);
  return {
    sourceId: sourceIdOf(feature, columns),
    tags: { ...columns, ...foldedTags(columns.other_tags), ...tagsFrom(feature.properties?.tags) },
    outline,
  };
}
