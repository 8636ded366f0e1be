import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { STATUSES } from '../constants/statuses';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { findDateOrderViolations } from '../domain/dateRules';
import {
  getAdvanceChanges,
  getCloseChanges,
  getReopenChanges,
  getStepBackChanges,
  getUndoChanges,
} from '../domain/status';
import { selectReturnItem } from '../store/recordSelectors';
import { offerReminders } from '../store/reminderThunks';
import { deleteReturnItem, updateReturnItem } from '../store/returnThunks';
import { selectFormatters } from '../store/viewSlice';

function createStatusActions({ store, navigation, dialogs, showSnackbar }) {
  const getReturnItem = (returnId) => selectReturnItem(store.getState(), returnId);
  const getFormatters = () => selectFormatters(store.getState());

  function undoChanges(previousItem, changes) {
    const latestItem = getReturnItem(previousItem.id);
    const previousValues = latestItem && getUndoChanges(previousItem, changes, latestItem);
    if (previousValues) {
      store.dispatch(updateReturnItem(previousItem.id, previousValues));
    } else {
      showSnackbar(`Can’t undo: ${previousItem.title} has changed since`);
    }
  }

  function applyChanges(returnItem, changes, { verb, suffix = '', extraActions = [] }) {
    store.dispatch(updateReturnItem(returnItem.id, changes));
    showSnackbar(`${returnItem.title} ${verb} ${STATUSES[changes.status].label}${suffix}`, [
      ...extraActions,
      { label: 'Undo', onPress: () => undoChanges(returnItem, changes) },
    ]);
  }

  function changeStatus(returnId, getChanges, verb) {
    const returnItem = getReturnItem(returnId);
    const changes = returnItem && getChanges(returnItem);
    if (changes) {
      applyChanges(returnItem, changes, { verb });
    }
  }

  function listAdvanceActions(returnId, status, hasEarlierDate) {
    return [
      // Step back keeps a date, which is wrong if the step had been marked by mistake.
      hasEarlierDate && { label: 'Use today', onPress: () => setStepDateToToday(returnId, status) },
      status === 'refunded' && {
        label: 'Different amount',
        onPress: () => navigation.navigate('EditReturn', { returnId, focusField: 'actualRefund' }),
      },
    ].filter(Boolean);
  }

  function applyAdvance(returnItem, changes) {
    const returnId = returnItem.id;
    const { dateField } = STATUSES[changes.status];
    const date = changes[dateField];
    if (findDateOrderViolations({ ...returnItem, ...changes }).length > 0) {
      navigation.navigate('EditReturn', { returnId, dates: { [dateField]: date } });
      return;
    }
    const { today, formatShortDate } = getFormatters();
    applyChanges(returnItem, changes, {
      verb: 'marked',
      suffix: date === today ? '' : ` on ${formatShortDate(date)}`,
      extraActions: listAdvanceActions(returnId, changes.status, date !== today),
    });
    store.dispatch(offerReminders(returnId));
  }

  function setStepDateToToday(returnId, status) {
    const returnItem = getReturnItem(returnId);
    if (returnItem?.status === status) {
      applyAdvance(returnItem, { status, [STATUSES[status].dateField]: getFormatters().today });
    }
  }

  function advanceReturn(returnId, targetStatus) {
    const returnItem = getReturnItem(returnId);
    const changes =
      returnItem && getAdvanceChanges(returnItem, getFormatters().today, targetStatus);
    if (changes) {
      applyAdvance(returnItem, changes);
    }
  }

  /** Resolves to whether the user confirmed. */
  async function deleteReturn(returnId) {
    const returnItem = getReturnItem(returnId);
    const isConfirmed =
      returnItem !== undefined &&
      (await dialogs.confirm({
        title: `Delete “${returnItem.title}”?`,
        message: 'Its codes and photos are deleted too, on all your devices.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) {
      store.dispatch(deleteReturnItem(returnId));
      showSnackbar(`${returnItem.title} deleted`);
    }
    return isConfirmed;
  }

  return {
    advanceReturn: (returnId) => advanceReturn(returnId),
    refundReturn: (returnId) => advanceReturn(returnId, 'refunded'),
    stepBackReturn: (returnId) => changeStatus(returnId, getStepBackChanges, 'moved back to'),
    closeReturn: (returnId) => changeStatus(returnId, getCloseChanges, 'marked'),
    reopenReturn: (returnId) => changeStatus(returnId, getReopenChanges, 'reopened as'),
    deleteReturn,
  };
}

/** The status actions, with their snackbar and prompts. Each takes a return id. */
export function useStatusActions() {
  const store = useStore();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSnackbar } = useSnackbar();
  return useMemo(
    () => createStatusActions({ store, navigation, dialogs, showSnackbar }),
    [store, navigation, dialogs, showSnackbar],
  );
}
