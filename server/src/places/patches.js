// The trending cache is cut into patches of about 1.7 km each way. Cells would not do: they narrow toward the poles,
// where a 3 km circle touches thousands. A row of patches has fewer columns the shorter it is, so it touches about 20.
import { radians } from '@hereabouts/core/distance';
import { MARGIN, boundsAround, boxesOf } from './geography.js';

const PER_DEGREE = 64;
const ROWS = 180 * PER_DEGREE;
const MOST_COLUMNS = 360 * PER_DEGREE;

const rowAt = (lat) => Math.min(Math.floor((lat + 90) * PER_DEGREE), ROWS - 1);
const columnsIn = (row) => Math.ceil(MOST_COLUMNS * Math.cos(radians((row + 0.5) / PER_DEGREE - 90)));
const columnAt = (row, lon) => Math.min(Math.floor(((lon + 180) / 360) * columnsIn(row)), columnsIn(row) - 1);

/** A patch is named by a whole number. */
export function patchAt({ lat, lon }) {
  const row = rowAt(lat);
  return row * MOST_COLUMNS + columnAt(row, lon);
}

/** Slightly more than the patch. `patchAt` decides about a point on the edge. */
export function patchBounds(patch) {
  const row = Math.floor(patch / MOST_COLUMNS);
  const width = 360 / columnsIn(row);
  const south = row / PER_DEGREE - 90;
  const west = (patch % MOST_COLUMNS) * width - 180;
  return {
    south: south - MARGIN,
    west: west - MARGIN,
    north: south + 1 / PER_DEGREE + MARGIN,
    east: west + width + MARGIN,
  };
}

/** Every patch that may hold a point within `metres` of `centre`. */
export function patchesAround(centre, metres) {
  const patches = new Set();
  for (const { south, west, north, east } of boxesOf(boundsAround(centre, metres))) {
    for (let row = rowAt(south); row <= rowAt(north); row++) {
      for (let column = columnAt(row, west); column <= columnAt(row, east); column++) {
        patches.add(row * MOST_COLUMNS + column);
      }
    }
  }
  return [...patches];
}
