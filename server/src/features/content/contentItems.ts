import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import {
  CONTENT_SCHEMAS,
  deriveRecipe,
  indexIngredients,
  ingredientSchema,
  recipeSourceSchema,
  type ContentItem,
  type ContentType,
  type Recipe,
} from '@sorrel/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Schema } from 'yup';

import type { ContentRow, ContentStore, ContentTable } from './contentStore';

type Logger = Pick<FastifyBaseLogger, 'warn'>;

export const TABLES_BY_TYPE: Record<ContentType, ContentTable> = {
  'chat-topics': 'chat_topics',
  'community-groups': 'community_groups',
  courses: 'courses',
  exercises: 'exercises',
  habits: 'habits',
  helplines: 'helplines',
  library: 'library_items',
  'mind-sessions': 'mind_sessions',
  plans: 'plans',
  'reading-links': 'reading_links',
  recipes: 'recipes',
  workouts: 'workouts',
};

function validateRow<Item>(schema: Schema<Item>, row: ContentRow): Item {
  return schema.validateSync(row, { stripUnknown: true });
}

/** Skips and logs a row that `convertRow` rejects, so that one malformed row never blanks a list. */
async function convertRows<Item>(store: ContentStore, table: ContentTable, log: Logger, convertRow: (row: ContentRow) => Item): Promise<Item[]> {
  const items: Item[] = [];
  for (const row of await store.listRows(table)) {
    try {
      items.push(convertRow(row));
    } catch (error) {
      log.warn({ table, id: row.id, reason: (error as Error).message }, 'Skipped a malformed content row');
    }
    // Converting a large table in one go would block every other request.
    await yieldToEventLoop();
  }
  return items;
}

/** Diets, allergens, traits and nutrients are derived here, so they follow every edit of a recipe or an ingredient. */
async function listRecipes(store: ContentStore, log: Logger): Promise<Recipe[]> {
  const ingredients = await convertRows(store, 'ingredients', log, row => validateRow(ingredientSchema, row));
  const ingredientsById = indexIngredients(ingredients);
  return convertRows(store, 'recipes', log, row => deriveRecipe(validateRow(recipeSourceSchema, row), ingredientsById));
}

export function listContentItems<Type extends ContentType>(store: ContentStore, type: Type, log: Logger): Promise<ContentItem<Type>[]> {
  if (type === 'recipes') {
    return listRecipes(store, log);
  }
  const schema = CONTENT_SCHEMAS[type] as Schema<ContentItem<Type>>;
  return convertRows(store, TABLES_BY_TYPE[type], log, row => validateRow(schema, row));
}
