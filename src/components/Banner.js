import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** A message that stays while its cause lasts. `action` is `{ label, onPress }`. */
export function Banner({ message, icon, tone = 'warning', action }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {!isLargeText && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="control" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { flexGrow: 1, paddingVertical: 10 },
});
