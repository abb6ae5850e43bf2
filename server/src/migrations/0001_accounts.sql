create table users (
  id uuid primary key,
  email text not null unique,
  password_hash text not null,
  profile jsonb,
  nickname_key text unique,
  consented_at timestamptz not null,
  created_at timestamptz not null,
  sync_revision bigint not null default 0
);
comment on table users is 'Accounts. Private.';
comment on column users.profile is 'Nickname and health profile. Null until profile setup is complete.';
comment on column users.nickname_key is 'The nickname in lower case, which makes nicknames unique ignoring case.';
comment on column users.consented_at is 'When the user consented to the storage of health data.';
comment on column users.sync_revision is 'The latest revision given to one of the user''s records.';

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  token_hash text not null,
  previous_token_hash text,
  expires_at timestamptz not null
);
create index on sessions (user_id);
comment on table sessions is 'One row per signed-in device. Private.';
comment on column sessions.previous_token_hash is 'Accepted until the current token is used, in case the reply with the current one was lost.';

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  failure_count integer not null,
  expires_at timestamptz not null
);
comment on table password_resets is 'The latest mailed reset code of a user. Private.';

create table activation_codes (
  code_hash text primary key,
  duration_days integer not null check (duration_days > 0),
  expires_at timestamptz not null,
  used_at timestamptz,
  used_by uuid references users on delete set null,
  voided_at timestamptz
);
create index on activation_codes (used_by);
comment on table activation_codes is 'Prescription codes, as keyed hashes. Managed with the codes command.';
comment on column activation_codes.used_at is 'Stays set when the user is deleted, so the code stays spent.';

create table licences (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null references activation_codes,
  activated_at timestamptz not null,
  valid_until timestamptz not null
);
comment on table licences is 'The status is derived from valid_until on each request. Private.';

create table attempts (
  key text not null,
  expires_at timestamptz not null
);
create index on attempts (key, expires_at);
create index on attempts (expires_at);
comment on table attempts is 'Rate-limit counters, shared by all server processes. A row counts until expires_at.';
comment on column attempts.key is 'The limit''s name and a keyed hash of the user id or e-mail address.';

create table user_records (
  user_id uuid not null references users on delete cascade,
  collection text not null,
  key text collate "C" not null,
  value jsonb,
  revision bigint not null,
  primary key (user_id, collection, key)
);
create index on user_records (user_id, revision);
comment on table user_records is 'Goals, progress and the other records that sync between a user''s devices. Private.';
comment on column user_records.value is 'Null marks a deleted record, so that other devices learn of the deletion.';
