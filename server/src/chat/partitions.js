import { LIFETIME } from '@hereabouts/core/expiry';
import { HOUR } from '@hereabouts/core/time';
import { sql } from 'kysely';
import { firstIdAt } from './id-times.js';

const hourOf = (time) => time - (time % HOUR);
const nameOf = (hour) => `messages_${hour / HOUR}`;
const tableOf = (hour) => sql.raw(nameOf(hour));

/**
 * Messages are stored in one table an hour, because a deleted row's bytes stay in its file, even after a vacuum. An
 * hour's last message expires 25 hours after it began, and then the file itself goes.
 */
export function createPartitions({ db }) {
  let readyHour;

  function create(hour) {
    const table = tableOf(hour);
    return db.transaction().execute(async (trx) => {
      // Servers that race take turns on this row, and the loser finds the table made.
      await sql`insert into chat_partitions values (${hour})
        on conflict (starts_at) do update set starts_at = excluded.starts_at`.execute(trx);
      const { rows } = await sql`select from pg_class where oid = to_regclass(${nameOf(hour)})`.execute(trx);
      if (rows.length > 0) return;
      await sql`create table ${table} (like messages including defaults)`.execute(trx);
      // ANALYZE would copy sample values into the catalogue, and a partition does not inherit this from its parent.
      await sql`alter table ${table} alter text set statistics 0, alter client_id set statistics 0`.execute(trx);
      // Attaching, unlike `partition of`, neither waits for readers nor holds them up.
      await sql`alter table messages attach partition ${table}
        for values from (${sql.lit(firstIdAt(hour))}) to (${sql.lit(firstIdAt(hour + HOUR))})`.execute(trx);
    });
  }

  return {
    /** Makes sure that each of these messages has a table to go in. */
    async prepare(messages) {
      for (const { createdAt } of messages) {
        const hour = hourOf(createdAt);
        if (hour === readyHour) continue;
        await create(hour);
        readyHour = hour;
      }
    },

    /** Call after a failed insert: if the clock was set back, another server may have dropped the table. */
    doubt() {
      readyHour = undefined;
    },

    /** Erases every hour whose messages have all expired, from its files and from the write-ahead log. */
    async purge(now) {
      const keptFrom = hourOf(now - LIFETIME);
      const due = await db.selectFrom('chatPartitions').select('startsAt').where('startsAt', '<', keptFrom).execute();
      if (due.length === 0) return;
      readyHour = undefined;
      const hours = due.map(({ startsAt }) => startsAt);
      await db.transaction().execute(async (trx) => {
        // The whole chat queues behind a drop that waits for a long reader, such as pg_dump. Better to try again.
        await sql`set local lock_timeout = '500ms'`.execute(trx);
        await sql`drop table if exists ${sql.join(hours.map(tableOf))}`.execute(trx);
      });
      await db.deleteFrom('chatSends').where('messageId', '<', firstIdAt(keptFrom)).execute();
      // A checkpoint removes the log files before the current one, so the current one is ended first.
      await sql`select pg_switch_wal()`.execute(db);
      await sql`checkpoint`.execute(db);
      await db.deleteFrom('chatPartitions').where('startsAt', 'in', hours).execute();
    },
  };
}
