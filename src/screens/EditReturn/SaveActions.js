import { useFormState } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { offerReminders } from '../../store/reminderThunks';
import { saveRecords } from '../../store/saveRecords';
import { setSearchQuery } from '../../store/viewSlice';

/** Save and the discard prompt. Only this component re-renders when the form becomes dirty. */
export function SaveActions({ form, returnId, isNew, isDeleted }) {
  const dispatch = useDispatch();
  const { isDirty } = useFormState({ control: form.control });
  const saveAndLeave = useDiscardPrompt(isDirty);

  function saveReturnItem(returnItem) {
    // Saving an untouched form would override a newer edit that has not synced yet.
    if (isDirty || isDeleted) {
      dispatch(saveRecords({ returnItems: [returnItem] }));
      dispatch(offerReminders(returnId));
    }
    if (isNew) {
      // A search would hide the new row.
      dispatch(setSearchQuery(''));
    }
  }

  return (
    <Button
      label={isDeleted ? 'Keep this return' : 'Save'}
      onPress={form.handleSubmit((returnItem) => saveAndLeave(() => saveReturnItem(returnItem)))}
    />
  );
}
