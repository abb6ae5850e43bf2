import { yupResolver } from '@hookform/resolvers/yup';
import {
  appointmentFormSchema,
  parseRepeat,
  type AppointmentFields,
  type AppointmentFormValues,
  type Repeat,
} from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useShowToast, useUserSession } from '../../../context/appContexts';
import { useCloseAfterSave } from '../../../hooks/useCloseAfterSave';
import { PlaceField } from './PlaceField';
import { ReminderField } from './ReminderField';
import { StartFields } from './StartFields';
import { TypeField } from './TypeField';

interface AppointmentFormProps {
  title: string;
  initialFields: AppointmentFields;
  isSaving: boolean;
  /** Closes the screen. */
  isSaved: boolean;
  onSubmit: (fields: AppointmentFields, repeat: Repeat | null) => void;
  /** Rendered after the fields, inside the form's context. */
  children: ReactNode;
}

export function AppointmentForm({
  title,
  initialFields,
  isSaving,
  isSaved,
  onSubmit,
  children,
}: AppointmentFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { reminders } = useUserSession();
  const form = useForm<AppointmentFormValues>({
    resolver: yupResolver(appointmentFormSchema),
    defaultValues: { ...initialFields, frequency: null, intervalWeeks: '1', occurrenceCount: '' },
  });
  const submitForm = form.handleSubmit(({ frequency, intervalWeeks, occurrenceCount, ...fields }) =>
    onSubmit(fields, parseRepeat({ frequency, intervalWeeks, occurrenceCount })),
  );

  useCloseAfterSave(isSaved, () => {
    if (form.getValues('reminderLeadMin') !== null) {
      void reminders.requestPermission();
    }
    showToast(t('appointments.form.saved'));
  });

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button label={t('common.save')} isBusy={isSaving || isSaved} onPress={() => void submitForm()} />
      }
    >
      <FormProvider {...form}>
        <Stack gap="md">
          <TypeField />
          <ControlledTextField
            control={form.control}
            name="title"
            label={t('appointments.form.title')}
            placeholder={t('appointments.form.titlePlaceholder')}
            autoComplete="off"
          />
          <StartFields />
          <PlaceField />
          <ReminderField />
          {children}
        </Stack>
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
