import { addHours } from 'date-fns/addHours';
import sortBy from 'lodash/sortBy';

import type { Progress } from '../records/progress';
import type { MindSession } from './mindSession';

/** Elapsed hours, not calendar days, so that the server and every time zone get the same instant. */
const UNLOCK_DELAY_HOURS = 7 * 24;

export type UnitStatus = 'completed' | 'open' | 'locked';

export interface ProgrammeUnit {
  session: MindSession;
  status: UnitStatus;
  /** Null for the first unit, and while the previous unit is not completed. */
  unlocksAt: Date | null;
  completedAt: Date | null;
}

/** The unlock rule of the app and the server. Returns the units of all courses in order, with their status at `now`. */
export function listProgrammeUnits(
  sessions: readonly MindSession[],
  progressRecords: readonly Progress[],
  now: Date,
): ProgrammeUnit[] {
  const timestampsById = new Map(progressRecords.map(record => [record.contentId, record.completedAt]));
  const unitSessions = sortBy(
    sessions.filter(session => session.type === 'course_unit'),
    ['courseNo', 'weekNo'],
  );
  return unitSessions.map((session, index) => {
    const previousSession = unitSessions[index - 1];
    const previousTimestamp = previousSession && timestampsById.get(previousSession.id);
    const unlocksAt = previousTimestamp ? addHours(previousTimestamp, UNLOCK_DELAY_HOURS) : null;

    const timestamp = timestampsById.get(session.id);
    if (timestamp) {
      return { session, status: 'completed', unlocksAt, completedAt: new Date(timestamp) };
    }
    const isOpen = index === 0 || (unlocksAt !== null && unlocksAt <= now);
    return { session, status: isOpen ? 'open' : 'locked', unlocksAt, completedAt: null };
  });
}

/** Undefined once every unit is completed. */
export function findCurrentUnit(units: readonly ProgrammeUnit[]): ProgrammeUnit | undefined {
  return units.find(unit => unit.status !== 'completed');
}

export function countCompletedUnits(units: readonly ProgrammeUnit[]): number {
  return units.filter(unit => unit.status === 'completed').length;
}
