import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      // Unlike View, Switch does not translate `aria-label` for the native control.
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onValueChange}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      ios_backgroundColor={colors.inputBorder}
      thumbColor={colors.switchThumb}
      hitSlop={12}
      style={styles.control}
    />
  );
  return <ListRow trailing={control} {...rowProps} />;
}

const styles = StyleSheet.create({
  // On iOS, Switch defaults to 'flex-start', which is the top of the row.
  control: { alignSelf: 'auto' },
});
