// Encodes codes that arrived by sync or restore, and deletes the cache files of deleted codes.
import { OPEN_STATUSES } from '../constants/statuses';
import { createEncoding } from '../domain/barcodeEncoder';
import { isImageCode, isShortPayload } from '../domain/codeRules';
import { isLiveRecord } from '../domain/records';
import { listChangedKeys } from '../domain/tableChanges';
import { selectReturnItem } from './recordSelectors';
import { deleteSymbolFile, listCachedCodeIds, writeSymbolFile } from './symbolFiles';
import { selectEncoding } from './symbolsSlice';

// Encoding blocks the JavaScript thread, so a slower encoding waits for a longer pause.
export const SHORT_PAYLOAD_IDLE_MS = 3000;
export const LONG_PAYLOAD_IDLE_MS = 15_000;
export const STEP_INTERVAL_MS = 500;

/** The codes of open returns: To Send first, then short payloads first. */
function listEncodingCandidates(state, skippedCodeIds) {
  const groups = OPEN_STATUSES.map(() => ({ shortCodes: [], longCodes: [] }));
  for (const code of Object.values(state.returnCodes)) {
    if (isLiveRecord(code) && !isImageCode(code) && !skippedCodeIds.has(code.id)) {
      const group = groups[OPEN_STATUSES.indexOf(selectReturnItem(state, code.returnId)?.status)];
      group?.[isShortPayload(code.payload) ? 'shortCodes' : 'longCodes'].push(code);
    }
  }
  return groups.flatMap(({ shortCodes, longCodes }) => [...shortCodes, ...longCodes]);
}

/**
 * `getIdleMs` returns the time since the user's last input, or 0 while no work may run.
 * Returns a function that stops the encoder.
 */
export function startIdleEncoder({ store, files, getIdleMs }) {
  let { returnCodes, returnItems } = store.getState();
  // Both are null until the next idle step computes them.
  let cachedCodeIds = null;
  let queue = null;
  let timer = null;

  function deleteCachedCode(codeId) {
    deleteSymbolFile(files, codeId);
    cachedCodeIds?.delete(codeId);
  }

  // The app may have been closed between a code's deletion and that of its file.
  function readCacheIndex() {
    cachedCodeIds = new Set(listCachedCodeIds(files));
    [...cachedCodeIds].filter((id) => !isLiveRecord(returnCodes[id])).forEach(deleteCachedCode);
  }

  function encodeNextCode() {
    const code = queue.shift();
    const encoding = selectEncoding(store.getState(), code) ?? createEncoding(code);
    if (writeSymbolFile(files, code.id, encoding)) {
      cachedCodeIds.add(code.id);
    } else {
      // The disk is full. The next change to the records tries again.
      queue = [];
    }
  }

  function runStep() {
    timer = null;
    const isLongStep = queue !== null && !isShortPayload(queue[0].payload);
    if (getIdleMs() >= (isLongStep ? LONG_PAYLOAD_IDLE_MS : SHORT_PAYLOAD_IDLE_MS)) {
      if (cachedCodeIds === null) {
        readCacheIndex();
      } else if (queue === null) {
        queue = listEncodingCandidates(store.getState(), cachedCodeIds);
      } else {
        encodeNextCode();
      }
    }
    if (queue === null || queue.length > 0) {
      scheduleStep();
    }
  }

  function scheduleStep() {
    timer ??= setTimeout(runStep, STEP_INTERVAL_MS);
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.returnCodes === returnCodes && state.returnItems === returnItems) {
      return;
    }
    // A first sync brings thousands of tombstones of codes that this device never had.
    listChangedKeys(returnCodes, state.returnCodes)
      .filter((id) => isLiveRecord(returnCodes[id]) && !isLiveRecord(state.returnCodes[id]))
      .forEach(deleteCachedCode);
    ({ returnCodes, returnItems } = state);
    queue = null;
    scheduleStep();
  });
  scheduleStep();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
