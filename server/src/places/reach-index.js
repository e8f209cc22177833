import { EARTH_RADIUS_M, metresBetween, radians } from '@hereabouts/core/distance';
import { TRENDING_RADIUS_M } from '@hereabouts/core/limits';
import { Groups } from '../live/groups.js';

// Bands of latitude as tall as the radius. Unlike squares, they need no care at 180° or the poles.
const bandOf = ({ lat }) => Math.floor((radians(lat) * EARTH_RADIUS_M) / TRENDING_RADIUS_M);

/** Holds things that have a `lat` and a `lon`, and finds those within 3 km of a point. */
export function createReachIndex() {
  const bands = new Groups();
  return {
    add: (thing) => bands.add(bandOf(thing), thing),
    delete: (thing) => bands.delete(bandOf(thing), thing),

    around(point) {
      const band = bandOf(point);
      return [band - 1, band, band + 1]
        .flatMap((near) => [...bands.get(near)])
        .filter((thing) => metresBetween(thing, point) <= TRENDING_RADIUS_M);
    },
  };
}
