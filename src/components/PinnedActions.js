import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { ContentColumn } from './ContentColumn';

/** The bar at the bottom of a screen that holds its main buttons. */
export function PinnedActions({ children, onLayout }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom };
  return (
    <View style={[styles.bar, barStyle]} onLayout={onLayout}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: 8, paddingVertical: 10 },
});
