export default [
  // How many streets, buildings and places nearby are named after it. A room takes the best-known name in its cell.
  `alter table neighbourhoods add mentions integer not null default 0`,
];
