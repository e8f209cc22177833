import { z } from 'zod';
import { Handle, UserStatus } from './accounts.js';
import { Count, Id, Time, endpoint, optionalParam } from './common.js';
import { Report } from './safety.js';

const staffEndpoint = (route, parts) => endpoint(route, { access: 'staff', ...parts });

const Target = Report.pick({ targetType: true, targetId: true });
const ByHandle = z.object({ handle: Handle });
// `present` is false when the target has expired or been deleted, and only its reports were left to close.
const Decision = z.object({ reportsClosed: Count, present: z.boolean() });

// Staff see no address, cell or reporter.
const Person = z.object({
  id: Id,
  handle: z.string(),
  status: UserStatus,
  bio: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: Time,
  openReports: Count,
  upheldReports: Count,
});

const Reported = Target.extend({
  author: Person.pick({ id: true, handle: true, status: true }),
  // One for each reporter.
  reasons: z.array(Report.shape.reason),
  firstReportedAt: Time,
  // Read from the target itself, so it is null once that has gone.
  content: z
    .object({
      status: z.enum(['visible', 'hidden']),
      text: z.string().nullable(),
      mediaUrl: z.string().nullable(),
      expiresAt: Time.nullable(),
    })
    .nullable(),
});

export const getReported = staffEndpoint('GET /staff/reports', {
  summary: 'What has been reported, 100 targets a page, the most reported first; open reports unless `state` is given',
  query: z.object({
    state: optionalParam(Report.shape.state),
    offset: optionalParam(z.coerce.number().int().min(0)),
  }),
  reply: z.object({ targets: z.array(Reported), hasMore: z.boolean() }),
});

export const getReportedMedia = staffEndpoint('GET /staff/media/:file', {
  summary: 'The photo or video at /media/:file, even while it is hidden',
  params: z.object({ file: z.string().regex(/^[\w-]+\.\w+$/) }),
  reply: z.unknown(),
});

export const hideTarget = staffEndpoint('POST /staff/hide', {
  summary: "Hide a post, message or review, or remove a user's bio and avatar, and close its reports as actioned",
  body: Target,
  reply: Decision,
});

export const dismissReports = staffEndpoint('POST /staff/dismiss', {
  summary: "Dismiss a target's reports, and restore it if it was hidden",
  body: Target,
  reply: Decision,
});

export const getSuspended = staffEndpoint('GET /staff/suspensions', {
  summary: 'Everyone who is suspended',
  reply: z.object({ people: z.array(Person) }),
});

export const getPerson = staffEndpoint('GET /staff/users/:handle', {
  summary: "A person's profile and standing, and how often their content was reported",
  params: ByHandle,
  reply: Person,
});

export const suspendPerson = staffEndpoint('PUT /staff/suspensions/:handle', {
  summary: 'Make an account read-only',
  params: ByHandle,
  reply: Person,
});

export const unsuspendPerson = staffEndpoint('DELETE /staff/suspensions/:handle', {
  summary: 'Lift a suspension',
  params: ByHandle,
  reply: Person,
});
