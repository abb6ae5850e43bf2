import { countReplacedItems, type Routine, type Workout } from '@sorrel/domain';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

/** Says how `routine` differs from `workout` as written. Renders nothing when it does not. */
export function AdaptationNotice({
  workout,
  routine,
}: {
  workout: Workout;
  routine: Routine;
}): ReactElement | null {
  const { t } = useTranslation();
  const replacedCount = countReplacedItems(routine);
  const omittedCount = workout.items.length - routine.items.length;
  const sentences = compact([
    replacedCount > 0 && t('exercise.workout.adaptedMessage', { count: replacedCount }),
    omittedCount > 0 && t('exercise.workout.omitted', { count: omittedCount }),
  ]);
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Notice icon="swap-horizontal" title={t('exercise.workout.adapted')} message={sentences.join(' ')} />
  );
}
