create table erasures (id_hash text primary key);
comment on table erasures is 'The SHA-256 hash of each erased user''s id. A phone wipes a user''s data only if this table lists it.';
