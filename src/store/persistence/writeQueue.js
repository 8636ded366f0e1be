const WRITE_BATCH_SIZE = 100;
const RETRY_DELAY_MS = 5000;

/**
 * Writes JSON values to `storage` in batches. A value stays queued until its write succeeds.
 * `onWriteResult(hasWriteError)` runs after each attempt to empty the queue.
 */
export function createWriteQueue(storage, onWriteResult) {
  const pendingValues = new Map();
  const pendingRemovals = new Set();
  let activeWrite = null;
  let retryTimer;

  function getBatch(iterable) {
    const batch = [];
    for (const element of iterable) {
      if (batch.push(element) === WRITE_BATCH_SIZE) {
        break;
      }
    }
    return batch;
  }

  async function writeValueBatch() {
    const batch = getBatch(pendingValues);
    await storage.multiSet(batch.map(([key, value]) => [key, JSON.stringify(value)]));
    for (const [key, value] of batch) {
      // A value that changed during the write stays queued.
      if (pendingValues.get(key) === value) {
        pendingValues.delete(key);
      }
    }
  }

  async function writeRemovalBatch() {
    const batch = getBatch(pendingRemovals);
    await storage.multiRemove(batch);
    batch.forEach((key) => pendingRemovals.delete(key));
  }

  const hasPendingWrites = () => pendingValues.size + pendingRemovals.size > 0;

  async function writeUntilEmpty() {
    clearTimeout(retryTimer);
    try {
      while (hasPendingWrites()) {
        // Values go first: an entry that moves between tables is never absent from both.
        await (pendingValues.size > 0 ? writeValueBatch() : writeRemovalBatch());
      }
      onWriteResult(false);
    } catch (error) {
      retryTimer = setTimeout(startWriting, RETRY_DELAY_MS);
      onWriteResult(true);
      throw error;
    } finally {
      activeWrite = null;
    }
  }

  /** Resolves when the queue is empty. Rejects when a write fails. */
  async function flush() {
    if (hasPendingWrites()) {
      activeWrite ??= writeUntilEmpty();
      await activeWrite;
    }
  }

  function startWriting() {
    // writeUntilEmpty has reported the failure and scheduled the retry.
    flush().catch(() => {});
  }

  return {
    flush,
    startWriting,
    enqueueValue(key, value) {
      pendingRemovals.delete(key);
      pendingValues.set(key, value);
    },
    enqueueRemoval(key) {
      pendingValues.delete(key);
      pendingRemovals.add(key);
    },
  };
}
