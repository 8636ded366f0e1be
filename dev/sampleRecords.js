import { addCalendarDays, toCalendarDate } from '../src/domain/calendarDates';
import { createReturnItem } from '../src/domain/records';

// `days` holds each date as an offset from today.
const SAMPLE_RETURNS = [
  {
    title: 'Blue jacket',
    seller: 'Outdoor Shop',
    orderRef: 'OS-20418',
    expectedRefundMinor: 5990,
    notes: 'Sleeves are too short. Tags still on.',
    days: { itemReceivedAt: -8, returnDeadline: 2 },
    codes: [
      { symbology: 'qr', payload: 'RMA-20418-7731', label: 'Drop-off' },
      { symbology: 'code128', payload: 'RET4471902238', label: 'Shipping label' },
    ],
    photoSubjects: ['jacket', 'parcel'],
  },
  {
    title: 'Trail shoes, size 42',
    seller: 'Lauf Haus',
    orderRef: '#88-1207',
    currency: 'EUR',
    expectedRefundMinor: 8400,
    days: { itemReceivedAt: -32, returnDeadline: -2 },
    photoSubjects: ['shoes'],
  },
  {
    title: 'Desk lamp',
    seller: 'Brightside',
    orderRef: 'BR-55102',
    trackingNumber: '1Z999AA10123456784',
    expectedRefundMinor: 12900,
    status: 'sent',
    days: { itemReceivedAt: -11, sentAt: -3 },
    codes: [{ symbology: 'code128', payload: '1Z999AA10123456784', label: 'Parcel' }],
    photoSubjects: ['lamp'],
  },
  {
    title: 'Wireless earbuds',
    seller: 'Volt',
    orderRef: '114-7730021',
    expectedRefundMinor: 14999,
    notes: 'The left earbud does not charge.',
    status: 'atSeller',
    days: { itemReceivedAt: -33, sentAt: -25, sellerReceivedAt: -21 },
  },
  {
    title: 'Linen duvet cover',
    seller: 'Northloom',
    orderRef: 'NL-3391',
    expectedRefundMinor: 9800,
    actualRefundMinor: 9105,
    status: 'refunded',
    days: { itemReceivedAt: -30, sentAt: -24, sellerReceivedAt: -18, refundedAt: -6 },
  },
  {
    title: 'Espresso cups, set of 4',
    seller: 'Café Noir',
    expectedRefundMinor: 3200,
    actualRefundMinor: 3200,
    status: 'refunded',
    days: { itemReceivedAt: -52, sentAt: -47, refundedAt: -39 },
  },
  {
    title: 'Yoga mat',
    seller: 'Outdoor Shop',
    expectedRefundMinor: 4500,
    notes: 'Kept it after all.',
    status: 'closed',
    statusBeforeClose: 'toSend',
    days: { itemReceivedAt: -60 },
  },
];

/** Returns unsaved sample records, and the photo subjects to draw for each return. */
export function buildSampleRecords({ ids, clock }) {
  const createdAt = clock.now();
  const today = toCalendarDate(createdAt);
  const samples = { returnItems: [], returnCodes: [], photoSubjectsByReturnId: {} };

  for (const { days, codes = [], photoSubjects = [], ...fields } of SAMPLE_RETURNS) {
    const id = ids.createId();
    const dates = Object.entries(days).map(([name, count]) => [
      name,
      addCalendarDays(today, count),
    ]);
    samples.returnItems.push({
      ...createReturnItem({ id, currency: 'USD', fractionDigits: 2, createdAt }),
      ...Object.fromEntries(dates),
      ...fields,
    });
    samples.returnCodes.push(
      ...codes.map((code, sortIndex) => ({
        ...code,
        id: ids.createId(),
        returnId: id,
        origin: 'scanned',
        isGs1: false,
        sortIndex,
        sourcePhotoId: null,
        createdAt,
        deletedAt: null,
        isCascadeDelete: false,
      })),
    );
    samples.photoSubjectsByReturnId[id] = photoSubjects;
  }
  return samples;
}
