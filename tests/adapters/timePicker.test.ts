import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { timePicker } from '@/adapters/timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('opens the dialog at the initial time in UTC', () => {
  void timePicker.pickTime('22:30', true);

  const { value, timeZoneName } = getDialogOptions();
  expect([value.getUTCHours(), value.getUTCMinutes(), timeZoneName]).toEqual([22, 30, 'UTC']);
});

test('resolves to the picked time with leading zeros', async () => {
  const pickedTime = timePicker.pickTime('22:30', false);

  getDialogOptions().onValueChange!({} as DateTimePickerChangeEvent, new Date('2027-03-28T02:05Z'));

  expect(await pickedTime).toBe('02:05');
});

test('resolves to null when the dialog is dismissed', async () => {
  const pickedTime = timePicker.pickTime('22:30', true);

  getDialogOptions().onDismiss!();

  expect(await pickedTime).toBeNull();
});
