export const MAX_ZOOM = 14;

const style = (layer, shape, minZoom, more) => ({ layer, shape, minZoom, ...more });
const road = (kind, minZoom) => style('roads', 'line', minZoom, { kind, named: kind !== 'rail' });
const label = (kind, minZoom) => style('labels', 'point', minZoom, { kind, named: true });

export const WATER = style('water', 'area', 4);
export const SHORE = style('waterways', 'line', 8);
const PARK = style('parks', 'area', 9);
export const BUILDING = style('buildings', 'area', MAX_ZOOM);

// By tag, in order of precedence: a café's building in a park is drawn as a building.
const STYLES = [
  ['natural', 'coastline', SHORE],
  ['natural', 'water', WATER],
  ['waterway', 'riverbank dock', WATER],
  ['landuse', 'reservoir basin', WATER],
  ['waterway', 'river canal', style('waterways', 'line', 9)],
  ['waterway', 'stream', style('waterways', 'line', 13)],
  ['highway', 'motorway trunk', road('major', 6)],
  ['highway', 'primary secondary', road('major', 9)],
  ['highway', 'tertiary', road('major', 11)],
  ['highway', 'motorway_link trunk_link primary_link secondary_link tertiary_link', road('minor', 12)],
  ['highway', 'residential unclassified living_street pedestrian busway', road('minor', 12)],
  ['highway', 'service', road('minor', MAX_ZOOM)],
  ['highway', 'footway path steps cycleway track bridleway', road('path', MAX_ZOOM)],
  ['railway', 'rail light_rail narrow_gauge subway funicular', road('rail', 11)],
  ['leisure', 'park garden golf_course pitch playground common', PARK],
  ['landuse', 'grass forest meadow recreation_ground village_green cemetery allotments', PARK],
  ['natural', 'wood scrub grassland heath', PARK],
  ['place', 'city', label('city', 3)],
  ['place', 'town', label('city', 8)],
  ['place', 'borough suburb quarter village', label('neighbourhood', 11)],
  ['place', 'neighbourhood hamlet', label('neighbourhood', 13)],
].map(([key, values, found]) => [key, new Set(values.split(' ')), found]);

// Lines that would only clutter: what runs underground, pavements beside their street, and a square's edge.
const isUnseen = (tags) =>
  ['yes', 'culvert'].includes(tags.tunnel) ||
  tags.indoor === 'yes' ||
  tags.area === 'yes' ||
  // A route or a whole river is a relation of lines that are drawn by themselves.
  ['multipolygon', 'route', 'waterway', 'street'].includes(tags.type) ||
  ['sidewalk', 'crossing'].includes(tags.footway) ||
  ['parking_aisle', 'driveway', 'yard', 'siding'].includes(tags.service);

/**
 * How an object with these OpenStreetMap tags is drawn, if at all: its `layer`, its `shape` (point, line or area), the
 * first zoom that shows it, its `kind`, and whether it is `named`.
 */
export function styleOf(tags) {
  if (tags.location === 'underground') return undefined;
  if (tags.building && tags.building !== 'no') return BUILDING;
  const found = STYLES.find(([key, values]) => values.has(tags[key]))?.[2];
  return found?.shape === 'line' && isUnseen(tags) ? undefined : found;
}
