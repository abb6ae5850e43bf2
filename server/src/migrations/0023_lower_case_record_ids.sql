-- Request validation lower-cases UUIDs, so no request can address a record whose key has an upper-case letter.

-- Blocks the writes of running servers, which the upsert below would otherwise overwrite.
lock table user_records in exclusive mode;

with affected_collections as (
  select distinct user_id, collection
  from user_records
  where collection in ('appointments', 'questions', 'shopping-items')
    and concat(key, value ->> 'appointmentId', value #>> '{series,id}') ~ '[A-F]'
),

-- jsonb_strip_nulls omits a reference that is null or absent. The value of a tombstone stays null.
lower_cased as (
  select
    user_id,
    collection,
    key as old_key,
    lower(key) as key,
    value || jsonb_strip_nulls(jsonb_build_object(
      'id', lower(key),
      'appointmentId', lower(value ->> 'appointmentId'),
      'series', jsonb_set(value -> 'series', '{id}', to_jsonb(lower(value #>> '{series,id}')))
    )) as value
  from user_records join affected_collections using (user_id, collection)
),

-- Spellings of one UUID that differ only in updatedAt become one record.
deduplicated as (
  select distinct on (user_id, collection, key, value - 'updatedAt') *
  from lower_cased
  order by user_id, collection, key, value - 'updatedAt', value ->> 'updatedAt' desc
),

-- A tombstone ranks last, so that every record that is readable before the migration is readable after it.
ranked as (
  select
    *,
    row_number() over (
      partition by user_id, collection, key order by value ->> 'updatedAt' desc nulls last, old_key desc
    ) as recency_rank,
    gen_random_uuid()::text as fallback_key
  from deduplicated
),

changes as (
  -- The most recently updated spelling takes the lower-case key.
  select user_id, collection, key, value from ranked where recency_rank = 1
  union all
  -- Each other spelling stays a separate record, under a new UUID.
  select user_id, collection, fallback_key, value || jsonb_build_object('id', fallback_key)
  from ranked where recency_rank > 1 and value is not null
  union all
  -- A tombstone removes the old key from the phones that have pulled it.
  select user_id, collection, old_key, null from lower_cased where old_key <> key
  except
  -- An unchanged row keeps its revision.
  select user_id, collection, key, value from user_records join affected_collections using (user_id, collection)
),

-- Tombstones get the last revisions, so that a phone lacks no record between two sync pages.
-- The time as a lower bound keeps revisions ahead of every device's cursor after a backup is restored.
written as (
  insert into user_records (user_id, collection, key, value, revision)
  select
    user_id,
    collection,
    key,
    value,
    greatest(sync_revision, (extract(epoch from now()) * 1000)::bigint)
      + row_number() over (partition by user_id order by value is null, collection, key)
  from changes join users on users.id = changes.user_id
  on conflict (user_id, collection, key) do update set value = excluded.value, revision = excluded.revision
  returning user_id, revision
)

update users set sync_revision = latest.revision
from (select user_id, max(revision) as revision from written group by user_id) latest
where users.id = latest.user_id;
