import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { MediaUrl } from '@hereabouts/core/wire/common';
import { sql } from 'kysely';
import tar from 'tar-stream';
import { migrate, migrationNames } from '../database/migrate.js';
import { openDatabase } from '../database/open.js';
import { OperatorError } from '../errors.js';
import { storeSecret } from '../secrets.js';
import { BACKUP_FORMAT } from './backup.js';
import { listTables, quoted } from './tables.js';

const notABackup = (file, why) => new OperatorError(`${file} is not a whole backup (${why}). Nothing was restored.`);

async function* readEntries(file) {
  const archive = tar.extract();
  // A failure at any stage destroys the archive, and so comes out of the loop below.
  pipeline(createReadStream(file), createGunzip(), archive, (error) => error && archive.destroy(error));
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw notABackup(file, error.message);
  }
}

async function readManifest(entries, file) {
  const { value: first } = await entries.next();
  if (first?.name !== 'manifest.json') throw notABackup(file, 'it has no manifest');
  const manifest = JSON.parse(first.content);
  if (manifest.format !== BACKUP_FORMAT || !(await migrationNames()).includes(manifest.migration)) {
    throw new OperatorError(`${file} was made by a newer release. Upgrade the server, then restore it.`);
  }
  return manifest;
}

/** Takes an empty site's tables back to how they were in the release that made the backup. */
async function rebuildTables(trx, migration) {
  for (const table of ['users', 'places']) {
    if (await trx.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new OperatorError(`This site already has ${table}. Restore into an empty DATA_DIR or database.`);
    }
  }
  const names = (await listTables(trx)).map(({ name }) => name);
  await sql`drop table ${quoted(...names)} cascade`.execute(trx);
  await sql`delete from kysely_migration`.execute(trx);
  await migrate(trx, { upTo: migration, inTransaction: true });
  return new Map((await listTables(trx)).map((table) => [table.name, table]));
}

const insertPage = (trx, { name, columns }, content) =>
  sql`insert into ${quoted(name)} (${quoted(...columns)})
      select ${quoted(...columns)} from json_populate_recordset(null::${quoted(name)}, ${content.toString()}::text::json)`.execute(
    trx,
  );

async function load(trx, { file, config, written }) {
  const entries = readEntries(file);
  const manifest = await readManifest(entries, file);
  const tables = await rebuildTables(trx, manifest.migration);
  await mkdir(config.MEDIA_DIR, { recursive: true, mode: 0o700 });

  let last;
  for await (const { name, content } of entries) {
    const [folder, item] = name.split('/');
    if (folder === 'tables' && tables.has(item)) await insertPage(trx, tables.get(item), content);
    else if (MediaUrl.safeParse(`/${name}`).success) {
      written.push(path.join(config.MEDIA_DIR, item));
      await writeFile(written.at(-1), content, { mode: 0o600, flush: true });
    } else if (name !== 'end') throw notABackup(file, `it holds ${JSON.stringify(name)}`);
    last = name;
  }
  if (last !== 'end') throw notABackup(file, 'it ends early');

  await migrate(trx, { inTransaction: true });
  if (manifest.authSecret) storeSecret(config, 'AUTH_SECRET', manifest.authSecret);
}

/** Fills an empty site from a backup made on either engine, in one transaction: all of it or nothing. */
export async function restoreBackup(file, config, log) {
  const closers = [];
  const written = [];
  try {
    const db = await openDatabase(config, log, (closer) => closers.push(closer));
    // Begun by hand, because the migrator will not work inside Kysely's own. Closing the database rolls it back.
    await db.connection().execute(async (trx) => {
      await sql`begin`.execute(trx);
      await load(trx, { file, config, written });
      await sql`commit`.execute(trx);
    });
    written.length = 0;
    await sql`analyze`.execute(db);
  } finally {
    await Promise.all(written.map((name) => rm(name, { force: true })));
    while (closers.length) await closers.pop()();
  }
}
