import * as fc from 'fast-check';
import { EMPTY_LIST_INDEX, groupListEntries, updateListIndex } from '../../src/domain/returnList';
import { filterByQuery } from '../../src/domain/search';
import { generateReturns } from '../support/generateReturns';
import { buildReturnItem } from '../support/recordBuilders';

const toTable = (returnItems) => Object.fromEntries(returnItems.map((item) => [item.id, item]));
const buildEntries = (fieldSets) =>
  updateListIndex(EMPTY_LIST_INDEX, toTable(fieldSets.map(buildReturnItem))).entries;
const listTitles = (fieldSets) => buildEntries(fieldSets).map((entry) => entry.returnItem.title);

describe('order', () => {
  test('To Send sorts by nearest deadline, with no deadline last', () => {
    expect(
      listTitles([
        { title: 'none' },
        { title: 'later', returnDeadline: '2027-02-01' },
        { title: 'sooner', returnDeadline: '2027-01-12' },
      ]),
    ).toEqual(['sooner', 'later', 'none']);
  });

  test.each([
    ['sent', 'sentAt', ['older', 'newer']],
    ['atSeller', 'sellerReceivedAt', ['older', 'newer']],
    ['refunded', 'refundedAt', ['newer', 'older']],
  ])('%s sorts by %s as %j', (status, dateField, expectedTitles) => {
    expect(
      listTitles([
        { title: 'newer', status, [dateField]: '2027-01-05' },
        { title: 'older', status, [dateField]: '2026-12-20' },
      ]),
    ).toEqual(expectedTitles);
  });

  test('Closed sorts newest first', () => {
    expect(
      listTitles([
        { title: 'older', status: 'closed', createdAt: 1 },
        { title: 'newer', status: 'closed', createdAt: 2 },
      ]),
    ).toEqual(['newer', 'older']);
  });

  test('an updated index equals one built from nothing', () => {
    const returnItems = generateReturns(30, 1);
    const versions = generateReturns(30, 2);
    const indexes = fc.nat(returnItems.length - 1);
    const edits = fc.tuple(indexes, indexes, fc.constantFrom('edit', 'delete', 'purge'));
    fc.assert(
      fc.property(fc.array(fc.array(edits)), (editBatches) => {
        let index = updateListIndex(EMPTY_LIST_INDEX, toTable(returnItems));
        for (const batch of editBatches) {
          const table = { ...index.table };
          for (const [itemIndex, versionIndex, operation] of batch) {
            const { id } = returnItems[itemIndex];
            table[id] = {
              ...versions[versionIndex],
              id,
              deletedAt: operation === 'edit' ? null : 1,
            };
            if (operation === 'purge') {
              delete table[id];
            }
          }
          index = updateListIndex(index, table);
        }
        expect(index).toEqual(updateListIndex(EMPTY_LIST_INDEX, index.table));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('groups', () => {
  const entries = buildEntries([{ status: 'closed' }, { status: 'sent' }, {}, {}]);
  const describeRows = ({ rows }) => rows.map((row) => (row.type === 'header' ? row.key : 'row'));

  test('each non-empty status has a header, in step order', () => {
    const expectedRows = ['toSend', 'row', 'row', 'sent', 'row', 'closed', 'row'];
    expect(describeRows(groupListEntries(entries, true))).toEqual(expectedRows);
  });

  test('hidden Closed returns are counted', () => {
    const result = groupListEntries(entries, false);
    expect(describeRows(result)).not.toContain('closed');
    expect(result.hiddenClosedCount).toBe(1);
  });
});

describe('search', () => {
  const entries = buildEntries([
    {
      title: 'Kid’s Crème T-shirt, Größe 8',
      seller: 'Søstrene Café',
      orderRef: '#114-773 0021',
      trackingNumber: '1Z 999 AA1',
      notes: 'secret',
    },
  ]);

  test.each([
    '',
    'CREME',
    'cre\u0300me',
    "kid's",
    'kids',
    't-shirt',
    'grosse',
    'sostrene',
    ' café  shirt ',
    '1147730021',
    '#114–773-0021',
    '114 7730021',
    '1z999aa1',
  ])('"%s" matches', (query) => {
    expect(filterByQuery(entries, query)).toHaveLength(1);
  });

  test('a reference with full-width punctuation matches its ASCII spelling', () => {
    expect(filterByQuery(buildEntries([{ orderRef: '＃１２－３' }]), '12-3')).toHaveLength(1);
  });

  test.each(['jacket', 'shirt jacket', 'secret', '00211z', '.*'])(
    '"%s" does not match',
    (query) => {
      expect(filterByQuery(entries, query)).toHaveLength(0);
    },
  );
});
