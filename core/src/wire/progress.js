import { z } from 'zod';
import { BADGES } from '../badges.js';
import { Cell, Count, Id, Time, endpoint, optionalParam } from './common.js';

export const BadgeProgress = z.object({
  code: z.enum(BADGES.map(({ code }) => code)),
  progress: Count,
  threshold: Count,
  earned: z.boolean(),
  earnedAt: Time.nullable(),
});

export const getBadges = endpoint('GET /me/badges', {
  summary: "The caller's progress toward every badge",
  reply: z.object({ badges: z.array(BadgeProgress) }),
});

export const getVisitedCells = endpoint('GET /me/visits', {
  summary: 'The cells that the caller has checked in at, for their own mini-map',
  reply: z.object({ cells: z.array(z.object({ cell: Cell, places: Count })) }),
});

export const getLeaderboard = endpoint('GET /leaderboard', {
  summary: "The top 50 of the caller's home city, and the caller's own rank",
  query: z.object({ period: optionalParam(z.enum(['weekly', 'all'])) }),
  reply: z.object({
    city: z.string(),
    entries: z.array(
      z.object({ rank: Count, userId: Id, handle: z.string(), avatarUrl: z.string().nullable(), points: Count }),
    ),
    me: z.object({ rank: Count, points: Count }),
  }),
});
