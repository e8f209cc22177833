import { DAY } from './time.js';

export const LIFETIME = DAY;

export const messageExpiry = (createdAt) => createdAt + LIFETIME;

export const postExpiry = ({ createdAt, pinned }) => (pinned ? null : createdAt + LIFETIME);

export const hasExpired = ({ expiresAt }, now) => expiresAt != null && expiresAt <= now;
