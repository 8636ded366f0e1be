import { createFormatters } from '../../src/domain/formatters';
import { applyFormValues, toFormValues } from '../../src/domain/returnForm';
import { buildReturnItem } from '../support/recordBuilders';

const formatters = createFormatters('en-GB', '2027-01-10');

/** Opens the form on `storedFields`, types `edits`, and saves after sync applied `syncedFields`. */
function applyEdits(storedFields, edits, syncedFields = {}) {
  const initialItem = buildReturnItem(storedFields);
  return applyFormValues(
    { ...toFormValues(initialItem, '.'), ...edits },
    {
      initialItem,
      latestItem: { ...initialItem, ...syncedFields },
      decimalSeparator: '.',
      formatters,
    },
  );
}

describe('text', () => {
  test('a blank title is an error', () => {
    expect(applyEdits({}, { title: ' \n' }).errors).toEqual({
      title: 'Enter what you’re returning',
    });
  });

  test('a pasted title is trimmed and joined into one line', () => {
    expect(applyEdits({}, { title: ' Red\r\njacket ' }).returnItem.title).toBe('Red jacket');
  });

  test.each([
    ['title', 120],
    ['seller', 80],
    ['orderRef', 60],
    ['trackingNumber', 60],
    ['notes', 2000],
  ])('%s takes %d code points after trimming, and no more', (field, maxLength) => {
    expect(applyEdits({}, { [field]: ` ${'📦'.repeat(maxLength)} ` }).errors).toEqual({});
    expect(applyEdits({}, { [field]: 'x'.repeat(maxLength + 1) }).errors).toEqual({
      [field]: expect.stringContaining('1 too many'),
    });
  });
});

describe('status', () => {
  test.each([
    [{}, { sentAt: '2027-01-05' }, 'sent'],
    [{}, { refundedAt: '2027-01-05' }, 'refunded'],
    [{ status: 'sent', sentAt: '2027-01-05' }, { sentAt: null }, 'toSend'],
    [{ status: 'closed' }, { sentAt: '2027-01-05' }, 'closed'],
    [{ sentAt: '2027-01-05' }, { notes: 'Stepped back' }, 'toSend'],
    [{ sentAt: '2027-01-05' }, { itemReceivedAt: '2027-01-01' }, 'toSend'],
  ])('%j edited with %j becomes %s', (storedFields, edits, expectedStatus) => {
    expect(applyEdits(storedFields, edits).returnItem.status).toBe(expectedStatus);
  });

  test.each([
    ['', 5990],
    ['0', 0],
  ])('a refund date with the actual amount "%s" stores %d', (actualRefund, expectedMinor) => {
    const { returnItem } = applyEdits({}, { refundedAt: '2027-01-05', actualRefund });
    expect(returnItem.actualRefundMinor).toBe(expectedMinor);
  });
});

describe('dates', () => {
  test.each([
    [{ itemReceivedAt: '2027-01-05', sentAt: '2027-01-05', refundedAt: '2027-01-05' }],
    [{ sentAt: '2027-01-02', refundedAt: '2027-01-03', sellerReceivedAt: '2027-01-04' }],
    [{ returnDeadline: '2027-06-01' }],
  ])('%j is valid', (edits) => {
    expect(applyEdits({}, edits).errors).toEqual({});
  });

  test.each([
    [
      { itemReceivedAt: '2027-01-02', sentAt: '2027-01-01' },
      { sentAt: 'Can’t be before the item arrived (2 Jan)' },
    ],
    [
      { sentAt: '2027-01-02', sellerReceivedAt: '2027-01-01' },
      { sellerReceivedAt: 'Can’t be before you sent it (2 Jan)' },
    ],
    [
      { itemReceivedAt: '2027-01-02', refundedAt: '2027-01-01' },
      { refundedAt: 'Can’t be before the item arrived (2 Jan)' },
    ],
    [{ sentAt: '2027-01-11' }, { sentAt: 'Can’t be in the future' }],
  ])('%j gives %j', (edits, expectedErrors) => {
    expect(applyEdits({}, edits).errors).toEqual(expectedErrors);
  });

  test('a future date that this edit did not change is accepted', () => {
    expect(applyEdits({ sentAt: '2027-01-11' }, { notes: 'Note' }).errors).toEqual({});
  });
});

describe('money', () => {
  test('a currency change validates the typed number again', () => {
    expect(applyEdits({}, { currency: 'JPY' }).errors).toEqual({
      expectedRefund: 'JPY amounts have no decimals',
    });
  });

  test('a currency change keeps the number and takes the new decimal places', () => {
    expect(applyEdits({}, { currency: 'KWD' }).returnItem).toMatchObject({
      fractionDigits: 3,
      expectedRefundMinor: 59900,
    });
  });

  test('amounts parse with the stored decimal places', () => {
    const storedFields = { currency: 'USD', fractionDigits: 0 };
    const { returnItem } = applyEdits(storedFields, { expectedRefund: '1500' });
    expect(returnItem.expectedRefundMinor).toBe(1500);
  });
});

describe('a version that syncs while the form is open', () => {
  test('keeps the fields that the form did not change', () => {
    const syncedFields = { status: 'sent', sentAt: '2027-01-05', expectedRefundMinor: 100 };
    const { returnItem } = applyEdits({}, { notes: 'Note' }, syncedFields);
    expect(returnItem).toMatchObject({ ...syncedFields, notes: 'Note' });
  });

  test('never mixes its currency with the form’s amount', () => {
    const syncedFields = { currency: 'JPY', fractionDigits: 0, expectedRefundMinor: 9000 };
    expect(applyEdits({}, { actualRefund: '10' }, syncedFields).returnItem).toMatchObject({
      currency: 'USD',
      fractionDigits: 2,
      expectedRefundMinor: 5990,
      actualRefundMinor: 1000,
    });
  });

  test('is part of the date order check', () => {
    const { errors } = applyEdits({}, { itemReceivedAt: '2027-01-08' }, { sentAt: '2027-01-05' });
    expect(Object.keys(errors)).toEqual(['sentAt']);
  });
});
