import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { selectReturnItem } from '../store/recordSelectors';
import { startReminderScheduler } from '../store/reminderScheduler';

/**
 * Keeps reminders scheduled and calls `onOpenReturn(returnId)` when one is tapped.
 * Mount it once, when the store is loaded and navigation is ready.
 */
export function useReminders({ onOpenReturn }) {
  const store = useStore();
  const { appState, notifications } = useServices();
  const { showSnackbar } = useSnackbar();

  const handleTap = useEffectEvent((returnId) => {
    if (selectReturnItem(store.getState(), returnId)) {
      onOpenReturn(returnId);
    } else {
      showSnackbar('That reminder was for a return that has been deleted');
    }
  });

  useEffect(() => startReminderScheduler(store, { appState }), [store, appState]);
  useEffect(
    () => notifications.subscribeToTaps((returnId) => handleTap(returnId)),
    [notifications],
  );
}
