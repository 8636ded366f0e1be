import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is a theme color that has a `…Tint` counterpart. */
export function Badge({ text, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="badge" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 12,
  },
});
