import {
  createExerciseRoutine,
  goalCollection,
  toDateKeyRange,
  type Exercise,
  type PersonalCatalogue,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { FavouriteButton } from '../../components/FavouriteButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SuitabilityNotice } from '../../components/SuitabilityNotice';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import type { AppScreenProps } from '../../navigation/routes';
import { CatalogueItemLoader } from './CatalogueItemLoader';
import { ExerciseInstructions } from './detail/ExerciseInstructions';
import { ExercisePurpose } from './detail/ExercisePurpose';
import { VariantSegments } from './detail/VariantSegments';
import { RestoreButton } from './feedback/RestoreButton';
import { RoutineActions } from './RoutineActions';
import { RoutineBadges } from './RoutineBadges';
import { ExerciseVideo } from './video/ExerciseVideo';

function ExerciseDetail({
  openedExercise,
  catalogue,
}: {
  openedExercise: Exercise;
  catalogue: PersonalCatalogue;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const goals = useRecords(goalCollection, toDateKeyRange(today, today));
  const [variantId, setVariantId] = useState(openedExercise.id);
  const exercise = catalogue.exercisesById.get(variantId) ?? openedExercise;
  const routine = createExerciseRoutine(exercise, catalogue);
  const isGoalSubstitute =
    exercise.id !== openedExercise.id && goals?.some(goal => goal.contentRef === openedExercise.id);

  return (
    <Screen
      header={<ScreenHeader title={exercise.title} action={<FavouriteButton contentId={exercise.id} />} />}
      footer={
        <RoutineActions
          key={exercise.id}
          routine={routine}
          completionId={isGoalSubstitute ? openedExercise.id : exercise.id}
        />
      }
    >
      <SuitabilityNotice item={exercise} />
      {catalogue.hurtIds.has(exercise.id) && (
        <Notice
          icon="pause-circle-outline"
          title={t('exercise.paused.noticeTitle')}
          message={t('exercise.pain.pausedMessage', { count: 1 })}
        >
          <RestoreButton exercise={exercise} />
        </Notice>
      )}
      <Notice tone="caution" message={exercise.safetyNote} />
      <ExerciseVideo key={exercise.id} exercise={exercise} />
      <RoutineBadges routine={routine} />
      <VariantSegments
        exercise={openedExercise}
        catalogue={catalogue}
        selectedId={exercise.id}
        onSelect={setVariantId}
      />
      {isGoalSubstitute && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('exercise.detail.countsForGoal')}
        </AppText>
      )}
      <ExerciseInstructions exercise={exercise} />
      <ExercisePurpose exercise={exercise} />
    </Screen>
  );
}

export function ExerciseDetailScreen({ route }: AppScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogueItemLoader type="exercises" id={route.params.id} fallbackTitle={t('vocabulary.areas.exercise')}>
      {(exercise, catalogue) => (
        <ExerciseDetail key={exercise.id} openedExercise={exercise} catalogue={catalogue} />
      )}
    </CatalogueItemLoader>
  );
}
