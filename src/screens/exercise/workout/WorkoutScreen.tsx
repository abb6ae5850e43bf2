import { createWorkoutRoutine, type PersonalCatalogue, type Workout } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { ListCard } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAppNavigation, type AppScreenProps } from '../../../navigation/routes';
import { CatalogueItemLoader } from '../CatalogueItemLoader';
import { HurtExercisesRow } from '../feedback/HurtExercisesRow';
import { formatDose } from '../formatDose';
import { LevelNotice } from '../LevelNotice';
import { PosterMosaic } from '../PosterMosaic';
import { PosterRow } from '../PosterRow';
import { RoutineActions } from '../RoutineActions';
import { RoutineBadges } from '../RoutineBadges';
import { AdaptationNotice } from './AdaptationNotice';
import { OfflineDownload } from './OfflineDownload';

function WorkoutDetail({
  workout,
  catalogue,
}: {
  workout: Workout;
  catalogue: PersonalCatalogue;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routine = createWorkoutRoutine(workout, catalogue);
  const header = <ScreenHeader title={workout.title} action={<FavouriteButton contentId={workout.id} />} />;

  if (routine.items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="pause-circle-outline"
          title={t('exercise.workout.emptyTitle')}
          message={t(
            catalogue.hurtIds.size > 0
              ? 'exercise.workout.emptyHurtMessage'
              : 'exercise.workout.emptyMessage',
          )}
        />
        <HurtExercisesRow catalogue={catalogue} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<RoutineActions routine={routine} completionId={workout.id} />}>
      {!routine.isSuitable && <LevelNotice />}
      <PosterMosaic routine={routine} />
      <RoutineBadges routine={routine} />
      <AppText>{workout.introduction}</AppText>
      <AdaptationNotice workout={workout} routine={routine} />
      <SectionHeading title={t('exercise.workout.items')} />
      <ListCard>
        {routine.items.map(({ exercise, dose, replacedExercise }, index) => (
          <PosterRow
            key={index}
            posterUrl={exercise.posterUrl}
            title={exercise.title}
            caption={formatDose({ exercise, dose }, t)}
            note={
              replacedExercise ? t('exercise.workout.replaces', { title: replacedExercise.title }) : undefined
            }
            onPress={() => navigation.push('ExerciseDetail', { id: exercise.id })}
          />
        ))}
      </ListCard>
      <OfflineDownload routine={routine} />
    </Screen>
  );
}

export function WorkoutScreen({ route }: AppScreenProps<'Workout'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogueItemLoader type="workouts" id={route.params.id} fallbackTitle={t('exercise.workout.title')}>
      {(workout, catalogue) => <WorkoutDetail workout={workout} catalogue={catalogue} />}
    </CatalogueItemLoader>
  );
}
