import type { Exercise } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { SIDE_EFFECT_ICONS } from '../../../constants/icons';

export function ExercisePurpose({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('exercise.detail.purpose')}>
      <AppText>{exercise.introduction}</AppText>
      <AppText color="textSecondary">{t('exercise.detail.focus', { focus: exercise.focus })}</AppText>
      {exercise.symptoms.length > 0 && (
        <Stack row wrap gap="xs">
          {exercise.symptoms.map(symptom => (
            <Badge
              key={symptom}
              icon={SIDE_EFFECT_ICONS[symptom]}
              label={t(`vocabulary.sideEffects.${symptom}.title`)}
            />
          ))}
        </Stack>
      )}
    </SectionCard>
  );
}
