import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SystemAppearance } from './src/components/SystemAppearance';
import { LayoutProvider } from './src/context/LayoutContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { SyncProvider } from './src/context/SyncContext';
import { TapGuardProvider } from './src/context/TapGuardContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/Launch/ErrorBoundary';
import { LaunchGate } from './src/screens/Launch/LaunchGate';
import { createAppStore } from './src/store/createAppStore';
import { startPhotoFileCleanup } from './src/store/photoFileCleanup';
import { deleteTemporaryFiles } from './src/store/temporaryFiles';

function startStore(services) {
  const store = createAppStore(services);
  startPhotoFileCleanup(store, services.files);
  deleteTemporaryFiles(services.files);
  return store;
}

function DeviceProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LayoutProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </LayoutProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** `services` holds every device capability; src/services/index.js lists them. */
export function App({ services }) {
  const [store] = useState(() => startStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <DeviceProviders>
          <SystemAppearance />
          <LaunchGate>
            <SyncProvider>
              <ErrorBoundary>
                <SnackbarProvider>
                  <TapGuardProvider>
                    <RootNavigator />
                  </TapGuardProvider>
                </SnackbarProvider>
              </ErrorBoundary>
            </SyncProvider>
          </LaunchGate>
        </DeviceProviders>
      </StoreProvider>
    </ServicesContext>
  );
}
