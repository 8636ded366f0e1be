import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function ViewerButton({ color = 'white', ...iconButtonProps }) {
  const { colors } = useTheme();
  const style = [styles.button, { backgroundColor: colors.surface }];
  return <IconButton color={color} style={style} {...iconButtonProps} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
});
