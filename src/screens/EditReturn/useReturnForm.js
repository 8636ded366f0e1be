import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { applyFormValues, toFormValues } from '../../domain/returnForm';
import { selectReturnItem } from '../../store/recordSelectors';
import { selectDecimalSeparator, selectFormatters } from '../../store/viewSlice';

function toResolverResult({ returnItem, errors }) {
  const errorEntries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: returnItem, errors: Object.fromEntries(errorEntries) };
}

/**
 * The form for `initialItem`. `applyValues(values)` gives the return that Save would store, which
 * is also what `form.handleSubmit` passes on.
 */
export function useReturnForm(initialItem) {
  const store = useStore();
  const currentSeparator = useSelector(selectDecimalSeparator);
  // The amounts in the fields were written with the separator of the moment the form opened.
  const [decimalSeparator] = useState(currentSeparator);

  function applyValues(values) {
    const state = store.getState();
    return applyFormValues(values, {
      initialItem,
      latestItem: selectReturnItem(state, initialItem.id) ?? initialItem,
      decimalSeparator,
      formatters: selectFormatters(state),
    });
  }

  const form = useForm({
    defaultValues: toFormValues(initialItem, decimalSeparator),
    resolver: (values) => toResolverResult(applyValues(values)),
  });
  return { form, applyValues };
}
