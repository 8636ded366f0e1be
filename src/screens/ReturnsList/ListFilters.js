import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { STATUSES } from '../../constants/statuses';
import { useLayoutMode } from '../../context/LayoutContext';
import { selectShowClosed, updateSettings } from '../../store/settings';
import { selectSearchQuery, setSearchQuery } from '../../store/viewSlice';

export function ListFilters() {
  const dispatch = useDispatch();
  const { isLargeText } = useLayoutMode();
  const query = useSelector(selectSearchQuery);
  const showClosed = useSelector(selectShowClosed);
  return (
    <View style={styles.filters}>
      <SearchField
        label="Search returns"
        placeholder="Title, seller or order"
        value={query}
        onChangeText={(text) => dispatch(setSearchQuery(text))}
        style={isLargeText ? styles.fullWidthSearch : styles.search}
      />
      <Chip
        isTall
        role="checkbox"
        aria-checked={showClosed}
        label={STATUSES.closed.label}
        icon={showClosed ? 'check' : STATUSES.closed.icon}
        isSelected={showClosed}
        onPress={() => dispatch(updateSettings({ showClosed: !showClosed }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  search: { flex: 1 },
  fullWidthSearch: { width: '100%' },
});
