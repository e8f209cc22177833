// Times are epoch milliseconds from the server's clock. Ids are compared byte by byte, whatever the database's locale.
export default [
  // A row exists from the first sign-in; the handle is null until profile setup.
  `create table users (
    id text collate "C" primary key,
    auth_subject text not null unique,
    handle text,
    avatar_url text,
    bio text,
    status text not null default 'active',
    created_at bigint not null,
    cell text collate "C",
    cell_at bigint,
    home_city text not null default '',
    home_city_id text collate "C" not null default '',
    time_zone text not null default 'UTC',
    points integer not null default 0,
    streak_days integer not null default 0,
    last_post_date text
  )`,
  `create unique index users_handle on users (lower(handle collate "C"))`,

  `create table sessions (
    id text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade,
    created_at bigint not null
  )`,
  `create index sessions_user on sessions (user_id)`,
];
