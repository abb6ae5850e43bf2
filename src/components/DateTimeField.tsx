import { toLocalTime } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';

import { useDevice } from '../context/appContexts';
import type { DatePickerProps } from '../device/datePicker';
import { formatCompactDate } from '../helpers/dateFormats';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends Pick<DatePickerProps, 'mode' | 'maximumDate'> {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** Changes the date or the time of `value` with the system's picker. */
export function DateTimeField({
  label,
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue: Date): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueText={mode === 'date' ? formatCompactDate(value) : toLocalTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          initialValue={value}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
