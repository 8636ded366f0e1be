import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/Chip';
import { ENCODABLE_SYMBOLOGIES, SYMBOLOGIES } from '../../constants/symbologies';

export function SymbologyPicker({ control }) {
  const { field } = useController({ control, name: 'symbology' });
  return (
    <ChipRow role="radiogroup" aria-label="Code type">
      {ENCODABLE_SYMBOLOGIES.map((symbology) => (
        <Chip
          key={symbology}
          role="radio"
          label={SYMBOLOGIES[symbology].label}
          isSelected={symbology === field.value}
          aria-checked={symbology === field.value}
          onPress={() => field.onChange(symbology)}
        />
      ))}
    </ChipRow>
  );
}
