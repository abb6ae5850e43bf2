create table content_fields (
  table_name text,
  field text,
  type text not null,
  is_optional boolean not null,
  is_nullable boolean not null,
  is_integer boolean not null,
  minimum numeric,
  exclusive_minimum numeric,
  maximum numeric,
  pattern text,
  allowed_values text[],
  keys text[],
  primary key (table_name, field)
);
comment on table content_fields is 'What each content field accepts. Seeding writes it from the schemas that the server validates with.';
comment on column content_fields.table_name is 'The content table.';
comment on column content_fields.field is 'A column, or a path into one: [] is each list item and .name is a JSON key.';
comment on column content_fields.type is 'The JSON type: string, number, boolean, array or object.';
comment on column content_fields.is_optional is 'True if the JSON key may be omitted.';
comment on column content_fields.is_nullable is 'True if the value may be null.';
comment on column content_fields.is_integer is 'True if a number must be whole.';
comment on column content_fields.minimum is 'The least value of a number, or the least length of a string or array.';
comment on column content_fields.exclusive_minimum is 'A number must be greater than this.';
comment on column content_fields.maximum is 'The greatest value of a number, or the greatest length of a string or array.';
comment on column content_fields.pattern is 'The regular expression that a string must match.';
comment on column content_fields.allowed_values is 'The vocabulary of a tag. Null means any value.';
comment on column content_fields.keys is 'The keys of an object.';

create table chat_word_groups (name text primary key);
comment on table chat_word_groups is 'The word groups that are built into the app. Seeding writes it.';
comment on column chat_word_groups.name is 'As written in a chat keyword, such as $pain.';

create view content_rows as
select 'chat_topics' as table_name, id, retired, edited_at from chat_topics
union all select 'community_groups', id, retired, edited_at from community_groups
union all select 'courses', id, retired, edited_at from courses
union all select 'exercises', id, retired, edited_at from exercises
union all select 'habits', id, retired, edited_at from habits
union all select 'helplines', id, retired, edited_at from helplines
union all select 'ingredients', id, retired, edited_at from ingredients
union all select 'library_items', id, retired, edited_at from library_items
union all select 'mind_sessions', id, retired, edited_at from mind_sessions
union all select 'plans', id, retired, edited_at from plans
union all select 'reading_links', id, retired, edited_at from reading_links
union all select 'recipes', id, retired, edited_at from recipes
union all select 'workouts', id, retired, edited_at from workouts;
comment on view content_rows is 'The rows of all content tables.';
comment on column content_rows.table_name is 'The content table.';
comment on column content_rows.id is 'The id in that table.';
comment on column content_rows.retired is 'True if the row is removed from the app.';
comment on column content_rows.edited_at is 'When an editor last saved the row. Null if none has.';

create view content_references (table_name, id, field, target_table, target_id) as
select 'recipes', id, 'ingredients', 'ingredients', line ->> 'ingredientId'
from recipes, jsonb_array_elements(ingredients) line where not retired
union all
select 'recipes', id, 'toppings', 'ingredients', ingredient_id
from recipes, unnest(toppings) ingredient_id where not retired
union all
select 'habits', id, 'recipe_ingredients', 'ingredients', ingredient_id
from habits, unnest(recipe_ingredients) ingredient_id where not retired
union all
select 'exercises', id, 'easier_id', 'exercises', easier_id from exercises where not retired
union all
select 'exercises', id, 'harder_id', 'exercises', harder_id from exercises where not retired
union all
select 'workouts', id, 'items', 'exercises', item ->> 'exerciseId'
from workouts, jsonb_array_elements(items) item where not retired
union all
select 'plans', id, 'stages', 'workouts', workout_id
from plans, jsonb_array_elements(stages) stage, jsonb_array_elements_text(stage -> 'workoutIds') workout_id where not retired
union all
select 'chat_topics', id, 'follow_up', 'chat_topics', answer ->> 'redFlagTopicId'
from chat_topics, jsonb_array_elements(follow_up -> 'answers') answer where not retired;
comment on view content_references is 'Each use of one content row by another that is not retired.';
comment on column content_references.table_name is 'The table of the row that holds the reference.';
comment on column content_references.id is 'The row that holds the reference.';
comment on column content_references.field is 'The column that holds the reference.';
comment on column content_references.target_table is 'The table that it refers to.';
comment on column content_references.target_id is 'The id that it refers to. Null for an optional reference that is not set.';

create view broken_references (table_name, id, field, target_table, target_id, problem) as
select reference.*, 'is unknown or retired'
from content_references reference
where target_id is not null and not exists (
  select from content_rows target where target.table_name = target_table and target.id = target_id and not target.retired
)
union all
select reference.*, 'is not a red flag'
from content_references reference join chat_topics target on target.id = target_id
where target_table = 'chat_topics' and not target.red_flag
union all
select 'recipes', recipe.id, 'ingredients', 'ingredients', target.id, format('has no weight for the unit "%s"', line ->> 'unit')
from recipes recipe
cross join jsonb_array_elements(recipe.ingredients) line
join ingredients target on target.id = line ->> 'ingredientId'
where not recipe.retired and (
  (line ->> 'unit' = 'ml' and target.grams_per_ml is null)
  or (line ->> 'unit' = 'piece' and target.grams_per_piece is null)
  or (line ->> 'unit' in ('tsp', 'tbsp', 'pinch') and target.grams_per_teaspoon is null)
);
comment on view broken_references is 'Normally empty. A release can retire a row that an edited row still uses, or use one that an editor has changed.';
comment on column broken_references.table_name is 'The table of the row that holds the reference.';
comment on column broken_references.id is 'The row that holds the reference.';
comment on column broken_references.field is 'The column that holds the reference.';
comment on column broken_references.target_table is 'The table that it refers to.';
comment on column broken_references.target_id is 'The id that it refers to.';
comment on column broken_references.problem is 'What is wrong with the target.';

-- Checks `value` itself, not its items or keys. Returns null if it is valid.
create function find_value_error(rule content_fields, value jsonb) returns text language plpgsql immutable as $$
declare
  value_type text := jsonb_typeof(value);
  value_text text := value #>> '{}';
  size numeric := case value_type
    when 'number' then value::numeric
    when 'string' then char_length(value_text)
    when 'array' then jsonb_array_length(value)
  end;
  requirement text := case value_type when 'number' then 'must be' else 'must have a length of' end;
begin
  return case
    when value is null then case when not rule.is_optional then 'is missing' end
    when value_type = 'null' then case when not rule.is_nullable then 'is required' end
    when value_type <> rule.type then format('must be of type %s, not %s', rule.type, value_type)
    when btrim(value_text) = '' then 'must not be blank'
    when value_text <> all (rule.allowed_values)
      then format('is %s, but must be one of: %s', value, array_to_string(rule.allowed_values, ', '))
    when value_text !~ rule.pattern then format('has an invalid format: %s', value)
    when rule.is_integer and size <> trunc(size) then format('must be a whole number, not %s', size)
    when size < rule.minimum then format('%s at least %s, not %s', requirement, rule.minimum, size)
    when size <= rule.exclusive_minimum then format('%s more than %s, not %s', requirement, rule.exclusive_minimum, size)
    when size > rule.maximum then format('%s at most %s, not %s', requirement, rule.maximum, size)
  end;
end $$;

-- Checks `value` recursively. `label` is `field_path` with the 1-based index of each list item.
create function list_field_errors(content_table text, field_path text, label text, value jsonb) returns setof text
language plpgsql stable as $$
declare
  rule content_fields;
  value_error text;
begin
  select * into rule from content_fields where table_name = content_table and field = field_path;
  value_error := find_value_error(rule, value);
  if value_error is not null then
    return next label || ' ' || value_error;
  elsif jsonb_typeof(value) = 'array' then
    return query
      select list_field_errors(content_table, field_path || '[]', format('%s[%s]', label, item_index), item)
      from jsonb_array_elements(value) with ordinality items (item, item_index);
  elsif jsonb_typeof(value) = 'object' then
    return query
      select format('%s has the unknown key "%s"; its keys are: %s', label, key, array_to_string(rule.keys, ', '))
      from jsonb_object_keys(value) key where key <> all (rule.keys);
    return query
      select list_field_errors(content_table, field_path || '.' || key, label || '.' || key, value -> key)
      from unnest(rule.keys) key;
  end if;
end $$;

create function validate_content_fields() returns trigger language plpgsql as $$
declare
  content_table text := tg_table_name;
  new_row jsonb := to_jsonb(new);
  violation record;
begin
  if tg_op = 'UPDATE' and new.id <> old.id then
    raise check_violation using
      message = format('%s "%s": id cannot change, because users'' records refer to it', content_table, old.id),
      hint = 'Insert a new row and retire this one.';
  end if;

  select message, col_description(attrelid, attnum) as column_comment into violation
  from content_fields
  join pg_attribute on attrelid = tg_relid and attname = field
  cross join list_field_errors(table_name, field, field, new_row -> field) message
  where table_name = content_table
  order by attnum limit 1;
  if found then
    raise check_violation using
      message = format('%s "%s": %s', content_table, new.id, violation.message),
      hint = coalesce(violation.column_comment, 'See the table content_fields.');
  end if;
  return new;
end $$;

-- The row estimates of the JSON functions are high enough to start JIT compilation, which takes longer than the query.
create function validate_content_references() returns trigger language plpgsql set jit = off as $$
declare
  content_table text := tg_table_name;
  broken broken_references;
begin
  -- Without the lock, one editor could retire a row while another adds a reference to it.
  perform pg_advisory_xact_lock(hashtextextended('content_references', 0));
  select * into broken from (
    select * from broken_references where table_name = content_table and id = new.id
    union all
    select * from broken_references where target_table = content_table and target_id = new.id
  ) affected limit 1;
  if found then
    raise foreign_key_violation using
      message = format('%s "%s": %s would refer to "%s", which %s', broken.table_name, broken.id, broken.field, broken.target_id, broken.problem),
      hint = format('Correct the reference, or the row in %s. The view content_references lists what uses a row.', broken.target_table);
  end if;
  return null;
end $$;

-- Any role can change the setting, so it counts only for a role that can seed.
create function is_seeding() returns boolean language sql stable
return current_setting('sorrel.seeding', true) is not distinct from 'on' and has_table_privilege('content_fields'::regclass, 'insert');

-- Seeded rows were validated when they were loaded. Skipping them keeps seeding fast and independent of table order.
create procedure add_content_validation(table_name regclass) language plpgsql as $$
begin
  execute format('create trigger validate_fields before insert or update on %s for each row when (not is_seeding()) execute function validate_content_fields()', table_name);
  execute format('create trigger validate_references after insert or update on %s for each row when (not is_seeding()) execute function validate_content_references()', table_name);
end $$;

create function list_content_tables() returns setof regclass language sql stable as $$
  select tgrelid::regclass from pg_trigger where tgname = 'mark_edited'
$$;

do $$
declare
  content_table regclass;
begin
  for content_table in select list_content_tables() loop
    call add_content_validation(content_table);
  end loop;
end $$;

-- Goals, progress and favourites refer to an item of these tables by its id alone.
create function validate_item_id() returns trigger language plpgsql as $$
declare
  other_table text;
begin
  select table_name into other_table from content_rows
  where id = new.id and table_name <> tg_table_name
    and table_name in ('exercises', 'habits', 'library_items', 'mind_sessions', 'recipes', 'workouts');
  if found then
    raise unique_violation using message = format('%s "%s": id is already used in %s', tg_table_name, new.id, other_table);
  end if;
  return new;
end $$;
create trigger validate_id before insert on exercises for each row when (not is_seeding()) execute function validate_item_id();
create trigger validate_id before insert on habits for each row when (not is_seeding()) execute function validate_item_id();
create trigger validate_id before insert on library_items for each row when (not is_seeding()) execute function validate_item_id();
create trigger validate_id before insert on mind_sessions for each row when (not is_seeding()) execute function validate_item_id();
create trigger validate_id before insert on recipes for each row when (not is_seeding()) execute function validate_item_id();
create trigger validate_id before insert on workouts for each row when (not is_seeding()) execute function validate_item_id();

create function validate_word_groups() returns trigger language plpgsql as $$
declare
  unknown_name text;
begin
  select match[1] into unknown_name
  from unnest(new.keywords) keyword, regexp_matches(keyword, '\$\w+', 'g') match
  where match[1] not in (select name from chat_word_groups);
  if found then
    raise check_violation using
      message = format('chat_topics "%s": keywords names the unknown word group %s', new.id, unknown_name),
      hint = 'See the table chat_word_groups.';
  end if;
  return new;
end $$;
create trigger validate_word_groups before insert or update on chat_topics
for each row when (not is_seeding()) execute function validate_word_groups();

-- Course units unlock in one chain, so a gap would lock every later unit permanently.
create function reject_programme_change() returns trigger language plpgsql as $$
begin
  raise check_violation using
    message = format('%s "%s": a course or course unit cannot be added, moved or retired', tg_table_name, new.id),
    hint = 'Change the text of the existing row instead.';
end $$;
create trigger reject_insert before insert on courses
for each row when (not is_seeding()) execute function reject_programme_change();
create trigger reject_update before update on courses
for each row when (not is_seeding() and (new.course_no, new.retired) <> (old.course_no, old.retired))
execute function reject_programme_change();
create trigger reject_unit_insert before insert on mind_sessions
for each row when (not is_seeding() and new.type = 'course_unit') execute function reject_programme_change();
create trigger reject_unit_update before update on mind_sessions
for each row when (
  not is_seeding() and 'course_unit' in (old.type, new.type)
  and (new.type, new.course_no, new.week_no, new.retired) is distinct from (old.type, old.course_no, old.week_no, old.retired)
) execute function reject_programme_change();
