import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DeletedReturnMessage } from '../../components/DeletedReturnMessage';
import { FormScreen } from '../../components/FormScreen';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getEditableReturnItem } from '../../store/returnThunks';
import { DatesSection } from './DatesSection';
import { ItemSection } from './ItemSection';
import { RefundSection } from './RefundSection';
import { TrackingField } from './TrackingField';
import { useReturnForm } from './useReturnForm';

function ReturnForm({ initialItem, isNew, dates, focusField }) {
  const { form, latestItem, applyValues, isDeleted, submitForm } = useReturnForm(initialItem, {
    isNew,
  });
  const { control, setValue, trigger } = form;

  useEffect(() => {
    if (dates) {
      Object.entries(dates).forEach(([name, date]) => setValue(name, date, { shouldDirty: true }));
      trigger(undefined, { shouldFocus: true });
    }
  }, [dates, setValue, trigger]);

  const actions = (
    <>
      {isDeleted && (
        <Banner icon="delete-outline" message="This return was deleted on another device." />
      )}
      <Button label={isDeleted ? 'Keep this return' : 'Save'} onPress={submitForm} />
    </>
  );

  return (
    <FormScreen title={isNew ? 'New return' : 'Edit return'} actions={actions}>
      <ItemSection form={form} isNew={isNew} />
      <RefundSection form={form} focusField={focusField} />
      <DatesSection form={form} status={latestItem.status} applyValues={applyValues} />
      <FormSection title="Proof and notes" icon="text-box-outline">
        <TrackingField form={form} returnId={initialItem.id} />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </FormSection>
    </FormScreen>
  );
}

/**
 * Route params: `returnId` (absent for a new return), `focusField`, and `dates`, which are step
 * dates to enter and validate at once.
 */
export function EditReturnScreen({ route }) {
  const { returnId, dates, focusField } = route.params;
  const dispatch = useDispatch();
  const [initialItem] = useState(() => dispatch(getEditableReturnItem(returnId)));
  if (!initialItem) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <DeletedReturnMessage />
      </Screen>
    );
  }
  return (
    <ReturnForm initialItem={initialItem} isNew={!returnId} dates={dates} focusField={focusField} />
  );
}
