// An outline is what a file says of one object's shape, in `[lon, lat]` points:
// `{point, outer, inner, clipped}`. `outer` and `inner` list paths, which need not be joined or closed.
// `clipped` says that part of it is missing from the file.

/** Degrees from a number or from its text, and otherwise NaN. */
export const degrees = (value) =>
  typeof value === 'number' ? value : typeof value === 'string' && value.trim() ? Number(value) : NaN;

export const isOnEarth = (lon, lat) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90;

/** Null for what is no position. That includes 0, 0, which exporters write for one that they do not know. */
export function pointAt(givenLon, givenLat) {
  const lon = degrees(givenLon);
  const lat = degrees(givenLat);
  return isOnEarth(lon, lat) && (lon !== 0 || lat !== 0) ? [lon, lat] : null;
}

export const emptyOutline = () => ({ point: null, outer: [], inner: [], clipped: false });

/** Adds a path in which missing points are null, as the runs between them. */
export function addPath(outline, points, role) {
  const paths = role === 'inner' ? outline.inner : outline.outer;
  let run = null;
  for (const point of points) {
    if (!point) {
      outline.clipped = true;
      run = null;
    } else if (run) run.push(point);
    else paths.push((run = [point]));
  }
  if (points.length === 0) outline.clipped = true;
}

/** `[west, south, east, north]` of these points, widening `box` when one is given. */
export function boxOf(points, box = [Infinity, Infinity, -Infinity, -Infinity]) {
  for (const [lon, lat] of points) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}
