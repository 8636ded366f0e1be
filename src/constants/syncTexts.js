// What the user reads for each sync problem: `message` in the banner and in Settings, and `advice`
// in Settings only. `remedy` names the button that useSyncProblem adds.
const SHARED_PROBLEM_TEXTS = {
  moduleMissing: {
    message: 'Sync unavailable – saved on this device only',
    advice: 'This copy of Boxback was built without sync.',
  },
  newerFormat: {
    icon: 'update',
    message: 'Update Boxback to see all your returns',
    advice: 'Another of your devices has a newer version.',
  },
};

const ICLOUD_PROBLEM_TEXTS = {
  icloudOff: {
    message: 'iCloud off – saved on this device only',
    advice: 'Sign in to iCloud and turn on iCloud Drive in your device’s Settings.',
  },
  identityChanged: {
    icon: 'account-switch-outline',
    message: 'iCloud account changed – sync is paused',
    advice: 'Nothing is copied into that account until you agree.',
    remedy: 'confirmIdentity',
  },
  storageFull: {
    icon: 'cloud-alert-outline',
    message: 'iCloud storage full – saved on this device only',
    advice: 'Sync continues once you free up space.',
  },
  unreachable: {
    message: 'Can’t reach iCloud – saved on this device for now',
    advice: 'Sync continues once you’re back online.',
  },
  refused: {
    icon: 'cloud-alert-outline',
    message: 'iCloud didn’t take your changes – saved on this device for now',
    advice: 'Boxback keeps trying.',
  },
};

const DIRECTORY_PROBLEM_TEXTS = {
  noDirectory: {
    message: 'Sync off – saved on this device only',
    advice:
      'Choose a folder to sync with, in your own cloud drive. Use the same one on each device.',
    remedy: 'pickDirectory',
  },
  accessRevoked: {
    icon: 'folder-alert-outline',
    message: 'Can’t open your folder – saved on this device only',
    advice: 'Choose it again to continue syncing.',
    remedy: 'pickDirectory',
  },
  localDirectory: {
    icon: 'folder-alert-outline',
    message: 'Your folder is on this device, so it won’t reach your others',
    advice: 'Choose a folder in a cloud drive instead.',
    remedy: 'pickDirectory',
  },
  identityChanged: {
    icon: 'folder-swap-outline',
    message: 'Sync folder changed – sync is paused',
    advice: 'Nothing is copied into that folder until you agree.',
    remedy: 'confirmIdentity',
  },
  storageFull: {
    icon: 'cloud-alert-outline',
    message: 'Your drive is full – saved on this device only',
    advice: 'Sync continues once you free up space.',
  },
  unreachable: {
    message: 'Can’t reach your folder – saved on this device for now',
    advice: 'Sync continues once you’re back online.',
  },
  refused: {
    icon: 'cloud-alert-outline',
    message: 'Your folder didn’t take your changes – saved on this device for now',
    advice: 'Boxback keeps trying.',
  },
};

/** By `cloudDrive.provider`. Android's texts never mention iCloud. */
export const SYNC_TEXTS = {
  icloud: {
    name: 'iCloud',
    checking: 'Checking iCloud for your returns…',
    synced: 'Synced',
    identityQuestion: 'Sync with this iCloud account?',
    problems: { ...SHARED_PROBLEM_TEXTS, ...ICLOUD_PROBLEM_TEXTS },
  },
  directory: {
    name: 'Cloud folder',
    checking: 'Checking your folder for returns…',
    // A document provider does not report whether it has uploaded a file.
    synced: 'Saved to your folder',
    identityQuestion: 'Sync with this folder?',
    problems: { ...SHARED_PROBLEM_TEXTS, ...DIRECTORY_PROBLEM_TEXTS },
  },
};
