import { findStepIngredients, type Ingredient } from '@sorrel/domain';

/** The ids of the ingredients to which a recipe's steps do each thing. */
export interface Preparation {
  blendedIds: Set<string>;
  brownedIds: Set<string>;
  wiltedIds: Set<string>;
  sideIds: Set<string>;
  /** For each ingredient, the clauses in which a step cuts it. */
  cuttingClauses: Map<string, string>;
}

const BLENDING_VERB =
  /(?<!the |tomato |pumpkin |apple |a )\b(blend|blitz|whizz|whiz|purée|mash|liquidise|process|pulse|pound)(?![a-z])/i;
const PARTIAL_AMOUNT = /\b(half|some|a few|a third|a quarter|a ladle\w*|a spoonful|lightly|part)\b/i;
const BROWNING_WORD =
  /\b(roast\w*|brown(ed|ing)?(?! rice| sugar)|golden|char\w*ed|sear\w*|grill\w*|crisp|caramelis\w+|blister\w*)\b/i;
const WILTING_WORD = /\b(wilt\w*|steam\w*|simmer\w*|boil\w*|stir-fry|fry|cook)\b/i;
const SERVING_CLAUSE =
  /(?<=\b(?:serve|eat)\b.*)\b(with|over|on)\b.*|[^,]*\b(alongside|on the side|for dipping|for dunking|for scooping|to dip|to scoop)/i;
const CUTTING_CLAUSE =
  /\b(grate|shred|slice|dice|cube|flake|crumble|chop|halve|cut|shave|tear)\b.*?(?=[.,;]| and (?!the)|$)/gi;

function splitSentences(step: string): string[] {
  return step.split(/(?<=\.)\s+/);
}

function findIds(text: string, ingredients: Ingredient[]): string[] {
  return findStepIngredients(text, ingredients).map(({ id }) => id);
}

/** A blending verb applies to its object or, lacking one, to what was mentioned last. */
function findBlendedIds(steps: string[], ingredients: Ingredient[]): string[] {
  return steps.flatMap((step, stepIndex) => {
    const verbIndex = step.search(BLENDING_VERB);
    const [clause] = step.slice(verbIndex).split(/\.|\bthen\b|\band (?:stir|fold|spoon|top|spread|pile)\b/);
    if (verbIndex < 0 || PARTIAL_AMOUNT.test(clause.split(/\bwith\b/)[0])) {
      return [];
    }
    const hasObject = findIds(clause.split(/\b(?:with|until|adding)\b/)[0], ingredients).length > 0;
    const earlierIds = [...steps.slice(0, stepIndex), step.slice(0, verbIndex)]
      .map(text => findIds(text, ingredients))
      .findLast(ids => ids.length > 0);
    return [...findIds(clause, ingredients), ...(hasObject ? [] : (earlierIds ?? []))];
  });
}

/** A step that names no ingredient, such as "Roast for 20 minutes", continues the previous one. */
function findIdsInMatchingSteps(steps: string[], ingredients: Ingredient[], pattern: RegExp): string[] {
  return steps.flatMap((step, index) => {
    if (!pattern.test(step)) {
      return [];
    }
    const ids = findIds(step, ingredients);
    return ids.length > 0 ? ids : findIds(steps[index - 1] ?? '', ingredients);
  });
}

function findCuttingClauses(steps: string[], ingredients: Ingredient[]): Map<string, string> {
  const clauses = steps.flatMap(step => step.match(CUTTING_CLAUSE) ?? []);
  return new Map(clauses.flatMap(clause => findIds(clause, ingredients).map(id => [id, clause])));
}

export function parsePreparation(steps: string[], ingredients: Ingredient[]): Preparation {
  const servingClauses = steps
    .flatMap(splitSentences)
    .flatMap(sentence => SERVING_CLAUSE.exec(sentence)?.[0] ?? []);
  return {
    blendedIds: new Set(findBlendedIds(steps, ingredients)),
    brownedIds: new Set(findIdsInMatchingSteps(steps, ingredients, BROWNING_WORD)),
    wiltedIds: new Set(findIdsInMatchingSteps(steps.flatMap(splitSentences), ingredients, WILTING_WORD)),
    sideIds: new Set(servingClauses.flatMap(clause => findIds(clause, ingredients))),
    cuttingClauses: findCuttingClauses(steps, ingredients),
  };
}
