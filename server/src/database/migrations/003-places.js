export default [
  `create table places (
    id text collate "C" primary key,
    source_id text collate "C" not null unique,
    name text not null,
    search_names text not null default '',
    category text not null,
    lat double precision not null,
    lon double precision not null,
    cell text collate "C" not null,
    retired boolean not null default false,
    avg_rating double precision not null default 0,
    review_count integer not null default 0,
    checkins3h integer not null default 0,
    checkins24h integer not null default 0,
    posts24h integer not null default 0,
    trend_score integer not null default 0,
    direction text not null default 'steady',
    version integer not null default 0
  )`,
  `create index places_cell on places (cell)`,
  `create index places_position on places using gist (point(lon, lat)) where not retired`,
  `create index places_trending_position on places using gist (point(lon, lat)) where trend_score > 0`,
  `create index places_trending_score on places (trend_score desc, id, lat, lon) where trend_score > 0`,

  `create table checkins (
    id text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade,
    place_id text collate "C" not null references places,
    created_at bigint not null
  )`,
  `create index checkins_place on checkins (place_id, created_at)`,
  `create index checkins_user on checkins (user_id, place_id, created_at)`,
  `create index checkins_time on checkins (created_at, place_id)`,

  `alter table users add column home_moved_at bigint`,
];
