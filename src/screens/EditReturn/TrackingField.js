import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { extractTrackingNumber } from '../../domain/trackingNumber';
import { selectCodesOfReturn } from '../../store/recordSelectors';
import { getNextKeyProps, setFieldValue } from './formControls';

/** Offers the text of the return's saved codes as its tracking number. */
export function TrackingField({ form, returnId }) {
  const { control } = form;
  const text = useWatch({ control, name: 'trackingNumber' });
  const codes = useSelector((state) => selectCodesOfReturn(state, returnId));
  const suggestions = [...new Set(codes.map(extractTrackingNumber))].filter(
    (trackingNumber) => trackingNumber !== null && trackingNumber !== text,
  );
  return (
    <View>
      <FormTextField
        control={control}
        name="trackingNumber"
        label="Tracking number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextKeyProps(form, 'notes')}
      />
      <ChipRow>
        {suggestions.map((trackingNumber) => (
          <Chip
            key={trackingNumber}
            icon="barcode"
            label={`Use ${trackingNumber}`}
            onPress={() => setFieldValue(form, 'trackingNumber', trackingNumber)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
