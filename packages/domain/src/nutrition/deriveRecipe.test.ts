import { describe, expect, it } from 'vitest';

import { THERAPY_PHASES } from '../profile/vocabulary';
import { deriveRecipe } from './deriveRecipe';
import { indexIngredients, ingredientSchema, type Ingredient } from './ingredient';
import { NUTRIENT_KEYS, type Nutrients } from './nutrients';
import type { RecipeSource } from './recipeSource';

type IngredientOverrides = Partial<Omit<Ingredient, 'nutrients'>> & { nutrients?: Partial<Nutrients> };

const SOURCE: RecipeSource = {
  id: 'dish',
  title: 'Dish',
  introduction: 'A dish.',
  meal: 'snack',
  cuisine: 'british',
  method: 'simmer',
  texture: 'soft',
  temperature: 'room',
  form: 'bowl',
  servings: 2,
  minutes: 20,
  activeMinutes: 15,
  toppings: [],
  imageUrl: null,
  ingredients: [{ ingredientId: 'food', qty: 200, unit: 'g' }],
  steps: ['Heat the food for 5 minutes.'],
};

/** Derives a recipe that has, by default, 100 g of one ingredient per serving. */
function deriveFixture(
  ingredientOverrides: IngredientOverrides,
  sourceOverrides: Partial<RecipeSource> = {},
) {
  const ingredient = ingredientSchema.validateSync({
    id: 'food',
    name: 'food',
    aisle: 'grains',
    origins: ['plant'],
    allergens: [],
    traits: [],
    usdaId: '00000',
    ...ingredientOverrides,
    nutrients: {
      ...Object.fromEntries(NUTRIENT_KEYS.map(key => [key, 0])),
      ...ingredientOverrides.nutrients,
    },
  });
  return deriveRecipe({ ...SOURCE, ...sourceOverrides }, indexIngredients([ingredient]));
}

describe('deriveRecipe', () => {
  describe('nutrients', () => {
    it.each([
      ['g', 16],
      ['ml', 32],
      ['tsp', 64],
      ['tbsp', 192],
      ['pinch', 4],
      ['piece', 800],
    ] as const)('converts the unit %s to grams per serving', (unit, expectedKcal) => {
      const recipe = deriveFixture(
        { gramsPerMl: 2, gramsPerTeaspoon: 4, gramsPerPiece: 50, nutrients: { kcal: 100 } },
        { ingredients: [{ ingredientId: 'food', qty: 32, unit }] },
      );
      expect(recipe.nutrients.kcal).toBe(expectedKcal);
    });

    it('throws for an unknown ingredient', () => {
      expect(() => deriveFixture({ id: 'other' })).toThrow('unknown ingredientId food');
    });

    it('throws for a unit without a weight', () => {
      expect(() =>
        deriveFixture({}, { ingredients: [{ ingredientId: 'food', qty: 1, unit: 'tsp' }] }),
      ).toThrow('no weight for unit tsp');
    });
  });

  describe('removed ingredients', () => {
    const infused: Partial<RecipeSource> = {
      ingredients: [{ ingredientId: 'food', qty: 200, unit: 'g', removal: 'infused' }],
    };
    const sieved: Partial<RecipeSource> = {
      ingredients: [{ ingredientId: 'food', qty: 200, unit: 'g', removal: 'sieved' }],
    };

    it('counts a tenth of the nutrients of an infused ingredient', () => {
      expect(deriveFixture({ nutrients: { protein: 20 } }, infused).nutrients.protein).toBe(2);
    });

    it('halves only the fibre of a sieved ingredient', () => {
      expect(deriveFixture({ nutrients: { fibre: 6, sugars: 4 } }, sieved).nutrients).toMatchObject({
        fibre: 3,
        sugars: 4,
      });
    });

    it('keeps the allergens of an infused ingredient', () => {
      expect(deriveFixture({ allergens: ['celery'] }, infused).allergens).toEqual(['celery']);
    });

    it('weighs an infused ingredient in full for a flavour trait', () => {
      expect(deriveFixture({ traits: ['spicy'], traitMinGrams: 100 }, infused).traits).toContain('spicy');
    });

    it('omits rough for a sieved ingredient', () => {
      expect(deriveFixture({ traits: ['rough'] }, sieved).traits).not.toContain('rough');
    });

    it('does not count an infused starch as eaten', () => {
      expect(deriveFixture({ groups: ['plain_starch'] }, infused).helpsWith).not.toContain('diarrhoea');
    });
  });

  describe('storage', () => {
    const energyDense = { nutrients: { kcal: 500 } };

    it.each<[string, string, IngredientOverrides, Partial<RecipeSource>]>([
      ['chilled', 'a moist dish', {}, {}],
      ['chilled', 'a crunchy dish with a low energy density', {}, { texture: 'crunchy' }],
      ['chilled', 'a soft dish with a high energy density', energyDense, {}],
      ['dry', 'a crunchy dish with a high energy density', energyDense, { texture: 'crunchy' }],
      ['dry', 'crunchy baking', {}, { meal: 'baking', texture: 'crunchy' }],
      ['baked', 'soft baking', {}, { meal: 'baking' }],
      ['frozen', 'a frozen dish', {}, { temperature: 'frozen' }],
    ])('derives %s for %s', (expectedStorage, _description, ingredient, source) => {
      expect(deriveFixture(ingredient, source).storage).toBe(expectedStorage);
    });

    it.each([
      ['rice', 'basmati-rice'],
      ['chilled', 'puffed-rice'],
      ['chilled', 'rice-vinegar'],
    ])('derives %s for a dish with %s', (expectedStorage, id) => {
      const recipe = deriveFixture({ id }, { ingredients: [{ ingredientId: id, qty: 200, unit: 'g' }] });
      expect(recipe.storage).toBe(expectedStorage);
    });
  });

  describe('diets', () => {
    it.each([
      ['honey', 'vegetarian', 'vegan'],
      ['fish', 'pescatarian', 'vegetarian'],
      ['animal_rennet', 'pork_free', 'vegetarian'],
      ['meat', 'pork_free', 'pescatarian'],
      ['pork', 'lactose_free', 'pork_free'],
    ] as const)('treats the origin %s as %s but not %s', (origin, includedDiet, excludedDiet) => {
      const { diets } = deriveFixture({ origins: [origin] });
      expect(diets).toContain(includedDiet);
      expect(diets).not.toContain(excludedDiet);
    });

    it('lists an allergen and omits its diet', () => {
      const recipe = deriveFixture({ allergens: ['celery'] });
      expect(recipe.allergens).toEqual(['celery']);
      expect(recipe.diets).not.toContain('celery_free');
    });

    it('omits lactose_free even below traitMinGrams', () => {
      expect(deriveFixture({ traits: ['lactose'], traitMinGrams: 500 }).diets).not.toContain('lactose_free');
    });
  });

  describe('traits', () => {
    it.each<[string, IngredientOverrides, Partial<RecipeSource>]>([
      ['fatty', { nutrients: { fat: 17.6 } }, {}],
      ['very_sweet', { nutrients: { sugars: 27.1 } }, {}],
      ['salty', { nutrients: { salt: 1.3 } }, {}],
      ['high_fibre', { nutrients: { fibre: 5.1 } }, {}],
      ['low_energy', { nutrients: { kcal: 129 } }, {}],
      ['acidic', { traits: ['acidic'], traitMinGrams: 100 }, {}],
      ['fried', {}, { method: 'stir_fry' }],
      ['served_hot', {}, { temperature: 'hot' }],
      ['rough', {}, { texture: 'firm' }],
    ])('derives %s', (trait, ingredient, source) => {
      expect(deriveFixture(ingredient, source).traits).toContain(trait);
    });

    it('derives no trait at the nutrient limits', () => {
      expect(
        deriveFixture({ nutrients: { fat: 17.5, sugars: 27, salt: 1.2, fibre: 5, kcal: 130 } }).traits,
      ).toEqual([]);
    });

    it('ignores an ingredient trait below traitMinGrams', () => {
      expect(deriveFixture({ traits: ['acidic'], traitMinGrams: 101 }).traits).not.toContain('acidic');
    });

    it('keeps a safety trait below traitMinGrams', () => {
      expect(deriveFixture({ traits: ['unpasteurised'], traitMinGrams: 101 }).traits).toContain(
        'unpasteurised',
      );
    });

    it('omits rough for a blended ingredient', () => {
      expect(deriveFixture({ traits: ['rough'] }, { texture: 'smooth' }).traits).not.toContain('rough');
    });

    it('keeps rough for a topping on a smooth dish', () => {
      expect(
        deriveFixture({ traits: ['rough'] }, { texture: 'smooth', toppings: ['food'] }).traits,
      ).toContain('rough');
    });
  });

  describe('food safety', () => {
    it('suits every therapy when the egg is cooked until set', () => {
      const recipe = deriveFixture({ uncookedTrait: 'raw_egg' }, { steps: ['Cook the food until set.'] });
      expect(recipe.therapyTags).toEqual(THERAPY_PHASES);
    });

    it.each<[string, Partial<RecipeSource>]>([
      ['the method uses no heat', { method: 'no_cook', steps: ['Chill the food until set.'] }],
      ['no step has a cue', { steps: ['Heat the food.'] }],
      ['the cue precedes the ingredient', { steps: ['Cook the base until set.', 'Fold in the food.'] }],
      [
        'the cue describes chilling',
        { steps: ['Melt the chocolate.', 'Fold in the food. Chill until set.'] },
      ],
      ['the cue describes whisking', { steps: ['Whisk the food until it forms firm peaks.'] }],
      ['"set" means "set aside"', { steps: ['Beat the food until pale and set aside.'] }],
      ['the yolk stays runny', { steps: ['Cook the food until the white is set and the yolk is runny.'] }],
    ])('excludes chemotherapy when %s', (_description, source) => {
      expect(deriveFixture({ uncookedTrait: 'raw_egg' }, source).therapyTags).not.toContain('chemotherapy');
    });
  });

  describe('helpsWith', () => {
    it('is empty when no rule matches', () => {
      expect(deriveFixture({}, { texture: 'firm' }).helpsWith).toEqual([]);
    });

    it.each<[string, IngredientOverrides, Partial<RecipeSource>]>([
      ['fatigue', { nutrients: { kcal: 250, protein: 12 } }, { activeMinutes: 10 }],
      ['nausea', { groups: ['ginger'] }, {}],
      ['sore_mouth', {}, { texture: 'smooth' }],
      ['taste_change', { groups: ['herb'] }, {}],
      ['appetite_loss', { nutrients: { kcal: 130, protein: 7 } }, {}],
      ['constipation', { nutrients: { fibre: 5 } }, {}],
      ['diarrhoea', { groups: ['plain_starch'] }, {}],
      ['weight_gain', { groups: ['produce'], nutrients: { fibre: 3 } }, { meal: 'salad', servings: 1 }],
      ['hot_flushes', {}, { temperature: 'cold' }],
      ['osteoporosis', { nutrients: { calciumMg: 250, protein: 8 } }, {}],
    ])('derives %s', (sideEffect, ingredient, source) => {
      expect(deriveFixture(ingredient, source).helpsWith).toContain(sideEffect);
    });

    it.each<[string, string, IngredientOverrides, Partial<RecipeSource>]>([
      ['nausea', 'hot fish', { origins: ['fish'] }, { temperature: 'hot' }],
      ['nausea', 'caffeine', { traits: ['caffeine'] }, {}],
      ['nausea', 'a rich dish', { nutrients: { fat: 7, saturatedFat: 7 } }, {}],
      ['nausea', 'a little raw onion', { traits: ['strong_smell'], traitMinGrams: 500 }, { form: 'salad' }],
      [
        'sore_mouth',
        'a little raw garlic',
        { traits: ['strong_smell'], traitMinGrams: 500 },
        { form: 'dip' },
      ],
      ['sore_mouth', 'strong ginger', { groups: ['ginger'] }, {}],
      ['sore_mouth', 'plain rice', {}, { form: 'rice_dish', meal: 'side' }],
      ['diarrhoea', 'a strong smell', { traits: ['strong_smell'] }, {}],
      [
        'nausea',
        'an onion topping',
        { traits: ['strong_smell'], traitMinGrams: 500 },
        { toppings: ['food'] },
      ],
      [
        'diarrhoea',
        'a little cooked onion',
        { groups: ['plain_starch', 'produce'], traits: ['strong_smell'], traitMinGrams: 500 },
        {},
      ],
      ['diarrhoea', 'pulses', { groups: ['plain_starch', 'pulse'] }, {}],
      [
        'diarrhoea',
        'potato with its skin',
        { id: 'potato' },
        { ingredients: [{ ingredientId: 'potato', qty: 200, unit: 'g' }] },
      ],
      ['diarrhoea', 'an acidic dish', { traits: ['acidic'] }, {}],
      ['diarrhoea', 'a drink with seeds', { groups: [], traits: ['rough'] }, { meal: 'drink', servings: 1 }],
      [
        'diarrhoea',
        'a sweet drink',
        { groups: [], nutrients: { sugars: 8 } },
        { meal: 'drink', servings: 1 },
      ],
    ])('omits %s for %s', (sideEffect, _description, ingredient, source) => {
      expect(deriveFixture({ groups: ['plain_starch'], ...ingredient }, source).helpsWith).not.toContain(
        sideEffect,
      );
    });

    it.each([
      ['frozen', true],
      ['room', false],
    ] as const)('for a sweet dish at the temperature %s, includes nausea: %s', (temperature, expected) => {
      const recipe = deriveFixture({ groups: ['ginger'], nutrients: { sugars: 20 } }, { temperature });
      expect(recipe.helpsWith.includes('nausea')).toBe(expected);
    });

    it('omits a side effect that excludes one of the traits', () => {
      expect(deriveFixture({ groups: ['ginger'] }, { method: 'fry' }).helpsWith).not.toContain('nausea');
    });
  });

  describe('ingredients', () => {
    it('serves only the terms that the steps use', () => {
      const recipe = deriveFixture(
        { name: 'olive oil', terms: ['oil', 'fat'] },
        { steps: ['Heat the oil.'] },
      );
      expect(recipe.ingredients[0]?.terms).toEqual(['oil']);
    });

    it('names a weighed ingredient in the plural', () => {
      expect(deriveFixture({ name: 'carrot', pluralName: 'carrots' }).ingredients[0]?.name).toBe('carrots');
    });
  });
});
