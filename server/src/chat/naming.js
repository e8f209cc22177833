import { cellAt, cellCentre, cellGridPosition, cellOffset, neighbours } from '@hereabouts/core/cells';
import { metresBetween, radians } from '@hereabouts/core/distance';

/** A neighbourhood gives its name to rooms up to this far from it. */
export const NAME_REACH_M = 1500;

const WINDS = ['North', 'North-east', 'East', 'South-east', 'South', 'South-west', 'West', 'North-west'];

/** The cells that can be listed beside these: those up to two steps away. */
export const listedWith = (cells) => withNeighbours(withNeighbours(cells));

/** These cells and all that touch them. */
export const withNeighbours = (cells) => [...new Set([...cells, ...cells.flatMap(neighbours)])];

const nearerTo = (centre) => (a, b) =>
  metresBetween(centre, a) - metresBetween(centre, b) || (a.name < b.name ? -1 : 1);

const fame = ({ mentions = 0 }) => mentions;

/** A map from each cell to the best known of the things that lie in it, and among equals the most central. */
function bestKnown(things) {
  const best = new Map();
  for (const thing of things) {
    const held = best.get(thing.cell);
    const isBetter = !held || (fame(held) - fame(thing) || nearerTo(cellCentre(thing.cell))(thing, held)) < 0;
    if (isBetter) best.set(thing.cell, thing);
  }
  return best;
}

/** The neighbourhood that a cell is named after: its own, or else the nearest that names another cell. */
function namesake(cell, byCell) {
  const centre = cellCentre(cell);
  const inReach = (place) => metresBetween(centre, place) <= NAME_REACH_M;
  return byCell.get(cell) ?? [...byCell.values()].filter(inReach).sort(nearerTo(centre))[0];
}

/** "Ribeira" for the cell that holds that point and "Ribeira North" for one beside it, with how many steps away it is. */
function plainName(cell, { name, lat, lon }) {
  const { north, east } = cellOffset(cellAt({ lat, lon }), cell);
  const steps = Math.max(Math.abs(north), Math.abs(east));
  // Cells that touch get a wind each. Further out, their width on the ground decides.
  const width = steps > 1 ? 2 * Math.cos(radians(lat)) : 1;
  const wind = WINDS.at(Math.round(Math.atan2(east * width, north) / (Math.PI / 4)));
  return { plain: steps === 0 ? name : `${name} ${wind}`, steps };
}

/** The first of a cell's names to which no room that can be listed beside it has as good a claim. */
function distinctName(cell, names) {
  const { plain, steps, byLandmark } = names.get(cell);
  const others = listedWith([cell]).flatMap((other) => (other === cell ? [] : names.get(other)));
  if (!others.some((other) => other.plain === plain && other.steps <= steps)) return plain;
  if (byLandmark && !others.some((other) => other.byLandmark === byLandmark)) return byLandmark;
  // Fours, not threes, because the grid's width is a multiple of four and it wraps.
  const { row, column } = cellGridPosition(cell);
  return `${plain}, area ${(row % 4) * 4 + (column % 4) + 1}`;
}

/**
 * A map from each of these cells to its room's label: "Ribeira" or "Ribeira North", or where that is taken
 * "Porto, near Serralves", or with no landmark either "Porto West, area 5". It depends on the map alone, so a room has
 * one label whoever looks. `neighbourhoods` and `landmarks` have a `name`, `lat`, `lon` and `cell`.
 */
export function labelRooms(cells, { neighbourhoods, landmarks, cityAt }) {
  const [namesakes, sights] = [neighbourhoods, landmarks].map(bestKnown);
  const names = new Map();
  for (const cell of listedWith(cells)) {
    const area = namesake(cell, namesakes) ?? cityAt(cell);
    const byLandmark = sights.has(cell) && `${area.name}, near ${sights.get(cell).name}`;
    names.set(cell, { ...plainName(cell, area), byLandmark });
  }
  return new Map(cells.map((cell) => [cell, distinctName(cell, names)]));
}
