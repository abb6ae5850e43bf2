import { listExercisesByIds, type PersonalCatalogue } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/routes';

/** Leads to the exercises that hurt. Renders nothing when there are none. */
export function HurtExercisesRow({ catalogue }: { catalogue: PersonalCatalogue }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = listExercisesByIds(catalogue, [...catalogue.hurtIds]).length;
  if (count === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="pause-circle-outline"
        title={t('exercise.paused.title')}
        description={t('exercise.paused.count', { count })}
        onPress={() => navigation.navigate('HurtExercises')}
      />
    </ListCard>
  );
}
