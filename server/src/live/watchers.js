import { cellCentre } from '@hereabouts/core/cells';
import { EARTH_RADIUS_M, metresBetween, radians } from '@hereabouts/core/distance';
import { TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { Groups } from './groups.js';

// Bands of latitude as tall as the radius. Unlike squares, they need no care at 180° or the poles.
const bandOf = ({ lat }) => Math.floor((radians(lat) * EARTH_RADIUS_M) / TRENDING_RADIUS_M);

/** Which links follow which part of the map. Links that watch one cell share an area: `{cell, lat, lon, links}`. */
export function createWatchers() {
  const areas = new Map();
  const bands = new Groups();

  function release(link) {
    const { area } = link;
    link.area = null;
    if (!area?.links.delete(link) || area.links.size > 0) return;
    areas.delete(area.cell);
    bands.delete(bandOf(area), area);
  }

  return {
    release,

    watch(link, cell) {
      release(link);
      if (!areas.has(cell)) areas.set(cell, { cell, ...cellCentre(cell), links: new Set() });
      link.area = areas.get(cell);
      link.area.links.add(link);
      bands.add(bandOf(link.area), link.area);
    },

    /** The watched areas whose centre is within 3 km of a point. */
    around(point) {
      const band = bandOf(point);
      return [band - 1, band, band + 1]
        .flatMap((near) => [...bands.get(near)])
        .filter((area) => metresBetween(area, point) <= TRENDING_RADIUS_M);
    },
  };
}
