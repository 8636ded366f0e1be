import { createTimeSlice } from '../store/timeSlicing';
import { BackupError } from './BackupError';

const PROGRESS_INTERVAL_MS = 100;

/**
 * Paces one long operation: it yields the JavaScript thread, reports progress and ends the
 * operation when the optional `signal` aborts. `onProgress` receives `{ phase, percent }`.
 */
export function createTask({ signal = new AbortController().signal, onProgress }) {
  let phase;
  let totalAmount;
  let completedAmount;
  let reportedPercent;
  let reportedAtMs = performance.now();
  const slice = createTimeSlice();

  function assertNotAborted() {
    if (signal.aborted) {
      throw new BackupError('canceled', `signal aborted in phase=${phase}`);
    }
  }

  /** Without `nextTotalAmount`, the phase's length is unknown and `percent` is null. */
  function startPhase(nextPhase, nextTotalAmount) {
    assertNotAborted();
    phase = nextPhase;
    totalAmount = nextTotalAmount;
    completedAmount = 0;
    reportedPercent = 0;
    onProgress({ phase, percent: totalAmount === undefined ? null : 0 });
  }

  function addProgress(amount) {
    completedAmount += amount;
    const percent = Math.min(100, Math.floor((100 * completedAmount) / totalAmount));
    if (percent > reportedPercent && performance.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      reportedPercent = percent;
      reportedAtMs = performance.now();
      onProgress({ phase, percent });
    }
  }

  /** Call after each step of a few milliseconds, with the amount that the step completed. */
  async function advance(amount = 0) {
    addProgress(amount);
    if (slice.hasElapsed()) {
      await slice.yieldThread();
    }
    assertNotAborted();
  }

  /** Resolves to the result of `promise`, but stops waiting when `signal` aborts. */
  async function waitFor(promise) {
    assertNotAborted();
    let handleAbort;
    const abortion = new Promise((resolve) => {
      handleAbort = resolve;
      signal.addEventListener('abort', handleAbort);
    });
    const result = await Promise.race([promise, abortion]).finally(() =>
      signal.removeEventListener('abort', handleAbort),
    );
    assertNotAborted();
    return result;
  }

  return { startPhase, addProgress, advance, waitFor };
}
