import type { Exercise } from '../exercise/exercise';
import type { MovementTrait } from '../exercise/movementTraits';
import type { MindSession } from '../mind/mindSession';
import type { FoodTrait } from '../nutrition/foodTraits';
import type { Recipe } from '../nutrition/recipe';
import { listTherapies } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';
import type { Diet } from '../profile/vocabulary';
import {
  FOOD_EXCLUSIONS,
  GENERAL_MOVEMENT_TRAITS,
  MOVEMENT_EXCLUSIONS,
  type ExclusionTable,
  type ProfileFact,
} from './exclusions';

type Trait = FoodTrait | MovementTrait;

interface TraitConflict {
  kind: 'trait';
  trait: Trait;
  fact: ProfileFact;
}

/** One reason why an item does not suit a profile. */
export type Conflict =
  | TraitConflict
  | { kind: 'diet'; diet: Diet }
  | { kind: 'level' }
  | { kind: 'therapy' }
  | { kind: 'untagged' };

type RecipeTags = Pick<Recipe, 'diets' | 'traits'>;
type ExerciseTags = Pick<Exercise, 'level' | 'traits'>;
type MindSessionTags = Pick<MindSession, 'type' | 'therapyTags'>;
export type TaggedItem = RecipeTags | ExerciseTags | MindSessionTags;

/** Each trait that `exclusions` rules out for `profile`, with the fact that does so. */
function listExcludedTraits(exclusions: ExclusionTable<Trait>, profile: HealthProfile): TraitConflict[] {
  const facts: ProfileFact[] = [
    'everyone',
    ...listTherapies(profile),
    ...profile.precautions,
    ...profile.sideEffects,
  ];
  return facts.flatMap(fact => (exclusions[fact] ?? []).map(trait => ({ kind: 'trait', trait, fact })));
}

function findRecipeConflicts(
  recipe: RecipeTags,
  profile: HealthProfile,
  excludedTraits: TraitConflict[],
): Conflict[] {
  const dietConflicts = profile.diets
    .filter(diet => !recipe.diets.includes(diet))
    .map((diet): Conflict => ({ kind: 'diet', diet }));
  const traits: readonly Trait[] = recipe.traits;
  return [...dietConflicts, ...excludedTraits.filter(({ trait }) => traits.includes(trait))];
}

function findExerciseConflicts(exercise: ExerciseTags, profile: HealthProfile): Conflict[] {
  if (exercise.traits === null) {
    return [{ kind: 'untagged' }];
  }
  const traits = new Set<Trait>(
    exercise.traits.flatMap(trait => [trait, GENERAL_MOVEMENT_TRAITS[trait] ?? trait]),
  );
  const traitConflicts = listExcludedTraits(MOVEMENT_EXCLUSIONS, profile).filter(({ trait }) =>
    traits.has(trait),
  );
  // Drains or an open wound call for the gentlest level, however fit the user was before surgery.
  const maxLevel = profile.precautions.includes('no_arm_raising') ? 1 : profile.fitnessLevel;
  return exercise.level > maxLevel ? [...traitConflicts, { kind: 'level' }] : traitConflicts;
}

function findMindSessionConflicts(session: MindSessionTags, profile: HealthProfile): Conflict[] {
  const isForAllTherapies = session.therapyTags.length === 0;
  const isForOwnTherapy = listTherapies(profile).some(therapy => session.therapyTags.includes(therapy));
  return isForAllTherapies || isForOwnTherapy ? [] : [{ kind: 'therapy' }];
}

/** The single rule for what suits a profile. Goals, lists and warnings all call it. */
export function findConflicts(item: TaggedItem, profile: HealthProfile): Conflict[] {
  if ('diets' in item) {
    return findRecipeConflicts(item, profile, listExcludedTraits(FOOD_EXCLUSIONS, profile));
  }
  if ('level' in item) {
    return findExerciseConflicts(item, profile);
  }
  return findMindSessionConflicts(item, profile);
}

export function isSuitable(item: TaggedItem, profile: HealthProfile): boolean {
  return findConflicts(item, profile).length === 0;
}

/** `isSuitable` for a whole catalogue: the exclusions of `profile` are resolved once, not for each recipe. */
export function createRecipeSuitabilityTest(profile: HealthProfile): (recipe: RecipeTags) => boolean {
  const excludedTraits = listExcludedTraits(FOOD_EXCLUSIONS, profile);
  return recipe => findRecipeConflicts(recipe, profile, excludedTraits).length === 0;
}
