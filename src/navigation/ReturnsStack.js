import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { useSideInsets } from '../hooks/useSideInsets';
import { NoSelectionScreen } from '../screens/ReturnDetail/NoSelectionScreen';
import { ReturnDetailScreen } from '../screens/ReturnDetail/ReturnDetailScreen';
import { ReturnsListScreen } from '../screens/ReturnsList/ReturnsListScreen';

const Stack = createNativeStackNavigator();

/**
 * On a tablet the list sits beside the stack. The selection is the stack's top route in both
 * layouts, so it survives rotation and split view.
 */
function SplitLayout({ selectedReturnId, children }) {
  const { colors } = useTheme();
  const { isTablet, isLargeText } = useLayoutMode();
  const widthStyle = isLargeText ? styles.halfWidth : styles.listWidth;
  // The split clears a notch once, or both panes would also pad the edge that they share.
  const sideInsets = useSideInsets();
  const insets = useSafeAreaInsets();
  const paneInsets = useMemo(() => ({ ...insets, left: 0, right: 0 }), [insets]);
  return (
    <View style={[styles.split, isTablet && sideInsets]}>
      <SafeAreaInsetsContext value={isTablet ? paneInsets : insets}>
        {isTablet && (
          <View style={[styles.listPane, widthStyle, { borderColor: colors.border }]}>
            <ReturnsListScreen isSidePane selectedReturnId={selectedReturnId} />
          </View>
        )}
        <View style={styles.stackPane}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

function renderLayout({ state, children }) {
  const selectedReturnId = state.routes[state.index].params?.returnId;
  return <SplitLayout selectedReturnId={selectedReturnId}>{children}</SplitLayout>;
}

function FirstScreen() {
  return useLayoutMode().isTablet ? <NoSelectionScreen /> : <ReturnsListScreen />;
}

export function ReturnsStack() {
  const { isTablet } = useLayoutMode();
  return (
    <Stack.Navigator
      layout={renderLayout}
      screenOptions={{ headerShown: false, animation: isTablet ? 'none' : 'default' }}
    >
      <Stack.Screen name="ReturnsList" component={FirstScreen} />
      <Stack.Screen name="ReturnDetail" component={ReturnDetailScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  listPane: { borderEndWidth: 1 },
  listWidth: { width: '46%', maxWidth: 400 },
  halfWidth: { width: '50%' },
  stackPane: { flex: 1 },
});
