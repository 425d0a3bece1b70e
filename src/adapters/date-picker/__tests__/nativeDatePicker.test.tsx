import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker } from '@/adapters/date-picker/nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const libraryPicker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });

function buildPicker(props = {}) {
  return (
    <nativeDatePicker.Picker
      mode="date"
      label="Date"
      value="2027-01-11"
      locale="ar"
      colorScheme="dark"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getLibraryProps() {
  return libraryPicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('passes the value and its range as local dates', () => {
  render(buildPicker({ minValue: '2027-01-10', maxValue: '2027-02-08' }));

  expect(getLibraryProps()).toMatchObject({
    value: new Date(2027, 0, 11, 12),
    minimumDate: new Date(2027, 0, 10, 12),
    maximumDate: new Date(2027, 1, 8, 12),
  });
});

it.each([
  ['date', '2027-01-11', '2027-01-20'],
  ['time', '09:00', '23:45'],
])('reports the %s that the picker shows', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(buildPicker({ mode, value, onChange }));

  getLibraryProps().onValueChange({}, new Date(2027, 0, 20, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

if (Platform.OS === 'android') {
  it('opens its dialog once across renders', () => {
    render(buildPicker()).rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes its dialog on unmount', () => {
    render(buildPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it("requests a Gregorian spinner in the app's language and theme", () => {
    render(buildPicker());

    expect(getLibraryProps()).toMatchObject({
      display: 'spinner',
      locale: 'ar@calendar=gregorian',
      themeVariant: 'dark',
    });
  });
}
