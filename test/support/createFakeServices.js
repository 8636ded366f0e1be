import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeBrightness } from '../../dev/fakes/fakeBrightness';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { fakeDatePicker } from '../../dev/fakes/fakeDatePicker';
import { createFakeDialogs } from '../../dev/fakes/fakeDialogs';
import { createFakeDocumentPicker } from '../../dev/fakes/fakeDocumentPicker';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeImagePicker } from '../../dev/fakes/fakeImagePicker';
import { createFakeImageProcessor } from '../../dev/fakes/fakeImageProcessor';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createStoreServices } from './loadStore';

export function createFakeServices({ files = createFakeFiles(), ...overrides } = {}) {
  return createStoreServices({
    appState: createFakeAppState(),
    appVersion: '1.0.0',
    brightness: createFakeBrightness(),
    camera: createFakeCamera(),
    clipboard: { copyText: jest.fn(async () => {}) },
    cloudDrive: createFakeCloudDrive({ files }),
    datePicker: fakeDatePicker,
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    imagePicker: createFakeImagePicker(files),
    imageProcessor: createFakeImageProcessor(files),
    notifications: createFakeNotifications(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    splashScreen: { hide: jest.fn() },
    systemSettings: { open: jest.fn() },
    ...overrides,
  });
}
