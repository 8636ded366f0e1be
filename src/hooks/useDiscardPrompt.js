import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useExclusiveTask } from './useExclusiveTask';

/**
 * Asks before any way of leaving the screen while `hasChanges` is true.
 * Returns `saveAndLeave(save)`, which runs `save` at most once and goes back without asking.
 */
export function useDiscardPrompt(hasChanges) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSavedRef = useRef(false);
  const runExclusively = useExclusiveTask();

  async function confirmLeaving(action) {
    const canLeave =
      isSavedRef.current ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({ data }) => runExclusively(() => confirmLeaving(data.action)));

  return function saveAndLeave(save) {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      save();
      navigation.goBack();
    }
  };
}
