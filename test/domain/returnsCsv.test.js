import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildReturnsCsv } from '../../src/domain/returnsCsv';
import { buildReturnItem } from '../support/recordBuilders';

const parseRows = (csv, delimiter = ',') =>
  Papa.parse(csv, { header: true, delimiter, newline: '\r\n' }).data;
const buildRow = (overrides) => parseRows(buildReturnsCsv([buildReturnItem(overrides)]))[0];

test('buildReturnsCsv writes each field under its column', () => {
  const row = buildRow({
    orderRef: 'OS-20418',
    trackingNumber: '1Z999AA10123456784',
    status: 'refunded',
    actualRefundMinor: 5495,
    returnDeadline: '2027-01-12',
    itemReceivedAt: '2027-01-02',
    sentAt: '2027-01-03',
    sellerReceivedAt: '2027-01-05',
    refundedAt: '2027-01-08',
    notes: 'Too small',
  });
  expect(row).toEqual({
    Title: 'Blue jacket',
    Seller: 'Outdoor Shop',
    'Order reference': 'OS-20418',
    'Tracking number': '1Z999AA10123456784',
    Status: 'Refunded',
    Currency: 'USD',
    'Expected refund': '59.90',
    'Actual refund': '54.95',
    'Return deadline': '2027-01-12',
    Arrived: '2027-01-02',
    Sent: '2027-01-03',
    'Seller received': '2027-01-05',
    Refunded: '2027-01-08',
    Notes: 'Too small',
  });
});

test('buildReturnsCsv starts with a byte order mark', () => {
  expect(buildReturnsCsv([])[0]).toBe('\uFEFF');
});

test('buildReturnsCsv writes only the header when there is no return', () => {
  expect(buildReturnsCsv([]).split('\r\n')).toEqual([expect.stringContaining('"Title","Seller"')]);
});

test('buildReturnsCsv omits deleted returns', () => {
  const tombstone = { id: buildReturnItem().id, deletedAt: 1, updatedAt: 1, versionVector: {} };
  expect(parseRows(buildReturnsCsv([tombstone, buildReturnItem()]))).toHaveLength(1);
});

test.each([
  [0, 2, '0.00'],
  [5, 2, '0.05'],
  [1_000_000_000, 2, '10000000.00'],
  [1299, 0, '1299'],
  [1250, 3, '1.250'],
  [null, 2, ''],
])('amountMinor=%s with fractionDigits=%s is "%s"', (amountMinor, fractionDigits, expected) => {
  const row = buildRow({ expectedRefundMinor: amountMinor, fractionDigits });
  expect(row['Expected refund']).toBe(expected);
});

test('hasDecimalComma writes decimal commas between semicolons', () => {
  const csv = buildReturnsCsv([buildReturnItem()], { hasDecimalComma: true });
  expect(parseRows(csv, ';')[0]['Expected refund']).toBe('59,90');
});

test('a result with hasHeader=false continues an earlier result', () => {
  const [first, second] = [buildReturnItem(), buildReturnItem({ title: 'Lamp' })];
  const csv = buildReturnsCsv([first]) + buildReturnsCsv([second], { hasHeader: false });
  expect(csv).toBe(buildReturnsCsv([first, second]));
});

test.each([
  '=1+1',
  '+49 30 123456',
  '-20% sale',
  '@shop',
  '=SUM(A1:A2)\nsecond line',
  '  =1+1',
  '\u00a0=1+1',
  '\n=1+1',
  '\ttext',
  '\rtext',
  '＝1+1',
])('formula-like text %j gets an apostrophe in every text column', (text) => {
  const row = buildRow({
    title: text,
    seller: text,
    orderRef: text,
    trackingNumber: text,
    notes: text,
  });
  const cells = [row.Title, row.Seller, row['Order reference'], row['Tracking number'], row.Notes];
  expect(cells).toEqual(Array(5).fill(`'${text}`));
});

test.each(['00123', '9400111899223197428490', '123456789012', '12E34', '1.50', '3-4', '1/2/27'])(
  'text %j, which a spreadsheet converts to a number or date, gets an apostrophe',
  (orderRef) => {
    expect(buildRow({ orderRef })['Order reference']).toBe(`'${orderRef}`);
  },
);

test.each(['20418', '112-1234567-1234567', '#00123', 'Crème "brûlée", 2; 日本語 👟', 'a\r\nb'])(
  'text %j is unchanged',
  (orderRef) => {
    expect(buildRow({ orderRef })['Order reference']).toBe(orderRef);
  },
);

test('any text reads back whole and never starts a formula', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;\'01eEé') });
  fc.assert(
    fc.property(textArbitrary, (notes) => {
      const cell = buildRow({ notes }).Notes;
      expect([notes, `'${notes}`]).toContain(cell);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
