import { APPOINTMENT_TYPES, type AppointmentFormValues, type AppointmentType } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { PickerField } from '../../../components/PickerField';
import { Stack } from '../../../components/Stack';
import { APPOINTMENT_ICONS } from '../appointmentIcons';

/** Choosing a type also fills in the title, unless the user has typed one. */
export function TypeField(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<AppointmentFormValues>();
  const { value: selectedType, onChange } = useController({ control, name: 'type' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const getTypeTitle = (type: AppointmentType): string => t(`appointments.types.${type}.title`);
  const label = t('appointments.form.type');

  function selectType(type: AppointmentType): void {
    const title = getValues('title').trim();
    if (title === '' || title === getTypeTitle(selectedType)) {
      setValue('title', getTypeTitle(type), { shouldDirty: true, shouldValidate: true });
    }
    onChange(type);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={APPOINTMENT_ICONS[selectedType]}
        valueText={getTypeTitle(selectedType)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Stack role="radiogroup" aria-label={label} gap="xs">
          {APPOINTMENT_TYPES.map(type => (
            <OptionCard
              key={type}
              role="radio"
              icon={APPOINTMENT_ICONS[type]}
              title={getTypeTitle(type)}
              description={t(`appointments.types.${type}.description`)}
              isSelected={type === selectedType}
              onPress={() => selectType(type)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
