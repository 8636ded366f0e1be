import { useSelector } from 'react-redux';
import { SYNC_TEXTS } from '../constants/syncTexts';
import { useServices } from '../context/ServicesContext';
import { useSyncController } from '../context/SyncContext';
import { selectSyncDirectory, selectSyncProblem } from '../store/syncStatusSlice';
import { useExclusiveTask } from './useExclusiveTask';

export function useSyncTexts() {
  return SYNC_TEXTS[useServices().cloudDrive.provider];
}

/** The buttons that resolve a sync problem, as Button props. */
export function useSyncRemedies() {
  const { dialogs } = useServices();
  const sync = useSyncController();
  const texts = useSyncTexts();
  const runExclusively = useExclusiveTask();

  async function pickDirectory() {
    try {
      await sync.pickDirectory();
    } catch {
      await dialogs.showMessage({
        title: 'Can’t use that folder',
        message: 'Its drive doesn’t let Boxback keep access. Choose a folder in another drive.',
      });
    }
  }

  async function confirmIdentity() {
    const isConfirmed = await dialogs.confirm({
      title: texts.identityQuestion,
      message:
        'The returns and photos on this device are copied there, and any it holds appear here.',
      confirmLabel: 'Sync',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await sync.confirmIdentity();
    }
  }

  return {
    pickDirectory: { label: 'Choose folder', onPress: () => runExclusively(pickDirectory) },
    confirmIdentity: { label: 'Review', onPress: () => runExclusively(confirmIdentity) },
  };
}

/** Returns `{ icon, message, advice, action? }`, or null while sync works. */
export function useSyncProblem() {
  const texts = useSyncTexts();
  const remedies = useSyncRemedies();
  const problem = useSelector(
    (state) =>
      selectSyncProblem(state) ?? (selectSyncDirectory(state)?.isLocal ? 'localDirectory' : null),
  );
  if (problem === null) {
    return null;
  }
  const { icon = 'cloud-off-outline', message, advice, remedy } = texts.problems[problem];
  return { icon, message, advice, action: remedies[remedy] };
}
