-- PostgreSQL reports a failed check by its name, so each name states the rule.
-- Safety tags (origins, allergens, traits, red_flag) have no default: an editor must decide them.

create function is_media_url(url text) returns boolean language sql immutable
return url ~ '^(https://|/media/)[^\s/]\S*$';

create function has_https_urls(sources text[]) returns boolean language sql immutable
return not exists (select from unnest(sources) source where source !~ '(^|\s)https://[^\s/]\S*$');

alter table ingredients
  alter terms set default '{}',
  alter groups set default '{}',
  alter estimated_nutrients set default '{}',
  alter is_usda_substitute set default false;
comment on table ingredients is 'Foods. The diets, allergens, traits and nutrients of every recipe are derived from these rows.';
comment on column ingredients.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column ingredients.name is 'As it reads after a quantity. Singular if plural_name is set.';
comment on column ingredients.plural_name is 'Set for a food that can be counted.';
comment on column ingredients.terms is 'Other words that a recipe step may use for it.';
comment on column ingredients.aisle is 'Its section of the shopping list.';
comment on column ingredients.origins is 'What it is made from, such as plant or dairy. Decides the diets of a recipe.';
comment on column ingredients.allergens is 'Every allergen that it contains. {} states that it has none.';
comment on column ingredients.traits is 'Food traits, such as spicy, which exclude users. {} states that it has none.';
comment on column ingredients.trait_min_grams is 'Grams per serving from which traits apply. Null means any amount. Food safety traits ignore it.';
comment on column ingredients.uncooked_trait is 'A food safety trait that applies unless the recipe cooks it through.';
comment on column ingredients.groups is 'Food groups, which decide the side effects that a recipe helps with.';
comment on column ingredients.grams_per_piece is 'The edible weight of one piece. Required for the unit piece.';
comment on column ingredients.grams_per_teaspoon is 'Required for the units tsp, tbsp and pinch.';
comment on column ingredients.grams_per_ml is 'Required for the unit ml.';
comment on column ingredients.usda_id is 'The five-digit NDB number of the USDA SR28 row that nutrients comes from.';
comment on column ingredients.is_usda_substitute is 'True if SR28 lacks the food and usda_id is the nearest row.';
comment on column ingredients.estimated_nutrients is 'The keys of nutrients whose figure is an estimate.';
comment on column ingredients.nutrients is 'A JSON object, per 100 g. Grams, except kcal, calciumMg and ironMg. Carbohydrate excludes fibre.';

alter table recipes
  alter cuisine set default 'international',
  alter toppings set default '{}',
  add constraint active_minutes_must_not_exceed_minutes check (active_minutes <= minutes),
  add constraint image_url_must_be_https_or_media_path check (is_media_url(image_url));
comment on table recipes is 'Recipes. The server derives diets, allergens, traits and nutrients from their ingredients.';
comment on column recipes.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column recipes.title is 'The name of the dish.';
comment on column recipes.introduction is 'One or two sentences below the title.';
comment on column recipes.meal is 'The kind of meal, such as breakfast or soup.';
comment on column recipes.cuisine is 'The cuisine, such as italian.';
comment on column recipes.servings is 'How many servings the quantities make.';
comment on column recipes.minutes is 'From start to table, including chilling, freezing and rising.';
comment on column recipes.active_minutes is 'The hands-on part of minutes.';
comment on column recipes.steps is 'The instructions, in order.';
comment on column recipes.image_url is 'The picture. An https:// address, a /media/ path or null.';
comment on column recipes.method is 'The main cooking method. Affects who is offered the recipe.';
comment on column recipes.texture is 'smooth needs no chewing, and soft can be mashed with a fork. Affects who is offered the recipe.';
comment on column recipes.temperature is 'The serving temperature; warm means lukewarm. Affects who is offered the recipe.';
comment on column recipes.form is 'The shape of the dish, such as stew or wrap.';
comment on column recipes.ingredients is 'A JSON list such as [{"ingredientId": "onion", "qty": 1, "unit": "piece", "note": "chopped"}]. note is optional.';
comment on column recipes.toppings is 'The ids of the ingredients that lie on top in the rendered picture.';

alter table exercises
  alter symptoms set default '{}',
  alter equipment set default '{}',
  alter is_per_side set default false,
  add constraint repetitions_require_seconds_per_repetition check (dose_unit <> 'repetitions' or seconds_per_repetition is not null),
  add constraint easier_id_and_harder_id_must_differ_from_id check (id <> easier_id and id <> harder_id),
  add constraint video_url_must_be_https_or_media_path check (is_media_url(video_url)),
  add constraint poster_url_must_be_https_or_media_path check (is_media_url(poster_url));
comment on table exercises is 'Single exercises. level and traits decide who is offered one.';
comment on column exercises.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column exercises.title is 'The name of the exercise.';
comment on column exercises.introduction is 'One or two sentences below the title.';
comment on column exercises.category is 'The section that lists it, such as strength.';
comment on column exercises.symptoms is 'The side effects that it helps with.';
comment on column exercises.level is 'The lowest fitness level that it suits, from 1 to 3.';
comment on column exercises.minutes is 'The rounded duration of the guided view.';
comment on column exercises.position is 'The starting position. lying can be done in bed; floor needs a mat.';
comment on column exercises.focus is 'The body parts that it works, as shown on its card.';
comment on column exercises.equipment is 'What the user needs, such as chair.';
comment on column exercises.traits is 'Movement traits, such as arm_above_90, which exclude users. {} states that it has none. Null suits nobody.';
comment on column exercises.steps is 'The instructions, in order.';
comment on column exercises.breathing is 'How to breathe during the movement.';
comment on column exercises.common_mistake is 'What to avoid.';
comment on column exercises.safety_note is 'When to ease off or stop.';
comment on column exercises.dose_unit is 'What the amounts in doses count: repetitions or seconds.';
comment on column exercises.seconds_per_repetition is 'The pace of the guided view. Null if dose_unit is seconds.';
comment on column exercises.is_per_side is 'True if each set is done on both sides in turn.';
comment on column exercises.doses is 'A JSON list of three objects such as {"sets": 2, "amount": 8}, for fitness levels 1 to 3.';
comment on column exercises.easier_id is 'The id of the next easier exercise, or null.';
comment on column exercises.harder_id is 'The id of the next harder exercise, or null.';
comment on column exercises.video_url is 'The demonstration. An https:// address, a /media/ path or null.';
comment on column exercises.poster_url is 'The still picture. An https:// address, a /media/ path or null.';

alter table workouts
  alter symptoms set default '{}';
comment on table workouts is 'Sequences of exercises. The app replaces an exercise that does not suit the user.';
comment on column workouts.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column workouts.title is 'The name of the workout.';
comment on column workouts.introduction is 'One or two sentences below the title.';
comment on column workouts.category is 'The section that lists it, such as strength.';
comment on column workouts.symptoms is 'The side effects that it helps with.';
comment on column workouts.level is 'The fitness level that it is written for, from 1 to 3.';
comment on column workouts.minutes is 'The rounded duration, including rests.';
comment on column workouts.items is 'A JSON list of at least two objects with exerciseId and sets, in order.';

comment on table plans is 'Exercise plans of several weeks or recovery stages.';
comment on column plans.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column plans.title is 'The name of the plan.';
comment on column plans.introduction is 'One or two sentences below the title.';
comment on column plans.category is 'The section that lists it, such as strength.';
comment on column plans.level is 'The fitness level that the first stage requires, from 1 to 3.';
comment on column plans.stages is 'A JSON list of objects with title, description, workoutIds and an optional clearance (question, precaution).';

alter table courses
  add constraint cover_url_must_be_https_or_media_path check (is_media_url(cover_url));
comment on table courses is 'The courses of the mind programme. Their units are in mind_sessions.';
comment on column courses.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column courses.course_no is 'Its position in the programme. Fixed.';
comment on column courses.title is 'The name of the course.';
comment on column courses.introduction is 'What the course covers.';
comment on column courses.cover_url is 'The picture. An https:// address, a /media/ path or null.';

alter table mind_sessions
  alter helps_with set default '{}',
  alter therapy_tags set default '{}',
  add constraint course_unit_requires_course_week_lesson_and_suggestion
    check (type <> 'course_unit' or num_nulls(course_no, week_no, lesson, suggestion) = 0),
  add constraint only_course_unit_may_have_course_week_lesson_or_suggestion
    check (type = 'course_unit' or num_nonnulls(course_no, week_no, lesson, suggestion) = 0),
  add constraint audio_url_must_be_https_or_media_path check (is_media_url(audio_url)),
  add constraint cover_url_must_be_https_or_media_path check (is_media_url(cover_url));
comment on table mind_sessions is 'Relaxations, mindfulness practices and course units.';
comment on column mind_sessions.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column mind_sessions.title is 'The name of the session. Up to 28 characters fit a goal card.';
comment on column mind_sessions.introduction is 'One or two sentences below the title.';
comment on column mind_sessions.type is 'relaxation, mindfulness or course_unit.';
comment on column mind_sessions.course_no is 'Course units only: the course. Fixed.';
comment on column mind_sessions.week_no is 'Course units only: the week within the course. Fixed.';
comment on column mind_sessions.minutes is 'The rounded duration.';
comment on column mind_sessions.helps_with is 'The side effects that it helps with.';
comment on column mind_sessions.therapy_tags is 'Only users in one of these therapies get it. Empty means everyone.';
comment on column mind_sessions.lesson is 'Course units only: the text before the practice. Blank lines separate paragraphs.';
comment on column mind_sessions.script is 'The transcript: a JSON list such as [{"text": "Sit back.", "pauseSec": 5, "startSec": null}]. An edit does not change the audio.';
comment on column mind_sessions.suggestion is 'Course units only: the one thing to try during the week.';
comment on column mind_sessions.audio_url is 'The recording. An https:// address, a /media/ path or null.';
comment on column mind_sessions.duration_sec is 'The length of the recording, or null without one.';
comment on column mind_sessions.cover_url is 'The picture. An https:// address, a /media/ path or null.';

alter table library_items
  alter format set default 'text',
  alter sort_index set default 1000,
  alter icon set default 'book-open-variant',
  alter therapy_tags set default '{}',
  alter side_effects set default '{}',
  add constraint body_or_media_url_is_required check (num_nonnulls(body, media_url) > 0),
  add constraint each_source_must_end_in_https_url check (has_https_urls(sources)),
  add constraint media_url_must_be_https_or_media_path check (is_media_url(media_url)),
  add constraint image_url_must_be_https_or_media_path check (is_media_url(image_url));
comment on table library_items is 'Articles, recordings and videos, including the nutrition and exercise knowledge pages.';
comment on column library_items.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column library_items.title is 'The headline.';
comment on column library_items.summary is 'One or two sentences, shown in lists.';
comment on column library_items.format is 'text, audio or video.';
comment on column library_items.topic is 'The section that lists it.';
comment on column library_items.sort_index is 'Its order within the topic; the chapter number for the topic plate.';
comment on column library_items.icon is 'A Material Design Icons glyph name.';
comment on column library_items.minutes is 'The time to read or play it.';
comment on column library_items.key_points is 'Exactly three short statements.';
comment on column library_items.body is 'Markdown: ## headings, paragraphs, lists, bold, and > for a caution.';
comment on column library_items.media_url is 'The recording or video. An https:// address, a /media/ path or null.';
comment on column library_items.image_url is 'The picture. An https:// address, a /media/ path or null.';
comment on column library_items.sources is 'Each entry is "Publisher: Title. https://address".';
comment on column library_items.therapy_tags is 'The therapies that it is relevant to.';
comment on column library_items.side_effects is 'The side effects that it is relevant to.';
comment on column library_items.verdict is 'The conclusion about a diet or supplement, or null.';
comment on column library_items.suggestion is 'The one thing to try that ends a chapter of the topic plate, or null.';

alter table reading_links
  add constraint url_must_be_valid_https_url check (
    url ~ (
      '^https://([a-zA-Z0-9]+(-+[a-zA-Z0-9]+)*\.)+[a-zA-Z]{2,}(:\d+)?' -- host and port
      || '([/?]([a-zA-Z0-9._~!$&''()*+,;=:@/?-]|%[0-9a-fA-F]{2})*)?' -- path and query
      || '(#([a-zA-Z0-9._~!$&''()*+,;=:@/?-]|%[0-9a-fA-F]{2})*)?$' -- fragment
    )
  );
comment on table reading_links is 'External articles in the library''s "More reading" section.';
comment on column reading_links.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column reading_links.title is 'The headline in the app. It need not equal that of the page.';
comment on column reading_links.publisher is 'The organisation behind the page.';
comment on column reading_links.summary is 'What the reader will find there.';
comment on column reading_links.topic is 'The section that lists it.';
comment on column reading_links.url is 'The address, starting with https://.';

alter table chat_topics
  alter self_help set default '{}',
  alter home_remedies set default '{}',
  alter behaviour set default '{}',
  alter therapy_tags set default '{}',
  alter linked_side_effects set default '{}',
  alter call_team_if set default '{}',
  alter shows_crisis_line set default false,
  add constraint red_flag_requires_urgency check (not red_flag or urgency is not null),
  add constraint urgency_requires_red_flag check (red_flag or urgency is null),
  add constraint red_flag_must_not_have_follow_up check (not red_flag or follow_up is null),
  add constraint red_flag_must_not_have_self_help_remedies_or_links
    check (not red_flag or self_help || home_remedies || linked_side_effects = '{}'),
  add constraint each_source_must_end_in_https_url check (has_https_urls(sources));
comment on table chat_topics is 'The chatbot''s replies: side effects and red flags.';
comment on column chat_topics.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column chat_topics.side_effect is 'The title that users see. It also counts as a keyword.';
comment on column chat_topics.keywords is 'Phrases such as "hot flush/flash" or "calf + $swollen". Operators need one space on each side. See docs/chatbot.md.';
comment on column chat_topics.explanation is 'The opening of the reply.';
comment on column chat_topics.self_help is 'Self-help tips. Empty in a red flag.';
comment on column chat_topics.home_remedies is 'Home remedies, without drugs or doses. Empty in a red flag.';
comment on column chat_topics.behaviour is 'Everyday tips. In a red flag: what to do while getting help.';
comment on column chat_topics.red_flag is 'True starts the reply with "Contact your care team now." and requires urgency.';
comment on column chat_topics.urgency is 'Red flags only: emergency, urgent or care_team.';
comment on column chat_topics.shows_crisis_line is 'True adds the crisis line from helplines to the reply.';
comment on column chat_topics.therapy_tags is 'The therapies that it is listed under. Empty means any.';
comment on column chat_topics.profile_side_effect is 'The side effect that the chatbot offers to add to the profile, or null.';
comment on column chat_topics.linked_side_effects is 'The reply links to the recipes, exercises and mind sessions for these side effects.';
comment on column chat_topics.call_team_if is 'Each entry completes "Call your team if".';
comment on column chat_topics.sources is 'Each entry is "Publisher: Title. https://address".';
comment on column chat_topics.follow_up is 'Null, or a JSON object with question and answers. Each answer has a label and a redFlagTopicId, which may be null.';

alter table helplines
  add constraint each_source_must_end_in_https_url check (has_https_urls(sources));
comment on table helplines is 'The emergency and crisis numbers of each country.';
comment on column helplines.id is 'The two-letter ISO 3166-1 country code in capitals, such as GB. Permanent.';
comment on column helplines.country_name is 'The name that users see.';
comment on column helplines.emergency_number is 'Digits, with optional single spaces.';
comment on column helplines.crisis_line_name is 'The name of the crisis service.';
comment on column helplines.crisis_number is 'Digits, with optional single spaces.';
comment on column helplines.sources is 'Each entry is "Publisher: Title. https://address".';

alter table community_groups
  alter icon set default 'account-group',
  alter sort_index set default 1000;
comment on table community_groups is 'The topic groups of the community.';
comment on column community_groups.id is 'Lowercase letters and digits, in words joined by hyphens. Permanent.';
comment on column community_groups.title is 'The name of the group.';
comment on column community_groups.description is 'Who or what the group is for.';
comment on column community_groups.icon is 'A Material Design Icons glyph name.';
comment on column community_groups.sort_index is 'Its order in the list.';
comment on column community_groups.therapy_tags is 'It is listed first for users in one of these therapies.';
comment on column community_groups.precaution_tags is 'It is listed first for users with one of these precautions.';
