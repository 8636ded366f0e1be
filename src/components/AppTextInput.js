import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** A borderless, themed TextInput. Inside a Sheet, it lifts the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }) {
  const { colors } = useTheme();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 12,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
