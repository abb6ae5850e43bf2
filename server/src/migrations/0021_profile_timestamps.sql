alter table users add profile_timestamps jsonb not null default '{}';
comment on column users.profile_timestamps is 'When each profile field or list item was last edited, by the editing phone''s clock.';
