create table findings (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  encrypted_details bytea,
  encrypted_thumbnail bytea,
  revision bigint not null,
  primary key (user_id, id),
  check ((encrypted_details is null) = (encrypted_thumbnail is null))
);
create index on findings (user_id, revision);
comment on table findings is 'The wallet, encrypted with a key derived from SECRET_KEY. Private.';
comment on column findings.encrypted_details is 'Title, date, note and timestamps. Null marks a deleted finding, so that a retried upload cannot restore it.';
comment on column findings.revision is 'Increases with each change to the user''s wallet. Devices use it as a cursor.';

create table finding_images (
  user_id uuid not null,
  finding_id uuid not null,
  encrypted_image bytea not null,
  primary key (user_id, finding_id),
  foreign key (user_id, finding_id) references findings on delete cascade
);
-- Ciphertext does not compress.
alter table finding_images alter column encrypted_image set storage external;
comment on table finding_images is 'The full JPEG of each finding, encrypted. Private.';

create table shares (
  id uuid primary key,
  owner_id uuid not null,
  finding_id uuid not null,
  encrypted_recipient_label bytea not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked boolean not null default false,
  views integer not null default 0,
  foreign key (owner_id, finding_id) references findings on delete cascade
);
create index on shares (owner_id, finding_id);
comment on table shares is 'Expiring links to findings. Private.';
comment on column shares.token_hash is 'A keyed hash. The token itself is shown once and never stored.';
