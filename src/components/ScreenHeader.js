import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const LEADING_CONTROLS = {
  back: { label: 'Back', icon: 'chevron-left', size: 28 },
  close: { label: 'Close', icon: 'close' },
  cancel: { label: 'Cancel', icon: 'close' },
};

function LeadingControl({ type, color }) {
  const navigation = useNavigation();
  const { isLargeText } = useLayoutMode();
  // A second tap during the transition must not also close the screen underneath.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  if (type === 'cancel' && !isLargeText) {
    return <Button variant="text" label="Cancel" onPress={goBack} style={styles.textButton} />;
  }
  return <IconButton {...LEADING_CONTROLS[type]} color={color} onPress={goBack} />;
}

/**
 * `leading` is 'back', 'close', 'cancel' or null, and goes back. `children` are trailing controls.
 * `color` overrides the title and icon color, for screens on a photo or the camera.
 */
export function ScreenHeader({ title, leading = 'back', color, children }) {
  const { isLargeText } = useLayoutMode();
  // Equal sides center the title. At large text sizes the title needs that space.
  const sideStyle = isLargeText && title ? styles.compactSide : styles.side;
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading && <LeadingControl type={leading} color={color} />}</View>
      {title && (
        <AppText
          role="heading"
          variant="bodyStrong"
          color={color}
          style={isLargeText && styles.wideTitle}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: 4,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center' },
  compactSide: { flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  wideTitle: { flex: 1 },
  textButton: { paddingHorizontal: 12 },
});
