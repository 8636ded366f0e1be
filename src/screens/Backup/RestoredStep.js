import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BackupFrame } from './BackupFrame';
import { ChangeSummary } from './ChangeSummary';

const TITLE = 'Backup restored';

export function RestoredStep({ summary, onClose }) {
  useAnnouncement(TITLE);
  return (
    <BackupFrame actions={[<Button key="done" label="Done" onPress={onClose} />]}>
      <StateMessage
        icon="check"
        tone="refunded"
        title={TITLE}
        message="Your returns are in the Returns tab."
      />
      <ChangeSummary summary={summary} isDone />
    </BackupFrame>
  );
}
