import type { DishForm, RecipeSource } from '@sorrel/domain';

import type { Appearance, Cut, Cuts } from '../appearance/appearance';

/** The first pattern that matches, among the cuts that the ingredient has, wins. */
const CUT_PATTERNS: [keyof Cuts, RegExp][] = [
  ['ribbons', /ribbon|shave/],
  ['grated', /grate|shred|matchstick|zest|julienne|spiral/],
  ['crumbled', /crumble|scramble|mash/],
  ['wedges', /wedge|quartered|lengthways$/],
  ['batons', /baton|stick|finger|chips|strips/],
  ['sliced', /slice|rounds|rings|coins|slabs|strips/],
  ['chopped', /chop|snip|crush|broken|shred/],
  ['diced', /dice|finely chop|small|\b1 cm/],
  ['halved', /halve/],
  ['default', /cube|chunk|piece|flake|chop|dice|lengths|strips/],
];

/** The forms with room for a whole fillet or breast. */
const PORTION_FORMS: DishForm[] = ['plate', 'traybake', 'mash', 'bake', 'bowl'];
/** The forms in which egg is always beaten into the mixture. */
const BATTER_FORMS: DishForm[] = [
  'pancakes',
  'patties',
  'pudding',
  'muffins',
  'loaf',
  'cake',
  'biscuits',
  'bars',
  'balls',
  'smooth_soup',
];

const MEATBALL_TITLE = /balls|meatball|k[oö]ft|keft|albóndigas|polpett|frikadel|quenelle|wedding/i;
const DUMPLING_TITLE = /dumpling|spätzle|gnocchi|gnudi|hand-torn|polenta chips/i;

interface CutContext {
  recipe: RecipeSource;
  appearance: Appearance;
  /** The ingredient's note and the clause of the step that cuts it. */
  instructions: string[];
  isCooked: boolean;
}

/** Returns `default`, which has no painter, for an egg that is beaten into a mixture. */
function selectEggCut({ form, title, steps, toppings }: RecipeSource): keyof Cuts {
  const text = [title, ...steps].join(' ').toLowerCase();
  if (BATTER_FORMS.includes(form) || (/omelette|frittata|custard/i.test(title) && form === 'omelette')) {
    return 'default';
  }
  if (/scrambl|fried rice|egg.drop|stracciatella|bhurji|soft curds|egg ribbons/.test(text)) {
    return 'crumbled';
  }
  if (/boiled egg|(boil|peel|shell|lower in|lower|halve|quarter) the eggs?\b|hard-boil/.test(text)) {
    return 'halved';
  }
  if (
    /(poached|fried|baked) eggs?\b(?! custard)|shakshuka|huevos|changua|\b(crack|break)\b[^.]*\begg/.test(
      text,
    ) &&
    !/\b(beat|whisk)\b[^.]*\begg/.test(text)
  ) {
    return 'portion';
  }
  const isShown = toppings.includes('egg') || /\beggs?\b|omelette|migas|soboro/i.test(title);
  const isStirredIn =
    ['rice_dish', 'stir_fry', 'wrap'].includes(form) ||
    (isShown && ['bowl', 'plate', 'noodles', 'salad'].includes(form));
  return isStirredIn ? 'crumbled' : 'default';
}

export function selectCut({ recipe, appearance, instructions, isCooked }: CutContext): Cut {
  const { cuts, role } = appearance;
  if (role === 'egg') {
    return selectEggCut(recipe);
  }
  if (
    cuts.balls &&
    recipe.form !== 'stuffed' &&
    !BATTER_FORMS.includes(recipe.form) &&
    (role === 'protein' ? MEATBALL_TITLE : DUMPLING_TITLE).test(recipe.title)
  ) {
    return 'balls';
  }
  if (
    recipe.texture === 'smooth' &&
    ['fruit', 'vegetable', 'pulse', 'driedFruit'].includes(role) &&
    !recipe.form.endsWith('drink')
  ) {
    return 'pureed';
  }
  if (role === 'protein' && /meatloaf/i.test(recipe.title)) {
    return 'sliced';
  }
  if (cuts.portion && role === 'protein') {
    if (cuts.grated && recipe.steps.some(step => /\bshred\b|two forks/i.test(step))) {
      return 'grated';
    }
    const isCutUp = CUT_PATTERNS.some(([, pattern]) => pattern.test(instructions[0]));
    if (!isCutUp && ['plate', 'mash', 'traybake'].includes(recipe.form)) {
      return 'portion';
    }
  }
  if (isCooked && cuts.cooked) {
    return 'cooked';
  }
  for (const instruction of instructions) {
    const match = CUT_PATTERNS.find(([cut, pattern]) => cuts[cut] && pattern.test(instruction.toLowerCase()));
    if (match) {
      return match[0];
    }
  }
  return cuts.portion && PORTION_FORMS.includes(recipe.form) ? 'portion' : 'default';
}
