import { useSelector } from 'react-redux';
import { selectCodesOfReturn } from '../store/recordSelectors';

/** The return's live codes in display order. */
export function useReturnCodes(returnId) {
  return useSelector((state) => selectCodesOfReturn(state, returnId));
}
