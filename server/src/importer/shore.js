// An extract cuts the sea, and often a lake or a river, leaving only the shore. The water is what lies between that
// shore and the edge of the extract, on the side where nothing is built.
import { clipPolyline } from 'lineclip';
import { boxOf } from './outline.js';
import { isInside, isRing, joinPaths, nest } from './shapes.js';

const LAND_SAMPLES = 1000;
// Piers and houseboats. Water that covers more of the buildings than this is a wrong guess.
const MOST_AFLOAT = 0.03;
// A clipped shore stops at its last node inside the extract, a little short of the edge. As a share of that edge.
const MOST_SHORTFALL = 0.1;

/** An even sample of points that are known to be dry, and the box round all of them. */
export function createLand() {
  const box = boxOf([]);
  let samples = [];
  let seen = 0;
  let stride = 1;

  return {
    box,
    add(point) {
      boxOf([point], box);
      if (seen++ % stride === 0) samples.push(point);
      if (samples.length < LAND_SAMPLES * 2) return;
      samples = samples.filter((sample, index) => index % 2 === 0);
      stride *= 2;
    },

    /** The share of the land that these polygons would put under water. */
    floodedBy(polygons) {
      const boxed = polygons.map((polygon) => [polygon, boxOf(polygon[0])]);
      const isWet = ([x, y]) =>
        boxed.some(([polygon, [w, s, e, n]]) => x > w && x < e && y > s && y < n && isInside([x, y], polygon));
      return samples.filter(isWet).length / samples.length;
    },

    /** Whether these polygons can be water. With no land to go by, anything can. */
    allows(polygons) {
      return !(this.floodedBy(polygons) > MOST_AFLOAT);
    },
  };
}

/** Places on a frame's edge are numbered clockwise from its north-west corner, one for each side. */
function edgeOf([west, south, east, north]) {
  const [width, height] = [east - west, north - south];
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];

  return {
    ring: [...corners, corners[0]],

    /** The nearest place on the edge, or undefined if that is too far. */
    nearest([lon, lat]) {
      const [x, y] = [(lon - west) / width, (north - lat) / height];
      const [best] = [
        { gap: y, at: x, point: [lon, north] },
        { gap: 1 - x, at: 1 + y, point: [east, lat] },
        { gap: 1 - y, at: 3 - x, point: [lon, south] },
        { gap: x, at: 4 - y, point: [west, lat] },
      ].sort((a, b) => a.gap - b.gap);
      return best.gap <= MOST_SHORTFALL ? best : undefined;
    },

    cornersBetween(from, to) {
      const count = Math.floor(to < from ? to + 4 : to) - Math.floor(from);
      return Array.from({ length: count }, (_, step) => corners[(Math.floor(from) + 1 + step) % 4]);
    },
  };
}

/** The ends of shores that cross the frame, clockwise. Each has the `path` that starts there, and its `other` end. */
function endsOf(shores, edge) {
  return shores
    .flatMap((path) => {
      const [first, last] = [edge.nearest(path[0]), edge.nearest(path.at(-1))];
      if (!first || !last) return [];
      Object.assign(first, { other: last, path: [first.point, ...path, last.point] });
      return [first, Object.assign(last, { other: first, path: first.path.toReversed() })];
    })
    .sort((a, b) => a.at - b.at);
}

/** Water and land take turns along the edge. Gives the rings round every second stretch, from stretch 0 or 1. */
function ringsFrom(parity, ends, edge) {
  const starts = new Set(ends.filter((end, index) => index % 2 === parity));
  const rings = [];
  for (const first of starts) {
    let ring = [];
    for (let end = first; starts.delete(end);) {
      const next = ends[(ends.indexOf(end) + 1) % ends.length];
      ring = ring.concat(edge.cornersBetween(end.at, next.at), next.path);
      end = next.other;
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

/**
 * The water that these shores bound inside `frame`, as polygons. Gives none when the file does not show where it is,
 * since no water is better than a flooded town. With `surrounds`, shores that are all islands lie in open water.
 */
export function waterWithin(frame, paths, land, { surrounds = false } = {}) {
  const edge = edgeOf(frame);
  const shores = joinPaths(paths.flatMap((path) => clipPolyline(path, frame)));
  const islands = shores.filter(isRing);
  const ends = endsOf(
    shores.filter((shore) => !isRing(shore)),
    edge,
  );

  const guesses = ends.length ? [0, 1].map((parity) => ringsFrom(parity, ends, edge)) : [];
  if (!ends.length && surrounds && islands.length) guesses.push([edge.ring]);
  const [driest] = guesses
    .map((rings) => nest(rings, islands))
    .map((polygons) => ({ polygons, flooded: land.floodedBy(polygons) }))
    .sort((a, b) => a.flooded - b.flooded);
  return driest?.flooded <= MOST_AFLOAT ? driest.polygons : [];
}
