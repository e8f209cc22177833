import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { openEmbeddedPool } from './embedded.js';
import { lockFolder } from './folder-lock.js';
import { migrate } from './migrate.js';
import { openPostgresPool } from './postgres.js';

async function openEmbedded(dataDir) {
  const folder = path.join(dataDir, 'database');
  if (!existsSync(folder)) {
    // Made aside and then moved, so that a first start that is cut short leaves no half-made database.
    const draft = `${folder}.new`;
    rmSync(draft, { recursive: true, force: true });
    await (await openEmbeddedPool(draft)).end();
    renameSync(draft, folder);
  }
  return openEmbeddedPool(folder);
}

/**
 * Opens and migrates the database. Columns are snake_case in SQL and camelCase in JavaScript.
 *
 * The embedded database has one connection: inside a transaction, a query on `db` in place of the transaction waits
 * for ever.
 */
export async function openDatabase({ DATABASE_URL, DATA_DIR }, log, onClose) {
  if (!DATABASE_URL) onClose(lockFolder(DATA_DIR));
  const pool = await (DATABASE_URL ? openPostgresPool(DATABASE_URL, log) : openEmbedded(DATA_DIR));
  onClose(() => pool.end());
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db);
  return db;
}

export const isUniqueViolation = (error) => error.code === '23505';
