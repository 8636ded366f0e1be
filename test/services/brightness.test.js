import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createBrightness } from '../../src/services/brightness';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

const USER_LEVEL = 0.3;

// As in the native modules: iOS has one level, and Android a window override of the system level.
let display;

const getVisibleLevel = () => display.windowLevel ?? display.systemLevel;

beforeEach(() => {
  display = { systemLevel: USER_LEVEL, windowLevel: null, keepAwakeTags: new Set() };
  Brightness.getBrightnessAsync.mockImplementation(async () => getVisibleLevel());
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    display[Platform.OS === 'ios' ? 'systemLevel' : 'windowLevel'] = level;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    display.windowLevel = null;
  });
  activateKeepAwakeAsync.mockImplementation(async (tag) => display.keepAwakeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => display.keepAwakeTags.delete(tag));
});

function expectRestored(systemLevel = USER_LEVEL) {
  expect(display).toEqual({ systemLevel, windowLevel: null, keepAwakeTags: new Set() });
}

test('maximize sets full brightness and keeps the screen awake', async () => {
  await createBrightness().maximize();
  expect([getVisibleLevel(), display.keepAwakeTags.size]).toEqual([1, 1]);
});

test('restore undoes two calls of maximize', async () => {
  const brightness = createBrightness();
  await brightness.maximize();
  await brightness.maximize();
  await brightness.restore();
  expectRestored();
});

test('calls that overlap run in order', async () => {
  const brightness = createBrightness();
  brightness.maximize();
  brightness.restore();
  brightness.maximize();
  await brightness.restore();
  expectRestored();
});

test('restore returns to a level that the user set between two uses', async () => {
  const brightness = createBrightness();
  await brightness.maximize();
  await brightness.restore();
  display.systemLevel = 0.6;
  await brightness.maximize();
  await brightness.restore();
  expectRestored(0.6);
});

test('a second restore leaves the level as the user has set it since', async () => {
  const brightness = createBrightness();
  await brightness.maximize();
  await brightness.restore();
  display.systemLevel = 0.6;
  await brightness.restore();
  expectRestored(0.6);
});

test('the screen stays awake when setting the brightness fails', async () => {
  Brightness.setBrightnessAsync.mockRejectedValue(new Error('The current activity is gone'));
  await createBrightness().maximize();
  expect(display.keepAwakeTags.size).toBe(1);
});
