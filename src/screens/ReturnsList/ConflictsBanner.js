import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { formatQuantity } from '../../domain/textRules';
import { openReturnDetail } from '../../hooks/returnNavigation';
import { selectConflictedReturns } from '../../store/conflictVersions';

/** Leads to each return whose Return Detail offers Restore or Dismiss. */
export function ConflictsBanner() {
  const navigation = useNavigation();
  const returnItems = useSelector(selectConflictedReturns, shallowEqual);
  if (returnItems.length === 0) {
    return null;
  }
  const [{ id, title }] = returnItems;
  const subject =
    returnItems.length === 1
      ? `edit to “${title}”`
      : `edits to ${formatQuantity(returnItems.length, 'return')}`;
  return (
    <Banner
      icon="history"
      message={`Another device replaced your ${subject}`}
      action={{ label: 'Review', onPress: () => openReturnDetail(navigation, id) }}
    />
  );
}
