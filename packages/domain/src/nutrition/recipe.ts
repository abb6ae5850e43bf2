import { array, number, object, string, type InferType } from 'yup';

import { ALLERGENS, DIETS, SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
  createTextListField,
} from '../schemaFields';
import { CUISINES } from './dishVocabulary';
import { FOOD_TRAITS } from './foodTraits';
import { AISLES } from './ingredient';
import { nutrientsSchema } from './nutrients';
import { STORAGE_CATEGORIES } from './storage';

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
const MAX_RECIPE_MINUTES = 600;

export const recipeIngredientSchema = object({
  ingredientId: createContentIdField(),
  /** Singular for the unit `piece` ("onion"), otherwise as it reads after a quantity ("red lentils"). */
  name: string().required(),
  /** Set only for the unit `piece`. */
  pluralName: string().optional(),
  qty: number().required().positive(),
  unit: createEnumField(UNITS),
  /** The weight of one `unit`, with which the shopping list adds up different units. */
  gramsPerUnit: number().required().positive(),
  /** Preparation, such as "finely chopped". */
  note: string().optional(),
  aisle: createEnumField(AISLES),
  /** What this recipe's steps call the ingredient, where that differs from `name` and `pluralName`. */
  terms: createTextListField().optional(),
});
export type RecipeIngredient = InferType<typeof recipeIngredientSchema>;

/** A recipe as `GET /content/recipes` returns it, including the fields derived from its ingredients. */
export const recipeSchema = object({
  id: createContentIdField(),
  title: string().required(),
  introduction: string().required(),
  meal: createEnumField(MEALS),
  cuisine: createEnumField(CUISINES),
  servings: createIntegerField(MIN_SERVINGS, MAX_SERVINGS),
  /** From start to table, including chilling, freezing and rising. */
  minutes: createIntegerField(1, MAX_RECIPE_MINUTES),
  /** The hands-on part of `minutes`. */
  activeMinutes: createIntegerField(1, MAX_RECIPE_MINUTES),
  ingredients: array(recipeIngredientSchema).required().min(1),
  steps: createTextListField().min(1),
  imageUrl: string().nullable().defined(),
  diets: createEnumListField(DIETS),
  allergens: createEnumListField(ALLERGENS),
  traits: createEnumListField(FOOD_TRAITS),
  therapyTags: createEnumListField(THERAPY_PHASES),
  helpsWith: createEnumListField(SIDE_EFFECTS),
  nutrients: nutrientsSchema.required(),
  /** Optional because a phone's cached catalogue may predate the field. */
  storage: createEnumField(STORAGE_CATEGORIES).optional(),
});
export type Recipe = InferType<typeof recipeSchema>;
