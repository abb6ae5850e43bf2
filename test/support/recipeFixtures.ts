import { randomUUID } from 'node:crypto';

import { DIETS, THERAPY_PHASES, type Recipe, type RecipeIngredient, type ShoppingItem } from '@sorrel/domain';

export function buildIngredient(fields: Partial<RecipeIngredient> = {}): RecipeIngredient {
  const { name = 'oats' } = fields;
  return { ingredientId: name, name, qty: 200, unit: 'g', gramsPerUnit: 1, aisle: 'grains', ...fields };
}

/** The defaults suit every profile. */
export function buildRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: 'porridge',
    title: 'Porridge',
    introduction: 'Warm and plain.',
    meal: 'breakfast',
    cuisine: 'british',
    servings: 2,
    minutes: 10,
    activeMinutes: 5,
    ingredients: [buildIngredient()],
    steps: ['Simmer the oats for 5 minutes.'],
    imageUrl: null,
    diets: [...DIETS],
    allergens: [],
    traits: [],
    therapyTags: [...THERAPY_PHASES],
    helpsWith: [],
    nutrients: {
      kcal: 380,
      protein: 13,
      fat: 7,
      saturatedFat: 1,
      carbohydrate: 58,
      sugars: 1,
      fibre: 10,
      salt: 0,
      calciumMg: 52,
      ironMg: 4,
    },
    ...fields,
  };
}

export function buildShoppingItem(fields: Partial<ShoppingItem> = {}): ShoppingItem {
  const createdAt = '2027-01-11T09:00:00.000Z';
  return { id: randomUUID(), text: 'Tea', isChecked: false, createdAt, updatedAt: createdAt, ...fields };
}
