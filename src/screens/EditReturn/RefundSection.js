import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { PickerField } from '../../components/PickerField';
import { getNextKeyProps, setFieldValue } from './formControls';

const AMOUNT_FIELDS = ['expectedRefund', 'actualRefund'];

export function RefundSection({ form, focusField }) {
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FormSection title="Refund" icon="cash-refund">
      <Columns>
        <FormTextField
          control={control}
          name="expectedRefund"
          label="Expected refund"
          inputMode="decimal"
          {...getNextKeyProps(form, 'actualRefund')}
        />
        <PickerField label="Currency" valueText={currency} onPress={() => setIsPickerOpen(true)} />
      </Columns>
      <FormTextField
        control={control}
        name="actualRefund"
        label="Actual refund"
        hint="What you really got back."
        inputMode="decimal"
        enterKeyHint="done"
        autoFocus={focusField === 'actualRefund'}
        selectTextOnFocus
      />
      {isPickerOpen && (
        <CurrencySheet
          title="Currency"
          selectedCode={currency}
          onSelect={(code) => setFieldValue(form, 'currency', code, AMOUNT_FIELDS)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  );
}
