export default [
  `create table blocks (
    blocker_id text collate "C" not null references users on delete cascade,
    blocked_id text collate "C" not null references users on delete cascade,
    created_at bigint not null,
    primary key (blocker_id, blocked_id)
  )`,
  `create index blocks_blocked on blocks (blocked_id, blocker_id)`,

  // A report names its target and copies nothing of it. It outlives its reporter, so that what it hid is still reviewed.
  `create table reports (
    id text collate "C" primary key,
    reporter_id text collate "C" references users on delete set null,
    author_id text collate "C" not null references users on delete cascade,
    target_type text collate "C" not null,
    target_id text collate "C" not null,
    reason text not null,
    created_at bigint not null,
    state text not null default 'open',
    unique (target_type, target_id, reporter_id)
  )`,
  `create index reports_reporter on reports (reporter_id)`,
  `create index reports_author on reports (author_id)`,
  `create index reports_state on reports (state, created_at)`,
  `create index users_suspended on users (handle) where status = 'suspended'`,
];
