export default [
  // Named parts of a town, from the imported extracts. Rooms take their labels from them.
  `create table neighbourhoods (
    source_id text collate "C" primary key,
    name text not null,
    kind text not null,
    lat double precision not null,
    lon double precision not null,
    cell text collate "C" not null
  )`,
  `create index neighbourhoods_cell on neighbourhoods (cell)`,

  // Which places and neighbourhoods the files of each name have had, and in which import last. For `--replace`.
  `create table import_sources (
    file_name text collate "C" not null,
    kind text collate "C" not null,
    source_id text collate "C" not null,
    import_id text collate "C" not null,
    primary key (file_name, kind, source_id)
  )`,

  `create table tile_sets (
    id text collate "C" primary key,
    file_name text not null,
    west double precision not null,
    south double precision not null,
    east double precision not null,
    north double precision not null,
    shapes integer not null,
    shown boolean not null default false,
    created_at bigint not null
  )`,
  `create table tiles (
    z integer not null,
    x integer not null,
    y integer not null,
    set_id text collate "C" not null references tile_sets on delete cascade,
    data bytea not null,
    primary key (z, x, y, set_id)
  )`,
  // They are gzipped already.
  `alter table tiles alter column data set storage external`,
  `create index tiles_set on tiles (set_id)`,
];
