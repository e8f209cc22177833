import { addDays } from './calendar.js';

// `today` and `lastPostDate` are dates in the home city.

/** A streak stands until a whole day has passed without a post. */
export const streakOn = ({ streakDays, lastPostDate }, today) =>
  lastPostDate && lastPostDate >= addDays(today, -1) ? streakDays : 0;

export function streakAfterPost({ streakDays, lastPostDate }, today) {
  // After a move westward the last post can be dated tomorrow. That day must not count twice.
  if (lastPostDate && lastPostDate >= today) return { streakDays, lastPostDate };
  return { streakDays: streakOn({ streakDays, lastPostDate }, today) + 1, lastPostDate: today };
}
