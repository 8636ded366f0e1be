// The list index holds one entry per live return in display order, with its sort and search
// fields precomputed. An edit rebuilds only the entries of the records that changed.
import { ALL_STATUSES } from '../constants/statuses';
import { isLiveRecord } from './records';
import { buildSearchFields } from './search';
import { findLatestStep } from './status';
import { listChangedKeys } from './tableChanges';

const NO_DATE_RANK = 99_999_999;

const rankDate = (calendarDate) =>
  calendarDate ? Number(calendarDate.replaceAll('-', '')) : NO_DATE_RANK;

/** Orders returns of one status, lowest first. Equal ranks go newest first. */
function getRank(returnItem) {
  switch (returnItem.status) {
    case 'toSend':
      return rankDate(returnItem.returnDeadline);
    case 'sent':
    case 'atSeller':
      return rankDate(findLatestStep(returnItem)?.date);
    case 'refunded':
      return -rankDate(returnItem.refundedAt);
    default:
      return 0;
  }
}

function createEntry(returnItem) {
  const { nameText, referenceText } = buildSearchFields(returnItem);
  return {
    type: 'return',
    key: returnItem.id,
    returnItem,
    statusIndex: ALL_STATUSES.indexOf(returnItem.status),
    rank: getRank(returnItem),
    nameText,
    referenceText,
  };
}

function compareEntries(first, second) {
  return (
    first.statusIndex - second.statusIndex ||
    first.rank - second.rank ||
    second.returnItem.createdAt - first.returnItem.createdAt ||
    Number(first.key > second.key) - Number(first.key < second.key)
  );
}

/** Binary search for the first index at which `isBefore` is false. */
function findBoundary(entries, isBefore) {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(entries[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export const EMPTY_LIST_INDEX = { table: {}, entries: [] };

/** Returns the index of `table` (id → ReturnItem), reusing the entries of `previousIndex`. */
export function updateListIndex(previousIndex, table) {
  if (previousIndex.entries.length === 0) {
    const liveItems = Object.values(table).filter(isLiveRecord);
    return { table, entries: liveItems.map(createEntry).sort(compareEntries) };
  }
  const entries = [...previousIndex.entries];
  const findIndex = (entry) => findBoundary(entries, (other) => compareEntries(other, entry) < 0);
  for (const id of listChangedKeys(previousIndex.table, table)) {
    if (isLiveRecord(previousIndex.table[id])) {
      entries.splice(findIndex(createEntry(previousIndex.table[id])), 1);
    }
    if (isLiveRecord(table[id])) {
      const entry = createEntry(table[id]);
      entries.splice(findIndex(entry), 0, entry);
    }
  }
  return { table, entries };
}

/** Returns the list's rows, a header before each status group, from entries in display order. */
export function groupListEntries(entries, showClosed) {
  const findGroupStart = (statusIndex) =>
    findBoundary(entries, (entry) => entry.statusIndex < statusIndex);
  let rows = [];
  let hiddenClosedCount = 0;
  ALL_STATUSES.forEach((status, statusIndex) => {
    const group = entries.slice(findGroupStart(statusIndex), findGroupStart(statusIndex + 1));
    if (status === 'closed' && !showClosed) {
      hiddenClosedCount = group.length;
    } else if (group.length > 0) {
      rows = rows.concat({ type: 'header', key: status, status, count: group.length }, group);
    }
  });
  return { rows, hiddenClosedCount };
}
