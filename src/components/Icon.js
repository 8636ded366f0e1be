import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { I18nManager, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const DIRECTIONAL_ICONS = ['chevron-left', 'chevron-right'];

/** Decorative: the control around it carries the label. `color` is a key of the theme's colors. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
