import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from '../../src/services/datePicker';

const DATES = { date: '2027-01-05', maximumDate: '2027-01-10' };

function describeAndroidDialog() {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});

  test('the dialog opens on local dates', () => {
    datePicker.openDialog(DATES);
    expect(open.mock.lastCall[0]).toMatchObject({
      mode: 'date',
      value: new Date(2027, 0, 5, 12),
      maximumDate: new Date(2027, 0, 10, 12),
    });
  });

  test('a chosen day resolves to its local calendar date', async () => {
    const date = datePicker.openDialog(DATES);
    open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 7, 23, 30));
    await expect(date).resolves.toBe('2027-01-07');
  });

  test('a dismissed dialog resolves to null', async () => {
    const date = datePicker.openDialog(DATES);
    open.mock.lastCall[0].onDismiss();
    await expect(date).resolves.toBeNull();
  });
}

function describeIosCalendar() {
  const { Calendar } = datePicker;
  const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

  test('the calendar is inline and opens on local dates', () => {
    render(<Calendar {...DATES} onChange={jest.fn()} />);
    expect(getNativePicker().props).toMatchObject({
      displayIOS: 'inline',
      date: new Date(2027, 0, 5, 12).getTime(),
      maximumDate: new Date(2027, 0, 10, 12).getTime(),
    });
  });

  test('a native change event gives the local calendar date', () => {
    const onChange = jest.fn();
    render(<Calendar {...DATES} onChange={onChange} />);
    const nativeEvent = { timestamp: new Date(2027, 0, 7).getTime(), utcOffset: 0 };
    fireEvent(getNativePicker(), 'change', { nativeEvent });
    expect(onChange).toHaveBeenCalledWith('2027-01-07');
  });
}

describe(
  Platform.OS,
  Platform.select({ android: describeAndroidDialog, ios: describeIosCalendar }),
);
