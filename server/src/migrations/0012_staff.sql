create table pool_assessments (
  table_name text,
  pool text,
  min_count integer not null,
  item_ids text[] not null,
  assessed_at timestamptz not null default now(),
  primary key (table_name, pool)
);
comment on table pool_assessments is 'The items of each content pool, selected by the application''s suitability rules during db:setup.';

create view content_pools as
select
  table_name,
  pool,
  (
    select count(*)::integer from unnest(item_ids) item_id join content_rows item on item.id = item_id
    where item.table_name = assessment.table_name and not item.retired
  ) as item_count,
  min_count,
  exists (
    select from content_rows item
    where item.edited_at > assessed_at and not item.retired
      and (item.table_name = assessment.table_name or (item.table_name, assessment.table_name) = ('ingredients', 'recipes'))
  ) as is_stale
from pool_assessments assessment;
comment on view content_pools is 'How many items the app can offer in each situation.';
comment on column content_pools.table_name is 'The content table.';
comment on column content_pools.pool is 'The need or restriction that the items meet.';
comment on column content_pools.item_count is 'The items in the pool at the last db:setup, less those retired since.';
comment on column content_pools.min_count is 'The pool is thin below this count.';
comment on column content_pools.is_stale is 'True if rows were added or changed after the last db:setup, which item_count does not reflect.';

create view thin_pools as select * from content_pools where item_count < min_count;
comment on view thin_pools is 'The rows of content_pools that need more items.';
comment on column thin_pools.table_name is 'The content table.';
comment on column thin_pools.pool is 'The need or restriction that the items meet.';
comment on column thin_pools.item_count is 'The items in the pool at the last db:setup, less those retired since.';
comment on column thin_pools.min_count is 'The count to reach.';
comment on column thin_pools.is_stale is 'True if rows were added or changed after the last db:setup, which item_count does not reflect.';

alter table posts add hidden_by_moderator boolean not null default false;
alter table comments add hidden_by_moderator boolean not null default false;

-- A view reads with its owner's privileges, so moderators need none on posts, reports or users.
create view community_messages as
select
  kind, message.id, group_id, post_id, coalesce(users.profile ->> 'nickname', 'former member') as nickname,
  body, message.created_at, hidden, hidden_by_moderator
from (
  select 'post' as kind, id, group_id, id as post_id, author_id, body, created_at, hidden, hidden_by_moderator from posts
  union all
  select
    'comment', comments.id, posts.group_id, posts.id, comments.author_id, comments.body, comments.created_at,
    comments.hidden, comments.hidden_by_moderator
  from comments join posts on posts.id = comments.post_id
) message
left join users on users.id = message.author_id;
comment on view community_messages is 'Every post and comment, including hidden ones.';
comment on column community_messages.kind is 'post or comment.';
comment on column community_messages.id is 'The id of the post or comment.';
comment on column community_messages.group_id is 'The group that it is in.';
comment on column community_messages.post_id is 'The post that starts its thread.';
comment on column community_messages.nickname is 'The author''s nickname.';
comment on column community_messages.body is 'The text.';
comment on column community_messages.created_at is 'When it was published.';
comment on column community_messages.hidden is 'True if only its author can see it.';
comment on column community_messages.hidden_by_moderator is 'True if a moderator hid it, rather than reports alone.';

create view moderation_queue as
select
  kind, id, group_id, post_id, nickname, body, created_at, hidden,
  coalesce(report_count, 0) as report_count, coalesce(reasons, '{}') as reasons, first_reported_at
from community_messages
left join (
  select
    case when post_id is null then 'comment' else 'post' end as kind,
    coalesce(post_id, comment_id) as id,
    count(*)::integer as report_count,
    array_agg(distinct reason order by reason) as reasons,
    min(created_at) as first_reported_at
  from reports where not settled group by post_id, comment_id
) open_reports using (kind, id)
-- Reports are deleted with their authors' accounts, which can leave a hidden message without any.
where report_count > 0 or (hidden and not hidden_by_moderator)
order by hidden desc, first_reported_at nulls first;
comment on view moderation_queue is 'The posts and comments that await a decision: hidden ones first, then by oldest report.';
comment on column moderation_queue.kind is 'post or comment. The first argument of hide_message and restore_message.';
comment on column moderation_queue.id is 'The second argument of hide_message and restore_message.';
comment on column moderation_queue.group_id is 'The group that it is in.';
comment on column moderation_queue.post_id is 'The post that starts its thread.';
comment on column moderation_queue.nickname is 'The author''s nickname.';
comment on column moderation_queue.body is 'The text.';
comment on column moderation_queue.created_at is 'When it was published.';
comment on column moderation_queue.hidden is 'True if reports have already hidden it.';
comment on column moderation_queue.report_count is 'The number of members with an unsettled report.';
comment on column moderation_queue.reasons is 'The reasons that they gave.';
comment on column moderation_queue.first_reported_at is 'The time of the oldest unsettled report.';

create function moderate_message(kind text, message_id uuid, is_hidden boolean) returns text language plpgsql as $$
declare
  settled_count integer;
begin
  -- The server takes the same lock to count reports, so a simultaneous report cannot undo the decision.
  perform pg_advisory_xact_lock(hashtextextended('message:' || message_id, 0));
  if kind = 'post' then
    update posts set hidden = is_hidden, hidden_by_moderator = is_hidden where id = message_id;
  elsif kind = 'comment' then
    update comments set hidden = is_hidden, hidden_by_moderator = is_hidden where id = message_id;
  else
    raise invalid_parameter_value using message = format('kind must be ''post'' or ''comment'', not %L', kind);
  end if;
  if not found then
    raise no_data_found using message = format('No %s has the id %s', kind, message_id), hint = 'Its author may have deleted it.';
  end if;

  update reports set settled = true
  where not settled and ((kind = 'post' and post_id = message_id) or (kind = 'comment' and comment_id = message_id));
  get diagnostics settled_count = row_count;
  return format('The %s is %s. Reports settled: %s.', kind, case when is_hidden then 'hidden' else 'visible' end, settled_count);
end $$;

create function hide_message(kind text, message_id uuid) returns text
language sql security definer set search_path = public, pg_temp
return moderate_message(kind, message_id, true);
comment on function hide_message is 'Hides a post or comment from everyone but its author, and settles its reports.';

create function restore_message(kind text, message_id uuid) returns text
language sql security definer set search_path = public, pg_temp
return moderate_message(kind, message_id, false);
comment on function restore_message is 'Makes or keeps a post or comment visible, and settles its reports.';

-- Returns false if the role is missing and the current user may not create it.
create function ensure_role(role_name text) returns boolean language plpgsql as $$
begin
  if not exists (select from pg_roles where rolname = role_name) then
    execute format('create role %I nologin', role_name);
  end if;
  return true;
exception
  -- Roles are cluster-wide, so the migration of another database can create the role first.
  when duplicate_object or unique_violation then
    return true;
  when insufficient_privilege then
    raise warning 'The role % was not created, because % lacks CREATEROLE. See docs/staff.md.', role_name, current_user;
    return false;
end $$;

create procedure set_up_staff_roles(editor_role text default 'sorrel_editor', moderator_role text default 'sorrel_moderator')
language plpgsql as $$
declare
  content_table regclass;
begin
  if ensure_role(editor_role) then
    execute format('grant usage on schema public to %I', editor_role);
    for content_table in select list_content_tables() loop
      execute format('grant select, insert, update on %s to %I', content_table, editor_role);
    end loop;
    execute format(
      'grant select on content_fields, chat_word_groups, content_rows, content_references, broken_references, content_pools, thin_pools to %I',
      editor_role
    );
  end if;
  if ensure_role(moderator_role) then
    execute format('grant usage on schema public to %I', moderator_role);
    execute format('grant select on community_messages, moderation_queue to %I', moderator_role);
    execute format('grant execute on function hide_message, restore_message to %I', moderator_role);
  end if;
end $$;
comment on procedure set_up_staff_roles is 'Creates the staff roles if they are missing and grants their privileges. Safe to repeat.';

revoke execute on routine
  bump_content_version, moderate_message, hide_message, restore_message, ensure_role, set_up_staff_roles
from public;

call set_up_staff_roles();
