import {
  appointmentCollection,
  AREAS,
  armClearanceCollection,
  checkInCollection,
  exerciseFeedbackCollection,
  goalCollection,
  toDateKeyRange,
  type Goal,
  type LocalDate,
  type SwapDirection,
} from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useShowToast, useUserSession } from '../context/appContexts';
import { ensureGoals, saveGoalSwap, saveGoalToggle } from '../session/goalActions';
import { loadStreaks, type Streaks } from '../session/loadStreaks';
import { useProfile } from './useAccount';
import { useCheckIn } from './useCheckIn';
import { useLocalWrite } from './useLocalWrite';
import { useRecords } from './useRecords';
import { useSyncStatus } from './useSync';

/** The goals of `date` in area order. Creates the missing ones and replaces those that no longer suit. */
export function useGoals(date: LocalDate): Goal[] {
  const range = toDateKeyRange(date, date);
  const goals = useRecords(goalCollection, range);
  const checkIns = useRecords(checkInCollection, range);
  const appointments = useRecords(appointmentCollection);
  const armClearances = useRecords(armClearanceCollection);
  const exerciseFeedback = useRecords(exerciseFeedbackCollection);
  // The previous day's warning ends by the clock, without a change to any record.
  const hasWarning = useCheckIn().warning !== undefined;
  const profile = useProfile();
  const { contentVersion } = useSyncStatus();
  const saveMissingGoals = useLocalWrite(ensureGoals);

  // Waits for `goals`, so that stored goals are on screen before the catalogue is parsed.
  useEffect(() => {
    if (goals) {
      saveMissingGoals(date);
    }
  }, [
    date,
    goals,
    checkIns,
    hasWarning,
    appointments,
    armClearances,
    exerciseFeedback,
    profile,
    contentVersion,
    saveMissingGoals,
  ]);

  return sortBy(goals, goal => AREAS.indexOf(goal.area));
}

export function useToggleGoal(): (goal: Goal) => void {
  return useLocalWrite(saveGoalToggle);
}

export function useSwapGoal(goal: Goal): (direction: SwapDirection) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useLocalWrite(async (session, direction: SwapDirection, now) => {
    if (await saveGoalSwap(session, goal, direction, now)) {
      AccessibilityInfo.announceForAccessibility(t('goals.swap.swapped'));
    } else {
      showToast(t('goals.swap.nothingElse'), 'error');
    }
  });
}

export function useStreaks(today: LocalDate): Streaks | undefined {
  const session = useUserSession();
  return useQuery({
    queryKey: ['records', goalCollection.name, 'streaks', today],
    queryFn: () => loadStreaks(session, today),
  }).data;
}
