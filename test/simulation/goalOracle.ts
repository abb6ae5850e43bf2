// The domain package only resolves a workout to the exercises that the user would see. It judges nothing here.
import {
  adaptWorkout,
  buildDayProfile,
  buildExerciseHistory,
  createPersonalCatalogue,
  type Goal,
  type HealthProfile,
} from '@sorrel/domain';

import {
  findExerciseViolations,
  findRecipeViolations,
  getExcludedFoodTraits,
} from '../support/clinicalOracle';
import type { SimulatedUser } from '../support/simulatedUser';
import { countDaysBetween, getDayFacts } from './dayOracle';

const MAX_RECIPE_MINUTES = 60;
const MAX_LOW_DAY_MINUTES = { nutrition: 15, exercise: 5, mind: 7 };

export const VIOLATION_KINDS = [
  'unsuitable goals',
  'empty areas',
  'avoidable repeats',
  'long goals on low days',
  'acceptance check 3 failures',
];

function findById(items, id: string) {
  return items.find(item => item.id === id);
}

export function listGoalExercises(goal: Goal, user: SimulatedUser) {
  const { exercises, workouts } = user.catalogue;
  if (goal.kind !== 'workout') {
    return exercises.filter(({ id }) => id === goal.contentRef);
  }
  const catalogue = createPersonalCatalogue(
    exercises,
    buildDayProfile(user.getContext()),
    buildExerciseHistory([...user.feedbackById.values()]),
  );
  return adaptWorkout(findById(workouts, goal.contentRef), catalogue).map(item => item.exercise);
}

function findItemViolations(area, item, profile: HealthProfile, user: SimulatedUser): string[] {
  if (area === 'nutrition') {
    return item.minutes > MAX_RECIPE_MINUTES ? ['takes over an hour'] : findRecipeViolations([item], profile);
  }
  if (area === 'exercise') {
    const hasHurt = user.feedbackById.get(item.id)?.entries.some(entry => entry.feedback === 'hurt');
    return hasHurt ? [`${item.id}: hurt`] : findExerciseViolations([item], profile);
  }
  const therapies = [profile.therapyPhase, ...profile.otherTherapies];
  const isForOtherTherapy =
    item.therapyTags.length > 0 && !item.therapyTags.some(tag => therapies.includes(tag));
  return [item.type === 'course_unit' && 'course unit', isForOtherTherapy && 'other therapy'].filter(Boolean);
}

function findHabitViolations(habit, profile: HealthProfile): string[] {
  const excludedTraits = getExcludedFoodTraits(profile);
  return [
    ...habit.traits.filter(trait => excludedTraits.has(trait)),
    ...habit.excludedDiets.filter(diet => profile.diets.includes(diet)),
  ].map(reason => `${habit.id}: ${reason}`);
}

function listAreaItems(area, { catalogue }: SimulatedUser) {
  return { nutrition: catalogue.recipes, exercise: catalogue.exercises, mind: catalogue.mindSessions }[area];
}

function findGoalViolations(goal: Goal, profile: HealthProfile, user: SimulatedUser): string[] {
  const items =
    goal.kind === 'workout'
      ? listGoalExercises(goal, user)
      : [findById(listAreaItems(goal.area, user), goal.contentRef)];
  const isAboveLevel =
    goal.kind === 'workout' &&
    findById(user.catalogue.workouts, goal.contentRef).level > profile.fitnessLevel;
  return [
    ...items.flatMap(item => findItemViolations(goal.area, item, profile, user)),
    ...(goal.habit ? findHabitViolations(findById(user.catalogue.habits, goal.habit.id), profile) : []),
    ...(isAboveLevel ? ['workout above the level'] : []),
  ];
}

function findRepeats(goal: Goal, profile: HealthProfile, user: SimulatedUser) {
  const recentGoals = user
    .listGoals(goal.area)
    .slice(-8)
    .filter(({ date }) => date < goal.date && countDaysBetween(date, goal.date) <= 7);
  if (goal.habit && recentGoals.some(({ habit }) => habit?.id === goal.habit.id)) {
    return [{ kind: 'avoidable repeats', detail: goal.habit.id }];
  }
  const recentIds = recentGoals.map(({ contentRef }) => contentRef);
  if (!recentIds.includes(goal.contentRef)) {
    return [];
  }
  const alternative = listAreaItems(goal.area, user)
    .filter(({ id }) => !recentIds.includes(id) && !goal.swappedIds.includes(id))
    .find(item => findItemViolations(goal.area, item, profile, user).length === 0);
  return [
    alternative
      ? { kind: 'avoidable repeats', detail: `${alternative.id} also suits` }
      : { kind: 'forced repeats' },
  ];
}

/** Judges an undone goal as it shows on Today. Every finding is a violation, except the kind "forced repeats". */
export function auditGoal(goal: Goal | undefined, user: SimulatedUser, hasAskedGentler: boolean) {
  if (!goal) {
    return [{ kind: 'empty areas' }];
  }
  const { profile, requiresRest, isLowDay } = getDayFacts(user);
  if (goal.contentRef === null) {
    return requiresRest[goal.area] || hasAskedGentler ? [] : [{ kind: 'empty areas' }];
  }

  const violations = requiresRest[goal.area] ? ['rest is required'] : findGoalViolations(goal, profile, user);
  const findings = [
    ...violations.map(detail => ({ kind: 'unsuitable goals', detail })),
    ...findRepeats(goal, profile, user),
  ];
  if (isLowDay && goal.minutes > MAX_LOW_DAY_MINUTES[goal.area]) {
    findings.push({ kind: 'long goals on low days', detail: `${goal.minutes} minutes` });
  }
  const { therapyPhase, sideEffects } = user.profile;
  if (goal.area === 'exercise' && therapyPhase === 'chemotherapy' && sideEffects.join() === 'fatigue') {
    const { symptoms } = findById([...user.catalogue.exercises, ...user.catalogue.workouts], goal.contentRef);
    if (!symptoms.includes('fatigue')) {
      findings.push({ kind: 'acceptance check 3 failures' });
    }
  }
  return findings;
}
