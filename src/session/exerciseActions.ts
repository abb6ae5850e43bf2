import {
  appendFeedback,
  completePlanSession,
  createFeedbackRecord,
  exerciseFeedbackCollection,
  getNextTimestamp,
  getNextWorkoutId,
  INITIAL_PLAN_PROGRESS,
  planEnrolmentCollection,
  restoreExercise,
  type ExerciseFeedback,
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

type EnrolmentChange = Pick<PlanEnrolment, 'planId'> & Partial<Omit<PlanEnrolment, 'updatedAt'>>;

/** Creates an active enrolment at the start of the plan if none is stored, then applies `change`. */
export async function updatePlanEnrolment(
  { records }: UserSession,
  change: EnrolmentChange,
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(planEnrolmentCollection, change.planId);
  await records.saveRecord(planEnrolmentCollection, {
    ...(stored ?? { ...INITIAL_PLAN_PROGRESS, isActive: true }),
    ...change,
    updatedAt: getNextTimestamp(now, stored?.updatedAt),
  });
}

/** Counts one session in each active plan whose next session is `workoutId`, wherever it was started from. */
export async function advancePlans(session: UserSession, workoutId: string, now: Date): Promise<void> {
  const plans = await session.content.listItems('plans');
  for (const enrolment of await session.records.listRecords(planEnrolmentCollection)) {
    const plan = plans?.find(({ id }) => id === enrolment.planId);
    if (plan && enrolment.isActive && getNextWorkoutId(plan, enrolment) === workoutId) {
      await updatePlanEnrolment(session, { planId: plan.id, ...completePlanSession(plan, enrolment) }, now);
    }
  }
}
