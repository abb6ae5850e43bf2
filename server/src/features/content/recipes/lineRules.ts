import { findStepIngredients, type Aisle, type RecipeSource, type Serving, type WeighedLine } from '@sorrel/domain';

/** Diets and safety are derived from the ingredient table, which cannot see a note. */
const BUYING_CONDITION_PATTERN = /\b(\w+-free|vegan|vegetarian|pasteurised|rindless)\b/;
const NOTE_SEPARATOR_PATTERN = /, | and /;

const DISCARDING_CLAUSE_PATTERN = /\b(?:discard|remove|throw away) the .*?(?=[.,]| and )/gi;
const STRAINING_PATTERN = /\b(strain|strainer|sieve|filter)\b/i;
const BLENDING_PATTERN = /\b(blend|purée)/i;
const SOLID_FOOD_AISLES: Aisle[] = ['fruit', 'vegetables', 'herbs', 'meat', 'fish', 'grains'];

/** Hard or sharp enough to choke on, or to hurt a sore mouth. */
const WHOLE_SPICE_IDS = ['bay-leaf', 'cinnamon-stick', 'star-anise'];
const REMOVING_PATTERN = /\b(discard|remove|throw away|strain|sieve|minus the|without the|leav(e|ing) the \w+( and \w+ \w+)? (behind|in the dish)|(take|lift|pick|pull) (out|off) the)/i;

export function checkNotes({ lines }: Serving): string[] {
  return lines.flatMap(({ line: { note = '' }, ingredient }) => {
    const condition = BUYING_CONDITION_PATTERN.exec(note)?.[0];
    if (condition) {
      return [`note of ${ingredient.id} says "${condition}", which belongs in the ingredient's name`];
    }
    const nameWords = ingredient.name.split(' ');
    return note
      .split(NOTE_SEPARATOR_PATTERN)
      .filter(clause => nameWords.includes(clause))
      .map(clause => `note of ${ingredient.id} repeats "${clause}" from the ingredient's name`);
  });
}

/** Raw herbs and melons, whose rind contaminates the knife, must be washed. Frozen vegetables must be cooked. */
export function checkRawIngredients({ method, form, toppings }: RecipeSource, { lines }: Serving): string[] {
  return lines.flatMap(({ line: { note = '' }, ingredient: { id, aisle } }) => {
    const isEatenRaw = method === 'no_cook' || form === 'salad' || toppings.includes(id);
    if (aisle === 'herbs' && isEatenRaw && !note.includes('washed')) {
      return [`${id} is eaten raw and needs the note "washed"`];
    }
    if (id.endsWith('melon') && !note.includes('washed')) {
      return [`${id} needs the note "washed"`];
    }
    return aisle === 'frozen' && method === 'no_cook' ? [`${id} is frozen and needs a cooking method`] : [];
  });
}

/** Finds the lines that the steps clearly remove. An editor marks the others, such as a sprig that is lifted out. */
function findRemovedLines({ meal, steps }: RecipeSource, lines: WeighedLine[]): WeighedLine[] {
  const text = steps.join(' ');
  if (meal === 'drink' && STRAINING_PATTERN.test(text) && !BLENDING_PATTERN.test(text)) {
    return lines.filter(({ ingredient }) => SOLID_FOOD_AISLES.includes(ingredient.aisle) && ingredient.gramsPerMl === null);
  }
  const clauses = text.match(DISCARDING_CLAUSE_PATTERN) ?? [];
  const discardedIngredients = findStepIngredients(clauses.join('. '), lines.map(line => line.ingredient));
  return lines.filter(({ ingredient }) => discardedIngredients.includes(ingredient));
}

export function checkRemovals(recipe: RecipeSource, { lines }: Serving): string[] {
  return findRemovedLines(recipe, lines)
    .filter(({ line }) => line.removal === undefined)
    .map(({ ingredient }) => `${ingredient.id} is removed before serving and needs (infused) or (sieved)`);
}

export function checkWholeSpices({ steps }: RecipeSource, { lines }: Serving): string[] {
  const ingredients = lines.map(line => line.ingredient);
  return ingredients
    .filter(ingredient => WHOLE_SPICE_IDS.includes(ingredient.id))
    .filter(spice => {
      const firstStepIndex = steps.findIndex(step => findStepIngredients(step, ingredients).includes(spice));
      return !REMOVING_PATTERN.test(steps.slice(firstStepIndex).join(' '));
    })
    .map(({ id }) => `no step removes ${id}`);
}
