export function retryRead() {
  return (_dispatch, _getState, { persistence }) => persistence.retryRead();
}

/** Resolves when every dispatched change is durable. Rejects when a write fails. */
export function flushWrites() {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}

/** Writes pending changes now. A failure appears as `storageStatus.hasWriteError`. */
export function startWriting() {
  return (dispatch) => dispatch(flushWrites()).catch(() => {});
}
