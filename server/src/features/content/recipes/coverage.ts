import { isSuitable, type Diet, type Recipe, type SideEffect } from '@sorrel/domain';

type RecipePredicate = (recipe: Recipe) => boolean;

interface Coverage {
  label: string;
  count: number;
  minCount: number;
}

const EATING_SIDE_EFFECTS: SideEffect[] = ['nausea', 'sore_mouth', 'diarrhoea', 'appetite_loss'];

function matchHelpsWith(sideEffect: SideEffect): RecipePredicate {
  return recipe => recipe.helpsWith.includes(sideEffect);
}

function matchChemotherapyProfile(diets: Diet[], sideEffects: SideEffect[]): RecipePredicate {
  return recipe =>
    isSuitable(recipe, { therapyPhase: 'chemotherapy', otherTherapies: [], sideEffects, diets, precautions: [], fitnessLevel: 1 });
}

export const COVERAGE_TARGETS: [label: string, minCount: number, predicate: RecipePredicate][] = [
  ['recipes', 1200, () => true],
  ['nausea', 100, matchHelpsWith('nausea')],
  ['sore_mouth', 100, matchHelpsWith('sore_mouth')],
  ['taste_change', 100, matchHelpsWith('taste_change')],
  ['appetite_loss', 100, matchHelpsWith('appetite_loss')],
  ['constipation', 100, matchHelpsWith('constipation')],
  ['osteoporosis', 100, matchHelpsWith('osteoporosis')],
  ['diarrhoea', 60, matchHelpsWith('diarrhoea')],
  ['fatigue', 60, matchHelpsWith('fatigue')],
  ['weight_gain', 60, matchHelpsWith('weight_gain')],
  ['hot_flushes', 60, matchHelpsWith('hot_flushes')],
  ['20 minutes or less', 300, recipe => recipe.minutes <= 20],
  ['vegan', 400, recipe => recipe.diets.includes('vegan')],
  ['gluten_free', 400, recipe => recipe.diets.includes('gluten_free')],
  ['vegan without gluten, nuts, peanuts or soy in chemotherapy', 60, matchChemotherapyProfile(['vegan', 'gluten_free', 'nut_free', 'peanut_free', 'soy_free'], [])],
  ['four eating side effects at once', 60, matchChemotherapyProfile([], EATING_SIDE_EFFECTS)],
  ['four eating side effects at once, vegan and gluten_free', 21, matchChemotherapyProfile(['vegan', 'gluten_free'], EATING_SIDE_EFFECTS)],
];

export function measureCoverage(recipes: Recipe[]): Coverage[] {
  return COVERAGE_TARGETS.map(([label, minCount, predicate]) => ({ label, minCount, count: recipes.filter(predicate).length }));
}
