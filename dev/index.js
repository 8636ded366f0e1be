import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root is required on its own platform only: the other one's imports would throw.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./PhoneRoot').PhoneRoot,
);
