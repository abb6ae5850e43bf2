import { countReplacedItems, type Routine } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCard } from '../../../components/PictureCard';
import { AREA_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../navigation/routes';

function formatCaption(routine: Routine, t: TFunction): string {
  const { kind, level, items } = routine;
  return compact([
    t('exercise.level', { level }),
    kind === 'exercise' ? items[0]?.exercise.focus : t('exercise.exerciseCount', { count: items.length }),
    countReplacedItems(routine) > 0 && t('exercise.workout.adapted'),
  ]).join(' · ');
}

export function RoutineCard({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PictureCard
      title={routine.title}
      caption={formatCaption(routine, t)}
      minutes={routine.minutes}
      imageUrl={routine.posterUrl}
      placeholderIcon={AREA_ICONS.exercise}
      isUnsuitable={!routine.isSuitable}
      isPlayable
      onPress={() =>
        navigation.navigate(routine.kind === 'workout' ? 'Workout' : 'ExerciseDetail', { id: routine.id })
      }
    />
  );
}
