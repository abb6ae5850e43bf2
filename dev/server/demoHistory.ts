import { createHash, randomUUID } from 'node:crypto';

import {
  activityCollection,
  addLocalDays,
  appointmentCollection,
  applyCheckInAnswer,
  checkInCollection,
  createEmptyCheckIn,
  goalCollection,
  GOAL_HISTORY_DAYS,
  planGoals,
  questionCollection,
  RATING,
  setGoalDone,
  SEVERITY,
  toLocalInstant,
  type Activity,
  type Appointment,
  type AppointmentType,
  type CheckIn,
  type CheckInAnswer,
  type Collection,
  type Goal,
  type GoalCatalogue,
  type HistoryRecords,
  type LocalDate,
  type LocalTime,
  type Profile,
  type Question,
  type Rating,
  type Severity,
} from '@sorrel/domain';
import clamp from 'lodash/clamp';

import type { Dependencies } from '../../server/src/dependencies';
import { writeRecord } from '../../server/src/features/records/writeRecord';

/** Every `dayOffset` counts days from today, so it is negative in the past. */
export interface DemoScenario {
  profile: Profile;
  /** The history covers this many days and ends yesterday. */
  historyDays: number;
  appointments: { dayOffset: number; time: LocalTime; type: AppointmentType; title: string; place: string }[];
  feverDayOffset?: number;
  questions: string[];
}

interface DemoHistory extends HistoryRecords {
  questions: Question[];
}

/** How unwell the user is, from 0 to 1, on the day of a treatment and on each day after it. */
const BURDEN_CURVES: Partial<Record<AppointmentType, number[]>> = {
  chemotherapy: [0.35, 0.65, 0.95, 0.85, 0.7, 0.55, 0.45, 0.4, 0.3, 0.3, 0.2, 0.2],
  surgery: [0.9, 0.85, 0.75, 0.7, 0.6, 0.55, 0.5, 0.45, 0.4, 0.35, 0.3, 0.3, 0.25, 0.2],
  radiotherapy: [0.45, 0.4, 0.35, 0.3, 0.3, 0.2],
};
const BASELINE_BURDEN = 0.1;

/** A repeatable number from 0 to 1, so a scenario has the same shape on every run. */
function hashToFraction(...keys: (string | number)[]): number {
  return createHash('sha256').update(keys.join(':')).digest().readUInt32BE() / 2 ** 32;
}

function getBurden({ appointments, feverDayOffset }: DemoScenario, dayOffset: number): number {
  const burdens = appointments.map(
    appointment => BURDEN_CURVES[appointment.type]?.[dayOffset - appointment.dayOffset] ?? 0,
  );
  return dayOffset === feverDayOffset ? 0.8 : Math.max(BASELINE_BURDEN, ...burdens);
}

function buildCheckIn(scenario: DemoScenario, date: LocalDate, dayOffset: number): CheckIn {
  const burden = getBurden(scenario, dayOffset);
  const getSeverity = (question: string, weight: number): Severity =>
    clamp(
      Math.round(burden * weight + (hashToFraction(dayOffset, question) - 0.5) * 0.8),
      SEVERITY.none,
      SEVERITY.severe,
    ) as Severity;

  const answers: CheckInAnswer[] = [
    { question: 'energy', value: (RATING.good - getSeverity('energy', 3)) as Rating },
    { question: 'mood', value: (RATING.good - getSeverity('mood', 2)) as Rating },
    { question: 'hasWarningSign', value: dayOffset === scenario.feverDayOffset },
    // The first side effect of the profile is the strongest.
    ...scenario.profile.sideEffects.map((question, index) => ({
      question,
      value: getSeverity(question, 2.8 - index * 0.5),
    })),
  ];
  const answeredAt = toLocalInstant(date, '08:30');
  return answers.reduce(
    (checkIn, answer) => applyCheckInAnswer(checkIn, answer, answeredAt),
    createEmptyCheckIn(date),
  );
}

/** Simulates `scenario` day by day with the real goal planner. The worse a day, the fewer goals are done. */
export function buildDemoHistory(
  scenario: DemoScenario,
  today: LocalDate,
  catalogue: GoalCatalogue,
): DemoHistory {
  const { profile, historyDays } = scenario;
  const toTimestamp = (dayOffset: number, time: LocalTime): string =>
    toLocalInstant(addLocalDays(today, dayOffset), time).toISOString();

  const appointments = scenario.appointments.map(({ dayOffset, time, ...details }): Appointment => ({
    ...details,
    id: randomUUID(),
    startsAt: toTimestamp(dayOffset, time),
    reminderLeadMin: 1440,
    series: null,
    updatedAt: toTimestamp(-historyDays, '12:00'),
  }));
  const questions = scenario.questions.map((text, index): Question => {
    const createdAt = toTimestamp(index - scenario.questions.length, '19:00');
    return {
      id: randomUUID(),
      text,
      appointmentId: null,
      isAnswered: false,
      createdAt,
      updatedAt: createdAt,
    };
  });

  const goals: Goal[] = [];
  const checkIns: CheckIn[] = [];
  const activities: Activity[] = [];
  for (let dayOffset = -historyDays; dayOffset < 0; dayOffset += 1) {
    const isAppOpened = dayOffset === scenario.feverDayOffset || hashToFraction(dayOffset, 'opened') > 0.1;
    if (!isAppOpened) {
      continue;
    }
    const date = addLocalDays(today, dayOffset);
    const firstContextDate = addLocalDays(date, -GOAL_HISTORY_DAYS);
    checkIns.push(buildCheckIn(scenario, date, dayOffset));
    const plannedGoals = planGoals({
      userId: profile.nickname,
      date,
      now: toLocalInstant(date, '17:00'),
      profile,
      catalogue,
      goals: goals.filter(goal => goal.date >= firstContextDate),
      checkIns: checkIns.filter(checkIn => checkIn.date >= firstContextDate),
      appointments,
      armClearances: [],
      exerciseFeedback: [],
      favouriteIds: new Set(),
    });
    for (const goal of plannedGoals) {
      const { area, kind, contentRef, minutes } = goal;
      const isDone = hashToFraction(dayOffset, area) > 0.12 + getBurden(scenario, dayOffset) * 0.45;
      goals.push(isDone ? setGoalDone(goal, true, toLocalInstant(date, '17:00')) : goal);
      if (isDone && contentRef !== null && kind !== 'habit') {
        activities.push({ date, area, contentId: contentRef, minutes });
      }
    }
  }
  return { goals, activities, checkIns, appointments, questions };
}

export async function saveDemoHistory(
  dependencies: Dependencies,
  userId: string,
  history: DemoHistory,
): Promise<void> {
  async function saveRecords<Value>(collection: Collection<Value>, values: readonly Value[]): Promise<void> {
    for (const value of values) {
      collection.schema.validateSync(value, { strict: true });
      await writeRecord(dependencies, userId, collection, collection.getKey(value), value);
    }
  }
  await saveRecords(goalCollection, history.goals);
  await saveRecords(activityCollection, history.activities);
  await saveRecords(checkInCollection, history.checkIns);
  await saveRecords(appointmentCollection, history.appointments);
  await saveRecords(questionCollection, history.questions);
}
