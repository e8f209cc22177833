import { DAY } from './time.js';

export const LEGEND_WINDOW = 30 * DAY;

/** `measure` names the figure that is held against the threshold. */
export const BADGES = [
  { code: 'scout_1', name: 'Scout I', measure: 'placesVisited', threshold: 10 },
  { code: 'scout_2', name: 'Scout II', measure: 'placesVisited', threshold: 50 },
  { code: 'local_legend', name: 'Local Legend', measure: 'visitsToOnePlace', threshold: 15 },
  { code: 'streak_7', name: '7-day streak', measure: 'streakDays', threshold: 7 },
  { code: 'streak_30', name: '30-day streak', measure: 'streakDays', threshold: 30 },
];
