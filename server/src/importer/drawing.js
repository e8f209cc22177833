import { createCutter } from '../tiles/cutter.js';
import { BUILDING, SHORE, WATER, styleOf } from '../tiles/layers.js';
import { boxOf } from './outline.js';
import { isRing, joinPaths, pointFor, polygonsOf } from './shapes.js';
import { createLand, waterWithin } from './shore.js';
import { tidyName } from './tags.js';

// Filling an area takes a tile for every few square kilometres of it. This is some 20,000 tiles.
const MOST_SQUARE_DEGREES = 6;

const sizeOf = ([west, south, east, north]) => (east > west ? (east - west) * (north - south) : 0);
const canBeFilled = (box) => sizeOf(box) > 0 && sizeOf(box) <= MOST_SQUARE_DEGREES;
const boxOfAll = (paths) => paths.reduce((box, path) => boxOf(path, box), boxOf([]));

/** Turns a file's streets, water, parks, buildings and labels into tiles. */
export function createDrawing() {
  const cutter = createCutter();
  const land = createLand();
  const box = boxOf([]);
  const coast = [];
  const openWaters = [];
  let drawn = 0;

  function draw(style, type, coordinates, name) {
    if (coordinates.length === 0) return;
    cutter.add(style, { type, coordinates }, style.named && tidyName(name));
    drawn++;
  }

  function addLines(style, { outer }, name) {
    const lines = outer.filter((path) => path.length > 1);
    if (style === SHORE) coast.push(...lines);
    draw(style, 'MultiLineString', lines, name);
  }

  function addArea(style, outline) {
    const fits = canBeFilled(boxOfAll(outline.outer));
    if (style === WATER && (outline.clipped || !fits)) openWaters.push(outline);
    else if (fits) draw(style, 'MultiPolygon', polygonsOf(outline));
  }

  /** Water whose far side is missing, or too far away to draw: out to the frame, or else straight across its gaps. */
  function finishWater(outline, frame) {
    const isWhole = joinPaths(outline.outer).every(isRing);
    const fits = canBeFilled(boxOfAll(outline.outer));
    const framed = frame && !(isWhole && fits) ? waterWithin(frame, [...outline.outer, ...outline.inner], land) : [];
    if (framed.length || !fits) return framed;
    const polygons = polygonsOf(outline);
    return isWhole || land.allows(polygons) ? polygons : [];
  }

  return {
    wants: (tags) => Boolean(styleOf(tags)),

    add({ tags, outline }) {
      const style = styleOf(tags);
      for (const path of outline.outer) boxOf(path, box);
      if (style === BUILDING && outline.outer.length) land.add(outline.outer[0][0]);
      if (style.shape === 'line') addLines(style, outline, tags.name);
      else if (style.shape === 'area') addArea(style, outline);
      else if (tidyName(tags.name)) {
        const point = pointFor(outline);
        if (point) boxOf([point], box);
        draw(style, 'Point', point ?? [], tags.name);
      }
    },

    /** `bounds` is the box that the file says it was cut to, if it says. */
    finish(bounds) {
      const frame = [bounds, land.box].find(canBeFilled);
      if (frame) draw(WATER, 'MultiPolygon', waterWithin(frame, coast, land, { surrounds: true }));
      for (const outline of openWaters) draw(WATER, 'MultiPolygon', finishWater(outline, frame));
      return { box, drawn, ...cutter.finish() };
    },
  };
}
