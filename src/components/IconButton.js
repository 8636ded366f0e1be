import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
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
