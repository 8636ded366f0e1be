import { createEncoding } from '../domain/barcodeEncoder';
import { isLiveRecord } from '../domain/records';
import { readSymbolFile, writeSymbolFile } from './symbolFiles';
import { selectEncoding, setEncoding } from './symbolsSlice';

function isEncodingNeeded(state, code) {
  return isLiveRecord(state.returnCodes[code.id]) && !selectEncoding(state, code);
}

export function storeEncoding(codeId, encoding) {
  return (dispatch, _getState, { services }) => {
    writeSymbolFile(services.files, codeId, encoding);
    dispatch(setEncoding({ codeId, encoding }));
  };
}

/** Loads the cached encoding of `code` without encoding. Resolves to whether there is one. */
export function loadCachedEncoding(code) {
  return async (dispatch, getState, { services }) => {
    const encoding = await readSymbolFile(services.files, code);
    if (encoding && isEncodingNeeded(getState(), code)) {
      dispatch(setEncoding({ codeId: code.id, encoding }));
    }
    return encoding !== undefined;
  };
}

/** Encodes and caches `code`, unless it has been loaded or deleted. Blocks while it encodes. */
export function encodeCode(code) {
  return (dispatch, getState) => {
    if (isEncodingNeeded(getState(), code)) {
      dispatch(storeEncoding(code.id, createEncoding(code)));
    }
  };
}
