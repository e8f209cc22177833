import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

const column = (rows, key) => rows.map((row) => row[key]);

/** Adds new places and brings known ones up to date. A known place keeps its id, and so its check-ins and reviews. */
export async function savePlaces(db, rows) {
  const ids = rows.map(() => randomUUID());
  const { rows: written } = await sql`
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
    returning id`.execute(db);
  const fresh = new Set(ids);
  const added = written.filter(({ id }) => fresh.has(id)).length;
  return { added, updated: written.length - added, unchanged: rows.length - written.length };
}

/** Takes places off the map that an earlier file had, and that have since closed or become sensitive. Gives the count. */
export async function retirePlaces(db, rows) {
  const { numAffectedRows } = await sql`
    update places set retired = true where not retired and source_id = any(${column(rows, 'sourceId')})`.execute(db);
  return Number(numAffectedRows);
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
  const { rows } = await sql`
    with missing as (
      delete from import_sources where file_name = ${name} and import_id <> ${id} returning kind, source_id
    ), forgotten as (
      delete from neighbourhoods where source_id in (select source_id from missing where kind = 'neighbourhoods')
    ), retired as (
      update places set retired = true
      where not retired and source_id in (select source_id from missing where kind = 'places') returning 1
    )
    select count(*) as count from retired`.execute(db);
  return rows[0].count;
}
