import type { LibraryItem } from '../library/libraryItem';
import type { Cuisine } from '../nutrition/dishVocabulary';
import type { Recipe } from '../nutrition/recipe';

type RecipePredicate = (recipe: Recipe) => boolean;

// Per serving, in grams unless the name gives another unit.
const MIN_PROTEIN = 20;
const MIN_FIBRE = 6;
const MIN_IRON_MG = 5;
const MAX_SATURATED_FAT = 4;
const MIN_UNSATURATED_FAT = 8;
const MIN_PRODUCE_COUNT = 4;

const MEDITERRANEAN_CUISINES: Cuisine[] = ['greek', 'italian', 'iberian', 'turkish', 'north_african'];
const WHOLEGRAIN_PATTERN = /\b(?:whole(?:meal|wheat)|brown rice|oats|barley|bulgur|quinoa|buckwheat|rye)\b/;

function isRichInProduce({ ingredients }: Recipe): boolean {
  const produce = ingredients.filter(({ aisle }) => aisle === 'vegetables' || aisle === 'fruit');
  return produce.length >= MIN_PRODUCE_COUNT;
}

function isRichInProtein({ nutrients }: Recipe): boolean {
  return nutrients.protein >= MIN_PROTEIN;
}

function isRichInWholegrain({ ingredients, nutrients }: Recipe): boolean {
  return nutrients.fibre >= MIN_FIBRE && ingredients.some(({ name }) => WHOLEGRAIN_PATTERN.test(name));
}

/** For the articles whose subject is neither a side effect nor a therapy. */
const PREDICATES_BY_ARTICLE_ID = new Map<string, RecipePredicate>([
  [
    'plate-at-a-glance',
    recipe => isRichInProduce(recipe) && isRichInProtein(recipe) && isRichInWholegrain(recipe),
  ],
  ['plate-vegetables-and-fruit', isRichInProduce],
  ['plate-protein', isRichInProtein],
  ['plate-wholegrains-and-fibre', isRichInWholegrain],
  [
    'plate-fats',
    ({ nutrients: { fat, saturatedFat } }) =>
      saturatedFat <= MAX_SATURATED_FAT && fat - saturatedFat >= MIN_UNSATURATED_FAT,
  ],
  ['plate-drinks', ({ meal, traits }) => meal === 'drink' && !traits.includes('very_sweet')],
  ['diet-vegan', ({ diets }) => diets.includes('vegan')],
  ['diet-vegetarian', ({ diets }) => diets.includes('vegetarian')],
  [
    'diet-mediterranean',
    ({ cuisine, diets }) => MEDITERRANEAN_CUISINES.includes(cuisine) && diets.includes('pescatarian'),
  ],
  ['eating-with-anaemia', ({ nutrients }) => nutrients.ironMg >= MIN_IRON_MG],
]);

/** Selects the recipes that go with `article`. Undefined for an article that has none, such as a supplement page. */
export function findRecipePredicate(article: LibraryItem): RecipePredicate | undefined {
  const { id, topic, sideEffects, therapyTags } = article;
  if (PREDICATES_BY_ARTICLE_ID.has(id)) {
    return PREDICATES_BY_ARTICLE_ID.get(id);
  }
  if ((topic === 'plate' || topic === 'eating_with_side_effects') && sideEffects.length > 0) {
    return recipe => sideEffects.some(sideEffect => recipe.helpsWith.includes(sideEffect));
  }
  if (topic === 'plate' || topic === 'eating_in_therapy') {
    return recipe => therapyTags.every(therapy => recipe.therapyTags.includes(therapy));
  }
  return undefined;
}
