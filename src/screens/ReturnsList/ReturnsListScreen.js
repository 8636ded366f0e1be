import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { selectHasReturns, selectListRows } from '../../store/listSelectors';
import { selectSearchQuery } from '../../store/viewSlice';
import { AddReturnButton } from './AddReturnButton';
import { EmptyList } from './EmptyList';
import { GroupHeader } from './GroupHeader';
import { ListHeader } from './ListHeader';
import { createOpenRowTracker } from './openRowTracker';
import { ReturnRow } from './ReturnRow';
import { SyncRefreshControl } from './SyncRefreshControl';

// By default FlashList follows the top row, which would scroll the list when that row advances.
const FIXED_SCROLL_POSITION = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/** On a tablet it is the side pane, and `selectedReturnId` is the return shown beside it. */
export function ReturnsListScreen({ isSidePane = false, selectedReturnId }) {
  const { isLargeText } = useLayoutMode();
  // The search field updates first, and the rows follow.
  const query = useDeferredValue(useSelector(selectSearchQuery));
  const { rows, hiddenClosedCount } = useSelector((state) => selectListRows(state, query));
  const hasReturns = useSelector(selectHasReturns);
  const [openRowTracker] = useState(createOpenRowTracker);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderRow = useCallback(
    ({ item: row }) =>
      row.type === 'header' ? (
        <GroupHeader status={row.status} count={row.count} />
      ) : (
        <ReturnRow
          returnItem={row.returnItem}
          isSelected={row.key === selectedReturnId}
          openRowTracker={openRowTracker}
        />
      ),
    [selectedReturnId, openRowTracker],
  );

  return (
    <Screen
      isSidePane={isSidePane}
      floatingAction={hasReturns && !isLargeText && <AddReturnButton isFloating />}
    >
      <FlashList
        ref={listRef}
        testID="returns list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={<EmptyList query={query} hiddenClosedCount={hiddenClosedCount} />}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        refreshControl={<SyncRefreshControl />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScrollBeginDrag={openRowTracker.closeOpenRow}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the add button.
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 88 },
});
