import {
  computeServing,
  findStepIngredients,
  type DishForm,
  type IngredientsById,
  type RecipeSource,
  type WeighedLine,
} from '@sorrel/domain';

import type { Role } from '../appearance/appearance';
import { getAppearance } from '../appearance/appearances';
import { getMixtureColor } from './mixtureColor';
import { parsePreparation, type Preparation } from './preparation';
import { filterByRole, getPainter, hasRole, rejectByRole, type Component, type Scene } from './scene';
import { selectCut } from './selectCut';

const MAX_PROP_COUNT = 3;
/** Less flour than this thickens a sauce, even in a dish of dumplings. */
const MIN_DOUGH_GRAMS = 15;
/** A grain, pasta or pulse with more energy than this is weighed dry, and swells when it is cooked. */
const DRY_KCAL_PER_100_GRAMS = 300;
const SWELLING_FACTOR = 2.6;
const SWELLING_ROLES: Role[] = ['grain', 'pasta', 'noodle', 'pulse'];
const DISSOLVING_ROLES: Role[] = ['liquid', 'sauce', 'oil', 'cream', 'flour', 'meal', 'spice', 'citrus'];
const BROWNING_ROLES: Role[] = ['vegetable', 'aromatic', 'protein', 'fruit'];
const PUREED_FORMS: DishForm[] = ['smooth_soup', 'cold_drink', 'hot_drink', 'lollies'];

/** The forms in which cheese that is stirred in melts away. */
const MELTING_FORMS: DishForm[] = ['mash', 'porridge', 'chunky_soup', 'rice_dish', 'short_pasta', 'noodles'];
const COOKING_GREENS = /spinach|kale|chard|greens|pak-choi|cavolo/;
/** Dishes in which bread is soaked to bind the mixture. */
const BREAD_BOUND_TITLE = /meatballs|meatloaf|quenelles|gazpacho|salmorejo|ajo blanco/i;

const BROWNING_BY_METHOD: Record<RecipeSource['method'], number> = {
  no_cook: 0,
  steam: 0,
  microwave: 0,
  simmer: 0.25,
  bake: 0.55,
  pan_cook: 0.6,
  stir_fry: 0.55,
  roast: 0.8,
  grill: 0.85,
  fry: 0.85,
};

function createComponent(
  { line, ingredient, gramsPerServing }: WeighedLine,
  recipe: RecipeSource,
  preparation: Preparation,
): Component {
  const appearance = getAppearance(ingredient.id);
  const isDry =
    SWELLING_ROLES.includes(appearance.role) && ingredient.nutrients.kcal > DRY_KCAL_PER_100_GRAMS;
  const isRawMeat = ingredient.aisle === 'meat' || ingredient.aisle === 'fish';
  const isBrowned =
    preparation.brownedIds.has(ingredient.id) ||
    recipe.form === 'traybake' ||
    (isRawMeat && recipe.method !== 'simmer');
  const isCooked =
    recipe.method !== 'no_cook' &&
    (isBrowned ||
      preparation.wiltedIds.has(ingredient.id) ||
      (recipe.temperature === 'hot' && COOKING_GREENS.test(ingredient.id)));
  const isToastedGrain = appearance.role === 'grain' && /granola|clusters/i.test(recipe.title);
  const instructions = [line.note ?? '', preparation.cuttingClauses.get(ingredient.id) ?? ''];
  return {
    ingredientId: ingredient.id,
    appearance,
    grams: gramsPerServing * (isDry ? SWELLING_FACTOR : 1),
    cut: selectCut({ recipe, appearance, instructions, isCooked }),
    browning:
      (isBrowned && BROWNING_ROLES.includes(appearance.role)) || isToastedGrain
        ? BROWNING_BY_METHOD[recipe.method]
        : 0,
  };
}

/** True for a topping that is cooked in the dish and dyes all of it. */
function isStaining({ ingredientId }: Component, { form }: RecipeSource): boolean {
  return (
    ['stew', 'chunky_soup', 'rice_dish'].includes(form) &&
    /beetroot|red-cabbage|cherries|saffron/.test(ingredientId)
  );
}

function isInBase(component: Component, recipe: RecipeSource, preparation: Preparation): boolean {
  if (hasRole(component, 'pasta', 'noodle')) {
    return recipe.texture === 'smooth';
  }
  if (hasRole(component, 'bread', 'pastry')) {
    return BREAD_BOUND_TITLE.test(recipe.title) || recipe.texture === 'smooth';
  }
  if (
    (component.cut === 'balls' || hasRole(component, 'egg')) &&
    getPainter(component) &&
    component.grams > MIN_DOUGH_GRAMS
  ) {
    return false;
  }
  if (
    component.cut === 'pureed' &&
    recipe.toppings.includes(component.ingredientId) &&
    / with .*(sauce|purée|compote)/.test(recipe.title)
  ) {
    return false;
  }
  if (preparation.blendedIds.has(component.ingredientId)) {
    return true;
  }
  const isPureed =
    PUREED_FORMS.includes(recipe.form) || recipe.texture === 'smooth' || /smoothie/i.test(recipe.title);
  if (recipe.toppings.includes(component.ingredientId)) {
    // A garnish is a few grams. The rest of a main ingredient is in the purée.
    return (isPureed && component.grams > 70) || isStaining(component, recipe);
  }
  const isMelted = hasRole(component, 'cheese') && MELTING_FORMS.includes(recipe.form);
  const isMashed = /ganoush|pâté/.test(recipe.title)
    ? /aubergine|mackerel/.test(component.ingredientId)
    : recipe.form === 'mash' &&
      /potato$|celeriac|cauliflower|carrot|swede|turnip|apple/.test(component.ingredientId);
  return (
    isPureed || isMelted || isMashed || hasRole(component, ...DISSOLVING_ROLES) || !getPainter(component)
  );
}

/** True if the ingredient looks the same on the table as in the dish, and so needs no `prop` painter. */
function isOwnProp(component: Component): boolean {
  // Beans, chickpeas and dried fruit are left out, because on the table they could be taken for nuts.
  return (
    hasRole(component, 'spice', 'sauce', 'grain', 'leaf') ||
    /lentils|split-peas|-dal|sweetcorn|broccoli|cauliflower|(?<!oyster-)mushrooms|asparagus|cob/.test(
      component.ingredientId,
    )
  );
}

/** Prefers the ingredients that the title names, then the toppings. */
function selectProps(components: Component[], titleIds: string[], toppingIds: string[]): Component[] {
  const getPriority = ({ ingredientId }: Component): number =>
    Number(titleIds.includes(ingredientId)) * 2 + Number(toppingIds.includes(ingredientId));
  return components
    .filter(
      component => component.appearance.cuts.prop ?? (isOwnProp(component) && getPriority(component) > 0),
    )
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_PROP_COUNT);
}

/** Sorts a recipe's ingredients by where they are in the finished dish. */
export function buildScene(recipe: RecipeSource, ingredientsById: IngredientsById): Scene {
  const { id, form, meal, cuisine, method, texture, temperature } = recipe;
  const { lines } = computeServing(recipe, ingredientsById);
  const ingredients = lines.map(({ ingredient }) => ingredient);
  const preparation = parsePreparation(recipe.steps, ingredients);
  const components = lines
    .map(line => createComponent(line, recipe, preparation))
    .sort((first, second) => second.grams - first.grams);

  const visible = rejectByRole(components, 'invisible');
  const toppings = visible.filter(({ ingredientId }) => recipe.toppings.includes(ingredientId));
  const base = visible.filter(component => isInBase(component, recipe, preparation));
  const solids = visible.filter(component => !toppings.includes(component) && !base.includes(component));
  const sides = solids.filter(({ ingredientId }) => preparation.sideIds.has(ingredientId));
  const pieces = solids.filter(component => !sides.includes(component));
  const baseColor = getMixtureColor(
    base,
    filterByRole(pieces, 'vegetable', 'aromatic', 'fruit', 'pulse', 'grain', 'cheese'),
  );
  const titleIds = findStepIngredients(recipe.title, ingredients).map(ingredient => ingredient.id);
  const props = selectProps(components, titleIds, recipe.toppings);

  return {
    id,
    form,
    meal,
    cuisine,
    method,
    texture,
    temperature,
    title: recipe.title.toLowerCase(),
    base,
    baseColor,
    pieces,
    sides,
    toppings,
    props,
  };
}
