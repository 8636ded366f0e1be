import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/calendarDates';

function toPickerProps(date, maximumDate) {
  return {
    mode: 'date',
    value: parseCalendarDate(date),
    maximumDate: maximumDate && parseCalendarDate(maximumDate),
  };
}

/** Resolves to the chosen calendar date, or null. */
function openDialog({ date, maximumDate }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...toPickerProps(date, maximumDate),
      onValueChange: (_event, selectedDate) => resolve(toCalendarDate(selectedDate)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function Calendar({ date, maximumDate, accentColor, onChange }) {
  return (
    <DateTimePicker
      {...toPickerProps(date, maximumDate)}
      display="inline"
      accentColor={accentColor}
      style={styles.calendar}
      onValueChange={(_event, selectedDate) => onChange(toCalendarDate(selectedDate))}
    />
  );
}

/** Android has a system dialog, and iOS a calendar view that the app presents. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { Calendar };

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
