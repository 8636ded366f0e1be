import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { formatQuantity } from '../../domain/textRules';
import { selectUnrepairedRecordCount } from '../../store/storageStatusSlice';

export function CorruptRecordsBanner() {
  const recordCount = useSelector(selectUnrepairedRecordCount);
  const [isDismissed, setIsDismissed] = useState(false);
  if (recordCount === 0 || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon="alert-outline"
      message={`${formatQuantity(recordCount, 'saved item')} couldn’t be read. Sync or restore a backup to repair this.`}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}
