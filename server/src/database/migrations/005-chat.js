export default [
  // Ids sort by time, so a range of them is an hour, and an hour is erased by dropping its table (chat/partitions.js).
  // There is no foreign key: making or dropping a partition would lock `users`. No index leads with the id, either,
  // because the planner would walk it through every room's messages to find one quiet room's newest.
  `create table messages (
    id text collate "C" not null,
    chat_id text collate "C" not null,
    sender_id text collate "C" not null,
    client_id text,
    text text,
    image_url text,
    reply_to_id text,
    place_id text,
    status text not null default 'visible',
    created_at bigint not null,
    expires_at bigint not null,
    primary key (chat_id, id)
  ) partition by range (id)`,
  `create index messages_expiry on messages (expires_at)`,
  `alter table messages alter text set statistics 0, alter client_id set statistics 0`,

  // A row outlives its partition until the write-ahead log has been cleared too.
  `create table chat_partitions (starts_at bigint primary key)`,

  // A hash of each send's room, sender and clientId. It outlives a deleted message, so a late repeat cannot revive it.
  `create table chat_sends (key bytea primary key, message_id text collate "C" not null)`,

  `create table chat_members (
    chat_id text collate "C" not null,
    user_id text collate "C" not null references users on delete cascade,
    seen_at bigint not null,
    seen_hour bigint generated always as (seen_at / 3600000) stored,
    primary key (chat_id, user_id)
  )`,
  `create index chat_members_user on chat_members (user_id)`,
  // Every message moves `seen_at`. With only its hour indexed, that update touches no index and needs no vacuum.
  `create index chat_members_seen on chat_members (seen_hour)`,

  `create table chat_reads (
    user_id text collate "C" not null references users on delete cascade,
    chat_id text collate "C" not null,
    message_id text collate "C" not null,
    primary key (user_id, chat_id)
  )`,

  // Every message that is read is checked against the few people who are leaving.
  `create index users_leaving on users (id) where status = 'deletionRequested'`,
];
