import { OperatorError } from '../errors.js';
import { createCatalogue } from './catalogue.js';
import { createDrawing } from './drawing.js';
import { readObjects } from './objects.js';

/** Reads all of a map file, and gives its rows, its tiles and its counts. Throws an OperatorError for a bad file. */
export async function readExtract(path, onProgress = () => {}) {
  const catalogue = createCatalogue();
  const drawing = createDrawing();
  let hasWanted = false;
  const { format, objects, bounds } = await readObjects(path, {
    isWanted: (tags) => drawing.wants(tags) || catalogue.wants(tags),
    onObject(object) {
      hasWanted = true;
      catalogue.noteName(object);
      if (catalogue.wants(object.tags)) catalogue.add(object);
      if (drawing.wants(object.tags)) drawing.add(object);
    },
    onProgress,
  });
  if (objects === 0) throw new OperatorError('it holds no map objects.');
  if (!hasWanted)
    throw new OperatorError('nothing in it has the OpenStreetMap tags of a place or a street, such as amenity=cafe.');
  return { format, objects, ...catalogue.finish(), ...drawing.finish(bounds) };
}
