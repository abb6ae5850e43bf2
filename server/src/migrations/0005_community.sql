create table community_groups (
  id text primary key,
  title text not null,
  description text not null,
  icon text not null,
  sort_index integer not null,
  therapy_tags text[] not null default '{}',
  precaution_tags text[] not null default '{}'
);
call register_content_table('community_groups');

create table posts (
  id uuid primary key,
  sequence bigint generated always as identity,
  group_id text not null references community_groups,
  author_id uuid references users on delete set null,
  body text not null check (char_length(body) between 1 and 2000),
  created_at timestamptz not null,
  hidden boolean not null default false,
  read_comment_sequence bigint not null default 0
);
create index on posts (group_id, sequence);
create index on posts (author_id, sequence);
comment on column posts.sequence is 'The order of publication, and the cursor of a feed.';
comment on column posts.author_id is 'Null once the account is deleted. The app then shows "former member".';
comment on column posts.hidden is 'True shows the post only to its author.';
comment on column posts.read_comment_sequence is 'The latest comment that the author has seen.';

create table comments (
  id uuid primary key,
  sequence bigint generated always as identity,
  post_id uuid not null references posts on delete cascade,
  author_id uuid references users on delete set null,
  body text not null check (char_length(body) between 1 and 1000),
  created_at timestamptz not null,
  hidden boolean not null default false
);
create index on comments (post_id, sequence);
create index on comments (author_id);

create table hugs (
  post_id uuid references posts on delete cascade,
  user_id uuid references users on delete cascade,
  primary key (post_id, user_id)
);
create index on hugs (user_id);

create table reports (
  post_id uuid references posts on delete cascade,
  comment_id uuid references comments on delete cascade,
  user_id uuid not null references users on delete cascade,
  reason text not null,
  created_at timestamptz not null,
  settled boolean not null default false,
  check (num_nonnulls(post_id, comment_id) = 1),
  unique (post_id, user_id),
  unique (comment_id, user_id)
);
create index on reports (user_id);
comment on column reports.settled is 'True once a moderator has decided. Only unsettled reports count towards hiding.';

create table blocks (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  blocked_user_id uuid not null references users on delete cascade,
  unique (user_id, blocked_user_id)
);
create index on blocks (blocked_user_id);
comment on table blocks is 'user_id no longer sees the posts and comments of blocked_user_id. Private.';
