export default [
  // A row for each erasure whose bytes may still be in the database's files.
  `create table scrubs_owed (id text collate "C" primary key)`,
];
