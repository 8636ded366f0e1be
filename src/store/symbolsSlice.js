// Holds the encodings that this run has drawn or saved: code id → `{ content, symbol }` or
// `{ content, error }`. It is not persisted; symbolFiles.js keeps the same entries on the device.
import { createAction } from '@reduxjs/toolkit';
import { hasSameContent } from '../domain/codeRules';
import { isLiveRecord } from '../domain/records';
import { changeTables } from './tables';

/** Payload: `{ codeId, encoding }`. */
export const setEncoding = createAction('symbols/setEncoding');

export function symbolsReducer(encodings = {}, action) {
  if (setEncoding.match(action)) {
    return { ...encodings, [action.payload.codeId]: action.payload.encoding };
  }
  const changedCodes = changeTables.match(action) && action.payload.returnCodes;
  if (!changedCodes) {
    return encodings;
  }
  const isDeleted = (codeId) => codeId in changedCodes && !isLiveRecord(changedCodes[codeId]);
  return Object.fromEntries(Object.entries(encodings).filter(([codeId]) => !isDeleted(codeId)));
}

/** Returns undefined until the encoding of `code`'s current content is loaded. */
export function selectEncoding(state, code) {
  const encoding = state.symbols[code.id];
  return encoding && hasSameContent(encoding.content, code) ? encoding : undefined;
}
