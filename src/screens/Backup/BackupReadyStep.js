import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { formatQuantity } from '../../domain/textRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { BackupFrame } from './BackupFrame';
import { describeReturns } from './describeReturns';
import { formatFileSize } from './formatFileSize';

const SHARE_OPTIONS = {
  mimeType: 'application/zip',
  uti: 'public.zip-archive',
  title: 'Save your backup',
};

// The share sheet does not report whether the user saved the file, so no text says "saved".
const COMPLETE_MESSAGE = {
  icon: 'check',
  tone: 'refunded',
  title: 'Your backup is ready',
  message: 'Save it to your files or your cloud drive. Boxback won’t keep it for you.',
};

function buildIncompleteMessage(photoCount) {
  return {
    icon: 'image-off-outline',
    tone: 'warning',
    title: `${formatQuantity(photoCount, 'photo')} left out`,
    message:
      'Everything is in this backup except photos that are missing or damaged on this device. To include them, sync and back up again.',
  };
}

function OmittedPhotosRow({ photos }) {
  const table = useSelector((state) => state.returnItems);
  const returnItems = [...new Set(photos.map((photo) => table[photo.returnId]))];
  return (
    <ListRow
      icon="image-off-outline"
      tone="warning"
      title="Returns with missing photos"
      subtitle={describeReturns(returnItems)}
    />
  );
}

export function BackupReadyStep({ backup, sharesAtOnce, onContinue }) {
  const { sharing } = useServices();
  const { showSnackbar } = useSnackbar();
  const runExclusively = useExclusiveTask();
  const omittedCount = backup.omittedPhotos.length;
  const content = omittedCount === 0 ? COMPLETE_MESSAGE : buildIncompleteMessage(omittedCount);
  useAnnouncement(content.title);

  function shareBackup() {
    return runExclusively(() => sharing.shareFile(backup.uri, SHARE_OPTIONS)).catch(() =>
      showSnackbar('Couldn’t open the share sheet. Try again.'),
    );
  }

  const shareOnArrival = useEffectEvent(shareBackup);
  useEffect(() => {
    if (sharesAtOnce) {
      shareOnArrival();
    }
  }, [sharesAtOnce]);

  const actions = [
    <Button key="close" variant="secondary" label="Done" onPress={onContinue} />,
    <Button key="share" icon="export-variant" label="Save or share" onPress={shareBackup} />,
  ];
  return (
    <BackupFrame actions={actions}>
      <StateMessage {...content} />
      <RowCard>
        <ListRow
          icon="folder-zip-outline"
          title={backup.fileName}
          subtitle={formatFileSize(backup.byteCount)}
        />
        {omittedCount > 0 && <OmittedPhotosRow photos={backup.omittedPhotos} />}
      </RowCard>
    </BackupFrame>
  );
}
