import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { STATUSES } from '../../constants/statuses';
import { getNextStatus, getPreviousStatus } from '../../domain/status';
import { openReturnDetail } from '../../hooks/returnNavigation';
import { useStatusActions } from '../../hooks/useStatusActions';
import { selectHasCodes } from '../../store/recordSelectors';
import { ReturnCard } from './ReturnCard';
import { SwipeableRow } from './SwipeableRow';

/** Offers one set of actions both as swipes and in the screen reader's menu. */
export const ReturnRow = memo(function ReturnRowContent({
  returnItem,
  isSelected,
  openRowTracker,
}) {
  const { id, status } = returnItem;
  const navigation = useNavigation();
  const { advanceReturn, stepBackReturn, deleteReturn } = useStatusActions();
  const hasCodes = useSelector((state) => selectHasCodes(state, id));
  const nextStatus = getNextStatus(status);

  const advanceAction = nextStatus && {
    name: 'advance',
    label: `Mark as ${STATUSES[nextStatus].label}`,
    shortLabel: STATUSES[nextStatus].label,
    icon: STATUSES[nextStatus].icon,
    tone: nextStatus,
    run: () => advanceReturn(id),
  };
  const trailingActions = [
    getPreviousStatus(status) && {
      name: 'stepBack',
      label: 'Step back',
      icon: 'undo-variant',
      tone: 'closed',
      run: () => stepBackReturn(id),
    },
    {
      name: 'delete',
      label: 'Delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      run: () => deleteReturn(id),
    },
  ].filter(Boolean);

  return (
    <SwipeableRow
      rowKey={id}
      leadingAction={advanceAction}
      trailingActions={trailingActions}
      openRowTracker={openRowTracker}
    >
      <ReturnCard
        returnItem={returnItem}
        isSelected={isSelected}
        actions={[advanceAction, ...trailingActions].filter(Boolean)}
        onPress={() => openReturnDetail(navigation, id)}
        onShowCode={hasCodes ? () => navigation.navigate('CodeDisplay', { returnId: id }) : null}
      />
    </SwipeableRow>
  );
});
