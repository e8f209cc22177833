export const EARTH_RADIUS_M = 6_371_008.8;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{lat, lon}` points, by the haversine formula. */
export function metresBetween(a, b) {
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}
