import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSection } from '../../components/FormSection';
import { formatQuantity } from '../../domain/textRules';
import { selectLiveReturnItems } from '../../store/recordSelectors';
import { BackupFrame } from './BackupFrame';

function describeBackup(returnCount) {
  if (returnCount === 0) {
    return 'Nothing to back up yet. Add a return first.';
  }
  const quantity = formatQuantity(returnCount, 'return');
  return `Save ${quantity} with all codes and photos in one file. Keep it safe, or use it to move between iPhone and Android.`;
}

export function StartStep({ onBackUp, onRestore }) {
  const returnCount = useSelector((state) => selectLiveReturnItems(state).length);
  return (
    <BackupFrame>
      <FormSection title="Back up" icon="tray-arrow-up">
        <AppText color="textSecondary">{describeBackup(returnCount)}</AppText>
        <Button label="Create backup" isDisabled={returnCount === 0} onPress={onBackUp} />
      </FormSection>
      <FormSection title="Restore" icon="backup-restore">
        <AppText color="textSecondary">
          Add the returns from a backup file. You see what will change first, and anything newer on
          this device is kept.
        </AppText>
        <Button variant="secondary" label="Choose backup file" onPress={onRestore} />
      </FormSection>
      <AppText variant="secondary" color="textSecondary" isCentered>
        A backup has no password. Anyone who has the file can see what’s in it.
      </AppText>
    </BackupFrame>
  );
}
