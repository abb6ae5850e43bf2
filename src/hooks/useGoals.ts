import {
  AREAS,
  goalCollection,
  setGoalDone,
  toDateKeyRange,
  type Goal,
  type LocalDate,
} from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';

import { useUserSession } from '../context/appContexts';
import { ensureGoals, loadStreakDays } from '../session/goalActions';
import { useProfile } from './useAccount';
import { useLocalWrite } from './useLocalWrite';
import { useRecords } from './useRecords';
import { useSyncStatus } from './useSync';

/** The goals of `date` in area order. Creates the missing ones and replaces those that no longer suit. */
export function useGoals(date: LocalDate): Goal[] {
  const goals = useRecords(goalCollection, toDateKeyRange(date, date));
  const profile = useProfile();
  const { contentVersion } = useSyncStatus();
  const saveMissingGoals = useLocalWrite(ensureGoals);

  // Waits for `goals`, so that stored goals are on screen before the catalogue is parsed.
  useEffect(() => {
    if (goals && contentVersion) {
      saveMissingGoals(date);
    }
  }, [date, goals, profile, contentVersion, saveMissingGoals]);

  return sortBy(goals, goal => AREAS.indexOf(goal.area));
}

export function useToggleGoal(): (goal: Goal) => void {
  return useLocalWrite(({ records }, goal: Goal, now) =>
    records.saveRecord(goalCollection, setGoalDone(goal, !goal.done, now)),
  );
}

export function useStreakDays(today: LocalDate): number | undefined {
  const session = useUserSession();
  return useQuery({
    queryKey: ['records', goalCollection.name, 'streak', today],
    queryFn: () => loadStreakDays(session, today),
  }).data;
}
