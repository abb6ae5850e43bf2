import '../../src/locales/i18n';

import { expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from '../../src/components/DateTimeField';
import { DeviceContext } from '../../src/context/appContexts';
import { PhoneDatePicker } from '../../src/native/PhoneDatePicker';

const INITIAL_VALUE = new Date(2027, 0, 11, 9);
const PICKED_VALUE = new Date(2027, 0, 11, 14, 30);

const androidDriver = {
  confirmValue: value =>
    act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, value)),
  dismissPicker: () => act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss()),
};
const iosDriver = {
  async confirmValue(value) {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, value));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  dismissPicker: () => userEvent.press(screen.getByRole('button', { name: 'Close' })),
};
const driver = Platform.select({ android: androidDriver, ios: iosDriver });

/** Returns the field's `onChange`. */
async function openTimePicker() {
  const onChange = jest.fn();
  render(
    <DeviceContext value={{ DatePicker: PhoneDatePicker }}>
      <DateTimeField mode="time" label="Time" value={INITIAL_VALUE} onChange={onChange} />
    </DeviceContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Time: 09:00' }));
  return onChange;
}

it('reports the confirmed value', async () => {
  const onChange = await openTimePicker();
  await driver.confirmValue(PICKED_VALUE);
  expect(onChange.mock.calls).toEqual([[PICKED_VALUE]]);
});

it('reports no value when the picker is dismissed', async () => {
  const onChange = await openTimePicker();
  await driver.dismissPicker();
  expect(onChange).not.toHaveBeenCalled();
});
