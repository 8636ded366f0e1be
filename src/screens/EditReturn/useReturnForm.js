import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { applyFormValues, toFormValues } from '../../domain/returnForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormatters } from '../../hooks/useFormatters';
import { useReturnItem } from '../../hooks/useReturnItem';
import { offerReminders } from '../../store/reminderThunks';
import { saveRecords } from '../../store/saveRecords';
import { selectDecimalSeparator, setSearchQuery } from '../../store/viewSlice';

function toResolverResult({ returnItem, errors }) {
  const errorEntries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: returnItem, errors: Object.fromEntries(errorEntries) };
}

/** The form for `initialItem`. `applyValues(values)` gives the return that Save would store. */
export function useReturnForm(initialItem, { isNew }) {
  const dispatch = useDispatch();
  const formatters = useFormatters();
  const currentSeparator = useSelector(selectDecimalSeparator);
  // The amounts in the fields were written with the separator of the moment the form opened.
  const [decimalSeparator] = useState(currentSeparator);
  const storedItem = useReturnItem(initialItem.id);
  const latestItem = storedItem ?? initialItem;

  const applyValues = (values) =>
    applyFormValues(values, { initialItem, latestItem, decimalSeparator, formatters });

  const form = useForm({
    defaultValues: toFormValues(initialItem, decimalSeparator),
    resolver: (values) => toResolverResult(applyValues(values)),
  });
  const { isDirty } = form.formState;
  const saveAndLeave = useDiscardPrompt(isDirty);

  function saveReturnItem(returnItem) {
    // Saving an untouched form would override a newer edit that has not synced yet.
    if (isDirty || !storedItem) {
      dispatch(saveRecords({ returnItems: [returnItem] }));
      dispatch(offerReminders(returnItem.id));
    }
    if (isNew) {
      // A search would hide the new row.
      dispatch(setSearchQuery(''));
    }
  }

  return {
    form,
    latestItem,
    applyValues,
    isDeleted: !isNew && !storedItem,
    submitForm: form.handleSubmit((returnItem) => saveAndLeave(() => saveReturnItem(returnItem))),
  };
}
