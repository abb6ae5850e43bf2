create table habits (
  id text primary key,
  title text not null check (char_length(title) between 1 and 44),
  reason text not null check (char_length(reason) between 1 and 44),
  tip text not null,
  day_type text not null check (day_type in ('gentle', 'ordinary', 'any')),
  traits text[] not null,
  excluded_diets text[] not null,
  helps_with text[] not null default '{}',
  recipe_meals text[] not null default '{}',
  recipe_diets text[] not null default '{}',
  recipe_helps_with text[] not null default '{}',
  recipe_ingredients text[] not null default '{}',
  min_protein integer not null default 0 check (min_protein between 0 and 100),
  min_calcium_mg integer not null default 0 check (min_calcium_mg between 0 and 2000)
);
call register_content_table('habits');

comment on table habits is 'Small nutrition goals. The app links each to a recipe that suits the user.';
comment on column habits.id is 'Lowercase words joined by hyphens.';
comment on column habits.title is 'The goal as it reads on Today.';
comment on column habits.reason is 'The line below the title that says why.';
comment on column habits.tip is 'Shown above the linked recipe.';
comment on column habits.day_type is 'The days it suits: gentle, ordinary or any.';
comment on column habits.traits is 'Food traits of the advice itself, such as high_fibre. They exclude users as they do for a recipe.';
comment on column habits.excluded_diets is 'Users with one of these diets or allergies never get this habit.';
comment on column habits.helps_with is 'Only users with one of these side effects get this habit. Empty means everyone.';
comment on column habits.recipe_meals is 'The linked recipe is one of these meals. Empty means any.';
comment on column habits.recipe_diets is 'The linked recipe meets one of these diets. Empty means any.';
comment on column habits.recipe_helps_with is 'The linked recipe helps with one of these side effects. Empty means any.';
comment on column habits.recipe_ingredients is 'The linked recipe has one of these ingredient ids. Empty means any.';
comment on column habits.min_protein is 'The least protein in a serving of the linked recipe, in grams.';
comment on column habits.min_calcium_mg is 'The least calcium in a serving of the linked recipe, in milligrams.';
