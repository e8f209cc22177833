import { cellAt, cellCentre, cellGridPosition, cellOffset, neighbours } from '@hereabouts/core/cells';
import { metresBetween, radians } from '@hereabouts/core/distance';

/** A neighbourhood gives its name to rooms up to this far from it. */
export const NAME_REACH_M = 1500;

const WINDS = ['North', 'North-east', 'East', 'South-east', 'South', 'South-west', 'West', 'North-west'];

/** The neighbourhood that a cell is named after: one that lies in it, or else the nearest within reach. */
export function namesake(cell, neighbourhoods) {
  const centre = cellCentre(cell);
  const [nearest] = neighbourhoods
    .map((place) => ({ place, outside: place.cell !== cell, metres: metresBetween(centre, place) }))
    .filter(({ metres }) => metres <= NAME_REACH_M)
    .sort((a, b) => a.outside - b.outside || a.metres - b.metres || (a.place.name < b.place.name ? -1 : 1));
  return nearest?.place;
}

/** "Ribeira" for the cell that holds that point and "Ribeira North" for one beside it, with how many steps away it is. */
export function plainName(cell, { name, lat, lon }) {
  const { north, east } = cellOffset(cellAt({ lat, lon }), cell);
  const steps = Math.max(Math.abs(north), Math.abs(east));
  // Cells that touch get a wind each. Further out, their width on the ground decides.
  const width = steps > 1 ? 2 * Math.cos(radians(lat)) : 1;
  const wind = WINDS.at(Math.round(Math.atan2(east * width, north) / (Math.PI / 4)));
  return { name: steps === 0 ? name : `${name} ${wind}`, steps };
}

/** These cells and all that touch them. */
export const withNeighbours = (cells) => [...new Set([...cells, ...cells.flatMap(neighbours)])];

/** The cells that can be listed beside these: those up to two steps away. */
export const listedWith = (cells) => withNeighbours(withNeighbours(cells));

/**
 * Adds a number to a plain name if another room in the same list could have as good a claim to it. It depends on the map
 * alone, so a room has one label whoever looks. `plainNames` maps every cell of `listedWith([cell])`.
 */
export function distinctName(cell, plainNames) {
  const { name, steps } = plainNames.get(cell);
  const others = listedWith([cell]).flatMap((other) => (other === cell ? [] : plainNames.get(other)));
  if (!others.some((other) => other.name === name && other.steps <= steps)) return name;
  // Fours, not threes, because the grid's width is a multiple of four and it wraps.
  const { row, column } = cellGridPosition(cell);
  return `${name} · ${(row % 4) * 4 + (column % 4) + 1}`;
}
