import type { Exercise } from '../exercise/exercise';
import type { MindSession } from '../mind/mindSession';
import type { Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import type { SideEffect } from '../profile/vocabulary';
import { isSuitable } from '../suitability/suitability';
import type { Area } from './goal';

export interface GoalCatalogue {
  recipes: readonly Recipe[];
  exercises: readonly Exercise[];
  mindSessions: readonly MindSession[];
}

export interface GoalCandidate {
  id: string;
  title: string;
  minutes: number;
  imageUrl: string | null;
  helpsWith: readonly SideEffect[];
}

/** The items of `area` that suit `profile` and can be a goal. */
export function listGoalCandidates(
  area: Area,
  catalogue: GoalCatalogue,
  profile: HealthProfile,
): GoalCandidate[] {
  switch (area) {
    case 'nutrition':
      return catalogue.recipes.filter(recipe => isSuitable(recipe, profile));
    case 'exercise':
      return catalogue.exercises
        .filter(exercise => isSuitable(exercise, profile))
        .map(exercise => ({ ...exercise, imageUrl: exercise.posterUrl, helpsWith: exercise.symptoms }));
    case 'mind':
      return catalogue.mindSessions
        .filter(session => session.type !== 'course_unit' && isSuitable(session, profile))
        .map(session => ({ ...session, imageUrl: session.coverUrl }));
  }
}
