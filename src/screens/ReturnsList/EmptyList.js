import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ParcelBadge } from '../../components/ParcelBadge';
import { StateMessage } from '../../components/StateMessage';
import { STATUSES } from '../../constants/statuses';
import { formatQuantity } from '../../domain/textRules';
import { updateSettings } from '../../store/settings';
import { setSearchQuery } from '../../store/viewSlice';
import { AddReturnButton } from './AddReturnButton';

function NoReturns() {
  return (
    <View style={styles.noReturns}>
      <StateMessage
        illustration={<ParcelBadge />}
        title="No returns yet"
        message="Add something you’re sending back. Keep its code, its deadline and your refund in one place."
      >
        <AddReturnButton label="Add" />
      </StateMessage>
    </View>
  );
}

/** Explains why the list has no rows. */
export function EmptyList({ hasReturns, query, hiddenClosedCount }) {
  const dispatch = useDispatch();
  if (!hasReturns) {
    return <NoReturns />;
  }

  if (hiddenClosedCount === 0) {
    return (
      <StateMessage
        icon="magnify"
        title="No matches"
        message="Search by title, seller, order reference or tracking number."
      >
        <Button
          variant="secondary"
          label="Show all returns"
          onPress={() => dispatch(setSearchQuery(''))}
        />
      </StateMessage>
    );
  }

  const closedReturns = formatQuantity(hiddenClosedCount, 'Closed return');
  const isSearching = query.trim() !== '';
  return (
    <StateMessage
      icon={STATUSES.closed.icon}
      title={isSearching ? 'No matches' : 'Nothing in progress'}
      message={isSearching ? `Your search finds ${closedReturns}.` : `You have ${closedReturns}.`}
    >
      <Button
        variant="secondary"
        label="Show Closed returns"
        onPress={() => dispatch(updateSettings({ showClosed: true }))}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  noReturns: { paddingTop: 32 },
});
