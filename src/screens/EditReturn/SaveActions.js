import { useFormState } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useReturnItem } from '../../hooks/useReturnItem';
import { offerReminders } from '../../store/reminderThunks';
import { saveRecords } from '../../store/saveRecords';
import { setSearchQuery } from '../../store/viewSlice';

/** Save and the discard prompt. Only this component re-renders when the form becomes dirty. */
export function SaveActions({ form, returnId, isNew }) {
  const dispatch = useDispatch();
  const { isDirty } = useFormState({ control: form.control });
  const saveAndLeave = useDiscardPrompt(isDirty);
  const isStored = useReturnItem(returnId) !== undefined;
  const isDeleted = !isNew && !isStored;

  function saveReturnItem(returnItem) {
    // Saving an untouched form would override a newer edit that has not synced yet.
    if (isDirty || !isStored) {
      dispatch(saveRecords({ returnItems: [returnItem] }));
      dispatch(offerReminders(returnId));
    }
    if (isNew) {
      // A search would hide the new row.
      dispatch(setSearchQuery(''));
    }
  }

  return (
    <>
      {isDeleted && (
        <Banner icon="delete-outline" message="This return was deleted on another device." />
      )}
      <Button
        label={isDeleted ? 'Keep this return' : 'Save'}
        onPress={form.handleSubmit((returnItem) => saveAndLeave(() => saveReturnItem(returnItem)))}
      />
    </>
  );
}
