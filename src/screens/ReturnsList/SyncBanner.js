import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useSyncProblem, useSyncTexts } from '../../hooks/useSyncProblem';
import { selectStorageStatus } from '../../store/storageStatusSlice';
import { selectIsCheckingCloud } from '../../store/syncStatusSlice';

export function SyncBanner() {
  const problem = useSyncProblem();
  const texts = useSyncTexts();
  const isCheckingCloud = useSelector(selectIsCheckingCloud);
  const { hasWriteError } = useSelector(selectStorageStatus);
  if (problem) {
    return <Banner icon={problem.icon} message={problem.message} action={problem.action} />;
  }
  // The first sync completes only once it is stored, and WriteErrorBanner says why it is not.
  if (isCheckingCloud && !hasWriteError) {
    return <Banner tone="primary" icon="cloud-search-outline" message={texts.checking} />;
  }
  return null;
}
