import { AREAS, type Area, type GoalCatalogue } from '@sorrel/domain';
import range from 'lodash/range';

import { SimulatedUser } from '../support/simulatedUser';
import { auditGoal, VIOLATION_KINDS, listGoalExercises } from './goalOracle';
import { generateScenario } from './scenario';

export const MAX_FORCED_REPEAT_RATIO = 0.001;

function addTreatments(user: SimulatedUser, { profile, firstTreatmentOffset, cycleDays, days }) {
  const therapies = [profile.therapyPhase, ...profile.otherTherapies];
  if (therapies.includes('chemotherapy')) {
    range(firstTreatmentOffset, days.length, cycleDays).forEach(offset =>
      user.addAppointment('chemotherapy', offset),
    );
  }
  if (therapies.includes('surgery_recovery')) {
    user.addAppointment('surgery', firstTreatmentOffset);
  }
}

/** Plays one day and audits each goal after every change. Returns the findings. */
function simulateDay(user: SimulatedUser, day) {
  const findings = [];
  function auditArea(area: Area, hasAskedGentler = false) {
    const goal = user.getGoal(area);
    const location = `${user.userId} ${user.date} ${area} ${goal?.contentRef}`;
    findings.push(...auditGoal(goal, user, hasAskedGentler).map(finding => ({ ...finding, location })));
  }
  const auditAllAreas = () => AREAS.forEach(area => auditArea(area));

  user.openToday();
  auditAllAreas();
  if (day.checkIn) {
    user.submitCheckIn(day.checkIn);
    auditAllAreas();
  }
  if (day.editedProfile) {
    user.profile = day.editedProfile;
    user.openToday();
    auditAllAreas();
  }
  const [firstExercise] = day.feedback ? listGoalExercises(user.getGoal('exercise'), user) : [];
  if (firstExercise) {
    user.addFeedback(firstExercise.id, day.feedback);
    user.openToday();
    auditArea('exercise');
  }

  for (const area of AREAS) {
    const { swaps, isDone, isFavourite } = day[area];
    for (const direction of swaps) {
      user.swapGoal(area, direction);
      auditArea(area, direction === 'gentler');
    }
    if (isDone) {
      user.tickGoal(area);
    }
    if (isFavourite) {
      user.favouriteIds.add(user.getGoal(area).contentRef);
    }
  }
  return findings;
}

export function runSimulation(catalogue: GoalCatalogue, { seed, profileCount, dayCount }) {
  const findings = [];
  const goalCountsByKind: Record<string, number> = {};
  const totals = { goalCount: 0, checkInCount: 0, swappedGoalCount: 0 };

  for (const profileSeed of range(seed, seed + profileCount)) {
    const scenario = generateScenario(profileSeed, dayCount);
    const user = new SimulatedUser(catalogue, scenario.profile, `seed-${profileSeed}`);
    addTreatments(user, scenario);
    for (const day of scenario.days) {
      findings.push(...(day ? simulateDay(user, day) : []));
      user.advanceDays();
    }

    totals.goalCount += user.goalsById.size;
    totals.checkInCount += user.checkInsByDate.size;
    for (const { kind, swappedIds } of user.goalsById.values()) {
      goalCountsByKind[kind] = (goalCountsByKind[kind] ?? 0) + 1;
      totals.swappedGoalCount += Number(swappedIds.length > 0);
    }
  }
  const violations = findings.filter(({ kind }) => VIOLATION_KINDS.includes(kind));
  return { ...totals, goalCountsByKind, violations, forcedRepeatCount: findings.length - violations.length };
}
