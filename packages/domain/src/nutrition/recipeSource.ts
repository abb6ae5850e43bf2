import { array, string, type InferType } from 'yup';

import { createContentIdField, createEnumField } from '../schemaFields';
import { COOKING_METHODS, DISH_FORMS, SERVING_TEMPERATURES, TEXTURES } from './dishVocabulary';
import { recipeIngredientSchema, recipeSchema } from './recipe';

/** `infused`: lifted or strained out before serving. `sieved`: eaten without its skins, pips or strings. */
export const INGREDIENT_REMOVALS = ['infused', 'sieved'] as const;
type IngredientRemoval = (typeof INGREDIENT_REMOVALS)[number];

const ingredientLineSchema = recipeIngredientSchema
  .pick(['ingredientId', 'qty', 'unit', 'note'])
  .shape({ removal: string<IngredientRemoval>().oneOf(INGREDIENT_REMOVALS).optional() });
export type IngredientLine = InferType<typeof ingredientLineSchema>;

/** A recipe as an editor types it. `deriveRecipe` computes the rest from the ingredient table. */
export const recipeSourceSchema = recipeSchema
  .pick([
    'id',
    'title',
    'introduction',
    'meal',
    'cuisine',
    'servings',
    'minutes',
    'activeMinutes',
    'steps',
    'imageUrl',
  ])
  .shape({
    method: createEnumField(COOKING_METHODS),
    texture: createEnumField(TEXTURES),
    temperature: createEnumField(SERVING_TEMPERATURES),
    form: createEnumField(DISH_FORMS),
    ingredients: array(ingredientLineSchema).required().min(1),
    /** The ids of the listed ingredients that lie visibly on top of the dish. */
    toppings: array(createContentIdField()).required().default([]),
  });
export type RecipeSource = InferType<typeof recipeSourceSchema>;
