alter table shares add column additional_finding_ids uuid[] not null default '{}';
comment on column shares.additional_finding_ids is 'The owner''s findings that the link shows after finding_id, in order. Deleting any of them revokes the link.';
