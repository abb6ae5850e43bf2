import type { Goal } from '../goals/goal';
import type { Activity } from '../records/activity';

function isSameItem(goal: Goal, activity: Activity): boolean {
  return goal.date === activity.date && goal.contentRef === activity.contentId;
}

/**
 * Every item that the user finished. A done goal and its activity count once, and unticking the goal
 * withdraws the activity too. A rest goal has no item, so it is not listed.
 */
export function listCompletions(goals: readonly Goal[], activities: readonly Activity[]): Activity[] {
  // An untick stored by an older release, or by a phone that lacked the activity, is only in the goal.
  const untickedGoals = goals.filter(goal => !goal.done && goal.toggledAt !== null);
  const countedActivities = activities.filter(
    activity => !activity.isWithdrawn && !untickedGoals.some(goal => isSameItem(goal, activity)),
  );
  const goalCompletions = goals
    .filter(goal => goal.done && !countedActivities.some(activity => isSameItem(goal, activity)))
    .flatMap(({ date, area, minutes, contentRef }) =>
      contentRef === null ? [] : { date, area, minutes, contentId: contentRef },
    );
  return [...countedActivities, ...goalCompletions];
}
