import fastifyStatic from '@fastify/static';
import { MINUTE } from '@hereabouts/core/time';
import {
  dismissReports,
  getPerson,
  getReported,
  getReportedMedia,
  getSuspended,
  hideTarget,
  suspendPerson,
  unsuspendPerson,
} from '@hereabouts/core/wire/moderation';
import { blockUser, fileReport, getBlocks, unblockUser } from '@hereabouts/core/wire/safety';

// Enough to clear a flood of spam, but not for three accounts to empty a neighbourhood.
const REPORTS = { name: 'reports', burst: 60, interval: MINUTE };

export async function safetyRoutes(app, { config, blocks, reports, moderation }) {
  await app.register(fastifyStatic, {
    root: config.MEDIA_DIR,
    serve: false,
    cacheControl: false,
    suppressWarning: true,
  });

  app.serve(blockUser, ({ user, body }) => blocks.add(user.id, body.userId));
  app.serve(unblockUser, ({ user, params }) => blocks.remove(user.id, params.userId));
  app.serve(getBlocks, async ({ user }) => ({ blocks: await blocks.list(user.id) }));
  app.serve(fileReport, { limit: REPORTS }, ({ user, body }) => reports.file(user.id, body));

  app.serve(getReported, ({ query }) => moderation.queue(query));
  app.serve(getReportedMedia, async ({ params }, reply) => {
    await moderation.checkMedia(`/media/${params.file}`);
    return reply.sendFile(params.file);
  });
  app.serve(hideTarget, ({ body }) => moderation.hide(body));
  app.serve(dismissReports, ({ body }) => moderation.dismiss(body));
  app.serve(getSuspended, async () => ({ people: await moderation.suspended() }));
  app.serve(getPerson, ({ params }) => moderation.person(params.handle));
  app.serve(suspendPerson, ({ params }) => moderation.suspend(params.handle));
  app.serve(unsuspendPerson, ({ params }) => moderation.unsuspend(params.handle));
}
