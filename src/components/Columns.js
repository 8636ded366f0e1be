import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../context/LayoutContext';

/** Lays its children out in equal columns, or stacks them at large text sizes. */
export function Columns({ children }) {
  const { isLargeText } = useLayoutMode();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
