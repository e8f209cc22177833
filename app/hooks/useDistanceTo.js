import { metresBetween } from '@hereabouts/core/distance';
import { usePosition } from '../stores/position';
import { isTooRough } from '../utils/checkInObstacle';
import { distanceWords } from '../utils/placeWords';

/** How far the user is from a place, in words. Null without a position, or when its error could be most of the way. */
export const useDistanceTo = (place) =>
  usePosition((state) => {
    if (!state.position) return null;
    const metres = metresBetween(state.position, place);
    return isTooRough(state) && metres < 2 * state.accuracy ? null : distanceWords(metres);
  });
