import { boolean, number, object, string, type InferType } from 'yup';

import { ALLERGENS } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createTextListField,
} from '../schemaFields';
import { FOOD_TRAITS } from './foodTraits';
import { NUTRIENT_KEYS, nutrientsSchema } from './nutrients';

/** In shopping-list order. `none` is for tap water and ice, which nobody buys. */
export const AISLES = [
  'fruit',
  'vegetables',
  'herbs',
  'bakery',
  'dairy_and_eggs',
  'chilled',
  'meat',
  'fish',
  'grains',
  'tins_and_jars',
  'oils_and_sauces',
  'spices',
  'nuts_and_dried_fruit',
  'baking',
  'drinks',
  'frozen',
  'none',
] as const;
export type Aisle = (typeof AISLES)[number];

export const INGREDIENT_ORIGINS = [
  'plant',
  'dairy',
  'egg',
  'honey',
  'fish',
  'shellfish',
  'meat',
  'pork',
  'animal_rennet',
] as const;
export type IngredientOrigin = (typeof INGREDIENT_ORIGINS)[number];

/** The groups whose weight in a serving decides which side effects a recipe helps with. */
export const FOOD_GROUPS = [
  'produce',
  'pulse',
  'wholegrain',
  'plain_starch',
  'herb',
  'spice',
  'ginger',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

/** The food safety traits that thorough cooking removes. */
export const UNCOOKED_TRAITS = [
  'raw_egg',
  'raw_fish',
  'rare_meat',
  'cold_smoked_fish',
  'unpasteurised',
  'raw_sprouts',
] as const;
export type UncookedTrait = (typeof UNCOOKED_TRAITS)[number];

const gramsField = number().positive().nullable().defined().default(null);

/** A row of the ingredient table. `origins`, `allergens` and `traits` have no default, so an untagged row is invalid. */
export const ingredientSchema = object({
  id: createContentIdField(),
  name: string().required(),
  /** Set for ingredients that can be counted, whose `name` is then singular. */
  pluralName: string().nullable().defined().default(null),
  /** What a step may call the ingredient, besides `name` and `pluralName`. */
  terms: createTextListField().default([]),
  aisle: createEnumField(AISLES),
  origins: createEnumListField(INGREDIENT_ORIGINS).min(1),
  allergens: createEnumListField(ALLERGENS),
  traits: createEnumListField(FOOD_TRAITS),
  /** Grams per serving from which `traits` apply. Null means any amount. Safety traits ignore it. */
  traitMinGrams: gramsField,
  /** Applies unless the recipe cooks the ingredient through. */
  uncookedTrait: string<UncookedTrait>().oneOf(UNCOOKED_TRAITS).nullable().defined().default(null),
  groups: createEnumListField(FOOD_GROUPS).default([]),
  /** The edible part of one piece. */
  gramsPerPiece: gramsField,
  gramsPerTeaspoon: gramsField,
  gramsPerMl: gramsField,
  /** The NDB number of the USDA SR28 row that `nutrients` comes from. */
  usdaId: string()
    .required()
    .matches(/^\d{5}$/),
  /** True when SR28 lacks the food and `usdaId` is the nearest row, which makes every figure an estimate. */
  isUsdaSubstitute: boolean().required().default(false),
  /** The figures that replace a blank or unrepresentative value of the SR28 row. */
  estimatedNutrients: createEnumListField(NUTRIENT_KEYS).default([]),
  /** Per 100 g. */
  nutrients: nutrientsSchema.required(),
});
export type Ingredient = InferType<typeof ingredientSchema>;

export type IngredientsById = ReadonlyMap<string, Ingredient>;

export function indexIngredients(ingredients: readonly Ingredient[]): IngredientsById {
  return new Map(ingredients.map(ingredient => [ingredient.id, ingredient]));
}
