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
    created_at bigint not null,
    refresh_hash text not null,
    expires_at bigint not null
  )`,
  `create index sessions_user on sessions (user_id)`,
  `create index sessions_expiry on sessions (expires_at)`,

  // Who a social login provider says that a user is.
  `create table identities (
    subject text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade
  )`,
  `create index identities_user on identities (user_id)`,

  // Keyed hashes of the identities of suspended people who deleted their account.
  `create table suspended_identities (hash text collate "C" primary key)`,

  `create table deletions (
    user_id text collate "C" primary key references users on delete cascade,
    erase_at bigint not null,
    withdrawn boolean not null default false
  )`,

  // A visit is one stay on the sign-in page, during which several codes may be sent.
  `create table email_codes (
    id text collate "C" primary key,
    visit text collate "C" not null,
    address_hash text collate "C" not null,
    code_hash text not null,
    tries integer not null default 0,
    sent_at bigint not null
  )`,
  `create index email_codes_address on email_codes (address_hash)`,

  `create table auth_codes (
    hash text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade,
    challenge text not null,
    redirect_uri text not null,
    expires_at bigint not null
  )`,
  `create index auth_codes_user on auth_codes (user_id)`,
];
