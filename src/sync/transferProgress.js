import { setSyncStatus } from '../store/syncStatusSlice';

// A smaller transfer ends too soon to show progress.
const MAX_UNREPORTED_RECORD_COUNT = 25;

/** `direction` is 'download' or 'upload'. `counts` is `{ completedCount, totalCount }`. */
export function reportProgress(store, direction, counts) {
  if (counts.totalCount > MAX_UNREPORTED_RECORD_COUNT) {
    store.dispatch(setSyncStatus({ progress: { direction, ...counts } }));
  }
}
