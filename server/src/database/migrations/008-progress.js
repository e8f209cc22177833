export default [
  // One row for each thing that earned points. A post's or a review's has that thing's id, and outlives an expired post.
  `create table awards (
    id text collate "C" primary key,
    user_id text collate "C" not null references users on delete cascade,
    points integer not null,
    earned_at bigint not null
  )`,
  `create index awards_user on awards (user_id, earned_at)`,
  `create index awards_time on awards (earned_at)`,

  // The sum of the user's awards since week_start. It reads as 0 once another week has begun.
  `alter table users add week_start bigint not null default 0, add week_points integer not null default 0`,
  `create index users_city on users (home_city_id)`,

  `create table user_badges (
    user_id text collate "C" not null references users on delete cascade,
    badge_code text not null,
    earned_at bigint not null,
    primary key (user_id, badge_code)
  )`,
];
