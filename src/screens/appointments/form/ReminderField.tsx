import { REMINDER_LEAD_MINUTES, type AppointmentFormValues } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { ReminderNotice } from '../ReminderNotice';

export function ReminderField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AppointmentFormValues>();
  const { value: reminderLeadMin, onChange } = useController({ control, name: 'reminderLeadMin' }).field;
  const startsAt = useWatch({ control, name: 'startsAt' });
  const label = t('appointments.form.reminder');
  const options = [null, ...REMINDER_LEAD_MINUTES].map(value => ({
    value,
    label: t(`appointments.leads.${value ?? 'none'}`),
  }));
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <Segments label={label} options={options} selectedValue={reminderLeadMin} onSelect={onChange} />
      <ReminderNotice isDraft appointment={{ startsAt, reminderLeadMin }} />
    </Stack>
  );
}
