import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** The label, border and message around a form control. The control repeats `label` itself. */
export function FieldFrame({ ref, label, error, hint, isFocused, children }) {
  const { colors } = useTheme();
  useAnnouncement(error && `${label}: ${error}`);
  const restingColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = error ? colors.danger : restingColor;
  const boxShadow = isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  const message = error ?? hint;
  return (
    <View ref={ref} testID={`${label} field`} style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor, boxShadow }]}>
        {children}
      </View>
      {message && (
        <AppText variant="secondary" color={error ? 'danger' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
