import isMatch from 'lodash/isMatch';
import without from 'lodash/without';

import type { Plan } from './plan';
import { MAX_LATEST_SESSION_COUNT, type PlanEnrolment, type PlanSession } from './planEnrolment';
import { completePlanSession, getNextWorkoutId } from './planProgress';

type DatedWorkout = Pick<PlanSession, 'date' | 'workoutId'>;

function findSession({ latestSessions }: PlanEnrolment, workout: DatedWorkout): PlanSession | undefined {
  return latestSessions?.find(session => isMatch(session, workout));
}

/** Returns `enrolment` unchanged unless it is active and `workout` is its next workout. */
function addSession(
  plan: Plan,
  enrolment: PlanEnrolment,
  workout: DatedWorkout,
  source: PlanSession['source'],
): PlanEnrolment {
  if (!enrolment.isActive || getNextWorkoutId(plan, enrolment) !== workout.workoutId) {
    return enrolment;
  }
  const { stageIndex, sessionCount, latestSessions = [] } = enrolment;
  const keptSessions = latestSessions.filter(({ date }) => date >= workout.date);
  const session: PlanSession = { ...workout, source, previousProgress: { stageIndex, sessionCount } };
  return {
    ...enrolment,
    ...completePlanSession(plan, session.previousProgress),
    latestSessions: [...keptSessions, session].slice(-MAX_LATEST_SESSION_COUNT),
  };
}

/** Counts a workout that was ticked or marked done, unless it is already counted on that date. */
export function countTickedWorkout(
  plan: Plan,
  enrolment: PlanEnrolment,
  workout: DatedWorkout,
): PlanEnrolment {
  return findSession(enrolment, workout) ? enrolment : addSession(plan, enrolment, workout, 'tick');
}

/** Counts a guided session. The first one after a tick of the same workout and date replaces that tick. */
export function countGuidedWorkout(
  plan: Plan,
  enrolment: PlanEnrolment,
  workout: DatedWorkout,
): PlanEnrolment {
  const session = findSession(enrolment, workout);
  if (session?.source !== 'tick') {
    return addSession(plan, enrolment, workout, 'guided');
  }
  const otherSessions = without(enrolment.latestSessions, session);
  return { ...enrolment, latestSessions: [...otherSessions, { ...session, source: 'guided' }] };
}

/** Reverts `countTickedWorkout`, unless a later session has advanced the plan further. */
export function revertTickedWorkout(
  plan: Plan,
  enrolment: PlanEnrolment,
  workout: DatedWorkout,
): PlanEnrolment {
  const session = findSession(enrolment, workout);
  if (
    session?.source !== 'tick' ||
    !isMatch(enrolment, completePlanSession(plan, session.previousProgress))
  ) {
    return enrolment;
  }
  return {
    ...enrolment,
    ...session.previousProgress,
    latestSessions: without(enrolment.latestSessions, session),
  };
}
