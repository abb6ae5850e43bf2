import type { Routine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Stack } from '../../components/Stack';
import { formatDose } from './formatDose';

export function RoutineBadges({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const { kind, items, minutes, level, positions, equipment } = routine;
  const labels = [
    ...(kind === 'exercise'
      ? items.map(item => formatDose(item, t))
      : [t('exercise.exerciseCount', { count: items.length })]),
    t('exercise.level', { level }),
    ...positions.map(position => t(`exercise.positions.${position}`)),
    ...equipment.map(name => t(`exercise.equipment.${name}`)),
  ];
  return (
    <Stack row wrap gap="xs">
      <Badge icon="clock-outline" label={t('common.minutes', { count: minutes })} />
      {labels.map(label => (
        <Badge key={label} label={label} />
      ))}
    </Stack>
  );
}
