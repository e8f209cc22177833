export default [
  // A device belongs to a session, so signing out or deleting the account forgets it. A token is too long to index.
  `create table devices (
    session_id text collate "C" primary key references sessions on delete cascade,
    user_id text collate "C" not null references users on delete cascade,
    token text not null,
    token_hash text collate "C" not null unique,
    platform text not null,
    notify_chats boolean not null,
    notify_badges boolean not null,
    notify_nearby boolean not null
  )`,
  `create index devices_user on devices (user_id)`,
  `create index users_cell on users (cell)`,
];
