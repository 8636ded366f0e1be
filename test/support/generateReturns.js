import { ALL_STATUSES, STATUS_SEQUENCE } from '../../src/constants/statuses';
import { addCalendarDays, parseCalendarDate } from '../../src/domain/calendarDates';
import { buildReturnItem } from './recordBuilders';
import { createSeededRandom } from './seededRandom';

const ADJECTIVES = ['Blue', 'Wireless', 'Linen', 'Crème', 'Trail', 'Ceramic', 'Kid’s', 'Oak'];
const NOUNS = ['jacket', 'earbuds', 'shoes', 'lamp', 'kettle', 'backpack', 'duvet', 'monitor'];
const SELLERS = ['Outdoor Shop', 'Lauf Haus', 'Brightside', 'Volt', 'Café Noir', 'Möbelwerk'];
const NOTE_TEXT = 'Too small, and the zip catches. Asked for a prepaid label. '.repeat(40);

function generateReturn(random, today) {
  const status = random.getElement(ALL_STATUSES);
  const stepIndex = STATUS_SEQUENCE.indexOf(status);
  const itemReceivedAt = addCalendarDays(today, -random.getInteger(20, 700));
  const getStepDate = (index) =>
    stepIndex >= index ? addCalendarDays(itemReceivedAt, index * 5) : null;
  const createdAt = parseCalendarDate(itemReceivedAt).getTime() + random.getInteger(0, 80_000_000);
  const expectedRefundMinor = random.getInteger(100, 90_000);
  return buildReturnItem({
    id: random.getUuid(),
    title: `${random.getElement(ADJECTIVES)} ${random.getElement(NOUNS)}, size ${random.getInteger(1, 60)}`,
    seller: random.getElement(SELLERS),
    orderRef: `#${random.getInteger(100, 999)}-${random.getInteger(100_000, 999_999)}`,
    notes: NOTE_TEXT.slice(0, random.getInteger(0, 200)).trim(),
    currency: random.getElement(['USD', 'USD', 'EUR', 'GBP']),
    expectedRefundMinor,
    actualRefundMinor: status === 'refunded' ? expectedRefundMinor : null,
    itemReceivedAt,
    sentAt: getStepDate(1),
    sellerReceivedAt: getStepDate(2),
    refundedAt: getStepDate(3),
    returnDeadline: random.getBoolean(0.7)
      ? addCalendarDays(today, random.getInteger(-5, 60))
      : null,
    status,
    statusBeforeClose: status === 'closed' ? 'toSend' : null,
    createdAt,
    updatedAt: createdAt,
  });
}

/** Returns `returnCount` varied returns. The same arguments give the same returns. */
export function generateReturns(returnCount, seed, today = '2027-01-10') {
  const random = createSeededRandom(seed);
  return Array.from({ length: returnCount }, () => generateReturn(random, today));
}
