import { AREAS, computePeriodTotals, type DayLog } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Meter } from '../../../components/Meter';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { AREA_ICONS } from '../../../constants/icons';

export function AreaTotalsCard({ days }: { days: DayLog[] }): ReactElement {
  const { t } = useTranslation();
  const { areas } = computePeriodTotals(days);
  return (
    <SectionCard title={t('progress.week.areas')}>
      {AREAS.map(area => {
        const { completionCount, dayCount } = areas[area];
        return (
          <Stack key={area} row accessible>
            <IconTile icon={AREA_ICONS[area]} />
            <Stack fill gap="xs">
              <Stack row wrap gap="xxs" justify="space-between">
                <AppText variant="bodyStrong">{t(`vocabulary.areas.${area}`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t('progress.week.areaTotal', { count: dayCount, completionCount })}
                </AppText>
              </Stack>
              <Meter fraction={dayCount / days.length} />
            </Stack>
          </Stack>
        );
      })}
    </SectionCard>
  );
}
