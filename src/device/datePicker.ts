import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  /** The part of `initialValue` that the user changes. The other part is kept. */
  mode: 'date' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The system's modal date or time picker. It is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
