import { HOUR } from './time.js';

export const POINTS = { checkIn: 5, firstVisit: 5, post: 3, review: 4 };

/**
 * Other people's totals count the points earned before this: the start of the previous hour. A live +10 beside a
 * quiet café's +1 would tell everyone who is there now.
 */
export const settledBefore = (now) => (Math.floor(now / HOUR) - 1) * HOUR;
