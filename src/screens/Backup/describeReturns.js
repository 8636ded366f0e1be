import { isLiveRecord } from '../../domain/records';

const MAX_TITLE_COUNT = 3;

/** Such as "“Blue jacket”, “Desk lamp”, “Kettle” and 4 more". Undefined without a live return. */
export function describeReturns(returnItems) {
  const liveItems = returnItems.filter(isLiveRecord);
  if (liveItems.length === 0) {
    return undefined;
  }
  const titles = liveItems.slice(0, MAX_TITLE_COUNT).map(({ title }) => `“${title}”`);
  const remainingCount = liveItems.length - titles.length;
  const remainder = remainingCount > 0 ? ` and ${remainingCount.toLocaleString('en')} more` : '';
  return titles.join(', ') + remainder;
}
