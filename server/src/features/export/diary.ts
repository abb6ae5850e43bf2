import { activityCollection, checkInCollection, goalCollection, type LocalDate } from '@sorrel/domain';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import { getGoalLabel, listCheckInAnswers, type GetContentTitle } from './labels';
import { getRecords, type UserData } from './userData';

interface DiaryDay {
  date: LocalDate;
  completedItems: string[];
  checkInAnswers: string[];
}

/** One entry for each date with a done goal, an activity or a check-in, oldest first. */
export function listDiaryDays(userData: UserData, getTitle: GetContentTitle): DiaryDay[] {
  const doneGoals = getRecords(userData, goalCollection).filter(({ done }) => done);
  const goalsByDate = groupBy(doneGoals, 'date');
  const activitiesByDate = groupBy(getRecords(userData, activityCollection), 'date');
  const checkInsByDate = groupBy(getRecords(userData, checkInCollection), 'date');
  const dates = union(Object.keys(goalsByDate), Object.keys(activitiesByDate), Object.keys(checkInsByDate));

  return dates.sort().map(date => {
    const goals = goalsByDate[date] ?? [];
    const otherActivities = (activitiesByDate[date] ?? []).filter(
      ({ contentId }) => !goals.some(goal => goal.contentRef === contentId),
    );
    const answers = (checkInsByDate[date] ?? []).flatMap(listCheckInAnswers);
    return {
      date,
      completedItems: [
        ...goals.map(getGoalLabel),
        ...otherActivities.map(({ contentId }) => getTitle(contentId)),
      ],
      checkInAnswers: answers.map(({ label, values }) => `${label}: ${values.join(', ')}`),
    };
  });
}
