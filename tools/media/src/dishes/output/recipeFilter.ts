import { DISH_FORMS, type RecipeSource } from '@sorrel/domain';

/** The `parseArgs` options that both commands take. */
export const FILTER_OPTIONS = {
  form: { type: 'string', multiple: true },
  match: { type: 'string' },
} as const;

interface RecipeFilter {
  form?: string[];
  /** A regular expression for the recipe id. */
  match?: string;
}

export function filterRecipes(
  recipes: RecipeSource[],
  { form: forms, match = '' }: RecipeFilter,
): RecipeSource[] {
  const unknownForm = forms?.find(form => !DISH_FORMS.some(knownForm => knownForm === form));
  if (unknownForm !== undefined) {
    throw new Error(`--form must be one of ${DISH_FORMS.join(', ')}, but is "${unknownForm}"`);
  }
  const idPattern = new RegExp(match);
  return recipes.filter(({ id, form }) => idPattern.test(id) && (forms?.includes(form) ?? true));
}
