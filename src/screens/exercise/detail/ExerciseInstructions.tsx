import type { Exercise } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { NumberedList } from '../../../components/NumberedList';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

const TIPS = [
  { field: 'breathing', icon: 'weather-windy' },
  { field: 'commonMistake', icon: 'lightbulb-on-outline' },
] as const;

export function ExerciseInstructions({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionCard title={t('exercise.detail.steps')}>
        <NumberedList items={exercise.steps} />
      </SectionCard>
      <SectionCard title={t('exercise.detail.tips')}>
        {TIPS.map(({ field, icon }) => (
          <Stack key={field} row accessible align="flex-start">
            {!isLargeText && <IconTile icon={icon} />}
            <Stack fill gap="xxs">
              <AppText variant="bodyStrong">{t(`exercise.detail.${field}`)}</AppText>
              <AppText>{exercise[field]}</AppText>
            </Stack>
          </Stack>
        ))}
      </SectionCard>
    </>
  );
}
