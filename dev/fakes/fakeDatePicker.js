import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import { Touchable } from '../../src/components/Touchable';
import { parseCalendarDate, toCalendarDate } from '../../src/domain/calendarDates';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DAY_WIDTH_PERCENT = 14.28;

/** A month grid like the iOS inline calendar. Each day's label is its calendar date. */
function Calendar({ date, maximumDate, accentColor, onChange }) {
  const [month, setMonth] = useState(startOfMonth(parseCalendarDate(date)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(toCalendarDate);
  const moveMonth = (monthCount) => setMonth(addMonths(month, monthCount));
  return (
    <View testID="system calendar">
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.month}>
          {month.toLocaleDateString('en', { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => moveMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => moveMonth(1)} />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.day}>
            <AppText variant="label" color="textSecondary">
              {initial}
            </AppText>
          </View>
        ))}
        <View style={{ width: `${month.getDay() * DAY_WIDTH_PERCENT}%` }} />
        {days.map((day, index) => (
          <Touchable
            key={day}
            aria-label={day}
            isDisabled={day > maximumDate}
            style={[styles.day, day === date && { backgroundColor: accentColor }]}
            onPress={() => onChange(day)}
          >
            <AppText color={day === date ? 'onPrimary' : 'text'}>{index + 1}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export const fakeDatePicker = { Calendar };

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: `${DAY_WIDTH_PERCENT}%`,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
});
