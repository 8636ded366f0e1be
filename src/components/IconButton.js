import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LARGE_TEXT_ICON_SCALE = 1.4;

export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  style,
  ...touchableProps
}) {
  const { isLargeText } = useLayoutMode();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={isLargeText ? size * LARGE_TEXT_ICON_SCALE : size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
