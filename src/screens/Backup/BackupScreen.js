import { BackupReadyStep } from './BackupReadyStep';
import { FailedStep } from './FailedStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { RestoredStep } from './RestoredStep';
import { StartStep } from './StartStep';
import { UpToDateStep } from './UpToDateStep';
import { useBackupFlow } from './useBackupFlow';

const STEP_COMPONENTS = {
  backupReady: BackupReadyStep,
  preview: PreviewStep,
  upToDate: UpToDateStep,
  restored: RestoredStep,
  failed: FailedStep,
};

export function BackupScreen() {
  const { step, progress, isCancelable, startBackup, startRestore, closeFlow } = useBackupFlow();
  if (step) {
    const Step = STEP_COMPONENTS[step.name];
    return <Step {...step} onClose={closeFlow} />;
  }
  if (progress) {
    return <ProgressStep {...progress} isCancelable={isCancelable} onCancel={closeFlow} />;
  }
  return <StartStep onBackUp={startBackup} onRestore={startRestore} />;
}
