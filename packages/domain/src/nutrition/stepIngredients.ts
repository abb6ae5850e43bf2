import deburr from 'lodash/deburr';

interface NamedIngredient {
  name: string;
  pluralName?: string | null;
  terms?: string[];
}

/** Words and punctuation marks. Keeping the marks stops "butter, beans" from matching "butter beans". */
const TOKEN_PATTERN = /[a-z]+|[,.;:()]/g;

function tokenizeText(text: string): string[] {
  const tokens = deburr(text).toLowerCase().replace(/['’]/g, '').match(TOKEN_PATTERN) ?? [];
  return tokens.map(token => token.replace(/s$/, ''));
}

/** The comparison key of a term, which ignores case, accents, hyphens and a plural "s". */
export function normalizeTerm(term: string): string {
  return tokenizeText(term).join(' ');
}

export function listIngredientTerms({ name, pluralName, terms = [] }: NamedIngredient): string[] {
  return pluralName ? [name, pluralName, ...terms] : [name, ...terms];
}

/**
 * Returns a function that lists the normalized terms of `ingredients` in a step.
 * The longest term wins, so "coconut milk" is not also a mention of "milk".
 */
export function createTermMatcher(ingredients: readonly NamedIngredient[]): (step: string) => string[] {
  const termTokens = ingredients.flatMap(listIngredientTerms).map(tokenizeText);
  const terms = new Set(termTokens.map(tokens => tokens.join(' ')));
  const maxTokenCount = Math.max(0, ...termTokens.map(tokens => tokens.length));

  return step => {
    const tokens = tokenizeText(step);
    const matches: string[] = [];
    let index = 0;
    while (index < tokens.length) {
      const candidate = tokens.slice(index, index + maxTokenCount);
      while (candidate.length > 0 && !terms.has(candidate.join(' '))) {
        candidate.pop();
      }
      if (candidate.length > 0) {
        matches.push(candidate.join(' '));
      }
      index += Math.max(candidate.length, 1);
    }
    return matches;
  };
}

/** The members of `ingredients` that `step` mentions, in list order. */
export function findStepIngredients<Item extends NamedIngredient>(
  step: string,
  ingredients: readonly Item[],
): Item[] {
  const stepTerms = createTermMatcher(ingredients)(step);
  return ingredients.filter(ingredient =>
    listIngredientTerms(ingredient).some(term => stepTerms.includes(normalizeTerm(term))),
  );
}
