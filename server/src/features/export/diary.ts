import {
  activityCollection,
  checkInCollection,
  goalCollection,
  listCompletions,
  type Activity,
  type Goal,
  type LocalDate,
} from '@sorrel/domain';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import { listCheckInAnswers, type LabelledAnswer } from './labels';
import { getRecords, type UserData } from './userData';

interface DiaryDay {
  date: LocalDate;
  doneGoals: Goal[];
  completions: Activity[];
  answers: LabelledAnswer[];
}

/**
 * The dates on which the user finished or answered something, oldest first. Unlike `buildDayLogs`, it skips
 * the dates in between, whose number is unbounded.
 */
export function listDiaryDays(userData: UserData): DiaryDay[] {
  const goalsByDate = groupBy(getRecords(userData, goalCollection), 'date');
  const activitiesByDate = groupBy(getRecords(userData, activityCollection), 'date');
  const checkInsByDate = groupBy(getRecords(userData, checkInCollection), 'date');
  const dates = union(Object.keys(goalsByDate), Object.keys(activitiesByDate), Object.keys(checkInsByDate));

  return dates
    .sort()
    .map(date => {
      const goals = goalsByDate[date] ?? [];
      return {
        date,
        doneGoals: goals.filter(({ done }) => done),
        completions: listCompletions(goals, activitiesByDate[date] ?? []),
        answers: (checkInsByDate[date] ?? []).flatMap(listCheckInAnswers),
      };
    })
    .filter(
      ({ doneGoals, completions, answers }) => doneGoals.length + completions.length + answers.length > 0,
    );
}
