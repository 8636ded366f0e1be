import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { toBackupError } from '../../backup/BackupError';
import { createBackup } from '../../backup/createBackup';
import { getChosenChanges, planRestore, summarizeChanges } from '../../backup/planRestore';
import { discardBackup, readBackup } from '../../backup/readBackup';
import { restoreBackup } from '../../backup/restoreBackup';
import { createTask } from '../../backup/task';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useSyncController } from '../../context/SyncContext';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { offerRemindersAfterRestore } from '../../store/reminderThunks';

/**
 * Runs a backup or a restore from the first tap to the last step.
 * `step` is `{ name, ...props }` while the flow waits for the user, and otherwise null.
 */
export function useBackupFlow() {
  const store = useStore();
  const services = useServices();
  const navigation = useNavigation();
  const syncController = useSyncController();
  const { showSnackbar } = useSnackbar();
  const { progress, setProgress, runTask, cancelTask } = useCancelableTask();
  const [step, setStep] = useState(null);
  const { files, documentPicker, haptics } = services;

  const isWriting = progress?.phase === 'restoring';
  usePreventRemove(isWriting, () => showSnackbar('Restoring. This takes a moment.'));

  /** Shows a step until it calls `onContinue`, and resolves to that call's argument. */
  async function waitForUser(task, nextStep) {
    try {
      return await task.waitFor(new Promise((onContinue) => setStep({ ...nextStep, onContinue })));
    } finally {
      setStep(null);
    }
  }

  async function runBackup(task) {
    task.startPhase('writing');
    const { requestPhotoDownload } = syncController;
    const backup = await createBackup(
      store.getState(),
      { ...services, requestPhotoDownload },
      task,
    );
    const sharesAtOnce = backup.omittedPhotos.length === 0 && navigation.isFocused();
    // The file stays until the next launch: on Android, the receiving app can read it later.
    await waitForUser(task, { name: 'backupReady', backup, sharesAtOnce });
  }

  async function runRestore(task) {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) {
      return;
    }
    const backup = await readBackup(pickedDocument, services, task);
    try {
      task.startPhase('comparing');
      await task.waitFor(syncController.syncNow());
      const plan = await task.waitFor(planRestore(store.getState(), backup, files));
      if (summarizeChanges(getChosenChanges(plan, true)).changeCount === 0) {
        setStep({ name: 'upToDate' });
        return;
      }
      const options = await waitForUser(task, {
        name: 'preview',
        plan,
        fileName: pickedDocument.name,
        createdAt: backup.createdAt,
      });
      // A task without a signal: once records change, the restore runs to its end.
      const writeTask = createTask({ onProgress: setProgress });
      const summary = await store.dispatch(restoreBackup(backup, options, writeTask));
      haptics.playSuccess();
      setStep({ name: 'restored', summary });
      store.dispatch(offerRemindersAfterRestore());
    } finally {
      await discardBackup(backup, files);
    }
  }

  function startFlow(operationName, runOperation) {
    return runTask(async (task) => {
      setStep(null);
      try {
        await runOperation(task);
      } catch (error) {
        const { code } = toBackupError(error, files);
        const onRetry = () => startFlow(operationName, runOperation);
        setStep(code === 'canceled' ? null : { name: 'failed', operationName, code, onRetry });
      }
    });
  }

  return {
    step,
    progress,
    isCancelable: !isWriting,
    startBackup: () => startFlow('backup', runBackup),
    startRestore: () => startFlow('restore', runRestore),
    closeFlow() {
      cancelTask();
      setStep(null);
    },
  };
}
