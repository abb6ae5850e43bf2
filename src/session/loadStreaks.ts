import {
  addLocalDays,
  countBestStreakDays,
  countStreakDays,
  getMonthStart,
  goalCollection,
  type Goal,
  type LocalDate,
  type StreakCheckpoint,
} from '@sorrel/domain';

import type { UserSession } from './userSession';

const CHECKPOINT_ENTRY = { table: 'state', key: 'streakCheckpoint' };

interface StoredCheckpoint extends StreakCheckpoint {
  /** The result of `getGoalHistoryVersion` for `date` when the days were counted. */
  historyVersion: string;
}

export interface Streaks {
  dayCount: number;
  bestDayCount: number;
}

function countStreaks(goals: Goal[], today: LocalDate, checkpoint?: StreakCheckpoint): Streaks {
  return {
    dayCount: countStreakDays(goals, today, checkpoint),
    bestDayCount: countBestStreakDays(goals, today, checkpoint),
  };
}

async function findValidCheckpoint(
  { records, tables }: UserSession,
  latestDate: LocalDate,
): Promise<StreakCheckpoint | undefined> {
  const stored = await tables.getValue<StoredCheckpoint>(CHECKPOINT_ENTRY.table, CHECKPOINT_ENTRY.key);
  if (!stored || stored.date > latestDate) {
    return undefined;
  }
  return stored.historyVersion === (await records.getGoalHistoryVersion(stored.date)) ? stored : undefined;
}

/** Counts on from a monthly checkpoint. The whole history is read only after a goal before it has changed. */
export async function loadStreaks(session: UserSession, today: LocalDate): Promise<Streaks> {
  const { records, tables } = session;
  const monthStart = getMonthStart(today);
  // Read first, so that a change during the count invalidates the new checkpoint.
  const historyVersion = await records.getGoalHistoryVersion(monthStart);
  const checkpoint = await findValidCheckpoint(session, monthStart);
  const goals = await records.listRecords(goalCollection, {
    from: checkpoint?.date,
    before: addLocalDays(today, 1),
  });

  if (checkpoint?.date !== monthStart) {
    const earlierGoals = goals.filter(goal => goal.date < monthStart);
    const value: StoredCheckpoint = {
      date: monthStart,
      historyVersion,
      ...countStreaks(earlierGoals, monthStart, checkpoint),
    };
    await tables.commitWrites([{ ...CHECKPOINT_ENTRY, value }]);
  }
  return countStreaks(goals, today, checkpoint);
}
