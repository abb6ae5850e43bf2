import { appointmentCollection, listRecentPlaces, type AppointmentFormValues } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Stack } from '../../../components/Stack';
import { useRecords } from '../../../hooks/useRecords';

const MAX_SUGGESTION_COUNT = 3;

export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AppointmentFormValues>();
  const isEmpty = useWatch({ control, name: 'place' }) === '';
  const suggestions = listRecentPlaces(useRecords(appointmentCollection) ?? []).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  return (
    <Stack gap="xs">
      <ControlledTextField
        control={control}
        name="place"
        label={t('appointments.form.place')}
        placeholder={t('appointments.form.placePlaceholder')}
        autoComplete="off"
      />
      {isEmpty && suggestions.length > 0 && (
        <Stack row wrap gap="xs">
          {suggestions.map(place => (
            <Chip key={place} label={place} onPress={() => setValue('place', place, { shouldDirty: true })} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
