import { getHealth, getSite } from '@hereabouts/core/wire/site';
import { sql } from 'kysely';
import { Refusal } from '../errors.js';
import { createBackup } from './backup.js';

export function operationsRoutes(app, site) {
  const { db, bus, config } = site;

  app.serve(getHealth, { limit: false }, async () => {
    await sql`select 1`.execute(db);
    if (!bus.connected) throw new Refusal(503, 'unavailable', 'This server has lost its link to Redis.');
  });

  app.serve(getSite, () => ({
    localMode: config.localMode,
    demo: site.demo ?? null,
    termsUrl: config.TERMS_URL ?? null,
    privacyUrl: config.PRIVACY_URL ?? null,
  }));

  const schema = { summary: 'A backup of the whole site but its chat, as a gzipped tar' };
  app.get('/staff/backup', { schema, exposeHeadRoute: false, config: { access: 'staff' } }, (request, reply) =>
    reply.type('application/gzip').send(createBackup(site)),
  );
}
