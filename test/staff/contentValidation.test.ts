import { afterAll, describe, expect, it } from 'vitest';

import { seedContent } from '../../server/src/features/content/seedContent';
import { getShippedContent } from '../support/testServer';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { createConsole, EDITOR_ROLE } from './staffConsole';

const content = getShippedContent();
const { database, drop } = await createTemporaryDatabase();
afterAll(drop);
await seedContent(database, content);
const editor = createConsole(database, EDITOR_ROLE);

const RECIPE_ID = content.recipes[0].id;
const RED_FLAG_ID = content.chat_topics
  .find(topic => topic.id === 'nausea')
  .followUp.answers.find(answer => answer.redFlagTopicId).redFlagTopicId;

function setIngredientLine(overrides) {
  const line = { ingredientId: 'oats', qty: 40, unit: 'g', ...overrides };
  return `update recipes set ingredients = '${JSON.stringify([line])}' where id = '${RECIPE_ID}'`;
}

function insertHabit(id) {
  return `insert into habits (id, title, reason, tip, day_type, traits, excluded_diets) values ('${id}', 'Sip', 'It helps', 'Slowly', 'any', '{}', '{}')`;
}

describe('fields', () => {
  it.each([
    [
      'a mistyped tag',
      `update ingredients set allergens = '{glutten}'`,
      'allergens[1] is "glutten", but must be one of: gluten, milk',
    ],
    [
      'a mistyped tag in JSON',
      setIngredientLine({ unit: 'cup' }),
      'ingredients[1].unit is "cup", but must be one of: g, ml',
    ],
    [
      'a mistyped JSON key',
      setIngredientLine({ notes: 'rolled' }),
      'ingredients[1] has the unknown key "notes"',
    ],
    ['a blank text', `update recipes set title = ' '`, 'title must not be blank'],
    ['a malformed id', insertHabit('Sip Water'), 'id has an invalid format: "Sip Water"'],
    ['the id of an item in another table', insertHabit(RECIPE_ID), 'id is already used in recipes'],
    ['a changed id', `update recipes set id = id || '-new'`, 'id cannot change'],
    [
      'repetitions without a pace',
      `update exercises set seconds_per_repetition = null`,
      'repetitions_require_seconds_per_repetition',
    ],
  ])('rejects %s', async (_name, statement, expectedMessage) => {
    await expect(editor.dryRunSql(statement)).rejects.toThrow(expectedMessage);
  });

  it("gives the column's comment as a hint", async () => {
    await expect(editor.dryRunSql(insertHabit('Sip Water'))).rejects.toMatchObject({
      hint: expect.stringContaining('joined by hyphens'),
    });
  });

  it('validates an editor who enables the seeding setting', async () => {
    await expect(
      editor.dryRunSql(`set local sorrel.seeding = 'on'`, insertHabit('Sip Water')),
    ).rejects.toThrow('invalid format');
  });
});

describe('links', () => {
  it.each([
    ['an http link', `update reading_links set url = 'http://example.org'`, 'url has an invalid format'],
    [
      'a link with a space',
      `update reading_links set url = 'https://example.org/a b'`,
      'url_must_be_valid_https_url',
    ],
    [
      'a link without a domain',
      `update reading_links set url = 'https://example'`,
      'url_must_be_valid_https_url',
    ],
    [
      'an http source',
      `update library_items set sources = '{"Trust: Page. http://example.org"}'`,
      'each_source_must_end_in_https_url',
    ],
    [
      'an http video',
      `update exercises set video_url = 'http://example.org/a.mp4'`,
      'video_url_must_be_https_or_media_path',
    ],
  ])('rejects %s', async (_name, statement, expectedMessage) => {
    await expect(editor.dryRunSql(statement)).rejects.toThrow(expectedMessage);
  });
});

describe('references', () => {
  it.each([
    ['ingredient of a recipe', setIngredientLine({ ingredientId: 'missing' })],
    ['ingredient of a habit', `update habits set recipe_ingredients = '{missing}'`],
    ['easier exercise', `update exercises set easier_id = 'missing'`],
    ['harder exercise', `update exercises set harder_id = 'missing'`],
    ['exercise of a workout', `update workouts set items = jsonb_set(items, '{0,exerciseId}', '"missing"')`],
    ['workout of a plan', `update plans set stages = jsonb_set(stages, '{0,workoutIds,0}', '"missing"')`],
    [
      'follow-up topic',
      `update chat_topics set follow_up = jsonb_set(follow_up, '{answers,0,redFlagTopicId}', '"missing"')`,
    ],
  ])('rejects an unknown %s', async (_name, statement) => {
    await expect(editor.dryRunSql(statement)).rejects.toThrow('"missing", which is unknown or retired');
  });

  it.each([
    ['ingredients', 'oats'],
    ['exercises', content.workouts[0].items[0].exerciseId],
    ['workouts', content.plans[0].stages[0].workoutIds[0]],
    ['chat_topics', RED_FLAG_ID],
  ])('rejects retiring a row of %s that is in use', async (table, id) => {
    await expect(editor.dryRunSql(`update ${table} set retired = true where id = '${id}'`)).rejects.toThrow(
      `"${id}", which is unknown or retired`,
    );
  });

  it('accepts retiring a row that only retired rows use', async () => {
    const { numAffectedRows } = await editor.dryRunSql(
      'update plans set retired = true',
      'update workouts set retired = true',
    );
    expect(Number(numAffectedRows)).toBe(content.workouts.length);
  });

  it('rejects a unit for which the ingredient has no weight', async () => {
    await expect(editor.dryRunSql(setIngredientLine({ unit: 'piece' }))).rejects.toThrow(
      '"oats", which has no weight for the unit "piece"',
    );
  });

  it('rejects removing a weight that a recipe uses', async () => {
    await expect(
      editor.dryRunSql(`update ingredients set grams_per_ml = null where id = 'whole-milk'`),
    ).rejects.toThrow('has no weight for the unit "ml"');
  });
});

describe('chat topics', () => {
  it.each([
    ['a red flag without urgency', 'urgency = null', 'red_flag_requires_urgency'],
    ['urgency without a red flag', 'red_flag = false', 'urgency_requires_red_flag'],
    [
      'downgrading a red flag that a follow-up opens',
      'red_flag = false, urgency = null',
      'is not a red flag',
    ],
    ['home remedies in a red flag', `home_remedies = '{Tea}'`, 'red_flag_must_not_have_self_help'],
    [
      'a keyword with invalid syntax',
      `keywords = '{"calf +swollen"}'`,
      'keywords[1] has an invalid format: "calf +swollen"',
    ],
    ['an unknown word group', `keywords = '{"calf + $swolen"}'`, 'unknown word group $swolen'],
  ])('rejects %s', async (_name, assignment, expectedMessage) => {
    await expect(
      editor.dryRunSql(`update chat_topics set ${assignment} where id = '${RED_FLAG_ID}'`),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('the mind programme', () => {
  it.each([
    ['retiring a course', 'update courses set retired = true'],
    ['retiring a unit', 'update mind_sessions set retired = true where week_no = 2'],
    ['moving a unit', 'update mind_sessions set week_no = 3 where week_no = 2'],
  ])('rejects %s', async (_name, statement) => {
    await expect(editor.dryRunSql(statement)).rejects.toThrow('cannot be added, moved or retired');
  });
});

describe('the shipped content', () => {
  it.each(Object.keys(content))('can be saved unchanged by an editor: %s', async table => {
    const { numAffectedRows } = await editor.dryRunSql(`update ${table} set retired = false`);
    expect(Number(numAffectedRows)).toBe(content[table].length);
  });
});
