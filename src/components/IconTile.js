import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/** An icon on its tint. `tone` is a theme color that has a `…Tint` counterpart. */
export function IconTile({ name, tone = 'primary', size = 32, borderRadius = size / 2 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
