import { MINUTE } from '@hereabouts/core/time';
import { sql } from 'kysely';

/** Autovacuum never runs in the embedded database. This does its work, by the same thresholds. */
export function scheduleVacuum({ db, jobs }) {
  jobs.every('vacuum', 5 * MINUTE, async () => {
    await sql`select pg_stat_force_next_flush()`.execute(db);
    const { rows } = await sql`
      select relname from pg_stat_user_tables
      where n_dead_tup > 50 + n_live_tup * 0.2 or n_mod_since_analyze > 50 + n_live_tup * 0.1`.execute(db);
    // A statement for each table, so that requests get the one connection in between.
    for (const { relname } of rows) {
      await sql`vacuum (analyze) ${sql.raw(`"${relname}"`)}`.execute(db).catch((error) => {
        // The purge has dropped that partition since it was listed.
        if (error.code !== '42P01') throw error;
      });
    }
  });
}
