import { requireOptionalNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { DRIVE_ERROR_CODES, DRIVE_PROVIDERS, DRIVE_REASONS } from '../constants/cloudDrive';

// Native values are converted on the JavaScript thread, so a listing arrives in pages.
const LISTING_PAGE_SIZE = 250;

function createDriveError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}

/** Gives every error of `operation` one of DRIVE_ERROR_CODES. */
function normalizeErrors(operation) {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (error) {
      const code = DRIVE_ERROR_CODES[error.code] ?? DRIVE_ERROR_CODES.failed;
      throw createDriveError(code, error.message, error);
    }
  };
}

/** The returned function resolves to the same object for as long as the listing is unchanged. */
function createListFiles(nativeModule) {
  let cache = null;

  return async function listFiles() {
    const { revision, entryCount, isComplete } = await nativeModule.refreshListing();
    if (cache?.revision === revision) {
      if (cache.listing.isComplete !== isComplete) {
        cache = { revision, listing: { ...cache.listing, isComplete } };
      }
      return cache.listing;
    }
    const entries = [];
    for (let offset = 0; offset < entryCount; offset += LISTING_PAGE_SIZE) {
      const page = await nativeModule.readListing(revision, offset, LISTING_PAGE_SIZE);
      if (page.length === 0) {
        // An overlapping call has replaced `revision`.
        return listFiles();
      }
      entries.push(...page);
    }
    cache = { revision, listing: { isComplete, entries } };
    return cache.listing;
  };
}

/** Android only. Resolves to false when the user cancels. */
async function pickDirectory(nativeModule) {
  try {
    // The picker also persists the grant.
    const directory = await Directory.pickDirectoryAsync();
    await nativeModule.setDirectory(directory.uri);
    return true;
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') {
      return false;
    }
    throw error;
  }
}

function createNativeDrive(nativeModule) {
  return {
    getDriveStatus: normalizeErrors(() => nativeModule.getDriveStatus()),
    acceptIdentity: normalizeErrors(() => nativeModule.acceptIdentity()),
    pickDirectory: normalizeErrors(() => pickDirectory(nativeModule)),
    listFiles: normalizeErrors(createListFiles(nativeModule)),
    createFile: normalizeErrors((name, sourceUri) => nativeModule.createFile(name, sourceUri)),
    copyFileToLocal: normalizeErrors((fileId, destinationUri) =>
      nativeModule.copyFileToLocal(fileId, destinationUri),
    ),
    deleteFile: normalizeErrors((fileId) => nativeModule.deleteFile(fileId)),
    // Only iOS emits the event. On Android the scheduler's poll finds changes.
    subscribe(listener) {
      const subscription = nativeModule.addListener('onChange', () => listener());
      return () => subscription.remove();
    },
  };
}

async function rejectAsUnavailable() {
  throw createDriveError(DRIVE_ERROR_CODES.unavailable, 'This build has no CloudDrive module');
}

// Expo Go contains no local native modules.
const MISSING_DRIVE = {
  getDriveStatus: async () => ({
    isAvailable: false,
    reason: DRIVE_REASONS.moduleMissing,
    hasIdentityChanged: false,
  }),
  acceptIdentity: rejectAsUnavailable,
  pickDirectory: rejectAsUnavailable,
  listFiles: rejectAsUnavailable,
  createFile: rejectAsUnavailable,
  copyFileToLocal: rejectAsUnavailable,
  deleteFile: rejectAsUnavailable,
  subscribe: () => () => {},
};

/** The user's own drive, through modules/cloud-drive. Its README describes each operation. */
export function createCloudDrive() {
  const nativeModule = requireOptionalNativeModule('CloudDrive');
  return {
    provider: Platform.OS === 'ios' ? DRIVE_PROVIDERS.icloud : DRIVE_PROVIDERS.directory,
    ...(nativeModule ? createNativeDrive(nativeModule) : MISSING_DRIVE),
  };
}
