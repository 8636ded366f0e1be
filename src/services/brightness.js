import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'codeDisplay';
const MAX_LEVEL = 1;

/** Holds the screen awake at full brightness from `maximize` to `restore`. Neither rejects. */
export function createBrightness() {
  let savedLevel = null;
  let lastOperation = Promise.resolve();

  // In order, or a quick close and reopen could save the maximum as the user's own level.
  // A failure is ignored: the code is readable at any brightness.
  function enqueueOperations(...operations) {
    for (const operation of operations) {
      lastOperation = lastOperation.then(operation).catch(() => {});
    }
    return lastOperation;
  }

  async function raiseLevel() {
    // iOS changes the device's level and cannot restore it; Android overrides only this window.
    if (Platform.OS === 'ios') {
      savedLevel ??= await Brightness.getBrightnessAsync();
    }
    await Brightness.setBrightnessAsync(MAX_LEVEL);
  }

  async function restoreLevel() {
    if (Platform.OS === 'android') {
      await Brightness.restoreSystemBrightnessAsync();
    } else if (savedLevel !== null) {
      await Brightness.setBrightnessAsync(savedLevel);
      savedLevel = null;
    }
  }

  return {
    maximize: () => enqueueOperations(raiseLevel, () => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    restore: () => enqueueOperations(restoreLevel, () => deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
}
