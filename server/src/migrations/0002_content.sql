create table content_version (version uuid not null);
insert into content_version values (gen_random_uuid());
comment on table content_version is 'One row. A trigger changes it with any content, and servers and phones then reload.';

-- Random rather than a counter, so that a version never recurs after a backup is restored.
create function bump_content_version() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update content_version set version = gen_random_uuid();
  return null;
end $$;

create function mark_content_edited() returns trigger language plpgsql as $$
begin
  if current_setting('sorrel.seeding', true) is distinct from 'on' then
    new.edited_at = now();
  end if;
  return new;
end $$;

create procedure register_content_table(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s add column retired boolean not null default false, add column edited_at timestamptz', table_name);
  execute format('comment on column %s.retired is %L', table_name, 'True removes the row from the app.');
  execute format('comment on column %s.edited_at is %L', table_name, 'Set by a trigger. Seeding never overwrites a row that has it.');
  execute format('create trigger mark_edited before insert or update on %s for each row execute function mark_content_edited()', table_name);
  execute format('create trigger bump_version after insert or update or delete or truncate on %s execute function bump_content_version()', table_name);
end $$;

create table ingredients (
  id text primary key,
  name text not null,
  plural_name text,
  terms text[] not null,
  aisle text not null,
  origins text[] not null,
  allergens text[] not null,
  traits text[] not null,
  trait_min_grams double precision,
  uncooked_trait text,
  groups text[] not null,
  grams_per_piece double precision,
  grams_per_teaspoon double precision,
  grams_per_ml double precision,
  usda_id text not null,
  is_usda_substitute boolean not null,
  estimated_nutrients text[] not null,
  nutrients jsonb not null
);
call register_content_table('ingredients');

create table recipes (
  id text primary key,
  title text not null,
  introduction text not null,
  meal text not null,
  cuisine text not null,
  servings integer not null,
  minutes integer not null,
  active_minutes integer not null,
  steps text[] not null,
  image_url text,
  method text not null,
  texture text not null,
  temperature text not null,
  form text not null,
  ingredients jsonb not null,
  toppings text[] not null
);
call register_content_table('recipes');

create table exercises (
  id text primary key,
  title text not null,
  introduction text not null,
  category text not null,
  symptoms text[] not null,
  level integer not null,
  minutes integer not null,
  position text not null,
  focus text not null,
  equipment text[] not null,
  traits text[],
  steps text[] not null,
  breathing text not null,
  common_mistake text not null,
  safety_note text not null,
  dose_unit text not null,
  seconds_per_repetition integer,
  is_per_side boolean not null,
  doses jsonb not null,
  easier_id text,
  harder_id text,
  video_url text,
  poster_url text
);
call register_content_table('exercises');

create table workouts (
  id text primary key,
  title text not null,
  introduction text not null,
  category text not null,
  symptoms text[] not null,
  level integer not null,
  minutes integer not null,
  items jsonb not null
);
call register_content_table('workouts');

create table plans (
  id text primary key,
  title text not null,
  introduction text not null,
  category text not null,
  level integer not null,
  stages jsonb not null
);
call register_content_table('plans');

create table courses (
  id text primary key,
  course_no integer not null,
  title text not null,
  introduction text not null,
  cover_url text
);
call register_content_table('courses');

create table mind_sessions (
  id text primary key,
  title text not null,
  introduction text not null,
  type text not null,
  course_no integer,
  week_no integer,
  minutes integer not null,
  helps_with text[] not null,
  therapy_tags text[] not null,
  lesson text,
  script jsonb not null,
  suggestion text,
  audio_url text,
  duration_sec integer,
  cover_url text
);
call register_content_table('mind_sessions');

create table library_items (
  id text primary key,
  title text not null,
  summary text not null,
  format text not null,
  topic text not null,
  sort_index integer not null,
  icon text not null,
  minutes integer not null,
  key_points text[] not null,
  body text,
  media_url text,
  image_url text,
  sources text[] not null,
  therapy_tags text[] not null,
  side_effects text[] not null,
  verdict text,
  suggestion text
);
call register_content_table('library_items');

create table reading_links (
  id text primary key,
  title text not null,
  publisher text not null,
  summary text not null,
  topic text not null,
  url text not null
);
call register_content_table('reading_links');

create table chat_topics (
  id text primary key,
  side_effect text not null,
  keywords text[] not null,
  explanation text not null,
  self_help text[] not null,
  home_remedies text[] not null,
  behaviour text[] not null,
  red_flag boolean not null,
  urgency text,
  shows_crisis_line boolean not null,
  therapy_tags text[] not null,
  profile_side_effect text,
  linked_side_effects text[] not null,
  call_team_if text[] not null,
  sources text[] not null,
  follow_up jsonb
);
call register_content_table('chat_topics');

create table helplines (
  id text primary key,
  country_name text not null,
  emergency_number text not null,
  crisis_line_name text not null,
  crisis_number text not null,
  sources text[] not null
);
call register_content_table('helplines');
