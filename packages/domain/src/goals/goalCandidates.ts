import difference from 'lodash/difference';

import type { Exercise } from '../exercise/exercise';
import { buildExerciseHistory, type ExerciseFeedbackRecord } from '../exercise/feedback';
import { createPersonalCatalogue, type PersonalCatalogue } from '../exercise/personalCatalogue';
import type { Plan } from '../exercise/plan';
import { listHarderThanHurt } from '../exercise/replacements';
import {
  countReplacedItems,
  createExerciseRoutine,
  createWorkoutRoutine,
  type Routine,
} from '../exercise/routine';
import type { Workout } from '../exercise/workout';
import type { MindSession } from '../mind/mindSession';
import type { Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import type { SideEffect } from '../profile/vocabulary';
import { createRecipeSuitabilityTest, isSuitable } from '../suitability/suitability';
import type { DayAssessment } from './assessDay';
import { cacheLastResult } from './cacheLastResult';
import {
  EFFORT,
  getExerciseEffort,
  getMindSessionEffort,
  getRecipeEffort,
  getWorkoutEffort,
  MAX_GOAL_RECIPE_MINUTES,
} from './effort';
import type { Area, GoalCategory, GoalKind } from './goal';
import type { GoalContext } from './goalContext';

/** A session for one of these speaks about the symptom, so it makes no sense to a user who does not have it. */
const SYMPTOMS_WITH_OWN_SESSIONS: readonly SideEffect[] = [
  'nausea',
  'hot_flushes',
  'joint_pain',
  'polyneuropathy',
];

export interface GoalCandidate {
  kind: GoalKind;
  id: string;
  title: string;
  minutes: number;
  imageUrl: string | null;
  category: GoalCategory;
  effort: number;
  helpsWith: readonly SideEffect[];
  /** Set for a recipe. */
  recipe?: Recipe;
  /** True for a session written for a treatment that is in today's calendar. */
  isForTreatmentDay?: boolean;
}

// Today validates its goals after every tick and check-in, so the lists for the day's profile are cached.
const listRecipeCandidates = cacheLastResult((recipes: readonly Recipe[], profile: HealthProfile) =>
  recipes
    .filter(recipe => recipe.minutes <= MAX_GOAL_RECIPE_MINUTES)
    .filter(createRecipeSuitabilityTest(profile))
    .map((recipe): GoalCandidate => {
      const { id, title, minutes, imageUrl, meal, helpsWith } = recipe;
      const effort = getRecipeEffort(recipe);
      return { kind: 'recipe', id, title, minutes, imageUrl, category: meal, effort, helpsWith, recipe };
    }),
);

const getPersonalCatalogue = cacheLastResult(
  (exercises: readonly Exercise[], profile: HealthProfile, feedback: readonly ExerciseFeedbackRecord[]) =>
    createPersonalCatalogue(exercises, profile, buildExerciseHistory(feedback)),
);

function toRoutineCandidate(routine: Routine, effort: number): GoalCandidate {
  const { kind, id, title, minutes, posterUrl, category, symptoms } = routine;
  return { kind, id, title, minutes, imageUrl: posterUrl, category, effort, helpsWith: symptoms };
}

const listExerciseCandidates = cacheLastResult((catalogue: PersonalCatalogue) =>
  difference(catalogue.allowedExercises, listHarderThanHurt(catalogue)).map(exercise => {
    const routine = createExerciseRoutine(exercise, catalogue);
    return toRoutineCandidate(routine, getExerciseEffort(exercise, routine.minutes));
  }),
);

const listWorkoutCandidates = cacheLastResult(
  (catalogue: PersonalCatalogue, workouts: readonly Workout[], plans: readonly Plan[]) => {
    // The workouts of a recovery plan follow the care team's clearance, so only that plan offers them.
    const recoveryIds = plans
      .filter(plan => plan.stages.some(stage => stage.clearance))
      .flatMap(plan => plan.stages.flatMap(stage => stage.workoutIds));
    return workouts
      .filter(({ id, level }) => !recoveryIds.includes(id) && level <= catalogue.doseLevel)
      .flatMap(workout => {
        const routine = createWorkoutRoutine(workout, catalogue);
        // With half of its exercises replaced or omitted, a workout no longer matches its title.
        const isMostlyIntact = routine.items.length - countReplacedItems(routine) > workout.items.length / 2;
        return isMostlyIntact ? toRoutineCandidate(routine, getWorkoutEffort(routine.minutes)) : [];
      });
  },
);

function listRoutineCandidates(day: DayAssessment, context: GoalContext): GoalCandidate[] {
  const { exercises, workouts, plans } = context.catalogue;
  const catalogue = getPersonalCatalogue(exercises, day.profile, context.exerciseFeedback);
  const workoutCandidates = day.gentleReason ? [] : listWorkoutCandidates(catalogue, workouts, plans);
  return [...listExerciseCandidates(catalogue), ...workoutCandidates];
}

function isForTodaysTreatment({ therapyTags }: MindSession, { daysSince }: DayAssessment): boolean {
  return therapyTags.some(tag => (tag === 'chemotherapy' || tag === 'radiotherapy') && daysSince[tag] === 0);
}

function isForAbsentSymptom({ helpsWith }: MindSession, { profile }: DayAssessment): boolean {
  return (
    helpsWith.length > 0 &&
    helpsWith.every(
      symptom => SYMPTOMS_WITH_OWN_SESSIONS.includes(symptom) && !profile.sideEffects.includes(symptom),
    )
  );
}

function listMindCandidates(sessions: readonly MindSession[], day: DayAssessment): GoalCandidate[] {
  return sessions.flatMap(session => {
    const { id, title, type, minutes, coverUrl, helpsWith, therapyTags } = session;
    const isForTreatmentDay = isForTodaysTreatment(session, day);
    const isRelevant = therapyTags.length > 0 ? isForTreatmentDay : !isForAbsentSymptom(session, day);
    if (type === 'course_unit' || !isRelevant || !isSuitable(session, day.profile)) {
      return [];
    }
    // A session for the treatment itself fills time that is spent there anyway.
    const effort = isForTreatmentDay ? EFFORT.gentle : getMindSessionEffort(session);
    return {
      kind: 'mind_session',
      id,
      title,
      minutes,
      imageUrl: coverUrl,
      category: type,
      effort,
      helpsWith,
      isForTreatmentDay,
    };
  });
}

/** The items of `area` that suit the user on this day. They can be above the day's effort. */
export function listGoalCandidates(area: Area, day: DayAssessment, context: GoalContext): GoalCandidate[] {
  switch (area) {
    case 'nutrition':
      return listRecipeCandidates(context.catalogue.recipes, day.profile);
    case 'exercise':
      return listRoutineCandidates(day, context);
    case 'mind':
      return listMindCandidates(context.catalogue.mindSessions, day);
  }
}
