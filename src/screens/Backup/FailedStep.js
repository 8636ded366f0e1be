import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BackupFrame } from './BackupFrame';
import { getFailureMessage } from './failureMessages';

export function FailedStep({ operationName, code, onRetry, onClose }) {
  const { title, message, retryLabel } = getFailureMessage(operationName, code);
  useAnnouncement(`${title}. ${message}`);
  const actions = [
    <Button key="close" variant="secondary" label="Close" onPress={onClose} />,
    <Button key="retry" label={retryLabel} onPress={onRetry} />,
  ];
  return (
    <BackupFrame actions={actions}>
      <StateMessage icon="file-alert-outline" tone="danger" title={title} message={message} />
    </BackupFrame>
  );
}
