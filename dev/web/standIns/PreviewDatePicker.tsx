import { toLocalDate, toLocalInstant, toLocalTime } from '@sorrel/domain';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import times from 'lodash/times';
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

interface TimePartSelectProps {
  label: string;
  optionCount: number;
  value: number;
  onChange: (value: number) => void;
}

function TimePartSelect({ label, optionCount, value, onChange }: TimePartSelectProps): ReactElement {
  const colors = useColors();
  return (
    <select
      aria-label={label}
      value={value}
      style={{ background: colors.card, borderColor: colors.outline }}
      onChange={event => onChange(Number(event.target.value))}
    >
      {times(optionCount, option => (
        <option key={option} value={option}>
          {String(option).padStart(2, '0')}
        </option>
      ))}
    </select>
  );
}

function InlineTimePicker({ value, onChange }: InlinePickerProps): ReactElement {
  const colors = useColors();
  return (
    <div className="time-picker" style={{ color: colors.text }}>
      <TimePartSelect
        label="Hour"
        optionCount={24}
        value={value.getHours()}
        onChange={hour => onChange(setHours(value, hour))}
      />
      :
      <TimePartSelect
        label="Minute"
        optionCount={60}
        value={value.getMinutes()}
        onChange={minute => onChange(setMinutes(value, minute))}
      />
    </div>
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
