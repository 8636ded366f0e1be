import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { STATUSES } from '../../constants/statuses';
import { useServices } from '../../context/ServicesContext';
import { getNextStatus } from '../../domain/status';
import { useStatusActions } from '../../hooks/useStatusActions';
import { selectHasCodes } from '../../store/recordSelectors';
import { useShareSummary } from './useShareSummary';

const DOUBLE_TAP_MS = 600;

export function MainActions({ returnItem }) {
  const { id, status } = returnItem;
  const navigation = useNavigation();
  const { clock } = useServices();
  const { advanceReturn, reopenReturn } = useStatusActions();
  const shareSummary = useShareSummary(returnItem);
  const hasCodes = useSelector((state) => selectHasCodes(state, id));
  const lastTapAtRef = useRef(0);

  function getStatusAction() {
    const nextStatus = getNextStatus(status);
    if (nextStatus) {
      const { label, icon } = STATUSES[nextStatus];
      return { label: `Mark as ${label}`, icon, run: advanceReturn };
    }
    if (status === 'closed') {
      return { label: 'Reopen', icon: 'archive-arrow-up-outline', run: reopenReturn };
    }
    return { label: 'Share summary', icon: 'share-variant-outline', run: shareSummary };
  }

  const { label, icon, run } = getStatusAction();

  // The button takes the next action at once, so a double tap would run two different ones.
  function runStatusAction() {
    if (Math.abs(clock.now() - lastTapAtRef.current) >= DOUBLE_TAP_MS) {
      lastTapAtRef.current = clock.now();
      run(id);
    }
  }

  return (
    <View style={styles.row}>
      {hasCodes && (
        <Button
          variant="secondary"
          icon="qrcode"
          label="Show code"
          style={styles.button}
          onPress={() => navigation.navigate('CodeDisplay', { returnId: id })}
        />
      )}
      <Button label={label} icon={icon} style={styles.button} onPress={runStatusAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stack before a label would wrap.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
