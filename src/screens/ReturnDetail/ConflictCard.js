import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { useSnackbar } from '../../context/SnackbarContext';
import { useTheme } from '../../context/ThemeContext';
import { listReturnDifferences } from '../../domain/returnDifferences';
import { useFormatters } from '../../hooks/useFormatters';
import {
  dismissConflictVersion,
  restoreConflictVersion,
  selectConflictVersion,
} from '../../store/conflictVersions';
import { updateReturnItem } from '../../store/returnThunks';

/** Offers this device's version after it lost to a concurrent edit on another device. */
export function ConflictCard({ returnItem }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { showSnackbar } = useSnackbar();
  const version = useSelector((state) => selectConflictVersion(state, returnItem.id));
  if (!version) {
    return null;
  }

  function restoreVersion() {
    dispatch(restoreConflictVersion(returnItem.id));
    showSnackbar('Your version is back', [
      { label: 'Undo', onPress: () => dispatch(updateReturnItem(returnItem.id, returnItem)) },
    ]);
  }

  return (
    <Card style={[styles.card, { borderColor: colors.warning }]}>
      <View>
        <AppText role="heading" variant="bodyStrong" color="warning">
          Another device replaced your edit
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          On this device, the return had:
        </AppText>
      </View>
      <View style={styles.differences}>
        {listReturnDifferences(version, returnItem, formatters).map(({ label, text }) => (
          <AppText key={label}>
            <AppText color="textSecondary">{label}: </AppText>
            {text}
          </AppText>
        ))}
      </View>
      <Columns>
        <Button
          variant="secondary"
          label="Dismiss"
          onPress={() => dispatch(dismissConflictVersion(returnItem.id))}
        />
        <Button label="Restore" onPress={restoreVersion} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  differences: { gap: 2 },
});
