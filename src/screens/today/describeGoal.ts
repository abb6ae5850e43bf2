import { EFFORT, type Goal } from '@sorrel/domain';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A longer title can need a third line at the regular size. */
export const MAX_REGULAR_TITLE_LENGTH = 34;

interface GoalDescription {
  overline: string;
  title: string;
  reason: string;
}

type WordingsByKey = Partial<Record<string, string[]>>;

/** The date decides, so a goal reads the same all day and on every device. */
function selectWording(wordings: string[] = [], { date, kind }: Goal): string | undefined {
  // Recipes and workouts come every second day.
  const intervalDays = kind === 'recipe' || kind === 'workout' ? 2 : 1;
  return wordings[Math.floor(getDayOfYear(parseISO(date)) / intervalDays) % wordings.length];
}

function getTitleKey({ kind, category, effort }: Goal): string {
  if (kind === 'exercise') {
    return effort === EFFORT.gentle ? 'gentleExercise' : 'exercise';
  }
  return kind === 'recipe' || kind === 'mind_session' ? String(category) : kind;
}

/** The item's own title, set in a sentence if one fits the card. */
function describeTitle(goal: Goal, t: TFunction): string {
  // A title such as "Nikujaga, beef and potato simmer" does not take an ending.
  if (goal.kind === 'recipe' && goal.text.includes(',')) {
    return goal.text;
  }
  const titles: WordingsByKey = t('goals.titles', { returnObjects: true, title: goal.text });
  const fittingTitles = titles[getTitleKey(goal)]?.filter(title => title.length <= MAX_REGULAR_TITLE_LENGTH);
  return selectWording(fittingTitles, goal) ?? goal.text;
}

function describeReason(goal: Goal, t: TFunction): string {
  const category = String(goal.category);
  const activities: Partial<Record<string, string>> = t('goals.activities', { returnObjects: true });
  const reasons: WordingsByKey = t(`goals.reasons.${goal.area}`, {
    returnObjects: true,
    activity: activities[category],
  });
  const categoryReasons: WordingsByKey = t('goals.categoryReasons', { returnObjects: true });
  return selectWording(reasons[goal.reason] ?? categoryReasons[category], goal) ?? '';
}

function describeRest({ area, reason }: Goal, t: TFunction): Omit<GoalDescription, 'overline'> {
  if (area !== 'mind' && (reason === 'warning' || reason === 'surgery_day')) {
    return t(`goals.rest.${reason}.${area}`, { returnObjects: true });
  }
  return t(`goals.rest.general.${area}`, { returnObjects: true });
}

/** The three lines of a goal card, from the goal record alone. */
export function describeGoal(goal: Goal, t: TFunction): GoalDescription {
  const areaName = t(`vocabulary.areas.${goal.area}`);
  if (goal.kind === 'rest') {
    return { overline: `${areaName} · ${t('goals.kinds.rest')}`, ...describeRest(goal, t) };
  }
  if (goal.habit) {
    return {
      overline: `${areaName} · ${t('goals.kinds.habit')}`,
      title: goal.text,
      reason: goal.habit.reason,
    };
  }
  return {
    overline: `${areaName} · ${t('common.minutes', { count: goal.minutes })}`,
    title: describeTitle(goal, t),
    reason: describeReason(goal, t),
  };
}
