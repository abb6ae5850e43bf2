import {
  ALLERGENS,
  DIETS,
  FOOD_TRAITS,
  getGramsPerUnit,
  MOVEMENT_TRAITS,
  PRECAUTIONS,
  SIDE_EFFECTS,
  THERAPY_PHASES,
  UNITS,
  URGENCY_LEVELS,
} from '@sorrel/domain';
import { sql } from 'kysely';
import isPlainObject from 'lodash/isPlainObject';
import maxBy from 'lodash/maxBy';
import set from 'lodash/set';
import snakeCase from 'lodash/snakeCase';
import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';

import { seedContent } from '../../server/src/features/content/seedContent';
import { ROW_SCHEMAS } from '../../server/src/features/staff/contentFields';
import { getShippedContent } from '../support/testServer';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { createConsole, EDITOR_ROLE } from './staffConsole';

const content = getShippedContent();
const { database, drop } = await createTemporaryDatabase();
afterAll(drop);
await seedContent(database, content);
const editor = createConsole(database, EDITOR_ROLE);

const SAMPLE_VALUES = [undefined, null, '', 'Not A Tag', 'a'.repeat(101), -1, 0, 1.5, 100_000, [], {}];

/** The path of every value in `value`, following only the first item of each list. */
function listPaths(value) {
  const keys = Array.isArray(value) ? [0] : Object.keys(isPlainObject(value) ? value : {});
  return keys.flatMap(key => [[key], ...listPaths(value[key]).map(path => [key, ...path])]);
}

function buildUpdate(table, id, field, value) {
  const column = pg.escapeIdentifier(snakeCase(field));
  const record = pg.escapeLiteral(JSON.stringify({ [snakeCase(field)]: value }));
  return `update ${table} set ${column} = (jsonb_populate_record(null::${table}, ${record})).${column} where id = '${id}' returning *`;
}

/** Returns undefined if the database rejects the data: SQLSTATE class 22 or 23. */
async function findStoredRow(statement) {
  try {
    return (await editor.dryRunSql(statement)).rows[0];
  } catch (error) {
    expect(error.code).toMatch(/^2[23]/);
    return undefined;
  }
}

describe('the console and the domain', () => {
  it.each([
    ['ingredients', 'allergens[]', ALLERGENS],
    ['ingredients', 'traits[]', FOOD_TRAITS],
    ['recipes', 'ingredients[].unit', UNITS],
    ['habits', 'excluded_diets[]', DIETS],
    ['exercises', 'traits[]', MOVEMENT_TRAITS],
    ['exercises', 'symptoms[]', SIDE_EFFECTS],
    ['plans', 'stages[].clearance.precaution', PRECAUTIONS],
    ['chat_topics', 'therapy_tags[]', THERAPY_PHASES],
    ['chat_topics', 'urgency', URGENCY_LEVELS],
  ])('have the same vocabulary for %s.%s', async (table, field, allowedValues) => {
    const { rows } =
      await sql`select allowed_values from content_fields where table_name = ${table} and field = ${field}`.execute(
        database,
      );
    expect(rows).toEqual([{ allowedValues }]);
  });

  it.each(UNITS)('agree on which ingredients convert the unit %s', async unit => {
    for (const ingredient of content.ingredients.filter(({ id }) =>
      ['oats', 'pear', 'whole-milk'].includes(id),
    )) {
      const lines = [{ ingredientId: ingredient.id, qty: 1, unit }];
      const storedRow = await findStoredRow(
        buildUpdate('recipes', content.recipes[0].id, 'ingredients', lines),
      );
      expect(storedRow !== undefined).toBe(getGramsPerUnit(ingredient, unit) !== null);
    }
  });
});

describe('the console', () => {
  it.each(Object.keys(content))('stores no row of %s that the server would skip', async table => {
    const row = maxBy(content[table], candidate => listPaths(candidate).length);
    const invalidEdits = [];
    for (const path of listPaths(row)) {
      for (const value of SAMPLE_VALUES) {
        const [field] = path;
        const editedRow = set(structuredClone(row), path, value);
        const storedRow = await findStoredRow(buildUpdate(table, row.id, field, editedRow[field]));
        if (storedRow && !ROW_SCHEMAS[table].isValidSync(storedRow)) {
          invalidEdits.push({ path, value });
        }
      }
    }
    expect(invalidEdits).toEqual([]);
  });
});
