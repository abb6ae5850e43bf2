import { toLocalDate, toLocalInstant, toLocalTime } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { MonthGrid } from '../../../src/components/MonthGrid';
import { MonthGridDay } from '../../../src/components/MonthGridDay';
import { PickerSheet } from '../../../src/components/PickerSheet';
import type { DatePickerProps } from '../../../src/device/datePicker';
import { useToday } from '../../../src/hooks/useClock';
import { useColors } from '../../../src/hooks/useTheme';

interface InlinePickerProps extends DatePickerProps {
  value: Date;
  onChange: (value: Date) => void;
}

function InlineDatePicker({ value, maximumDate, onChange }: InlinePickerProps): ReactElement {
  const today = useToday();
  const lastDate = maximumDate && toLocalDate(maximumDate);
  return (
    <MonthGrid
      initialMonth={toLocalDate(value)}
      maximumDate={lastDate}
      renderDay={date => (
        <MonthGridDay
          date={date}
          isToday={date === today}
          isSelected={date === toLocalDate(value)}
          disabled={lastDate !== undefined && date > lastDate}
          onPress={() => onChange(toLocalInstant(date, toLocalTime(value)))}
        />
      )}
    />
  );
}

function InlineTimePicker({ title, initialValue, onChange }: InlinePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={title}
      defaultValue={toLocalTime(initialValue)}
      style={{ color: colors.text, background: colors.card, borderColor: colors.outline }}
      onChange={({ target }) => {
        // The value is empty while the hour or the minute is incomplete.
        if (target.value) {
          onChange(toLocalInstant(toLocalDate(initialValue), target.value));
        }
      }}
    />
  );
}

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const InlinePicker = props.mode === 'date' ? InlineDatePicker : InlineTimePicker;
  return (
    <PickerSheet
      {...props}
      renderPicker={(value, setValue) => <InlinePicker {...props} value={value} onChange={setValue} />}
    />
  );
}
