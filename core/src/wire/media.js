import { z } from 'zod';
import { MediaUrl, endpoint } from './common.js';

export const uploadMedia = endpoint('POST /media', {
  summary: 'Upload a photo or video as the multipart field `file`; 413 too_large; 415 unsupported; 422 too_long',
  // Profile setup uploads the avatar before there is a profile.
  access: 'session',
  reply: z.object({ url: MediaUrl }),
});
