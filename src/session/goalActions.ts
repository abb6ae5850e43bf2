import {
  activityCollection,
  addLocalDays,
  appointmentCollection,
  armClearanceCollection,
  checkInCollection,
  countTickedWorkout,
  exerciseFeedbackCollection,
  favouriteCollection,
  getActivityKey,
  getNextTimestamp,
  GOAL_HISTORY_DAYS,
  goalCollection,
  planGoals,
  progressCollection,
  revertTickedWorkout,
  setGoalDone,
  swapGoal,
  toDateKeyRange,
  toLocalDate,
  type Activity,
  type Goal,
  type GoalCatalogue,
  type GoalContext,
  type LocalDate,
  type SwapDirection,
} from '@sorrel/domain';
import { subMinutes } from 'date-fns/subMinutes';

import { updateAllPlanEnrolments } from './exerciseActions';
import type { UserSession } from './userSession';

async function loadCatalogue({ content }: UserSession): Promise<GoalCatalogue | undefined> {
  const [recipes, habits, exercises, workouts, plans, mindSessions] = await Promise.all([
    content.listItems('recipes'),
    content.listItems('habits'),
    content.listItems('exercises'),
    content.listItems('workouts'),
    content.listItems('plans'),
    content.listItems('mind-sessions'),
  ]);
  if (!recipes || !habits || !exercises || !workouts || !plans || !mindSessions) {
    return undefined;
  }
  return { recipes, habits, exercises, workouts, plans, mindSessions };
}

/** Undefined before the first download. */
async function loadGoalContext(
  session: UserSession,
  date: LocalDate,
  now: Date,
): Promise<GoalContext | undefined> {
  const { account, records } = session;
  const catalogue = await loadCatalogue(session);
  const historyRange = toDateKeyRange(addLocalDays(date, -GOAL_HISTORY_DAYS), date);
  const [goals, checkIns, appointments, armClearances, exerciseFeedback, favourites] = await Promise.all([
    records.listRecords(goalCollection, historyRange),
    records.listRecords(checkInCollection, historyRange),
    records.listRecords(appointmentCollection),
    records.listRecords(armClearanceCollection),
    records.listRecords(exerciseFeedbackCollection),
    records.listRecords(favouriteCollection),
  ]);
  const user = account.getAccount();
  if (!user?.profile || !catalogue) {
    return undefined;
  }
  const favouriteIds = new Set(
    favourites.filter(({ isFavourite }) => isFavourite).map(({ contentId }) => contentId),
  );
  return {
    userId: user.id,
    date,
    now,
    profile: user.profile,
    catalogue,
    goals,
    checkIns,
    appointments,
    armClearances,
    exerciseFeedback,
    favouriteIds,
  };
}

/** Stores the goals for `date` that are missing or no longer suit. Does nothing before the first download. */
export async function ensureGoals(session: UserSession, date: LocalDate, now: Date): Promise<void> {
  const context = await loadGoalContext(session, date, now);
  const plannedGoals = context ? planGoals(context) : [];
  if (plannedGoals.length > 0) {
    await session.records.saveRecords(goalCollection, plannedGoals);
  }
}

/** Swaps the goal as it is stored now. Returns false if it cannot be swapped or if no other item suits. */
export async function saveGoalSwap(
  session: UserSession,
  { id, date }: Pick<Goal, 'id' | 'date'>,
  direction: SwapDirection,
  now: Date,
): Promise<boolean> {
  const context = await loadGoalContext(session, date, now);
  const storedGoal = context?.goals.find(goal => goal.id === id);
  const replacement = context && storedGoal && swapGoal(storedGoal, direction, context);
  if (replacement) {
    await session.records.saveRecord(goalCollection, replacement);
  }
  return replacement !== undefined;
}

/** Ticks or unticks `goal`, and updates its activity and the plans that count its workout. */
export async function saveGoalToggle(session: UserSession, goal: Goal, now: Date): Promise<void> {
  const { records } = session;
  const { date, contentRef: contentId } = goal;
  const isDone = !goal.done;
  await records.saveRecord(goalCollection, setGoalDone(goal, isDone, now));
  if (contentId === null) {
    return;
  }

  const activity = await records.findRecord(activityCollection, getActivityKey({ date, contentId }));
  if (activity) {
    const updatedAt = getNextTimestamp(now, activity.updatedAt);
    await records.saveRecord(activityCollection, { ...activity, isWithdrawn: !isDone, updatedAt });
  }

  if (goal.kind === 'workout') {
    const workout = { date, workoutId: contentId };
    const applyToggle = isDone ? countTickedWorkout : revertTickedWorkout;
    await updateAllPlanEnrolments(session, (plan, enrolment) => applyToggle(plan, enrolment, workout), now);
  }
}

/** Records that the user finished a recipe, exercise or session, and ticks the goal of `date` that links to it. */
export async function completeContent(
  { records }: UserSession,
  completed: Omit<Activity, 'date'>,
  now: Date,
  date: LocalDate = toLocalDate(now),
): Promise<void> {
  const { contentId } = completed;
  const progress = await records.findRecord(progressCollection, contentId);
  await records.saveRecord(progressCollection, {
    contentId,
    completedAt: now.toISOString(),
    positionSec: 0,
    updatedAt: getNextTimestamp(now, progress?.updatedAt),
  });
  const activity = await records.findRecord(activityCollection, getActivityKey({ date, contentId }));
  await records.saveRecord(activityCollection, {
    ...completed,
    date,
    isWithdrawn: false,
    updatedAt: getNextTimestamp(now, activity?.updatedAt),
  });

  const goals = await records.listRecords(goalCollection, toDateKeyRange(date, date));
  const linkedGoal = goals.find(goal => goal.contentRef === contentId && !goal.done);
  if (linkedGoal) {
    await records.saveRecord(goalCollection, setGoalDone(linkedGoal, true, now));
  }
}

/** The date of a session that ran until `now`. One that began before midnight counts for that day if it was its goal. */
export async function loadCompletionDate(
  { records }: UserSession,
  completed: Omit<Activity, 'date'>,
  now: Date,
): Promise<LocalDate> {
  const startDate = toLocalDate(subMinutes(now, completed.minutes));
  const goals = await records.listRecords(goalCollection, toDateKeyRange(startDate, startDate));
  return goals.some(goal => goal.contentRef === completed.contentId) ? startDate : toLocalDate(now);
}

/** Records a session that ran until `now`. */
export async function completeTimedContent(
  session: UserSession,
  completed: Omit<Activity, 'date'>,
  now: Date,
): Promise<void> {
  await completeContent(session, completed, now, await loadCompletionDate(session, completed, now));
}
