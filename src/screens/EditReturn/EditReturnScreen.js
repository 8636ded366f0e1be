import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DeferredContent } from '../../components/DeferredContent';
import { DeletedReturnMessage } from '../../components/DeletedReturnMessage';
import { FormScreen } from '../../components/FormScreen';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLayoutMode } from '../../context/LayoutContext';
import { selectReturnItem } from '../../store/recordSelectors';
import { getEditableReturnItem } from '../../store/returnThunks';
import { DatesSection } from './DatesSection';
import { DeletedBanner } from './DeletedBanner';
import { ItemSection } from './ItemSection';
import { RefundSection } from './RefundSection';
import { SaveActions } from './SaveActions';
import { TrackingField } from './TrackingField';
import { useReturnForm } from './useReturnForm';

function ReturnForm({ initialItem, isNew, dates, focusField }) {
  const { form, applyValues } = useReturnForm(initialItem);
  const returnId = initialItem.id;
  const { isLargeText } = useLayoutMode();
  const isDeleted = useSelector((state) => !isNew && !selectReturnItem(state, returnId));
  const actions = (
    <>
      {isDeleted && !isLargeText && <DeletedBanner />}
      <SaveActions form={form} returnId={returnId} isNew={isNew} isDeleted={isDeleted} />
    </>
  );
  return (
    <FormScreen title={isNew ? 'New return' : 'Edit return'} actions={actions}>
      {/* At large text sizes, a pinned banner would leave no room for the fields. */}
      {isDeleted && isLargeText && <DeletedBanner />}
      <ItemSection form={form} isNew={isNew} />
      <DeferredContent>
        <RefundSection form={form} focusField={focusField} />
        <DatesSection
          form={form}
          initialItem={initialItem}
          dates={dates}
          applyValues={applyValues}
        />
        <FormSection title="Proof and notes" icon="text-box-outline">
          <TrackingField form={form} returnId={returnId} />
          <FormTextField control={form.control} name="notes" label="Notes" multiline />
        </FormSection>
      </DeferredContent>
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
