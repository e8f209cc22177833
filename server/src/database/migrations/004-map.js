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
];
