import { deriveRecipe, indexIngredients, type GoalCatalogue } from '@sorrel/domain';
import once from 'lodash/once';

import { loadExercises } from '../../server/src/features/content/exercises/loadExercises';
import { loadHabits } from '../../server/src/features/content/habits/loadHabits';
import { loadIngredients } from '../../server/src/features/content/ingredients/loadIngredients';
import { loadMindSessions } from '../../server/src/features/content/mindSessions/loadMindSessions';
import { loadPlans } from '../../server/src/features/content/plans/loadPlans';
import { loadRecipes } from '../../server/src/features/content/recipes/loadRecipes';
import { loadWorkouts } from '../../server/src/features/content/workouts/loadWorkouts';

export const loadShippedCatalogue = once((): GoalCatalogue => {
  const ingredientsById = indexIngredients(loadIngredients());
  return {
    recipes: loadRecipes().map(source => deriveRecipe(source, ingredientsById)),
    habits: loadHabits(),
    exercises: loadExercises(),
    workouts: loadWorkouts(),
    plans: loadPlans(),
    mindSessions: loadMindSessions(),
  };
});
