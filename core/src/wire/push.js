import { z } from 'zod';
import { isStorable } from '../text.js';
import { Id, endpoint } from './common.js';

export const Notification = z.object({
  kind: z.enum(['chat', 'badge', 'nearby']),
  // What a tap opens: a room's cell, a badge's code or a place's id. A newer notice for the same one replaces the older.
  targetId: Id,
  title: z.string(),
  body: z.string(),
});

export const registerDevice = endpoint('POST /devices', {
  summary: "Register this session's push token and what it wants to hear about",
  body: z.object({
    token: z.string().min(1).max(4096).refine(isStorable),
    // The app says ios, android or web. Only the operator's relay reads it.
    platform: z.string().regex(/^[\w-]{1,32}$/, 'A platform is one word, such as ios, android or web.'),
    notifyChats: z.boolean(),
    notifyBadges: z.boolean(),
    notifyNearby: z.boolean(),
  }),
});
