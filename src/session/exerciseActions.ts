import {
  appendFeedback,
  countTickedWorkout,
  createFeedbackRecord,
  exerciseFeedbackCollection,
  getNextTimestamp,
  INITIAL_PLAN_PROGRESS,
  planEnrolmentCollection,
  restoreExercise,
  toLocalDate,
  type ExerciseFeedback,
  type Plan,
  type PlanEnrolment,
} from '@sorrel/domain';

import type { UserSession } from './userSession';

export async function saveExerciseFeedback(
  { records }: UserSession,
  { exerciseIds, feedback }: { exerciseIds: readonly string[]; feedback: ExerciseFeedback },
  now: Date,
): Promise<void> {
  for (const exerciseId of exerciseIds) {
    const stored = await records.findRecord(exerciseFeedbackCollection, exerciseId);
    const record = appendFeedback(stored ?? createFeedbackRecord(exerciseId), feedback, now);
    await records.saveRecord(exerciseFeedbackCollection, record);
  }
}

export async function restoreHurtExercise(
  { records }: UserSession,
  exerciseId: string,
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(exerciseFeedbackCollection, exerciseId);
  if (stored) {
    await records.saveRecord(exerciseFeedbackCollection, restoreExercise(stored, now));
  }
}

type EnrolmentChange = Pick<PlanEnrolment, 'planId'> &
  Partial<Omit<PlanEnrolment, 'latestSessions' | 'updatedAt'>>;

/** Creates an active enrolment at the start of the plan if none is stored, then applies `change`. */
export async function updatePlanEnrolment(
  { records }: UserSession,
  change: EnrolmentChange,
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(planEnrolmentCollection, change.planId);
  const enrolment = { ...(stored ?? { ...INITIAL_PLAN_PROGRESS, isActive: true }), ...change };
  const hasSameProgress =
    enrolment.stageIndex === stored?.stageIndex && enrolment.sessionCount === stored.sessionCount;
  await records.saveRecord(planEnrolmentCollection, {
    ...enrolment,
    // After a restart or a change of stage, the stored sessions are no longer part of the progress.
    latestSessions: hasSameProgress ? stored.latestSessions : undefined,
    updatedAt: getNextTimestamp(now, stored?.updatedAt),
  });
}

/** Applies `getUpdatedEnrolment` to each stored enrolment, and saves those for which it returns a new object. */
export async function updateAllPlanEnrolments(
  { content, records }: UserSession,
  getUpdatedEnrolment: (plan: Plan, enrolment: PlanEnrolment) => PlanEnrolment,
  now: Date,
): Promise<void> {
  const plans = await content.listItems('plans');
  for (const stored of await records.listRecords(planEnrolmentCollection)) {
    const plan = plans?.find(({ id }) => id === stored.planId);
    const updated = plan ? getUpdatedEnrolment(plan, stored) : stored;
    if (updated !== stored) {
      const updatedAt = getNextTimestamp(now, stored.updatedAt);
      await records.saveRecord(planEnrolmentCollection, { ...updated, updatedAt });
    }
  }
}

/** Counts a workout that was marked done at `now` in each active plan whose next workout it is. */
export function advancePlans(session: UserSession, workoutId: string, now: Date): Promise<void> {
  const workout = { date: toLocalDate(now), workoutId };
  return updateAllPlanEnrolments(
    session,
    (plan, enrolment) => countTickedWorkout(plan, enrolment, workout),
    now,
  );
}
