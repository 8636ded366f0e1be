import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from '../components/SheetHost';
import { useTapGuard } from '../context/TapGuardContext';
import { useTheme } from '../context/ThemeContext';
import { useIdleEncoding } from '../hooks/useIdleEncoding';
import { CodeDisplayScreen } from '../screens/CodeDisplay/CodeDisplayScreen';
import { CreateCodeScreen } from '../screens/CreateCode/CreateCodeScreen';
import { EditReturnScreen } from '../screens/EditReturn/EditReturnScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { ScanCodeScreen } from '../screens/ScanCode/ScanCodeScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// These screens cover the tab bar. They are pushed, not presented: an iOS modal would also cover
// the sheets, which render outside the navigator.
const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_bottom',
  // On iOS 26, a swipe anywhere would go back instead of paging through codes or photos.
  fullScreenGestureEnabled: false,
};

// A snackbar can open one return's form above another's, which must not reuse that route.
const getReturnId = ({ params }) => params.returnId;

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  const blockTaps = useTapGuard();
  const touchProps = useIdleEncoding();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
      onStateChange={blockTaps}
    >
      <View style={styles.root} {...touchProps}>
        <SheetHost>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="EditReturn" component={EditReturnScreen} getId={getReturnId} />
            <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
            <Stack.Screen name="CreateCode" component={CreateCodeScreen} />
            <Stack.Screen name="CodeDisplay" component={CodeDisplayScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
          </Stack.Navigator>
        </SheetHost>
      </View>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
