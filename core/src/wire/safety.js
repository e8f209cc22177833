import { z } from 'zod';
import { Id, Time, endpoint } from './common.js';

export const REPORT_REASONS = ['spam', 'harassment', 'hate', 'sexual', 'violence', 'other'];

export const Report = z.object({
  id: Id,
  reporterId: Id,
  targetType: z.enum(['post', 'message', 'review', 'user']),
  targetId: Id,
  reason: z.enum(REPORT_REASONS),
  createdAt: Time,
  state: z.enum(['open', 'actioned', 'dismissed']),
});

const ByUser = z.object({ userId: Id });

export const blockUser = endpoint('POST /blocks', {
  summary: "Hide two people's content from each other",
  body: ByUser,
});

export const unblockUser = endpoint('DELETE /blocks/:userId', { summary: "Lift the caller's block", params: ByUser });

export const getBlocks = endpoint('GET /blocks', {
  summary: 'The people whom the caller has blocked',
  reply: z.object({ blocks: z.array(z.object({ userId: Id, handle: z.string() })) }),
});

export const fileReport = endpoint('POST /reports', {
  summary: 'Report something to the moderators; three different reporters hide a post or message',
  body: Report.pick({ targetType: true, targetId: true, reason: true }),
  reply: Report,
});
