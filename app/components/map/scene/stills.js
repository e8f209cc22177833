import { cellCentre } from '@hereabouts/core/cells';
import { ZOOM, cameraToFit, fromScreen, toScreen } from './camera';
import { groupOf, groupSpots } from './groups';
import { groupPin, mePin, shortCount } from './pins';
import { ME_SIZE } from './sizes';
import { disc } from './space';

const VISITS_ZOOM = 13;
const VISIT_SIZE = 32;
const INSET = 44;

/** Where someone has checked in, from `[{cell, places}]`: a count at the centre of each cell, never a place itself. */
export function visitsScene(cells, frame) {
  const visits = cells.map(({ cell, places }) => ({ id: cell, ...cellCentre(cell), trendScore: places }));
  const camera = cameraToFit(visits, frame, { inset: INSET, mostZoom: VISITS_ZOOM });
  const spots = visits.map((place, rank) => ({ place, rank, ...toScreen(camera, place) }));
  const pins = groupSpots(spots, [], camera).map((group) => {
    const count = shortCount(group.spots.reduce((sum, { place }) => sum + place.trendScore, 0));
    return {
      key: `visits:${group.spots[0].place.id}`,
      ...fromScreen(camera, group),
      shape: disc(group, VISIT_SIZE),
      layer: 1,
      look: { kind: 'cluster', size: VISIT_SIZE, count },
    };
  });
  return { camera, pins };
}

/** A place and, if it is known, the user's own position, both in view. */
export function approachScene(place, me, frame) {
  const camera = cameraToFit(me ? [place, me] : [place], frame, { inset: INSET, mostZoom: ZOOM.street });
  const group = groupOf([{ place, chosen: true, ...toScreen(camera, place) }]);
  const pins = [groupPin(group, disc(group, group.size), camera)];
  return { camera, pins: me ? [...pins, mePin(me, disc(toScreen(camera, me), ME_SIZE))] : pins };
}
