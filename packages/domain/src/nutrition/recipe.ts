import { array, number, object, string, type InferType } from 'yup';

import { ALLERGENS, DIETS, SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
  createTextListField,
} from '../schemaFields';
import { FOOD_TRAITS } from './foodTraits';

export const MEALS = [
  'breakfast',
  'soup',
  'salad',
  'main',
  'side',
  'snack',
  'drink',
  'baking',
  'dessert',
] as const;
export type Meal = (typeof MEALS)[number];

export const UNITS = ['g', 'ml', 'tsp', 'tbsp', 'pinch', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

const recipeIngredientSchema = object({
  ingredientId: createContentIdField(),
  /** Singular for the unit `piece` ("onion"), otherwise as it reads after a quantity ("red lentils"). */
  name: string().required(),
  /** Set only for the unit `piece`. */
  pluralName: string().optional(),
  qty: number().required().positive(),
  unit: createEnumField(UNITS),
  /** Preparation, such as "finely chopped". */
  note: string().optional(),
});
export type RecipeIngredient = InferType<typeof recipeIngredientSchema>;

const amountField = number().required().min(0);

/** Per serving. Grams, except `kcal` and the fields whose name ends in `Mg`. */
const nutrientsSchema = object({
  kcal: amountField,
  protein: amountField,
  fat: amountField,
  saturatedFat: amountField,
  carbohydrate: amountField,
  sugars: amountField,
  fibre: amountField,
  salt: amountField,
  calciumMg: amountField,
  ironMg: amountField,
});
export type Nutrients = InferType<typeof nutrientsSchema>;

/** A recipe as `GET /content/recipes` returns it, including the fields derived from its ingredients. */
export const recipeSchema = object({
  id: createContentIdField(),
  title: string().required(),
  introduction: string().required(),
  meal: createEnumField(MEALS),
  servings: createIntegerField(MIN_SERVINGS, MAX_SERVINGS),
  minutes: createIntegerField(1, 600),
  ingredients: array(recipeIngredientSchema).required().min(1),
  steps: createTextListField().min(1),
  imageUrl: string().nullable().defined(),
  diets: createEnumListField(DIETS),
  allergens: createEnumListField(ALLERGENS),
  traits: createEnumListField(FOOD_TRAITS),
  therapyTags: createEnumListField(THERAPY_PHASES),
  helpsWith: createEnumListField(SIDE_EFFECTS),
  nutrients: nutrientsSchema.required(),
});
export type Recipe = InferType<typeof recipeSchema>;
