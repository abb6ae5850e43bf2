import { ALLERGENS, EATING_STYLES, type Allergen, type Diet } from '../profile/vocabulary';
import type { Ingredient, IngredientOrigin } from './ingredient';

type EatingStyle = (typeof EATING_STYLES)[number];

const VEGETARIAN_ORIGINS: IngredientOrigin[] = ['plant', 'dairy', 'egg', 'honey'];
const PESCATARIAN_ORIGINS: IngredientOrigin[] = [...VEGETARIAN_ORIGINS, 'fish', 'shellfish'];

const EATING_STYLE_RULES: Record<EatingStyle, (ingredient: Ingredient) => boolean> = {
  vegan: ({ origins }) => origins.every(origin => origin === 'plant'),
  vegetarian: ({ origins }) => origins.every(origin => VEGETARIAN_ORIGINS.includes(origin)),
  pescatarian: ({ origins }) => origins.every(origin => PESCATARIAN_ORIGINS.includes(origin)),
  pork_free: ({ origins }) => !origins.includes('pork'),
  lactose_free: ({ traits }) => !traits.includes('lactose'),
};

export function deriveAllergens(ingredients: Ingredient[]): Allergen[] {
  return ALLERGENS.filter(allergen => ingredients.some(({ allergens }) => allergens.includes(allergen)));
}

/** Any amount of one ingredient rules a diet out. */
export function deriveDiets(ingredients: Ingredient[]): Diet[] {
  const allergens = deriveAllergens(ingredients);
  return [
    ...EATING_STYLES.filter(style => ingredients.every(EATING_STYLE_RULES[style])),
    ...ALLERGENS.filter(allergen => !allergens.includes(allergen)).map(
      allergen => `${allergen}_free` as const,
    ),
  ];
}
