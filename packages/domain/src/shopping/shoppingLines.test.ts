import { describe, expect, it } from 'vitest';

import { loadShippedCatalogue } from '../../../../dev/server/shippedCatalogue';
import { buildIngredient, buildRecipe } from '../../../../test/support/recipeFixtures';
import {
  isRecipeListed,
  markIngredientChecked,
  markPurchasesCleared,
  upsertShoppingRecipe,
} from './shoppingEdits';
import { buildShoppingLines } from './shoppingLines';
import { shoppingRecipeCollection } from './shoppingRecipe';

const NOW = new Date('2027-01-11T09:00:00Z');
const LEMON = { name: 'lemon', pluralName: 'lemons', unit: 'piece', gramsPerUnit: 60, aisle: 'fruit' };

/** One listed recipe for each of `ingredients`. */
function buildEntries(...ingredients) {
  return ingredients.map((fields, index) =>
    upsertShoppingRecipe(
      undefined,
      buildRecipe({ id: `recipe-${index}`, ingredients: [buildIngredient(fields)] }),
      2,
      NOW,
    ),
  );
}

function formatLines(entries) {
  return buildShoppingLines(entries).map(({ amount, name }) => `${amount} ${name}`);
}

describe('buildShoppingLines', () => {
  it.each([
    ['350 g oats', { qty: 200 }, { qty: 150 }],
    ['3 lemons', { ...LEMON, qty: 1 }, { ...LEMON, qty: 2 }],
    ['1 lemon', { ...LEMON, qty: 0.5 }, { ...LEMON, qty: 0.5 }],
    [
      '2 tbsp oil',
      { name: 'oil', qty: 3, unit: 'tsp', gramsPerUnit: 4.5 },
      { name: 'oil', qty: 1, unit: 'tbsp', gramsPerUnit: 13.5 },
    ],
    [
      '230 ml milk',
      { name: 'milk', qty: 2, unit: 'tbsp', gramsPerUnit: 15.3 },
      { name: 'milk', qty: 200, unit: 'ml', gramsPerUnit: 1.03 },
    ],
    ['316 g flour', { name: 'flour', qty: 2, unit: 'tbsp', gramsPerUnit: 7.8 }, { name: 'flour', qty: 300 }],
    ['220 g lemons', { ...LEMON, qty: 2 }, { ingredientId: 'lemon', name: 'lemons', qty: 100 }],
  ])('merges two recipes into "%s"', (expected, first, second) => {
    expect(formatLines(buildEntries(first, second))).toEqual([expected]);
  });

  it('scales to the listed servings', () => {
    const recipe = buildRecipe({ servings: 2, ingredients: [buildIngredient({ name: 'flour', qty: 300 })] });
    expect(formatLines([upsertShoppingRecipe(undefined, recipe, 3, NOW)])).toEqual(['450 g flour']);
  });

  it('rounds pieces up', () => {
    expect(formatLines(buildEntries({ ...LEMON, qty: 1.3 }))).toEqual(['2 lemons']);
  });

  it('omits tap water', () => {
    expect(formatLines(buildEntries({ name: 'water', aisle: 'none' }))).toEqual([]);
  });

  it('orders by aisle, then by name', () => {
    const lines = buildShoppingLines(buildEntries({ name: 'oats' }, { name: 'barley' }, LEMON));
    expect(lines.map(({ ingredientId }) => ingredientId)).toEqual(['lemon', 'barley', 'oats']);
  });
});

describe('a checked ingredient', () => {
  const [entry, otherEntry] = buildEntries({ qty: 200 }, { qty: 150 });
  const checkedEntry = markIngredientChecked(entry, 'oats', true, NOW);

  it('stays on the list with its amount', () => {
    expect(buildShoppingLines([checkedEntry])).toMatchObject([{ amount: '200 g', isChecked: true }]);
  });

  it('can be unchecked', () => {
    expect(buildShoppingLines([markIngredientChecked(checkedEntry, 'oats', false, NOW)])).toEqual(
      buildShoppingLines([entry]),
    );
  });

  it('asks only for the difference when another recipe needs it', () => {
    expect(buildShoppingLines([checkedEntry, otherEntry])).toMatchObject([
      { amount: '150 g', alreadyCheckedAmount: '200 g', isChecked: false },
    ]);
  });

  it('asks only for the difference when the servings rise', () => {
    const updatedEntry = upsertShoppingRecipe(checkedEntry, buildRecipe(), 3, NOW);
    expect(buildShoppingLines([updatedEntry])).toMatchObject([{ amount: '100 g', isChecked: false }]);
  });

  it('disappears when cleared', () => {
    expect(buildShoppingLines([markPurchasesCleared(checkedEntry, NOW)])).toEqual([]);
  });

  it('takes its recipe off the list when it is the last one cleared', () => {
    expect(isRecipeListed(markPurchasesCleared(checkedEntry, NOW))).toBe(false);
  });
});

describe('upsertShoppingRecipe', () => {
  it('builds a record that the API accepts from every shipped recipe', () => {
    const invalidRecipes = loadShippedCatalogue().recipes.filter(
      recipe =>
        !shoppingRecipeCollection.schema.isValidSync(upsertShoppingRecipe(undefined, recipe, 12, NOW), {
          strict: true,
        }),
    );
    expect(invalidRecipes).toEqual([]);
  });
});
