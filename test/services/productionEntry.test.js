// Renders index.js with the real adapters. Only the native modules underneath are mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { advanceTime } from '../support/renderApp';
import { getRow, openReturn, openSettings, pressButton, typeText } from '../support/userActions';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const loadedLibraries = [];
const mockRecordLoad = (name) => loadedLibraries.push(name);
jest.mock('bwip-js/browser', () => mockRecordLoad('bwip-js'));
jest.mock('fflate', () => mockRecordLoad('fflate'));

let Root;

beforeAll(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationsEmitter: {
      addListener() {},
      removeListeners() {},
      getLastNotificationResponse: () => null,
    },
    ExpoTopicSubscriptionModule: {},
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  Root = registerComponent.mock.lastCall[1]();
});

async function launchApp() {
  const view = render(<Root />);
  await advanceTime(1000);
  await advanceTime();
  return view;
}

async function addJacket() {
  await pressButton('Add');
  await typeText('Title', 'Blue jacket');
  await typeText('Expected refund', '59.90');
  await pressButton('Save');
}

beforeEach(() => AsyncStorage.clear());

test('a return is stored and found again after a restart', async () => {
  const view = await launchApp();
  await addJacket();
  view.unmount();
  await launchApp();
  expect(getRow('Blue jacket')).toHaveAccessibleName('Blue jacket, £59.90, To Send');
});

test('without the native module, sync reports that it is unavailable', async () => {
  await launchApp();
  expect(screen.getByText('Sync unavailable – saved on this device only')).toBeOnTheScreen();
});

test('Return Detail and Settings open', async () => {
  await launchApp();
  await addJacket();
  await openReturn('Blue jacket');
  await openSettings();
  await pressButton(/^About/);
  expect(screen.getByText(/Version \d+\.\d+\.\d+/)).toBeOnTheScreen();
});

test('launch loads neither the barcode encoder nor the zip library', async () => {
  await launchApp();
  expect(loadedLibraries).toEqual([]);
});
