import { LIFETIME } from '@hereabouts/core/expiry';
import { HOUR, MINUTE, SECOND } from '@hereabouts/core/time';
import dayjs from 'dayjs';
import { counted } from './placeWords';

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');

/** A remaining lifetime, as in "23:59:07". */
export function countdown(ms) {
  const left = Math.ceil(Math.min(LIFETIME, Math.max(0, ms)) / SECOND) * SECOND;
  return [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND].map(twoDigits).join(':');
}

/** The minutes that a message has left, once it is in its last hour, and null before. */
export const lastMinutes = (expiresAt, now) =>
  expiresAt - now < HOUR ? Math.max(1, Math.ceil((expiresAt - now) / MINUTE)) : null;

export const timeOfDay = (time) => dayjs(time).format('HH:mm');

export const dayName = (time, now) => (dayjs(time).isBefore(now, 'day') ? 'Yesterday' : 'Today');

/** How long ago a room last spoke, or null if all that it said has expired. */
export function lastActivity(lastMessageAt, now) {
  const age = now - lastMessageAt;
  if (lastMessageAt === null || age >= LIFETIME) return null;
  if (age < MINUTE) return 'just now';
  return age < HOUR ? `${Math.floor(age / MINUTE)} min ago` : `${Math.floor(age / HOUR)} h ago`;
}

export const members = (count) => counted(count, 'member');

/** A message in one line, for a quote. */
export const gist = ({ text, placeId }) => text ?? (placeId ? 'A place' : 'A photo');
