import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onValueChange}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      ios_backgroundColor={colors.inputBorder}
      thumbColor={colors.switchThumb}
      hitSlop={12}
    />
  );
  return <ListRow trailing={control} {...rowProps} />;
}
