import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { formatQuantity } from '../../domain/textRules';
import { selectStorageStatus } from '../../store/storageStatusSlice';

export function CorruptRecordsBanner() {
  const { corruptRecordCount } = useSelector(selectStorageStatus);
  const [isDismissed, setIsDismissed] = useState(false);
  if (corruptRecordCount === 0 || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon="alert-outline"
      message={`${formatQuantity(corruptRecordCount, 'saved item')} couldn’t be read. Sync or restore a backup to repair this.`}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}
