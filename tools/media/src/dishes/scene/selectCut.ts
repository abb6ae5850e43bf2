import type { DishForm, RecipeSource } from '@sorrel/domain';

import type { Appearance, Cuts } from '../appearance/appearance';

/** The first pattern that matches, among the cuts that the ingredient has, wins. */
const CUT_PATTERNS: [keyof Cuts, RegExp][] = [
  ['ribbons', /ribbon|shave/],
  ['grated', /grate|shred|matchstick|zest|julienne|spiral/],
  ['crumbled', /crumble|scramble|mash/],
  ['wedges', /wedge|quartered/],
  ['batons', /baton|stick|finger|chips|strips/],
  ['sliced', /slice|rounds|rings|coins|slabs|strips/],
  ['chopped', /chop|snip|crush|broken|shred/],
  ['diced', /dice|finely chop|small|\b1 cm/],
  ['halved', /halve/],
  ['default', /cube|chunk|piece|flake|chop|dice|lengths|strips/],
];

/** The forms with room for a whole fillet or breast. */
const PORTION_FORMS: DishForm[] = ['plate', 'traybake', 'mash', 'bake', 'bowl', 'stew'];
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

interface CutContext {
  recipe: RecipeSource;
  appearance: Appearance;
  /** The ingredient's note and the clause of the step that cuts it. */
  instructions: string[];
  isCooked: boolean;
}

/** Returns `default`, which has no painter, for an egg that is beaten into a mixture. */
function selectEggCut({ form, title, steps }: RecipeSource): keyof Cuts {
  const text = [title, ...steps].join(' ').toLowerCase();
  if (BATTER_FORMS.includes(form)) {
    return 'default';
  }
  if (/scrambl|fried rice|egg.drop|bhurji|soft curds|egg ribbons/.test(text)) {
    return 'crumbled';
  }
  if (/boiled egg|(boil|peel|shell|lower in|lower|halve|quarter) the eggs?\b|hard-boil/.test(text)) {
    return 'halved';
  }
  if (
    /(poached|fried|baked) eggs?\b(?! custard)|shakshuka|\b(crack|break)\b[^.]*\begg/.test(text) &&
    !/\b(beat|whisk)\b[^.]*\begg/.test(text)
  ) {
    return 'portion';
  }
  return ['rice_dish', 'stir_fry', 'noodles', 'wrap'].includes(form) ? 'crumbled' : 'default';
}

export function selectCut({ recipe, appearance, instructions, isCooked }: CutContext): keyof Cuts {
  const { cuts, role } = appearance;
  if (role === 'egg') {
    return selectEggCut(recipe);
  }
  if (cuts.balls && /balls|k[oö]ft|keft|albóndigas|polpett|frikadel/i.test(recipe.title)) {
    return 'balls';
  }
  if (cuts.portion && role === 'protein' && !instructions[0] && ['plate', 'mash'].includes(recipe.form)) {
    return 'portion';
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
