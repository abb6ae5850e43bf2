import type { AppointmentFormValues } from '@sorrel/domain';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../../components/DateTimeField';
import { Stack } from '../../../components/Stack';

const MODES = ['date', 'time'] as const;

export function StartFields(): ReactElement {
  const { t } = useTranslation();
  const { value: startsAt, onChange } = useController<AppointmentFormValues, 'startsAt'>({
    name: 'startsAt',
  }).field;
  return (
    <Stack row wrap align="flex-start">
      {MODES.map(mode => (
        <View key={mode} style={styles.field}>
          <DateTimeField
            mode={mode}
            label={t(`appointments.form.${mode}`)}
            value={new Date(startsAt)}
            onChange={start => onChange(startOfMinute(start).toISOString())}
          />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, maxWidth: '100%' } });
