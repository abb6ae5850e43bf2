import { listExercisesByIds } from '@sorrel/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../../navigation/routes';
import { saveExerciseFeedback } from '../../../session/exerciseActions';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { StopSigns } from './StopSigns';

/** Shows the stop signs and, until one of `exerciseIds` is recorded as `hurt`, asks which it was. */
export function ExercisePainScreen({ route, navigation }: AppScreenProps<'ExercisePain'>): ReactElement {
  const { t } = useTranslation();
  const catalogue = usePersonalCatalogue();
  const saveFeedback = useLocalWrite(saveExerciseFeedback);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const exercises = catalogue ? listExercisesByIds(catalogue, route.params.exerciseIds) : [];
  const hurtTitles = exercises.filter(({ id }) => catalogue?.hurtIds.has(id)).map(exercise => exercise.title);
  const isChoosing = exercises.length > 0 && hurtTitles.length === 0;

  const footer = isChoosing ? (
    <Button
      label={t('exercise.pain.confirm', { count: selectedIds.length })}
      disabled={selectedIds.length === 0}
      onPress={() => saveFeedback({ exerciseIds: selectedIds, feedback: 'hurt' })}
    />
  ) : (
    <Button label={t('exercise.finish.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen header={<ScreenHeader title={t('exercise.pain.title')} />} footer={footer}>
      <Notice
        tone="urgent"
        title={t('exercise.pain.emergencyTitle')}
        message={t('exercise.pain.emergencyMessage')}
      />
      {isChoosing && (
        <SectionCard title={t('exercise.pain.question')}>
          <AppText color="textSecondary">{t('exercise.pain.hint')}</AppText>
          <Stack gap="none">
            {exercises.map(({ id, title }) => (
              <Checkbox
                key={id}
                label={title}
                isChecked={selectedIds.includes(id)}
                onChange={() => setSelectedIds(xor(selectedIds, [id]))}
              />
            ))}
          </Stack>
        </SectionCard>
      )}
      {hurtTitles.length > 0 && (
        <Notice
          icon="pause-circle-outline"
          title={t('exercise.pain.pausedTitle', { titles: hurtTitles.join(', ') })}
          message={t('exercise.pain.pausedMessage', { count: hurtTitles.length })}
        />
      )}
      <StopSigns />
    </Screen>
  );
}
