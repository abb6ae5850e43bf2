import { listExercisesByIds, type PersonalCatalogue } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ContentPending } from '../../../components/ContentPending';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { space } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { PosterRow } from '../PosterRow';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { RestoreButton } from './RestoreButton';

function HurtExerciseList({ catalogue }: { catalogue: PersonalCatalogue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exercises = listExercisesByIds(catalogue, [...catalogue.hurtIds]);
  if (exercises.length === 0) {
    return (
      <EmptyState
        icon="check"
        title={t('exercise.paused.emptyTitle')}
        message={t('exercise.paused.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppText color="textSecondary">{t('exercise.paused.introduction')}</AppText>
      {exercises.map(exercise => (
        <Card key={exercise.id} gap="xxs" style={styles.card}>
          <PosterRow
            posterUrl={exercise.posterUrl}
            title={exercise.title}
            caption={t('exercise.detail.focus', { focus: exercise.focus })}
            onPress={() => navigation.push('ExerciseDetail', { id: exercise.id })}
          />
          <RestoreButton exercise={exercise} />
        </Card>
      ))}
    </>
  );
}

export function HurtExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogue = usePersonalCatalogue();
  return (
    <Screen header={<ScreenHeader title={t('exercise.paused.title')} />}>
      {catalogue ? <HurtExerciseList catalogue={catalogue} /> : <ContentPending />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, paddingTop: space.xxs } });
