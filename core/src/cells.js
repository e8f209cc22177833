import geohash from 'ngeohash';
import { EARTH_RADIUS_M, metresBetween, radians } from './distance.js';

// A cell is a geohash of six characters: one square of a 32,768 × 32,768 grid, about 1.2 km × 0.6 km at the equator.
const PRECISION = 6;
const SIDE = 2 ** 15;
const CELL_HEIGHT = 180 / SIDE;
const CELL_WIDTH = 360 / SIDE;

export const CELL_PATTERN = /^[0-9b-hjkmnp-z]{6}$/;

export function cellAt({ lat, lon }) {
  // ngeohash would answer NaN or an out-of-range position with a real cell.
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) throw new RangeError('That is not a position on Earth.');
  return geohash.encode(lat, lon, PRECISION);
}

export function cellCentre(cell) {
  const { latitude, longitude } = geohash.decode(cell);
  return { lat: latitude, lon: longitude };
}

export function cellBounds(cell) {
  const [south, west, north, east] = geohash.decode_bbox(cell);
  return { south, west, north, east };
}

/** A cell's row, counted from the south pole, and its column, counted east from 180° W. */
export function cellGridPosition(cell) {
  const { lat, lon } = cellCentre(cell);
  return { row: Math.floor((lat + 90) / CELL_HEIGHT), column: Math.floor((lon + 180) / CELL_WIDTH) };
}

const wrapColumn = (column) => ((column % SIDE) + SIDE) % SIDE;

const cellOnGrid = (row, column) =>
  cellAt({ lat: (row + 0.5) * CELL_HEIGHT - 90, lon: (wrapColumn(column) + 0.5) * CELL_WIDTH - 180 });

/** How many cells `to` lies north and east of `from`, going the short way round. */
export function cellOffset(from, to) {
  const a = cellGridPosition(from);
  const b = cellGridPosition(to);
  return { north: b.row - a.row, east: wrapColumn(b.column - a.column + SIDE / 2) - SIDE / 2 };
}

function cellsAround(cell, rows, columns) {
  const { row, column } = cellGridPosition(cell);
  const cells = [];
  for (let r = Math.min(SIDE - 1, row + rows); r >= Math.max(0, row - rows); r--) {
    for (let c = column - columns; c <= column + columns; c++) cells.push(cellOnGrid(r, c));
  }
  return cells;
}

/** The eight cells that touch this one, from north-west to south-east. At a pole there are five. */
export const neighbours = (cell) => cellsAround(cell, 1, 1).filter((other) => other !== cell);

/** The rule for sending: a person may talk in their own cell's room and in those that touch it. */
export function canReachRoom(ownCell, roomCell) {
  const { north, east } = cellOffset(ownCell, roomCell);
  return Math.abs(north) <= 1 && Math.abs(east) <= 1;
}

// Cells narrow to nothing at the poles. This many columns each way cover 5 km up to 86° of latitude.
const MOST_COLUMNS = 64;

/** Every cell that may hold a point within `metres` of this cell's centre. Callers still test each point. */
export function cellsWithin(cell, metres) {
  const centre = cellCentre(cell);
  const height = radians(CELL_HEIGHT) * EARTH_RADIUS_M;
  const width = radians(CELL_WIDTH) * EARTH_RADIUS_M * Math.cos(radians(centre.lat));
  const reach = metres + Math.hypot(height, width) / 2 + 1;
  const columns = Math.min(MOST_COLUMNS, Math.ceil(metres / width) + 1);
  return cellsAround(cell, Math.ceil(metres / height), columns).filter(
    (other) => metresBetween(centre, cellCentre(other)) <= reach,
  );
}
