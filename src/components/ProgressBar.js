import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 6 },
  track: { height: 6, borderRadius: 3 },
});
