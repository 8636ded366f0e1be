import { summarizeOpenReturns } from '../domain/openTotals';
import { listRecentValues } from '../domain/recentValues';
import { EMPTY_LIST_INDEX, groupListEntries, updateListIndex } from '../domain/returnList';
import { filterByQuery } from '../domain/search';
import { createTableSelector, selectLiveReturnItems } from './recordSelectors';
import { selectDefaultCurrency, selectShowClosed } from './settings';
import { selectSearchQuery } from './viewSlice';

const MAX_RECENT_CURRENCY_COUNT = 5;

let listIndex = EMPTY_LIST_INDEX;

function selectListEntries(state) {
  if (state.returnItems !== listIndex.table) {
    listIndex = updateListIndex(listIndex, state.returnItems);
  }
  return listIndex.entries;
}

export const selectHasReturns = (state) => selectListEntries(state).length > 0;

/** Returns `{ rows, hiddenClosedCount, query, hasReturns }`. */
export const selectListContent = createTableSelector(
  [selectListEntries, selectShowClosed, selectSearchQuery],
  (entries, showClosed, query) => ({
    ...groupListEntries(filterByQuery(entries, query), showClosed),
    query,
    hasReturns: entries.length > 0,
  }),
);

export const selectOpenSummary = createTableSelector(
  [selectListEntries, selectDefaultCurrency],
  (entries, defaultCurrency) =>
    summarizeOpenReturns(
      entries.map((entry) => entry.returnItem),
      defaultCurrency,
    ),
);

export const selectRecentSellers = createTableSelector([selectLiveReturnItems], (returnItems) =>
  listRecentValues(returnItems, 'seller'),
);

export const selectRecentCurrencies = createTableSelector(
  [selectLiveReturnItems, selectDefaultCurrency],
  (returnItems, defaultCurrency) =>
    [...new Set([defaultCurrency, ...listRecentValues(returnItems, 'currency')])].slice(
      0,
      MAX_RECENT_CURRENCY_COUNT,
    ),
);
