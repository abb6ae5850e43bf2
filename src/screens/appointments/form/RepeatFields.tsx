import {
  listOccurrenceStarts,
  parseRepeat,
  SERIES_FREQUENCIES,
  type AppointmentFormValues,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Notice } from '../../../components/Notice';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { formatCompactDate } from '../../../helpers/dateFormats';

export function RepeatFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AppointmentFormValues>();
  const { value: frequency, onChange } = useController({ control, name: 'frequency' }).field;
  const [startsAt, intervalWeeks, occurrenceCount] = useWatch({
    control,
    name: ['startsAt', 'intervalWeeks', 'occurrenceCount'],
  });

  const repeat = parseRepeat({ frequency, intervalWeeks, occurrenceCount });
  const lastStart = repeat && listOccurrenceStarts(new Date(startsAt), repeat).at(-1);
  const label = t('appointments.repeat.label');
  const options = [null, ...SERIES_FREQUENCIES].map(value => ({
    value,
    label: t(`appointments.repeat.${value ?? 'none'}`),
  }));

  return (
    <Stack>
      <Stack gap="xs">
        <AppText variant="label">{label}</AppText>
        <Segments label={label} options={options} selectedValue={frequency} onSelect={onChange} />
      </Stack>
      {frequency === 'weekly' && (
        <ControlledTextField
          control={control}
          name="intervalWeeks"
          label={t('appointments.repeat.intervalWeeks')}
          hint={t('appointments.repeat.intervalWeeksHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {frequency !== null && (
        <ControlledTextField
          control={control}
          name="occurrenceCount"
          label={t('appointments.repeat.occurrenceCount')}
          hint={t('appointments.repeat.occurrenceCountHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {repeat && lastStart && (
        <Notice
          icon="calendar-multiple"
          message={t('appointments.repeat.summary', {
            total: repeat.occurrenceCount,
            date: formatCompactDate(lastStart),
          })}
        />
      )}
    </Stack>
  );
}
