import type { PlanState } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/routes';
import { PosterRow } from '../PosterRow';
import { formatPlanPosition } from './planTexts';
import { usePlanRoutine } from './usePlanRoutine';

/** Leads to the next workout of an active plan. */
export function NextSessionCard({ state }: { state: PlanState }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routine = usePlanRoutine(state);
  if (!routine) {
    return null;
  }
  return (
    <ListCard>
      <PosterRow
        posterUrl={routine.posterUrl}
        title={t('exercise.plan.nextWorkout', { title: routine.title })}
        caption={state.plan.title}
        note={
          routine.items.length > 0
            ? `${formatPlanPosition(state, t)} · ${t('common.minutes', { count: routine.minutes })}`
            : t('exercise.workout.emptyTitle')
        }
        onPress={() => navigation.navigate('Workout', { id: routine.id })}
      />
    </ListCard>
  );
}
