// Times are epoch milliseconds everywhere but on the wire, where the schemas turn them into ISO 8601.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
