import { cellAt, cellCentre, cellGridPosition, cellOffset, neighbours } from '@hereabouts/core/cells';
import { metresBetween, radians } from '@hereabouts/core/distance';

/** A neighbourhood gives its name to rooms up to this far from it. */
export const NAME_REACH_M = 1500;

const WINDS = ['North', 'North-east', 'East', 'South-east', 'South', 'South-west', 'West', 'North-west'];

function windBetween(from, to) {
  const { north, east } = cellOffset(from, to);
  // Cells that touch get a wind each. Further out, their width on the ground decides.
  const width = Math.max(Math.abs(north), Math.abs(east)) > 1 ? 2 * Math.cos(radians(cellCentre(to).lat)) : 1;
  return WINDS.at(Math.round(Math.atan2(east * width, north) / (Math.PI / 4)));
}

/** The neighbourhood that a cell is named after: one that lies in it, or else the nearest within reach. */
export function namesake(cell, neighbourhoods) {
  const centre = cellCentre(cell);
  const [nearest] = neighbourhoods
    .map((place) => ({ place, outside: place.cell !== cell, metres: metresBetween(centre, place) }))
    .filter(({ metres }) => metres <= NAME_REACH_M)
    .sort((a, b) => a.outside - b.outside || a.metres - b.metres || (a.place.name < b.place.name ? -1 : 1));
  return nearest?.place;
}

/** "Ribeira" for the cell that holds that point, and "Ribeira North" for one beside it. */
export function plainName(cell, { name, lat, lon }) {
  const home = cellAt({ lat, lon });
  return home === cell ? name : `${name} ${windBetween(home, cell)}`;
}

/** These cells and all that touch them. */
export const withNeighbours = (cells) => [...new Set([...cells, ...cells.flatMap(neighbours)])];

/** The cells that can be listed beside these: those up to two steps away. */
export const listedWith = (cells) => withNeighbours(withNeighbours(cells));

/**
 * Adds a number to a plain name that another room in the same list could have. It depends on the map alone, so a room
 * has one label whoever looks. `plainNames` maps every cell of `listedWith([cell])`.
 */
export function distinctName(cell, plainNames) {
  const name = plainNames.get(cell);
  if (!listedWith([cell]).some((other) => other !== cell && plainNames.get(other) === name)) return name;
  // Fours, not threes, because the grid's width is a multiple of four and it wraps.
  const { row, column } = cellGridPosition(cell);
  return `${name} · ${(row % 4) * 4 + (column % 4) + 1}`;
}
