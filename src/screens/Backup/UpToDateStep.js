import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BackupFrame } from './BackupFrame';

const TITLE = 'Nothing to restore';

export function UpToDateStep({ onClose }) {
  useAnnouncement(TITLE);
  return (
    <BackupFrame actions={[<Button key="done" label="Done" onPress={onClose} />]}>
      <StateMessage
        icon="check-all"
        title={TITLE}
        message="This device already has everything in this backup, or a newer version of it."
      />
    </BackupFrame>
  );
}
