import {
  buildDayLogs,
  type Activity,
  type Goal,
  type HistoryRecords,
  type SummaryRequest,
} from '@sorrel/domain';

import { buildGoal } from './goalFixtures';

/** Starts on the default date of every record fixture. */
const TEST_WEEK = { firstDate: '2027-01-11', lastDate: '2027-01-17' };

export const SUMMARY_REQUEST: SummaryRequest = {
  weekCount: 2,
  today: '2027-01-11',
  timeZone: 'Europe/London',
  patientName: '',
};

export function buildActivity(fields: Partial<Activity> = {}): Activity {
  return { date: '2027-01-11', area: 'exercise', contentId: 'wall-push', minutes: 5, ...fields };
}

/** By default, the goal of the same exercise as `buildActivity()`. */
export function buildDoneGoal(fields: Partial<Goal> = {}): Goal {
  const doneAt = '2027-01-11T10:00:00.000Z';
  return buildGoal({
    area: 'exercise',
    kind: 'exercise',
    contentRef: 'wall-push',
    minutes: 5,
    done: true,
    doneAt,
    toggledAt: doneAt,
    ...fields,
  });
}

export function buildDays(records: Partial<HistoryRecords> = {}, period = TEST_WEEK) {
  return buildDayLogs({ goals: [], activities: [], checkIns: [], appointments: [], ...records }, period);
}
