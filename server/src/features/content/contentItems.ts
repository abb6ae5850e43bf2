import { Readable } from 'node:stream';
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
import attempt from 'lodash/attempt';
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
async function* convertRows<Item>(store: ContentStore, table: ContentTable, log: Logger, convertRow: (row: ContentRow) => Item): AsyncGenerator<Item> {
  for (const row of await store.listRows(table)) {
    const item = attempt(() => convertRow(row));
    if (item instanceof Error) {
      log.warn({ table, id: row.id, reason: item.message }, 'Skipped a malformed content row');
    } else {
      yield item;
    }
    // Converting a large table in one go would block every other request.
    await yieldToEventLoop();
  }
}

function collectItems<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  return Readable.from(items).toArray() as Promise<Item[]>;
}

/** Diets, allergens, traits and nutrients are derived here, so they follow every edit of a recipe or an ingredient. */
async function* iterateRecipes(store: ContentStore, log: Logger): AsyncGenerator<Recipe> {
  const ingredients = await collectItems(convertRows(store, 'ingredients', log, row => validateRow(ingredientSchema, row)));
  const ingredientsById = indexIngredients(ingredients);
  yield* convertRows(store, 'recipes', log, row => deriveRecipe(validateRow(recipeSourceSchema, row), ingredientsById));
}

/** Yields one item at a time, so that a large catalogue is never on the heap as a whole. */
export function iterateContentItems<Type extends ContentType>(store: ContentStore, type: Type, log: Logger): AsyncIterable<ContentItem<Type>> {
  if (type === 'recipes') {
    return iterateRecipes(store, log);
  }
  const schema = CONTENT_SCHEMAS[type] as Schema<ContentItem<Type>>;
  return convertRows(store, TABLES_BY_TYPE[type], log, row => validateRow(schema, row));
}

export function listContentItems<Type extends ContentType>(store: ContentStore, type: Type, log: Logger): Promise<ContentItem<Type>[]> {
  return collectItems(iterateContentItems(store, type, log));
}
