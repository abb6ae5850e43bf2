import type { Exercise } from '../exercise/exercise';
import { buildExerciseHistory, type ExerciseFeedbackRecord } from '../exercise/feedback';
import { createPersonalCatalog } from '../exercise/personalCatalog';
import type { Plan } from '../exercise/plan';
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
import { isSuitable } from '../suitability/suitability';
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
  /** Set for a recipe, so that habits can be matched against it. */
  recipe?: Recipe;
  /** True for a session written for a treatment that is in today's calendar. */
  isForTreatmentDay?: boolean;
}

// Today validates its goals after every tick and check-in, and these two lists are the costly part.
const listRecipeCandidates = cacheLastResult((recipes: readonly Recipe[], dayProfile: HealthProfile) =>
  recipes
    .filter(recipe => recipe.minutes <= MAX_GOAL_RECIPE_MINUTES && isSuitable(recipe, dayProfile))
    .map((recipe): GoalCandidate => {
      const { id, title, minutes, imageUrl, meal, helpsWith } = recipe;
      const effort = getRecipeEffort(recipe);
      return { kind: 'recipe', id, title, minutes, imageUrl, category: meal, effort, helpsWith, recipe };
    }),
);

function toRoutineCandidate(routine: Routine, effort: number): GoalCandidate {
  const { kind, id, title, minutes, posterUrl, category, symptoms } = routine;
  return { kind, id, title, minutes, imageUrl: posterUrl, category, effort, helpsWith: symptoms };
}

/** The workouts of a recovery plan follow the care team's clearance, so only that plan offers them. */
function excludeRecoveryWorkouts(workouts: readonly Workout[], plans: readonly Plan[]): Workout[] {
  const recoveryIds = plans
    .filter(plan => plan.stages.some(stage => stage.clearance))
    .flatMap(plan => plan.stages.flatMap(stage => stage.workoutIds));
  return workouts.filter(({ id }) => !recoveryIds.includes(id));
}

/** Routines are built for the saved `profile`, as their screens show them, and then checked against `dayProfile`. */
const listRoutineCandidates = cacheLastResult(
  (
    exercises: readonly Exercise[],
    workouts: readonly Workout[],
    feedback: readonly ExerciseFeedbackRecord[],
    profile: HealthProfile,
    dayProfile: HealthProfile,
  ) => {
    const catalog = createPersonalCatalog(exercises, profile, buildExerciseHistory(feedback));
    const suitableExercises = catalog.allowedExercises.filter(exercise => isSuitable(exercise, dayProfile));

    const exerciseCandidates = suitableExercises.map(exercise => {
      const routine = createExerciseRoutine(exercise, catalog);
      return toRoutineCandidate(routine, getExerciseEffort(exercise, routine.minutes));
    });
    const workoutCandidates = workouts.flatMap(workout => {
      const routine = createWorkoutRoutine(workout, catalog);
      const suitsDay = routine.items.every(({ exercise }) => suitableExercises.includes(exercise));
      // With most of its exercises replaced or omitted, a workout no longer matches its title.
      const isMostlyIntact = routine.items.length - countReplacedItems(routine) > workout.items.length / 2;
      return routine.isSuitable && suitsDay && isMostlyIntact
        ? toRoutineCandidate(routine, getWorkoutEffort(routine.minutes))
        : [];
    });
    return [...exerciseCandidates, ...workoutCandidates];
  },
);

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

/** The items of `area` that suit the user on this day, at any effort. */
export function listGoalCandidates(area: Area, day: DayAssessment, context: GoalContext): GoalCandidate[] {
  const { recipes, exercises, workouts, plans, mindSessions } = context.catalogue;
  switch (area) {
    case 'nutrition':
      return listRecipeCandidates(recipes, day.profile);
    case 'exercise':
      return listRoutineCandidates(
        exercises,
        excludeRecoveryWorkouts(workouts, plans),
        context.exerciseFeedback,
        context.profile,
        day.profile,
      );
    case 'mind':
      return listMindCandidates(mindSessions, day);
  }
}
