import { activityCollection, goalCollection, toDateKeyRange, type Area } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../context/appContexts';
import { useToday } from '../hooks/useClock';
import { useLocalWrite } from '../hooks/useLocalWrite';
import { useRecords } from '../hooks/useRecords';
import { completeContent } from '../session/goalActions';
import { Button } from './Button';

interface CompletionButtonProps {
  area: Area;
  item: { id: string; minutes: number };
  label: string;
  variant?: 'primary' | 'secondary';
  fill?: boolean;
  /** Replaces the toast when `item` changes to done. */
  onComplete?: () => void;
}

/** Records `item` as finished today, which also ticks a goal that links to it. */
export function CompletionButton({
  area,
  item,
  label,
  variant,
  fill,
  onComplete,
}: CompletionButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const today = useToday();
  const range = toDateKeyRange(today, today);
  const goal = useRecords(goalCollection, range)?.find(({ contentRef }) => contentRef === item.id);
  const hasActivity = useRecords(activityCollection, range)?.some(
    ({ contentId, isWithdrawn }) => contentId === item.id && !isWithdrawn,
  );
  const isDone = goal ? goal.done : hasActivity;
  const saveCompletion = useLocalWrite(completeContent);

  function showConfirmation(): void {
    showToast(t(goal ? 'common.goalTicked' : 'common.activityNoted'));
  }

  function handlePress(): void {
    // Saving again would raise the minutes of a shortened session to `item.minutes`.
    if (isDone) {
      showConfirmation();
      return;
    }
    saveCompletion(
      { area, contentId: item.id, minutes: item.minutes },
      { onSuccess: onComplete ?? showConfirmation },
    );
  }

  return (
    <Button
      fill={fill}
      variant={isDone ? 'secondary' : variant}
      icon={isDone ? 'check-circle' : 'check'}
      label={isDone ? t('common.doneToday') : label}
      onPress={handlePress}
    />
  );
}
