import { useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters';
import { selectSyncProgress } from '../store/syncStatusSlice';
import { ProgressBar } from './ProgressBar';

const VERBS = { download: 'Receiving', upload: 'Sending' };

/** Shows only during a long transfer. */
export function SyncProgress() {
  const progress = useSelector(selectSyncProgress);
  const { formatCount } = useFormatters();
  if (!progress) {
    return null;
  }
  const { direction, completedCount, totalCount } = progress;
  return (
    <ProgressBar
      label={`${VERBS[direction]} ${formatCount(completedCount)} of ${formatCount(totalCount)} changes`}
      fraction={completedCount / totalCount}
    />
  );
}
