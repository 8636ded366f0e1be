import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { appState } from './appState';
import { createBrightness } from './brightness';
import { camera } from './camera';
import { clock } from './clock';
import { createCloudDrive } from './cloudDrive';
import { datePicker } from './datePicker';
import { dialogs } from './dialogs';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { sharing } from './sharing';

/** Every capability that the app takes from the device. */
export function createDeviceServices() {
  return {
    appState,
    appVersion: Constants.expoConfig.version,
    brightness: createBrightness(),
    camera,
    clipboard: { copyText: setStringAsync },
    clock,
    cloudDrive: createCloudDrive(),
    datePicker,
    dialogs,
    documentPicker,
    files,
    haptics,
    ids: { createId: randomUUID },
    imagePicker,
    imageProcessor,
    locale,
    notifications: createNotifications(),
    sharing,
    splashScreen: { keepVisible: SplashScreen.preventAutoHideAsync, hide: SplashScreen.hide },
    storage: AsyncStorage,
    systemSettings: { open: () => openSettings() },
  };
}
