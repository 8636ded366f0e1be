import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { STATUSES } from '../../constants/statuses';
import { useTheme } from '../../context/ThemeContext';
import { formatQuantity } from '../../domain/textRules';

export function GroupHeader({ status, count }) {
  const { colors } = useTheme();
  const { label } = STATUSES[status];
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label}, ${formatQuantity(count, 'return')}`}
      style={styles.header}
    >
      <View style={[styles.dot, { backgroundColor: colors[status] }]} />
      <AppText variant="subheading">{label}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
