import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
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

/** `content` is a result of `selectListContent`. */
export const ReturnRows = memo(function ReturnRowsContent({ content, selectedReturnId }) {
  const { rows, ...emptyListProps } = content;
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
    <FlashList
      ref={listRef}
      testID="returns list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={<EmptyList {...emptyListProps} />}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={openRowTracker.closeOpenRow}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // The last row scrolls clear of the add button.
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 88 },
});
