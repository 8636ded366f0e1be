import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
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
    <Columns>
      {hasCodes && (
        <Button
          variant="secondary"
          icon="qrcode"
          label="Show code"
          onPress={() => navigation.navigate('CodeDisplay', { returnId: id })}
        />
      )}
      <Button label={label} icon={icon} onPress={runStatusAction} />
    </Columns>
  );
}
