import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '@/device/date-picker';
import { createTranslator } from '@/i18n/translator';

const INITIAL_DATE = new Date(2026, 5, 15);
const PICKED_DATE = new Date(2026, 5, 1);
const translator = createTranslator('en');

// Android's dialog has its own buttons. On iOS they belong to the app's sheet.
const { getNativeProps, confirmPicker, dismissPicker } = Platform.select({
  android: {
    getNativeProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmPicker: () => {},
    dismissPicker: () => getNativeProps().onDismiss(),
  },
  ios: {
    getNativeProps: () => DateTimePicker.mock.lastCall[0],
    confirmPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    dismissPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' })),
  },
});

let onClose;
beforeEach(() => {
  onClose = jest.fn();
  render(
    <I18nextProvider i18n={translator}>
      <DeviceDatePicker label="Date" mode="date" value={INITIAL_DATE} maximumDate={INITIAL_DATE} onClose={onClose} />
    </I18nextProvider>,
  );
});

test('opens the native picker with the value and the maximum date', () => {
  expect(getNativeProps()).toMatchObject({ mode: 'date', value: INITIAL_DATE, maximumDate: INITIAL_DATE });
});

test('closes with the picked date', () => {
  act(() => getNativeProps().onValueChange({}, PICKED_DATE));
  confirmPicker();
  expect(onClose.mock.calls).toEqual([[PICKED_DATE]]);
});

test('closes with null when dismissed', () => {
  dismissPicker();
  expect(onClose.mock.calls).toEqual([[null]]);
});
