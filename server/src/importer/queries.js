import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

const column = (rows, key) => rows.map((row) => row[key]);

/** Runs a statement that writes to these places. They are locked in the order that rescoring takes, or the two could deadlock. */
const writePlaces = (db, rows, statement) =>
  db.transaction().execute(async (trx) => {
    const sourceIds = column(rows, 'sourceId');
    await sql`select from places where source_id = any(${sourceIds}) order by id for no key update`.execute(trx);
    return statement.execute(trx);
  });

/** Adds new places and brings known ones up to date. A known place keeps its id, and so its check-ins and reviews. */
export async function savePlaces(db, rows) {
  const ids = rows.map(() => randomUUID());
  const upsert = sql`
    insert into places (id, source_id, name, search_names, category, lat, lon, cell)
    select * from unnest(
      ${ids}::text[], ${column(rows, 'sourceId')}::text[], ${column(rows, 'name')}::text[],
      ${column(rows, 'searchNames')}::text[], ${column(rows, 'category')}::text[],
      ${column(rows, 'lat')}::float8[], ${column(rows, 'lon')}::float8[], ${column(rows, 'cell')}::text[])
    on conflict (source_id) do update
    set name = excluded.name, search_names = excluded.search_names, category = excluded.category,
      lat = excluded.lat, lon = excluded.lon, cell = excluded.cell, retired = false
    where (places.name, places.search_names, places.category, places.lat, places.lon, places.retired)
      <> (excluded.name, excluded.search_names, excluded.category, excluded.lat, excluded.lon, false)
    returning id`;
  const { rows: written } = await writePlaces(db, rows, upsert);
  const fresh = new Set(ids);
  const added = written.filter(({ id }) => fresh.has(id)).length;
  return { added, updated: written.length - added, unchanged: rows.length - written.length };
}

/** Takes places off the map if they are on it, and gives their count. */
export async function retirePlaces(db, rows) {
  const update = sql`update places set retired = true where not retired and source_id = any(${column(rows, 'sourceId')})`;
  return Number((await writePlaces(db, rows, update)).numAffectedRows);
}

export const saveNeighbourhoods = (db, rows) =>
  db
    .insertInto('neighbourhoods')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('sourceId')
        .doUpdateSet((eb) =>
          Object.fromEntries(
            ['name', 'kind', 'lat', 'lon', 'cell', 'mentions'].map((key) => [key, eb.ref(`excluded.${key}`)]),
          ),
        ),
    )
    .execute();

/** Notes that this import of a file of this name had these rows. */
export const recordSources = (db, { id, name }, table, rows) =>
  sql`
    insert into import_sources (file_name, kind, source_id, import_id)
    select ${name}, ${table}, unnest(${column(rows, 'sourceId')}::text[]), ${id}
    on conflict (file_name, kind, source_id) do update set import_id = excluded.import_id`.execute(db);

/** Retires the places, and forgets the neighbourhoods, that only earlier files of this name had. Gives the count. */
export async function retireMissing(db, { id, name }) {
  const missing = sql`from import_sources where file_name = ${name} and import_id <> ${id}`;
  const { rows } = await sql`select source_id ${missing} and kind = 'places'`.execute(db);
  const retired = await retirePlaces(db, rows);
  await sql`with forgotten as (delete ${missing} returning kind, source_id)
    delete from neighbourhoods where source_id in (select source_id from forgotten where kind = 'neighbourhoods')`.execute(
    db,
  );
  return retired;
}
