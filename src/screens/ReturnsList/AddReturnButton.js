import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RADII } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';

export function AddReturnButton({ onPress }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const style = [
    styles.button,
    { backgroundColor: colors.primary, boxShadow: `0 4px 14px ${colors.shadow}` },
  ];
  const buttonProps = { icon: 'plus', label: 'Add return', onPress };
  // At large text sizes the label would cover most of a row.
  return isLargeText ? (
    <IconButton {...buttonProps} color="onPrimary" size={36} style={[style, styles.round]} />
  ) : (
    <Button {...buttonProps} style={[style, styles.extended]} />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', borderRadius: RADII.pill },
  round: { width: 60, height: 60 },
  extended: { minHeight: 52, paddingStart: 18, paddingEnd: 22 },
});
