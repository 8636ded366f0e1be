import { updateReminderHistory } from '../../src/domain/reminderHistory';

afterEach(() => jest.restoreAllMocks());

// Hermes keeps the time zone of Date after travel, while Intl follows the system.
test('updateReminderHistory uses the time zone of Intl, not that of Date', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: 'Asia/Kathmandu' }),
    );

  expect(updateReminderHistory({}, [{ date: '2027-01-17', hour: 9 }], 0)).toEqual({
    '2027-01-17': Date.parse('2027-01-17T09:00+05:45'),
  });
});
