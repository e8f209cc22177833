import { createCutter } from '../tiles/cutter.js';
import { styleOf } from '../tiles/layers.js';
import { boxOf } from './outline.js';
import { pointFor, polygonsOf } from './shapes.js';
import { tidyName } from './tags.js';

/** Turns a file's streets, water, parks, buildings and labels into tiles. */
export function createDrawing() {
  const cutter = createCutter();
  const box = boxOf([]);
  let drawn = 0;

  function draw(style, type, coordinates, name) {
    if (coordinates.length === 0) return;
    cutter.add(style, { type, coordinates }, style.named && tidyName(name));
    drawn++;
  }

  return {
    wants: (tags) => Boolean(styleOf(tags)),

    add({ tags, outline }) {
      const style = styleOf(tags);
      for (const path of outline.outer) boxOf(path, box);
      if (style.shape === 'line') {
        const lines = outline.outer.filter((path) => path.length > 1);
        draw(style, 'MultiLineString', lines, tags.name);
      } else if (style.shape === 'area') {
        draw(style, 'MultiPolygon', polygonsOf(outline));
      } else if (tidyName(tags.name)) {
        const point = pointFor(outline);
        if (point) boxOf([point], box);
        draw(style, 'Point', point ?? [], tags.name);
      }
    },

    finish: () => ({ box, drawn, ...cutter.finish() }),
  };
}
