import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerSheet } from '../components/PickerSheet';
import type { DatePicker, DatePickerProps } from '../device/datePicker';
import { useColors } from '../hooks/useTheme';

const MONDAY = 1;

function AndroidDatePicker({ mode, initialValue, maximumDate, onConfirm, onDismiss }: DatePickerProps): null {
  // The imperative API, because the component resets the open dialog whenever a callback prop changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <PickerSheet
      {...props}
      renderPicker={(value, setValue) => (
        <DateTimePicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          maximumDate={props.maximumDate}
          accentColor={colors.primary}
          onValueChange={(_event, changedValue) => setValue(changedValue)}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export const PhoneDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
