export default [
  // A post holds no position: it shows at its place, or else at its cell's centre. With a place, the cell is the place's.
  `create table posts (
    id text collate "C" primary key,
    author_id text collate "C" not null references users on delete cascade,
    client_id text collate "C",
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
  `create index posts_cell on posts (cell, id)`,
  `create index posts_place on posts (place_id, id) where place_id is not null`,
  // For trend scores: one place's last day, and every place's.
  `create index posts_place_time on posts (place_id, created_at) where place_id is not null`,
  `create index posts_time on posts (created_at) where place_id is not null`,
  `create index posts_author on posts (author_id, id)`,
  `create index posts_expiry on posts (expires_at) where expires_at is not null`,
  `create unique index posts_client on posts (author_id, client_id) where client_id is not null`,

  `create table likes (
    post_id text collate "C" not null references posts on delete cascade,
    user_id text collate "C" not null references users on delete cascade,
    primary key (post_id, user_id)
  )`,
  `create index likes_user on likes (user_id)`,

  // The id is random, so that it does not give away when the author was at the place.
  `create table reviews (
    id text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade,
    place_id text collate "C" not null references places,
    stars integer not null check (stars between 1 and 5),
    text text not null default '',
    status text not null default 'visible',
    created_at bigint not null,
    updated_at bigint not null,
    unique (user_id, place_id)
  )`,
  `create index reviews_place on reviews (place_id, created_at, id)`,
];
