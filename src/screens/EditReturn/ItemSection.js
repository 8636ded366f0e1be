import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../components/Chip';
import { Columns } from '../../components/Columns';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { suggestSellers } from '../../domain/recentValues';
import { selectRecentSellers } from '../../store/listSelectors';
import { getNextKeyProps, setFieldValue } from './formControls';

function SellerSuggestions({ form }) {
  const text = useWatch({ control: form.control, name: 'seller' });
  const suggestions = suggestSellers(useSelector(selectRecentSellers), text);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map((seller) => (
        <Chip
          key={seller}
          icon="history"
          label={seller}
          aria-label={`Use seller ${seller}`}
          onPress={() => setFieldValue(form, 'seller', seller)}
        />
      ))}
    </ChipRow>
  );
}

export function ItemSection({ form, isNew }) {
  const { control } = form;
  return (
    <FormSection title="Item" icon="tag-outline">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={isNew}
        {...getNextKeyProps(form, 'seller')}
      />
      <Columns>
        <FormTextField
          control={control}
          name="seller"
          label="Seller"
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextKeyProps(form, 'orderRef')}
        />
        <FormTextField
          control={control}
          name="orderRef"
          label="Order reference"
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextKeyProps(form, 'expectedRefund')}
        />
      </Columns>
      <SellerSuggestions form={form} />
    </FormSection>
  );
}
