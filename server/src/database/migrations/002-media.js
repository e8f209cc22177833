export default [
  // A row outlives its owner and its content until the sweep has removed the file.
  `create table media (
    url text collate "C" primary key,
    owner_id text collate "C" references users on delete set null,
    kind text not null,
    attached_to text,
    hidden boolean not null default false,
    expires_at bigint
  )`,
  `create index media_owner on media (owner_id)`,
  `create index media_expiry on media (expires_at) where expires_at is not null`,
];
