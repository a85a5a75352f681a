import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithUi } from '../../ui/renderWithUi.fixture';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openOn(platform, min?) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onPick = jest.fn();
  renderWithUi(
    <NativeDatePicker
      title="From"
      value="2026-03-29"
      min={min}
      max="2026-03-31"
      onPick={onPick}
      onDismiss={() => {}}
    />,
  );
  return onPick;
}

test("Android's dialog takes and gives days in the phone's own zone", () => {
  const onPick = openOn('android');
  const [{ value, maximumDate, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  expect(value).toEqual(new Date(2026, 2, 29, 12));
  expect(maximumDate).toEqual(new Date(2026, 2, 31, 23, 59, 59, 999));
  onValueChange({}, new Date(2026, 2, 30, 0, 5));
  expect(onPick).toHaveBeenCalledWith('2026-03-30');
});

test('on iOS a day counts only once it is confirmed', () => {
  const onPick = openOn('ios');
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 1, 28, 23, 55)));
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'done' }));
  expect(onPick).toHaveBeenCalledWith('2026-02-28');
});

test.each([
  ['2026-03-31', new Date(2026, 2, 31)],
  ['2026-04-01', undefined],
])('a first day of %s reaches the picker only if it is not after the last', (min, expected) => {
  openOn('android', min);
  expect(DateTimePickerAndroid.open.mock.lastCall[0].minimumDate).toEqual(expected);
});
