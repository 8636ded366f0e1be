import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'primary' },
};

/** `color` overrides the variant's text color. Other props go to Touchable. */
export function Button({
  label,
  icon,
  variant = 'primary',
  color = VARIANTS[variant].foreground,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const { background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  filled: {
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
});
