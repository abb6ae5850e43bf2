import {
  EXERCISE_CATEGORIES,
  isHabitSuitable,
  isSuitable,
  DIETS,
  PRECAUTIONS,
  SIDE_EFFECTS,
  type Exercise,
  type Habit,
  type HealthProfile,
  type MindSession,
  type Recipe,
} from '@sorrel/domain';

import type { ContentRow, ContentTable } from '../content/contentStore';
import { COVERAGE_TARGETS } from '../content/recipes/coverage';

export interface ContentPool {
  tableName: ContentTable;
  pool: string;
  minCount: number;
  itemIds: string[];
}

/** One week of daily goals without a repeat. */
const DEFAULT_MIN_COUNT = 7;

const BASE_PROFILE: HealthProfile = {
  therapyPhase: 'chemotherapy',
  otherTherapies: [],
  sideEffects: [],
  diets: [],
  precautions: [],
  fitnessLevel: 1,
};

function createPool(
  tableName: ContentTable,
  pool: string,
  items: ContentRow[],
  minCount = DEFAULT_MIN_COUNT,
): ContentPool {
  return { tableName, pool, minCount, itemIds: items.map(item => item.id) };
}

export async function listRecipePools(recipes: AsyncIterable<Recipe>): Promise<ContentPool[]> {
  const targets = COVERAGE_TARGETS.map(([label, minCount, isMatch]) => ({
    pool: createPool('recipes', label, [], minCount),
    isMatch,
  }));
  for await (const recipe of recipes) {
    for (const { pool } of targets.filter(({ isMatch }) => isMatch(recipe))) {
      pool.itemIds.push(recipe.id);
    }
  }
  return targets.map(({ pool }) => pool);
}

export function listExercisePools(exercises: Exercise[]): ContentPool[] {
  const listSuitable = (precautions: HealthProfile['precautions']): Exercise[] =>
    exercises.filter(exercise => isSuitable(exercise, { ...BASE_PROFILE, precautions }));
  return [
    ...EXERCISE_CATEGORIES.map(category => {
      const items = listSuitable([]).filter(exercise => exercise.category === category);
      return createPool('exercises', `level 1 in ${category}`, items);
    }),
    ...PRECAUTIONS.map(precaution =>
      createPool('exercises', `level 1 with ${precaution}`, listSuitable([precaution])),
    ),
    createPool('exercises', 'level 1 with every precaution', listSuitable([...PRECAUTIONS])),
  ];
}

export function listHabitPools(habits: Habit[]): ContentPool[] {
  const listSuitable = (overrides: Partial<HealthProfile>): Habit[] =>
    habits.filter(habit => isHabitSuitable(habit, { ...BASE_PROFILE, ...overrides }));
  return [
    createPool('habits', 'every diet and allergy at once', listSuitable({ diets: [...DIETS] })),
    createPool('habits', 'every side effect at once', listSuitable({ sideEffects: [...SIDE_EFFECTS] })),
  ];
}

export function listMindSessionPools(sessions: MindSession[]): ContentPool[] {
  return ['relaxation', 'mindfulness'].map(type => {
    const items = sessions.filter(session => session.type === type && session.therapyTags.length === 0);
    return createPool('mind_sessions', `${type} for any therapy`, items);
  });
}
