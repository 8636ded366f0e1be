import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { STATUSES } from '../../constants/statuses';
import { getNextStatus, getPreviousStatus } from '../../domain/status';
import { openReturnDetail, openReturnsList } from '../../hooks/returnNavigation';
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

  function openDetail() {
    // On a tablet the search field stays on screen, and its keyboard would cover the detail.
    Keyboard.dismiss();
    openReturnDetail(navigation, id);
  }

  async function deleteAndDeselect() {
    if ((await deleteReturn(id)) && isSelected) {
      openReturnsList(navigation);
    }
  }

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
      run: deleteAndDeselect,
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
        onPress={openDetail}
        onShowCode={hasCodes ? () => navigation.navigate('CodeDisplay', { returnId: id }) : null}
      />
    </SwipeableRow>
  );
});
