alter table pool_assessments add content_version uuid;
comment on table pool_assessments is 'The items of each content pool, selected by the application''s suitability rules.';
comment on column pool_assessments.content_version is 'The content version that was assessed. A server assesses again when it differs.';

create or replace view content_pools as
select
  table_name,
  pool,
  (
    select count(*)::integer from unnest(item_ids) item_id join content_rows item on item.id = item_id
    where item.table_name = assessment.table_name and not item.retired
  ) as item_count,
  min_count,
  assessment.content_version is distinct from (select version from content_version) as is_stale
from pool_assessments assessment;

alter table pool_assessments drop column assessed_at;

comment on column content_pools.item_count is 'The items in the pool.';
comment on column content_pools.is_stale is 'True for a few seconds after a content change, until a server has counted again.';
comment on column thin_pools.item_count is 'The items in the pool.';
comment on column thin_pools.is_stale is 'True for a few seconds after a content change, until a server has counted again.';
