import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PROGRESS_DELAY_MS } from '../constants/codes';
import { isImageCode } from '../domain/codeRules';
import { selectEncoding } from '../store/symbolsSlice';
import { encodeCode, loadCachedEncoding } from '../store/symbolThunks';

/**
 * Returns `{ symbol }` or `{ error }` for a saved `code`, or undefined while there is neither.
 * On a cache miss, it encodes the code only while `canEncode` is true.
 */
export function useSavedEncoding(code, canEncode) {
  const dispatch = useDispatch();
  const encoding = useSelector((state) => selectEncoding(state, code));

  useEffect(() => {
    if (encoding || isImageCode(code)) {
      return undefined;
    }
    let isCanceled = false;
    let timer;
    dispatch(loadCachedEncoding(code)).then((isCached) => {
      if (!isCached && canEncode && !isCanceled) {
        timer = setTimeout(() => dispatch(encodeCode(code)), PROGRESS_DELAY_MS);
      }
    });
    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [canEncode, code, dispatch, encoding]);

  return encoding;
}
