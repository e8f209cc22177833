export default [
  `create table posts (
    id text collate "C" primary key,
    author_id text collate "C" not null references users on delete cascade,
    place_id text collate "C" references places,
    cell text collate "C" not null,
    media_type text not null default 'none',
    media_url text,
    text text,
    pinned boolean not null default false,
    created_at bigint not null,
    expires_at bigint,
    like_count integer not null default 0,
    status text not null default 'visible'
  )`,
  `create index posts_place on posts (place_id, id) where place_id is not null`,
];
