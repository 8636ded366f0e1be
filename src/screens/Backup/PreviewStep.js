import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChosenChanges, summarizeChanges } from '../../backup/planRestore';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { formatQuantity } from '../../domain/textRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatters } from '../../hooks/useFormatters';
import { BackupFrame } from './BackupFrame';
import { ChangeSummary, describeCounts } from './ChangeSummary';
import { describeReturns } from './describeReturns';

const TITLE = 'Restore this backup?';

function buildDeletionPrompt(quantities, removedReturns) {
  const consequence =
    'Restoring repeats deletions made on the device that this backup came from. They apply here and on devices that sync with this one.';
  return {
    title: `Delete ${quantities}?`,
    message: [describeReturns(removedReturns), consequence].filter(Boolean).join('\n\n'),
    confirmLabel: 'Delete and restore',
    cancelLabel: 'Cancel',
    isDestructive: true,
  };
}

export function PreviewStep({ plan, fileName, createdAt, onContinue, onClose }) {
  const { dialogs } = useServices();
  const { formatTimestamp } = useFormatters();
  const runExclusively = useExclusiveTask();
  const [includesDeletedReturns, setIncludesDeletedReturns] = useState(false);
  const summary = summarizeChanges(getChosenChanges(plan, includesDeletedReturns));
  const deletedReturns = plan.deletedReturnChanges.undeletedRecords.returnItems;
  const hasChanges = summary.changeCount > 0;
  useAnnouncement(TITLE);

  async function confirmRestore() {
    const quantities = describeCounts(summary.counts, 'removed');
    const isConfirmed =
      quantities === '' ||
      (await dialogs.confirm(buildDeletionPrompt(quantities, summary.removedReturns)));
    if (isConfirmed) {
      onContinue({ includesDeletedReturns });
    }
  }

  const actions = [
    <Button key="cancel" variant="secondary" label="Cancel" onPress={onClose} />,
    <Button
      key="restore"
      icon="backup-restore"
      label="Restore"
      isDisabled={!hasChanges}
      onPress={() => runExclusively(confirmRestore)}
    />,
  ];

  return (
    <BackupFrame actions={actions}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {TITLE}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {`${fileName}\nMade ${formatTimestamp(createdAt)}`}
        </AppText>
      </View>
      {deletedReturns.length > 0 && (
        <RowCard>
          <SwitchRow
            icon="delete-restore"
            title={`Bring back ${formatQuantity(deletedReturns.length, 'deleted return')}`}
            subtitle={`Deleted since this backup: ${describeReturns(deletedReturns)}`}
            value={includesDeletedReturns}
            onValueChange={setIncludesDeletedReturns}
          />
        </RowCard>
      )}
      <ChangeSummary summary={summary} isDone={false} />
      <AppText color="textSecondary">
        {hasChanges
          ? 'Anything newer on this device is kept.'
          : 'Everything else in this backup is already here.'}
      </AppText>
    </BackupFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingVertical: 4 },
});
