import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useSyncProblem, useSyncTexts } from '../../hooks/useSyncProblem';
import { selectIsCheckingCloud } from '../../store/syncStatusSlice';

export function SyncBanner() {
  const problem = useSyncProblem();
  const texts = useSyncTexts();
  const isCheckingCloud = useSelector(selectIsCheckingCloud);
  if (problem) {
    return <Banner icon={problem.icon} message={problem.message} action={problem.action} />;
  }
  if (isCheckingCloud) {
    return <Banner tone="primary" icon="cloud-search-outline" message={texts.checking} />;
  }
  return null;
}
