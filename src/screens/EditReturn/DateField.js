import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { useScrollToView } from '../../components/FormScreen';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';

// The inline calendar reports no tap on the date that it already shows, so Done confirms.
function CalendarWithDone({ initialDate, maximumDate, onDone }) {
  const { Calendar } = useServices().datePicker;
  const { colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <Calendar
        date={date}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onChange={setDate}
      />
      <Button label="Done" onPress={() => onDone(date)} />
    </>
  );
}

/** `onChange` receives a calendar date, or null when the field is cleared. */
export function DateField({ control, name, label, maximumDate, onChange }) {
  const { datePicker } = useServices();
  const { today, formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { ref: registerField, value } = field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const frameRef = useRef(null);
  const scrollToView = useScrollToView();
  const initialDate = value ?? today;

  // react-hook-form calls `focus` on the first field that has an error.
  useImperativeHandle(registerField, () => ({ focus: () => scrollToView(frameRef.current) }));

  async function openPicker() {
    if (!datePicker.openDialog) {
      setIsSheetOpen(true);
      return;
    }
    Keyboard.dismiss();
    const date = await datePicker.openDialog({ date: initialDate, maximumDate });
    if (date) {
      onChange(date);
    }
  }

  function confirmDate(date) {
    setIsSheetOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        ref={frameRef}
        label={label}
        valueText={value && formatDate(value)}
        placeholder="Not set"
        icon="calendar-blank-outline"
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <CalendarWithDone
            initialDate={initialDate}
            maximumDate={maximumDate}
            onDone={confirmDate}
          />
        </Sheet>
      )}
    </>
  );
}
