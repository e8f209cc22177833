import { radians } from '@hereabouts/core/distance';
import pointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';
import { boxOf } from './outline.js';

const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

export const isRing = (path) => path.length > 3 && samePoint(path[0], path.at(-1));

export const isInside = (point, polygon) => pointInPolygon(point, polygon) === true;

/** In square degrees. */
function areaOf(ring) {
  const [x, y] = ring[0];
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    twice += (ring[i - 1][0] - x) * (ring[i][1] - y) - (ring[i][0] - x) * (ring[i - 1][1] - y);
  }
  return Math.abs(twice) / 2;
}

/** Joins paths that share an end into the longest that they make. */
export function joinPaths(paths) {
  if (paths.length < 2) return paths;
  const loose = new Set(paths.filter((path) => !isRing(path)));
  const byEnd = new Map();
  for (const path of loose) {
    for (const end of [String(path[0]), String(path.at(-1))]) byEnd.set(end, [...(byEnd.get(end) ?? []), path]);
  }

  function extend(chain) {
    while (!isRing(chain)) {
      const tip = chain.at(-1);
      const next = byEnd.get(String(tip)).find((path) => loose.has(path));
      if (!next) break;
      loose.delete(next);
      for (const point of (samePoint(tip, next[0]) ? next : next.toReversed()).slice(1)) chain.push(point);
    }
    return chain;
  }

  const joined = paths.filter(isRing);
  for (const path of loose) {
    loose.delete(path);
    joined.push(extend(extend([...path]).reverse()));
  }
  return joined;
}

/** Closes what a clipped file left open, going straight from each loose end to the nearest other one. */
function bridge(chains) {
  const left = new Set(chains);
  const rings = [];
  for (const first of left) {
    left.delete(first);
    let ring = first;
    for (;;) {
      const [x, y] = ring.at(-1);
      const gapTo = (point) => Math.hypot(point[0] - x, point[1] - y);
      let nearest = { gap: gapTo(ring[0]) };
      for (const chain of left) {
        if (gapTo(chain[0]) < nearest.gap) nearest = { gap: gapTo(chain[0]), chain };
        if (gapTo(chain.at(-1)) < nearest.gap) nearest = { gap: gapTo(chain.at(-1)), chain, turned: true };
      }
      if (!nearest.chain) break;
      left.delete(nearest.chain);
      ring = ring.concat(nearest.turned ? nearest.chain.toReversed() : nearest.chain);
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

function ringsOf(paths, clipped) {
  if (paths.length === 0) return paths;
  const chains = joinPaths(paths);
  const rings = chains.filter(isRing);
  const bridged = clipped ? bridge(chains.filter((chain) => !isRing(chain))) : [];
  return [...rings, ...bridged].filter((ring) => areaOf(ring) > 0);
}

/** Polygons from rings, largest first, with each hole in the smallest ring that holds it. */
export function nest(outers, holes) {
  const polygons = outers.map((ring) => [ring]);
  if (polygons.length > 1) polygons.sort((a, b) => areaOf(b[0]) - areaOf(a[0]));
  for (const hole of holes) {
    // A hole may touch its ring, and a point on the edge is neither in nor out.
    const holds = ([ring]) => isInside(hole.find((point) => pointInPolygon(point, [ring]) !== 0) ?? hole[0], [ring]);
    polygons.findLast(holds)?.push(hole);
  }
  return polygons;
}

export const polygonsOf = ({ outer, inner, clipped }) => nest(ringsOf(outer, clipped), ringsOf(inner, clipped));

/** The point deepest inside a polygon. The centre of a crescent or a courtyard building would be outside it. */
function deepestPoint(polygon) {
  const [west, south, east, north] = boxOf(polygon[0]);
  const squeeze = Math.cos(radians(south));
  const flat = polygon.map((ring) => ring.map(([lon, lat]) => [(lon - west) * squeeze, lat - south]));
  const span = Math.max((east - west) * squeeze, north - south);
  const [x, y] = polylabel(flat, Math.min(span / 100, areaOf(flat[0]) / span / 20));
  return [west + x / squeeze, south + y];
}

/** One point that stands for an object: inside an area, on a line, or else where the file puts it. May be null. */
export function pointFor(outline) {
  const [largest] = polygonsOf(outline);
  const deepest = largest && deepestPoint(largest);
  if (deepest && isInside(deepest, largest)) return deepest;
  const [longest] = outline.outer.toSorted((a, b) => b.length - a.length);
  return longest ? longest[longest.length >> 1] : outline.point;
}
