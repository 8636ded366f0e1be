import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SyncProgress } from '../../components/SyncProgress';
import { useLayoutMode } from '../../context/LayoutContext';
import { selectHasReturns } from '../../store/listSelectors';
import { AddReturnButton } from './AddReturnButton';
import { ConflictsBanner } from './ConflictsBanner';
import { CorruptRecordsBanner } from './CorruptRecordsBanner';
import { ListFilters } from './ListFilters';
import { OpenTotalCard } from './OpenTotalCard';
import { SyncBanner } from './SyncBanner';

export function ListHeader() {
  const hasReturns = useSelector(selectHasReturns);
  const { isLargeText } = useLayoutMode();
  return (
    <View style={styles.header}>
      <ScreenTitle>Returns</ScreenTitle>
      {/* At large text sizes, a floating button would cover the rows. */}
      {hasReturns && isLargeText && <AddReturnButton />}
      <CorruptRecordsBanner />
      <SyncBanner />
      <ConflictsBanner />
      <SyncProgress />
      <OpenTotalCard />
      {hasReturns && <ListFilters />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
});
