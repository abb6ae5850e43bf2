import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getAppointmentDate } from '../appointments/agenda';
import type { Appointment, AppointmentType } from '../appointments/appointment';
import type { CheckIn } from '../checkIns/checkIn';
import { addLocalDays, type LocalDate } from '../dates';
import { AREAS, type Area, type Goal } from '../goals/goal';
import type { Activity } from '../records/activity';
import { listCompletions } from './completions';

export const TREATMENT_TYPES = [
  'surgery',
  'chemotherapy',
  'other_treatment',
  'radiotherapy',
] as const satisfies AppointmentType[];
export type TreatmentType = (typeof TREATMENT_TYPES)[number];

/** Both dates are inclusive. */
export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface HistoryRecords {
  goals: readonly Goal[];
  activities: readonly Activity[];
  checkIns: readonly CheckIn[];
  appointments: readonly Appointment[];
}

/** Everything recorded for one date. Every statistic in the app and in the doctor's summary derives from it. */
export interface DayLog {
  date: LocalDate;
  /** In area order. Empty if the app was not opened on this date. */
  goals: Goal[];
  /** The areas whose goal is done, rest goals included. */
  doneAreas: Area[];
  completions: Activity[];
  /** The completions that were not a goal on this date. */
  extraCompletions: Activity[];
  /** Minutes of exercise. Cooking and meditation do not count. */
  activeMinutes: number;
  checkIn: CheckIn | undefined;
  treatments: TreatmentType[];
}

/** False for a check-in whose only answer, the warning sign, was withdrawn. */
function hasAnswers({ energy, mood, hasWarningSign, symptoms }: CheckIn): boolean {
  return energy !== null || mood !== null || hasWarningSign || Object.keys(symptoms).length > 0;
}

/** One log per date of `period`, oldest first. The server passes `getDate`, because its time zone is not the user's. */
export function buildDayLogs(
  records: HistoryRecords,
  period: Period,
  getDate: (appointment: Appointment) => LocalDate = getAppointmentDate,
): DayLog[] {
  const goalsByDate = groupBy(records.goals, 'date');
  const activitiesByDate = groupBy(records.activities, 'date');
  const checkInsByDate = keyBy(records.checkIns.filter(hasAnswers), 'date');
  const appointmentsByDate = groupBy(records.appointments, getDate);

  const days: DayLog[] = [];
  for (let date = period.firstDate; date <= period.lastDate; date = addLocalDays(date, 1)) {
    const goals = sortBy(goalsByDate[date], goal => AREAS.indexOf(goal.area));
    const completions = listCompletions(goals, activitiesByDate[date] ?? []);
    const appointments = appointmentsByDate[date] ?? [];
    days.push({
      date,
      goals,
      doneAreas: goals.filter(goal => goal.done).map(goal => goal.area),
      completions,
      extraCompletions: completions.filter(
        ({ contentId }) => !goals.some(goal => goal.contentRef === contentId),
      ),
      activeMinutes: sumBy(completions, ({ area, minutes }) => (area === 'exercise' ? minutes : 0)),
      checkIn: checkInsByDate[date],
      treatments: TREATMENT_TYPES.filter(type => appointments.some(appointment => appointment.type === type)),
    });
  }
  return days;
}

/** True if the user ticked, finished or answered anything on this day. */
export function hasDayEntries({ doneAreas, completions, checkIn }: DayLog): boolean {
  return doneAreas.length > 0 || completions.length > 0 || checkIn !== undefined;
}
