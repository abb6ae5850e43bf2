import {
  activityCollection,
  addLocalDays,
  countStreakDays,
  getNextTimestamp,
  goalCollection,
  planGoals,
  progressCollection,
  REPEAT_EXCLUSION_DAYS,
  setGoalDone,
  toDateKeyRange,
  toLocalDate,
  type Activity,
  type LocalDate,
} from '@sorrel/domain';

import type { UserSession } from './userSession';

const INITIAL_STREAK_WINDOW_DAYS = 32;

/** Stores the goals for `date` that are missing or no longer suit. Does nothing before the first download. */
export async function ensureGoals(
  { account, content, records }: UserSession,
  date: LocalDate,
): Promise<void> {
  const [recipes, exercises, mindSessions] = await Promise.all([
    content.listItems('recipes'),
    content.listItems('exercises'),
    content.listItems('mind-sessions'),
  ]);
  const goals = await records.listRecords(
    goalCollection,
    toDateKeyRange(addLocalDays(date, -REPEAT_EXCLUSION_DAYS), date),
  );
  const user = account.getAccount();
  if (!user?.profile || !recipes || !exercises || !mindSessions) {
    return;
  }
  const catalogue = { recipes, exercises, mindSessions };
  const plannedGoals = planGoals({ userId: user.id, date, profile: user.profile, catalogue, goals });
  await Promise.all(plannedGoals.map(goal => records.saveRecord(goalCollection, goal)));
}

/** Records that the user finished a recipe, exercise or session, and ticks today's goal if it links to it. */
export async function completeContent(
  { records }: UserSession,
  completed: Omit<Activity, 'date'>,
  now: Date,
): Promise<void> {
  const { contentId } = completed;
  const date = toLocalDate(now);
  const progress = await records.findRecord(progressCollection, contentId);
  await records.saveRecord(progressCollection, {
    contentId,
    completedAt: now.toISOString(),
    positionSec: 0,
    updatedAt: getNextTimestamp(now, progress?.updatedAt),
  });
  await records.saveRecord(activityCollection, { ...completed, date });

  const goals = await records.listRecords(goalCollection, toDateKeyRange(date, date));
  const linkedGoal = goals.find(goal => goal.contentRef === contentId && !goal.done);
  if (linkedGoal) {
    await records.saveRecord(goalCollection, setGoalDone(linkedGoal, true, now));
  }
}

/** Reads back only as far as the streak reaches, so its cost does not grow with the whole history. */
export async function loadStreakDays({ records }: UserSession, today: LocalDate): Promise<number> {
  for (let windowDays = INITIAL_STREAK_WINDOW_DAYS; ; windowDays *= 4) {
    const goals = await records.listRecords(
      goalCollection,
      toDateKeyRange(addLocalDays(today, -windowDays), today),
    );
    const streakDays = countStreakDays(goals, today);
    if (streakDays < windowDays) {
      return streakDays;
    }
  }
}
