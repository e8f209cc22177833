import { CATEGORY_LOOKS } from '../constants/categories';

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** A distance no more exact than a phone's fix is: "40 m", "1.2 km", "14 km". */
export function distanceWords(metres) {
  const tens = Math.max(10, Math.round(metres / 10) * 10);
  if (tens < 1000) return `${tens} m`;
  return `${metres < 9950 ? (tens / 1000).toFixed(1) : Math.round(metres / 1000)} km`;
}

export const DIRECTIONS = {
  rising: { title: 'Rising', icon: 'trending-up', tone: 'success' },
  steady: { title: 'Steady', icon: 'remove', tone: 'faint' },
  fading: { title: 'Fading', icon: 'trending-down', tone: 'faint' },
};

/** A place as a screen reader says it. */
export const placeSummary = ({ name, category, trendScore, direction }) =>
  `${name}, ${CATEGORY_LOOKS[category].title}, ${trendScore > 0 ? `trend score ${trendScore}, ${direction}` : 'quiet'}`;
