import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TOUCH_TARGET } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { useSideInsets } from '../hooks/useSideInsets';

const TABS = {
  ReturnsTab: { label: 'Returns', icon: 'package-variant-closed' },
  SettingsTab: { label: 'Settings', icon: 'cog-outline' },
};

// iOS has no trait for the roles 'tablist' and 'tab'. It announces the children of a 'tabbar' as tabs.
const BAR_ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The stock tab bar has a fixed height, which would clip labels at large text sizes. */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const { isShortWindow } = useLayoutMode();
  const sideInsets = useSideInsets();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  function selectTab(route) {
    // The focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View {...BAR_ROLE_PROPS} style={[styles.bar, barStyle, sideInsets]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isShortWindow ? styles.inlineTab : styles.stackedTab]}
            onPress={() => selectTab(route)}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryTint }]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <AppText variant="badge" color={color} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center' },
  stackedTab: { gap: 2, paddingTop: 7, paddingBottom: 4 },
  inlineTab: { flexDirection: 'row', justifyContent: 'center', gap: 8, minHeight: TOUCH_TARGET },
  // Without `overflow`, Android drops the radius when the background color changes.
  pill: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: 15, overflow: 'hidden' },
});
