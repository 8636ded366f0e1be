import { RECORD_KINDS } from '../constants/records';
import { SYNC_PROBLEMS } from '../constants/sync';
import { purgeTombstones } from '../store/purgeTombstones';
import { updateSettings } from '../store/settings';
import { selectLastSyncAt, setSyncStatus } from '../store/syncStatusSlice';
import { exchangeChanges } from './exchangeChanges';
import { getErrorProblem, getExchangeProblem, isExchangeProblem } from './syncProblems';

// The 24-hour cleanup and the retry of bad files depend on time, not on a change.
const FULL_COMPARISON_INTERVAL_MS = 5 * 60 * 1000;
const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** `context` is `{ store, cloudStore, files, clock, recordPusher, photoUploader, photoDownloader }`. */
export function createSyncEngine(context) {
  const { store, cloudStore, clock, photoDownloader } = context;
  // The last exchange, if it left nothing to do. Null at launch, so a stored token is ignored.
  let settledExchange = null;
  let isFullComparisonRequested = false;
  let lastPurgeAt = -Infinity;

  // The clock can be set back, so a time before `startAt` is outside the interval too.
  const isWithin = (startAt, durationMs) =>
    clock.now() >= startAt && clock.now() - startAt < durationMs;

  /** Returns `settledExchange` while it still describes this device, and clears it. */
  function takeSettledExchange() {
    const exchange = settledExchange;
    const isCurrent =
      exchange !== null &&
      !isFullComparisonRequested &&
      isWithin(exchange.comparedAt, FULL_COMPARISON_INTERVAL_MS) &&
      clock.now() < exchange.outcome.nextAttemptAt &&
      RECORD_KINDS.every((kind) => store.getState()[kind] === exchange.comparedTables[kind]);
    settledExchange = null;
    isFullComparisonRequested = false;
    return isCurrent ? exchange : null;
  }

  function completeExchange(exchange) {
    const { token, comparedTables, photoUploads, isSettled } = exchange;
    const problem = getExchangeProblem(exchange);
    const isUpToDate = token !== null && [null, SYNC_PROBLEMS.newerFormat].includes(problem);
    const outcome = { problem, isUpToDate, nextAttemptAt: photoUploads?.nextAttemptAt };
    if (token !== null && token !== store.getState().settings.syncChangeToken) {
      const lastSyncAt = isUpToDate ? clock.now() : selectLastSyncAt(store.getState());
      store.dispatch(updateSettings({ syncChangeToken: token, lastSyncAt }));
    }
    if (token !== null && isSettled) {
      settledExchange = { comparedTables, comparedAt: clock.now(), outcome };
    }
    return outcome;
  }

  function reportAvailable(directory) {
    const state = store.getState();
    const problem = isExchangeProblem(state.syncStatus.problem) ? state.syncStatus.problem : null;
    const isCheckingCloud = problem === null && selectLastSyncAt(state) === null;
    store.dispatch(setSyncStatus({ directory, problem, isCheckingCloud }));
  }

  /** Resolves to `{ problem, isUpToDate?, nextAttemptAt? }`. */
  async function syncWithCloud() {
    const { ok, reason, directory = null } = await cloudStore.isAvailable();
    const previousExchange = takeSettledExchange();
    if (!ok) {
      store.dispatch(setSyncStatus({ directory }));
      return { problem: reason };
    }
    reportAvailable(directory);

    try {
      const previousToken = previousExchange && store.getState().settings.syncChangeToken;
      const exchange = await exchangeChanges(context, previousToken);
      if (exchange.view) {
        return completeExchange(exchange);
      }
      settledExchange = previousExchange;
      return previousExchange.outcome;
    } finally {
      // A cloud that rejects writes can still serve photos.
      await photoDownloader.downloadMissingFiles();
    }
  }

  async function purgeWhenDue() {
    if (!isWithin(lastPurgeAt, PURGE_INTERVAL_MS)) {
      lastPurgeAt = clock.now();
      await store.dispatch(purgeTombstones());
    }
  }

  /** Never rejects. Resolves to the time of the next photo upload attempt, or to Infinity. */
  async function runSync() {
    store.dispatch(setSyncStatus({ isRunning: true }));
    const { problem, isUpToDate, nextAttemptAt } = await syncWithCloud()
      // After the pull, which may show that a deleted return has survived.
      .finally(purgeWhenDue)
      .catch((error) => ({ problem: getErrorProblem(error) }));

    const { isCheckingCloud, lastSyncAt } = store.getState().syncStatus;
    store.dispatch(
      setSyncStatus({
        isRunning: false,
        progress: null,
        problem,
        isCheckingCloud: isCheckingCloud && !isUpToDate && problem === null,
        lastSyncAt: isUpToDate ? clock.now() : lastSyncAt,
      }),
    );
    return nextAttemptAt ?? Infinity;
  }

  function requestFullComparison() {
    isFullComparisonRequested = true;
  }

  return { runSync, requestFullComparison };
}
