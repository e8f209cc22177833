import { DAY, HOUR, MINUTE } from './time.js';

export const FRESH_WINDOW = 3 * HOUR;
export const TREND_WINDOW = DAY;
export const AGEING_INTERVAL = 10 * MINUTE;

/** With fewer different visitors, a place's hourly chart would show when one person came. */
export const VISITORS_FOR_CHART = 5;

export const TREND_WEIGHTS = { checkins3h: 3, checkins24h: 1, posts24h: 2 };

/** The windows overlap: a fresh check-in is worth 4, and 1 after three hours. */
export const trendScore = ({ checkins3h, checkins24h, posts24h }) =>
  checkins3h * TREND_WEIGHTS.checkins3h + checkins24h * TREND_WEIGHTS.checkins24h + posts24h * TREND_WEIGHTS.posts24h;

/** Orders places that carry `distanceM`: the highest score first, and ties to the nearer place. */
export const hottestFirst = (a, b) =>
  b.trendScore - a.trendScore || a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1);

const STEADY_WITHIN = 1.25;

/**
 * Holds the check-ins and posts of the last three hours (`lately`) against those of the three hours before (`earlier`).
 * A place that lives on its older score alone is fading, and one with no score has nowhere to go.
 */
export function trendDirection({ trendScore: score, lately, earlier }) {
  if (score === 0) return 'steady';
  if (lately > earlier * STEADY_WITHIN) return 'rising';
  return lately === 0 || earlier > lately * STEADY_WITHIN ? 'fading' : 'steady';
}
