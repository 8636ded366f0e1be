import { useSelector } from 'react-redux';
import { selectReturnItem } from '../store/recordSelectors';

/** Returns undefined once the return is deleted, which sync can do at any time. */
export function useReturnItem(returnId) {
  return useSelector((state) => selectReturnItem(state, returnId));
}
