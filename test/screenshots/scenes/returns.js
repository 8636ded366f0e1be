import {
  findRow,
  getButton,
  openReturn,
  openSettings,
  pressButton,
  swipeRow,
  typeText,
} from '../../e2e/preview';
import { buildReturnItem } from '../../support/recordBuilders';

const query = { sampleData: 1 };

const LONGEST_TITLE =
  'Extra-long waterproof three-layer mountaineering jacket with detachable hood, midnight blue, size XXL tall, second order';
const longestRecords = {
  returnItems: [
    buildReturnItem({
      title: LONGEST_TITLE,
      seller: 'The Northern Mountaineering and Expedition Equipment Cooperative of Scotland Ltd',
      orderRef: 'ORDER-2027-0000418-AB-77310045-RETURN-REQUEST-0001-PARCEL-02',
      expectedRefundMinor: 1_000_000_000,
      itemReceivedAt: '2025-12-02',
      returnDeadline: '2026-01-02',
    }),
  ],
};

const searchReturns = (page, text) => page.getByRole('searchbox').fill(text);

async function editJacket(page) {
  await openReturn(page, 'Blue jacket');
  await pressButton(page, 'Edit');
}

export const scenes = [
  { name: 'list-empty' },
  { name: 'list', query },
  { name: 'list-settled', query, prepare: (page) => findRow(page, 'Espresso cups') },
  { name: 'list-no-matches', query, prepare: (page) => searchReturns(page, 'kayak') },
  { name: 'list-closed-matches', query, prepare: (page) => searchReturns(page, 'yoga') },
  { name: 'list-swipe-actions', query, prepare: (page) => swipeRow(page, 'Desk lamp', -200) },
  {
    name: 'list-swipe-advance',
    query,
    prepare: (page) => swipeRow(page, 'Blue jacket', 200, { isReleased: false }),
  },
  { name: 'list-undo', query, prepare: (page) => swipeRow(page, 'Wireless earbuds', 150) },
  {
    name: 'list-longest',
    records: longestRecords,
    prepare: (page) => findRow(page, LONGEST_TITLE),
  },
  { name: 'storage-read-error', query: { storageFault: 'read' } },
  { name: 'storage-write-error', query: { storageFault: 'write' } },
  { name: 'detail', query, prepare: (page) => openReturn(page, 'Blue jacket') },
  { name: 'detail-late-refund', query, prepare: (page) => openReturn(page, 'Wireless earbuds') },
  { name: 'detail-short-refund', query, prepare: (page) => openReturn(page, 'Linen duvet cover') },
  {
    name: 'detail-longest',
    records: longestRecords,
    prepare: (page) => openReturn(page, LONGEST_TITLE),
  },
  {
    name: 'detail-menu',
    query,
    async prepare(page) {
      await openReturn(page, 'Desk lamp');
      await pressButton(page, 'More actions');
    },
  },
  { name: 'edit-new', query, prepare: (page) => pressButton(page, 'Add return') },
  { name: 'edit', query, prepare: editJacket },
  {
    name: 'edit-errors',
    async prepare(page) {
      await pressButton(page, 'Add');
      await typeText(page, 'Expected refund', '59.999');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'edit-date',
    query,
    async prepare(page) {
      await editJacket(page);
      await pressButton(page, /^Sent, Not set/);
    },
  },
  {
    name: 'edit-status-preview',
    query,
    async prepare(page) {
      await editJacket(page);
      await pressButton(page, /^Sent, Not set/);
      await pressButton(page, 'Done');
      await getButton(page, /^Use RET/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings', query, prepare: openSettings },
  {
    name: 'settings-currency',
    query,
    async prepare(page) {
      await openSettings(page);
      await pressButton(page, /^Default currency/);
    },
  },
  {
    name: 'about',
    async prepare(page) {
      await openSettings(page);
      await pressButton(page, /^About/);
    },
  },
];
