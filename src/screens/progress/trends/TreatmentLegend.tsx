import { TREATMENT_TYPES, type DayLog } from '@sorrel/domain';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { space } from '../../../constants/theme';
import { describeDatedEntries } from '../progressText';
import { TreatmentMarker } from '../TreatmentMarker';

/** Explains the charts' markers, and is their text alternative. */
export function TreatmentLegend({ days }: { days: DayLog[] }): ReactElement {
  const { t } = useTranslation();
  const lines = compact(
    TREATMENT_TYPES.map(type =>
      describeDatedEntries(
        t(`appointments.types.${type}.title`),
        days.filter(day => day.treatments.includes(type)),
        t,
      ),
    ),
  );
  return (
    <Stack row style={{ paddingHorizontal: space.xs }}>
      <TreatmentMarker />
      <AppText variant="caption" color="textSecondary" fill>
        {lines.length > 0 ? lines.join('\n') : t('progress.trends.noTreatments')}
      </AppText>
    </Stack>
  );
}
