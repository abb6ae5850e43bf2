import type { DosedExercise } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { space } from '../../../constants/theme';
import { PosterThumbnail } from '../PosterRow';

export function NextItemCard({ item }: { item: DosedExercise }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card row accessible style={{ padding: space.xs }}>
      <PosterThumbnail posterUrl={item.exercise.posterUrl} />
      <Stack fill gap="none">
        <AppText variant="caption" color="textSecondary">
          {t('exercise.guided.next')}
        </AppText>
        <AppText variant="subheading">{item.exercise.title}</AppText>
      </Stack>
    </Card>
  );
}
