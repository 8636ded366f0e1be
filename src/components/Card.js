import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function Card({ style, ...viewProps }) {
  const { colors } = useTheme();
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.card, cardColors, style]} {...viewProps} />;
}

/** A card of rows with a line between them. */
export function RowCard({ children }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderWidth: 1, borderRadius: RADII.card },
  rows: { paddingVertical: 0 },
  divider: { height: 1 },
});
