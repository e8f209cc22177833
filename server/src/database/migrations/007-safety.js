export default [
  `create table blocks (
    blocker_id text collate "C" not null references users on delete cascade,
    blocked_id text collate "C" not null references users on delete cascade,
    created_at bigint not null,
    primary key (blocker_id, blocked_id)
  )`,
  `create index blocks_blocked on blocks (blocked_id, blocker_id)`,
];
