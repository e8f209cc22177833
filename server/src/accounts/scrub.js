import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const PATIENCE = { looks: 100, apartMs: 100 };

// Chat is left out, because its files are dropped whole within 26 hours.
const PERSONAL_TABLES = sql`select oid::regclass::text as name from pg_class
  where relkind = 'r' and not relispartition
    and (oid = 'users'::regclass or oid in (select conrelid from pg_constraint where confrelid = 'users'::regclass))`;

/** Call in the transaction that deletes a user, so that no crash can lose the debt. */
export const oweScrub = (trx) => trx.insertInto('scrubsOwed').values({ id: randomUUID() }).execute();

/** A rewrite keeps every deleted row that a running transaction could still see. */
async function outlastTransactions(db) {
  const [{ mark }] = (await sql`select pg_current_xact_id()::xid::text as mark`.execute(db)).rows;
  const older = sql`select from pg_stat_activity
    where datname = current_database() and greatest(age(backend_xmin), age(backend_xid)) >= age(${mark}::text::xid)`;
  for (let look = 0; look < PATIENCE.looks; look++) {
    if ((await older.execute(db)).rows.length === 0) return;
    await sleep(PATIENCE.apartMs);
  }
  throw new Error('A long transaction is keeping erased accounts in the database files.');
}

const rewrite = (db, table, options) =>
  db.connection().execute(async (connection) => {
    // Everything queues behind a rewrite that waits for a long reader, such as pg_dump. Better to try again.
    await sql`set lock_timeout = '500ms'`.execute(connection);
    try {
      await sql.raw(`vacuum (${options}) ${table}`).execute(connection);
    } finally {
      await sql`reset lock_timeout`.execute(connection);
    }
  });

/**
 * A deleted row's bytes stay in its table's file, in the indexes and in the log. So after an erasure every table that
 * tells of people is written afresh. Each is out of use while it is copied.
 */
export async function scrubIfOwed(db) {
  const owed = await db.selectFrom('scrubsOwed').select('id').execute();
  if (owed.length === 0) return;
  await outlastTransactions(db);
  for (const { name } of (await PERSONAL_TABLES.execute(db)).rows) await rewrite(db, name, 'full, analyze');
  // The planner's samples were copies of real values.
  await outlastTransactions(db);
  await rewrite(db, 'pg_statistic', 'full');
  await sql`select pg_switch_wal()`.execute(db);
  await sql`checkpoint`.execute(db);
  await sql`delete from scrubs_owed where id = any(${owed.map(({ id }) => id)})`.execute(db);
}
