import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { version } from '../../package.json';
import { appState } from '../../src/services/appState';
import { clock } from '../../src/services/clock';
import { createFakeBrightness } from '../fakes/fakeBrightness';
import { createFakeCamera } from '../fakes/fakeCamera';
import { fakeDatePicker } from '../fakes/fakeDatePicker';
import { createFakeDialogs } from '../fakes/fakeDialogs';
import { createFakeLocale } from '../fakes/fakeLocale';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createBrowserCloudDrive } from './browserCloudDrive';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { loadBrowserFiles } from './browserFiles';
import { createImageDecoder } from './browserImageDecoder';
import { createBrowserImagePicker } from './browserImagePicker';
import { createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';

function doNothing() {}

function createPreviewLocale({ locale: languageTag = 'en-US', currency: currencyCode = 'USD' }) {
  const decimalSeparator = (1.5).toLocaleString(languageTag)[1];
  return createFakeLocale({ languageTag, currencyCode, decimalSeparator });
}

/** `query` holds the preview's query parameters, which docs/development.md lists. */
export async function createBrowserServices(query) {
  const { deviceName = 'default' } = query;
  const dialogs = createFakeDialogs();
  const files = await loadBrowserFiles(deviceName);
  return {
    appState,
    appVersion: version,
    brightness: createFakeBrightness(),
    camera: createFakeCamera({
      permission: query.cameraPermission,
      isAvailable: query.camera !== 'none',
      decodeImage: createImageDecoder(files),
    }),
    clipboard: { copyText: setStringAsync },
    clock,
    cloudDrive: createBrowserCloudDrive({
      files,
      cloudFault: query.cloudFault,
      provider: query.cloudProvider,
    }),
    datePicker: fakeDatePicker,
    dialogs,
    documentPicker: createBrowserDocumentPicker(files),
    files,
    haptics: { playImpact: doNothing, playSuccess: doNothing },
    ids: { createId: randomUUID },
    imagePicker: createBrowserImagePicker(files, {
      isCameraDenied: query.cameraPermission === 'denied',
    }),
    imageProcessor: createBrowserImageProcessor(files),
    locale: createPreviewLocale(query),
    notifications: createFakeNotifications({
      permission: query.notificationPermission,
      faults: query.notificationFault ? { listScheduled: new Error('Simulated fault') } : {},
    }),
    sharing: createBrowserSharing({ files, dialogs }),
    splashScreen: { hide: doNothing },
    storage: createBrowserStorage(deviceName, query.storageFault),
    systemSettings: {
      open: () => dialogs.showMessage({ title: 'On a phone, this opens the system’s Settings' }),
    },
  };
}
