import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ParcelIllustration } from './ParcelIllustration';

/** The app's parcel on a round backdrop. */
export function ParcelBadge({ size = 144 }) {
  const { colors } = useTheme();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.backdrop, circle, { backgroundColor: colors.primaryTint }]}>
      <ParcelIllustration size={size * 0.88} arrowColor={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
});
