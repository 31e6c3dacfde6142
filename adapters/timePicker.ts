import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { TimePicker } from '@/ports/timePicker';

const TIME_FORMAT = 'HH:mm';
// UTC has no daylight-saving gap, and does not depend on the zone that Hermes has cached.
const TIME_OPTIONS = { zone: 'UTC', locale: 'en-GB' };

export const timePicker: TimePicker = {
  pickTime: (initialTime, uses24HourClock) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: DateTime.fromFormat(initialTime, TIME_FORMAT, TIME_OPTIONS).toJSDate(),
        timeZoneName: TIME_OPTIONS.zone,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) =>
          resolve(DateTime.fromMillis(date.getTime(), TIME_OPTIONS).toFormat(TIME_FORMAT)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
