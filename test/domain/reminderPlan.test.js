/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { createFormatters } from '../../src/domain/formatters';
import { planReminders } from '../../src/domain/reminderPlan';
import { generateReturns } from '../support/generateReturns';
import { planRemindersPlainly } from '../support/planRemindersPlainly';
import { buildReturnItem } from '../support/recordBuilders';

const formatters = createFormatters('en-US', '2027-01-10');

/** `localTime` has no offset, so it is read in the current time zone. */
function planAt(localTime, returnItems) {
  return planReminders(returnItems, { now: new Date(localTime).getTime(), formatters });
}

function planOneReturn(fields, localTime = '2027-01-10T12:00') {
  return planAt(localTime, [buildReturnItem(fields)]);
}

const getTimes = (reminders) => reminders.map(({ date, hour }) => `${date} ${hour}:00`);

describe.each(['UTC', 'Pacific/Kiritimati', 'Asia/Kolkata', 'America/Los_Angeles'])(
  'planReminders in %s',
  (timeZone) => {
    beforeEach(() => global.setTimeZone(timeZone));

    test('plans 9:00 three days before a deadline and on the day', () => {
      const reminders = planOneReturn({ returnDeadline: '2027-02-01' });
      expect(getTimes(reminders)).toEqual(['2027-01-29 9:00', '2027-02-01 9:00']);
    });

    test('plans 9:00 on the day that a refund becomes late', () => {
      const reminders = planOneReturn({ status: 'sent', sentAt: '2027-01-05' });
      expect(getTimes(reminders)).toEqual(['2027-01-19 9:00']);
    });

    test.each([
      ['2027-01-09T23:59:59', 1],
      ['2027-01-10T00:00:00', 1],
      ['2027-01-10T08:59:59', 1],
      ['2027-01-10T09:00:00', 0],
      ['2027-01-10T23:59:59', 0],
    ])('at %s plans %i reminders for a deadline on 10 January', (localTime, expectedCount) => {
      const reminders = planOneReturn({ returnDeadline: '2027-01-10' }, localTime);
      expect(reminders).toHaveLength(expectedCount);
    });
  },
);

describe('planReminders across a daylight-saving change', () => {
  test.each([
    ['America/New_York', '2027-03-15', '2027-03-12'],
    ['America/New_York', '2027-11-08', '2027-11-05'],
    ['Pacific/Auckland', '2027-04-05', '2027-04-02'],
    // Santiago skips midnight on 5 September.
    ['America/Santiago', '2027-09-08', '2027-09-05'],
  ])('in %s a deadline on %s is announced on %s', (timeZone, returnDeadline, expectedDate) => {
    global.setTimeZone(timeZone);
    const reminders = planOneReturn({ returnDeadline });
    expect(getTimes(reminders)).toEqual([`${expectedDate} 9:00`, `${returnDeadline} 9:00`]);
  });

  test.each([
    ['2027-03-14', '09:30', 0],
    ['2027-11-07', '08:30', 1],
  ])('on %s at %s plans %i reminders for that day', (returnDeadline, time, expectedCount) => {
    global.setTimeZone('America/New_York');
    const reminders = planOneReturn({ returnDeadline }, `${returnDeadline}T${time}`);
    expect(reminders).toHaveLength(expectedCount);
  });
});

describe('planReminders', () => {
  beforeEach(() => global.setTimeZone('Europe/Berlin'));

  test('counts an At Seller return from the day that the seller received it', () => {
    const fields = { status: 'atSeller', sentAt: '2027-01-02', sellerReceivedAt: '2027-01-06' };
    expect(getTimes(planOneReturn(fields))).toEqual(['2027-01-20 9:00']);
  });

  test.each([
    ['a To Send return without a deadline', {}],
    ['a past deadline', { returnDeadline: '2027-01-09' }],
    ['a refund that is already late', { status: 'sent', sentAt: '2026-12-01' }],
    ['the deadline of a Sent return', { status: 'sent', returnDeadline: '2027-02-01' }],
    ['the sent date of a To Send return', { sentAt: '2027-01-09' }],
    ['a Refunded return', { status: 'refunded', sentAt: '2027-01-09' }],
    ['a Closed return', { status: 'closed', returnDeadline: '2027-02-01', sentAt: '2027-01-09' }],
  ])('plans nothing for %s', (_description, fields) => {
    expect(planOneReturn(fields)).toEqual([]);
  });

  test('keeps the soonest 64, with last days before early warnings of the same date', () => {
    const returnItems = ['2027-01-14', '2027-01-11'].flatMap((returnDeadline) =>
      Array.from({ length: 70 }, () => buildReturnItem({ returnDeadline })),
    );
    const reminders = planAt('2027-01-10T12:00', returnItems);
    expect(reminders.map(({ kind, date }) => `${kind} ${date}`)).toEqual(
      Array(64).fill('deadlineToday 2027-01-11'),
    );
  });

  test('does not depend on the order of the returns', () => {
    const returnItems = generateReturns(1000, 1);
    expect(planAt('2027-01-10T12:00', [...returnItems].reverse())).toEqual(
      planAt('2027-01-10T12:00', returnItems),
    );
  });

  test('equals the plain plan for any returns and time', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 600 }),
      fc.nat(),
      fc.integer({ min: Date.UTC(2026, 10, 1), max: Date.UTC(2027, 3, 1) }),
      (returnCount, seed, now) => {
        const returnItems = generateReturns(returnCount, seed);
        expect(planReminders(returnItems, { now, formatters })).toEqual(
          planRemindersPlainly(returnItems, { now, formatters }),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('reminder text', () => {
  const getTexts = (fields) => planOneReturn(fields).map(({ title, body }) => [title, body]);

  test('a deadline names the item, the seller, the date and the amount', () => {
    expect(getTexts({ returnDeadline: '2027-02-01' })).toEqual([
      [
        '3 days left: Blue jacket',
        'Send it back to Outdoor Shop by Feb 1, 2027 to get your $59.90 refund.',
      ],
      ['Last day: Blue jacket', 'Send it back to Outdoor Shop today to get your $59.90 refund.'],
    ]);
  });

  test('a deadline omits a missing seller and amount', () => {
    const fields = { returnDeadline: '2027-01-11', seller: '', expectedRefundMinor: null };
    expect(getTexts(fields)).toEqual([
      ['Last day: Blue jacket', 'Send it back today to get your refund.'],
    ]);
  });

  test('a late refund of a Sent return says whom to ask', () => {
    expect(getTexts({ status: 'sent', sentAt: '2027-01-05' })).toEqual([
      [
        'No refund yet: Blue jacket',
        'Time to ask Outdoor Shop about your $59.90 refund. It’s been 14 days since you sent it.',
      ],
    ]);
  });

  test('a late refund of an At Seller return counts from its delivery', () => {
    const [{ body }] = planOneReturn({
      status: 'atSeller',
      sellerReceivedAt: '2027-01-05',
      seller: '',
    });
    expect(body).toBe(
      'Time to ask the seller about your $59.90 refund. It’s been 14 days since they got it.',
    );
  });
});
