import { createHash } from 'node:crypto';
import { CATEGORIES } from '@hereabouts/core/categories';
import { cellAt } from '@hereabouts/core/cells';
import { searchNames } from '@hereabouts/core/search';
import { createMentions } from './mentions.js';
import { pointFor } from './shapes.js';
import { categoryOf, isClosed, isNeighbourhood, isSensitive, otherNames, tidyName } from './tags.js';

const rounded = (degrees) => Math.round(degrees * 1e7) / 1e7;

/** For an object with no OpenStreetMap id: the same name on the same spot is the same thing in the next import. */
const madeUpId = (name, lat, lon) =>
  `local/${createHash('sha256')
    .update(`${name}|${lat.toFixed(5)}|${lon.toFixed(5)}`)
    .digest('hex')
    .slice(0, 20)}`;

function locate({ sourceId, outline }, name) {
  const point = pointFor(outline);
  if (!point) return null;
  const [lon, lat] = point.map(rounded);
  return { sourceId: sourceId ?? madeUpId(name, lat, lon), name, lat, lon, cell: cellAt({ lat, lon }) };
}

const inOrder = (rows) => [...rows.keys()].sort().map((sourceId) => rows.get(sourceId));

/** Gathers a file's places and neighbourhoods as rows, and counts the places that it leaves out, by reason. */
export function createCatalogue() {
  const places = new Map();
  const neighbourhoods = new Map();
  const unplaced = new Map();
  const barred = new Map();
  const mentions = createMentions();
  const skipped = { unnamed: 0, sensitive: 0, closed: 0, unplaced: 0, repeated: 0 };

  const listFor = { unplaced, sensitive: barred, closed: barred };

  /** Gives the reason when it leaves the place out. */
  function addPlace(object, category, name) {
    const { tags, outline } = object;
    if (isSensitive(tags)) return 'sensitive';
    if (!category) return undefined;
    if (!name) return 'unnamed';
    if (isClosed(tags)) return 'closed';
    const row = locate(object, name);
    if (!row) return 'unplaced';
    const repeated = places.has(row.sourceId);
    // osmium exports a closed way twice, as a line and as an area, and Overpass may give a centre and then the shape.
    if (!repeated || outline.outer.length) {
      places.set(row.sourceId, { ...row, category, searchNames: searchNames([name, ...otherNames(tags)]) });
    }
    return repeated ? 'repeated' : undefined;
  }

  return {
    wants: (tags) => Boolean(categoryOf(tags)) || isNeighbourhood(tags) || isSensitive(tags),

    /** Takes any object, wanted or not. */
    noteName: mentions.add,

    add(object) {
      const { sourceId } = object;
      const name = tidyName(object.tags.name);
      const reason = addPlace(object, categoryOf(object.tags), name);
      if (reason) skipped[reason]++;
      if (sourceId) listFor[reason]?.set(sourceId, { sourceId });
      const row = name && isNeighbourhood(object.tags) && locate(object, name);
      if (row) neighbourhoods.set(row.sourceId, { ...row, kind: object.tags.place });
    },

    /** Rows come in the order of their ids, so that two imports at once take their locks in the same order. */
    finish() {
      const categories = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
      for (const { category } of places.values()) categories[category]++;
      return {
        places: inOrder(places),
        neighbourhoods: inOrder(neighbourhoods).map((row) => ({ ...row, mentions: mentions.of(row) })),
        unplaced: inOrder(unplaced),
        barred: inOrder(barred),
        categories,
        skipped,
      };
    },
  };
}
