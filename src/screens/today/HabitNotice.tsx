import { goalCollection, toDateKeyRange } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { useToday } from '../../hooks/useClock';
import { useContent } from '../../hooks/useContent';
import { useToggleGoal } from '../../hooks/useGoals';
import { useRecords } from '../../hooks/useRecords';

/** Explains today's habit on the recipe that it links to. The habit can be ticked without cooking. */
export function HabitNotice({ recipeId }: { recipeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const toggleGoal = useToggleGoal();
  const goals = useRecords(goalCollection, toDateKeyRange(today, today));
  const goal = goals?.find(({ contentRef }) => contentRef === recipeId);
  const habit = useContent('habits')?.find(({ id }) => id === goal?.habit?.id);
  if (!goal || !habit) {
    return null;
  }
  return (
    <Notice icon="sprout" title={habit.title} message={habit.tip}>
      <Checkbox label={t('goals.habitDone')} isChecked={goal.done} onChange={() => toggleGoal(goal)} />
    </Notice>
  );
}
