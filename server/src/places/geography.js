import { EARTH_RADIUS_M, radians } from '@hereabouts/core/distance';
import { sql } from 'kysely';

const degrees = (angle) => (angle * 180) / Math.PI;

// About ten centimetres, so that rounding never leaves out a point on the edge.
const MARGIN = 1e-6;

/** The bounds that hold a circle. `west` and `east` run past 180° where it does, and span the globe round a pole. */
function boundsAround({ lat, lon }, metres) {
  const angle = metres / EARTH_RADIUS_M;
  const height = degrees(angle) + MARGIN;
  const south = Math.max(lat - height, -90);
  const north = Math.min(lat + height, 90);
  if (south === -90 || north === 90) return { south, north, west: -180, east: 180 };
  const width = degrees(Math.asin(Math.sin(angle) / Math.cos(radians(lat)))) + MARGIN;
  return { south, north, west: lon - width, east: lon + width };
}

/** Cuts bounds that run past 180° into a box on each side of it. */
function boxesOf(bounds) {
  const { west, east } = bounds;
  if (west < -180) return boxesOf({ ...bounds, west: west + 360, east: east + 360 });
  if (east <= 180) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180, east: east - 360 },
  ];
}

export const anyBox = (bounds, condition) => sql`(${sql.join(boxesOf(bounds).map(condition), sql` or `)})`;

/** Written as the spatial indexes on `places` need it. */
export const inBox = ({ south, west, north, east }) =>
  sql`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;

/** The haversine of a place's angle from `centre`. It grows with distance, so a query can sort and cut by it. */
export const remoteness = ({ lat, lon }) =>
  sql`(sin(radians(lat - ${lat}) / 2) ^ 2 + ${Math.cos(radians(lat))} * cos(radians(lat)) * sin(radians(lon - ${lon}) / 2) ^ 2)`;

export const inCircle = (centre, metres) =>
  sql`${anyBox(boundsAround(centre, metres), inBox)} and ${remoteness(centre)} <= ${Math.sin(metres / EARTH_RADIUS_M / 2) ** 2}`;
