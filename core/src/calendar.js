import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { DAY, MINUTE } from './time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// A date is text, YYYY-MM-DD, so dates compare as strings. Sums on them are done in UTC, where no day is short or long.
const DATE = 'YYYY-MM-DD';

export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format(DATE);

const formatters = new Map();

/**
 * The date on a city's calendar at `time`. This asks Intl, as dayjs's `.tz()` does, but skips that method's round trip
 * through the process's own time zone, which is an hour out when that zone changes its clocks.
 */
export function localDate(time, timeZone) {
  if (!formatters.has(timeZone)) formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone }));
  const [month, day, year] = formatters.get(timeZone).format(time).split('/');
  return dayjs.utc(Date.UTC(year, month - 1, day)).format(DATE);
}

/** When the week that holds `time` began: Monday at 00:00 in the city. */
export function weekStart(time, timeZone) {
  const today = dayjs.utc(localDate(time, timeZone));
  const monday = today.valueOf() - ((today.day() + 6) % 7) * DAY;
  // Only the offset is taken from dayjs's zoned value, for the same reason.
  return monday - dayjs.tz(dayjs.utc(monday).format(DATE), timeZone).utcOffset() * MINUTE;
}
