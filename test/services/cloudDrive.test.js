import { requireOptionalNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { createCloudDrive } from '../../src/services/cloudDrive';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

const TREE_URI = 'content://org.nextcloud.documents/tree/account%2F42/document/account%2F42/';

function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => ({
    name: `${index}.json`,
    fileId: `id-${index}`,
  }));
}

/** `listing` is the native snapshot, which a test may change between calls. */
function setUpDrive(entries = []) {
  const listing = { revision: 1, isComplete: true, entries };
  const listeners = new Set();
  const nativeModule = {
    getDriveStatus: jest.fn(),
    acceptIdentity: jest.fn(),
    setDirectory: jest.fn(),
    createFile: jest.fn(),
    copyFileToLocal: jest.fn(),
    deleteFile: jest.fn(),
    refreshListing: async () => ({
      revision: listing.revision,
      isComplete: listing.isComplete,
      entryCount: listing.entries.length,
    }),
    readListing: jest.fn(async (revision, offset, limit) =>
      revision === listing.revision ? listing.entries.slice(offset, offset + limit) : [],
    ),
    addListener(eventName, listener) {
      const registration = { eventName, listener };
      listeners.add(registration);
      return { remove: () => listeners.delete(registration) };
    },
  };
  function emitChange() {
    [...listeners]
      .filter(({ eventName }) => eventName === 'onChange')
      .forEach(({ listener }) => listener({}));
  }
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'CloudDrive' ? nativeModule : null,
  );
  return { drive: createCloudDrive(), nativeModule, listing, emitChange };
}

test('provider is icloud on iOS and directory on Android', () => {
  const expectedProvider = { ios: 'icloud', android: 'directory' }[Platform.OS];

  expect(setUpDrive().drive.provider).toBe(expectedProvider);
});

test('getDriveStatus returns the native status', async () => {
  const { drive, nativeModule } = setUpDrive();
  const status = { isAvailable: true, hasIdentityChanged: true };
  nativeModule.getDriveStatus.mockResolvedValue(status);

  await expect(drive.getDriveStatus()).resolves.toEqual(status);
});

test.each([
  ['acceptIdentity', []],
  ['createFile', ['a.json', 'file:///cache/a.json']],
  ['copyFileToLocal', ['id-1', 'file:///cache/a.json']],
  ['deleteFile', ['id-1']],
])('%s passes only its own parameters, since the module counts them', async (name, parameters) => {
  const { drive, nativeModule } = setUpDrive();

  await drive[name](...parameters, 'extra');

  expect(nativeModule[name].mock.calls).toEqual([parameters]);
});

test('copyFileToLocal returns the native outcome', async () => {
  const { drive, nativeModule } = setUpDrive();
  nativeModule.copyFileToLocal.mockResolvedValue('pending');

  await expect(drive.copyFileToLocal('id-1', 'file:///cache/a.json')).resolves.toBe('pending');
});

test.each([
  ['storageFull', 'storageFull'],
  ['unavailable', 'unavailable'],
  ['unreachable', 'unreachable'],
  ['ERR_UNEXPECTED', 'failed'],
  [undefined, 'failed'],
])('native error code %s is thrown as %s', async (nativeCode, expectedCode) => {
  const { drive, nativeModule } = setUpDrive();
  nativeModule.createFile.mockRejectedValue(createNativeError(nativeCode));

  await expect(drive.createFile('a.json', 'file:///cache/a.json')).rejects.toMatchObject({
    code: expectedCode,
    message: `Native call failed with ${nativeCode}`,
  });
});

describe('listFiles', () => {
  test.each([0, 1, 250, 251, 15000])('returns all of %i entries', async (entryCount) => {
    const entries = buildEntries(entryCount);

    await expect(setUpDrive(entries).drive.listFiles()).resolves.toEqual({
      isComplete: true,
      entries,
    });
  });

  test('reads at most 250 entries in one native call', async () => {
    const { drive, nativeModule } = setUpDrive(buildEntries(600));

    await drive.listFiles();

    const pages = await Promise.all(
      nativeModule.readListing.mock.results.map(({ value }) => value),
    );
    expect(pages.map((page) => page.length)).toEqual([250, 250, 100]);
  });

  test('returns the same object for an unchanged revision', async () => {
    const { drive } = setUpDrive(buildEntries(3));
    const firstListing = await drive.listFiles();

    await expect(drive.listFiles()).resolves.toBe(firstListing);
  });

  test('returns the new entries for a new revision', async () => {
    const { drive, listing } = setUpDrive(buildEntries(3));
    await drive.listFiles();
    Object.assign(listing, { revision: 2, entries: buildEntries(4) });

    expect((await drive.listFiles()).entries).toHaveLength(4);
  });

  test('reports completion when the entries are unchanged', async () => {
    const { drive, listing } = setUpDrive(buildEntries(3));
    listing.isComplete = false;
    await drive.listFiles();
    listing.isComplete = true;

    await expect(drive.listFiles()).resolves.toEqual({
      isComplete: true,
      entries: buildEntries(3),
    });
  });

  test('starts again when the revision is replaced between two pages', async () => {
    const { drive, nativeModule, listing } = setUpDrive(buildEntries(300));
    const expectedEntries = buildEntries(301).reverse();
    nativeModule.readListing.mockImplementationOnce(async () => {
      Object.assign(listing, { revision: 2, entries: expectedEntries });
      return buildEntries(250);
    });

    expect((await drive.listFiles()).entries).toEqual(expectedEntries);
  });

  test('caches no partial listing after a page fails', async () => {
    const { drive, nativeModule } = setUpDrive(buildEntries(300));
    nativeModule.readListing
      .mockResolvedValueOnce(buildEntries(250))
      .mockRejectedValueOnce(createNativeError('failed'));
    await expect(drive.listFiles()).rejects.toMatchObject({ code: 'failed' });

    expect((await drive.listFiles()).entries).toHaveLength(300);
  });
});

describe('pickDirectory', () => {
  test('stores the picked directory', async () => {
    const { drive, nativeModule } = setUpDrive();
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: TREE_URI });

    await expect(drive.pickDirectory()).resolves.toBe(true);
    expect(nativeModule.setDirectory).toHaveBeenCalledWith(TREE_URI);
  });

  test('keeps the current directory when the user cancels', async () => {
    const { drive, nativeModule } = setUpDrive();
    Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));

    await expect(drive.pickDirectory()).resolves.toBe(false);
    expect(nativeModule.setDirectory).not.toHaveBeenCalled();
  });

  test('rejects when the picker fails', async () => {
    const { drive } = setUpDrive();
    Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(drive.pickDirectory()).rejects.toMatchObject({ code: 'failed' });
  });
});

test('subscribe reports changes without a payload until unsubscribed', () => {
  const { drive, emitChange } = setUpDrive();
  const listener = jest.fn();
  const unsubscribe = drive.subscribe(listener);

  emitChange();
  unsubscribe();
  emitChange();

  expect(listener.mock.calls).toEqual([[]]);
});

describe('without the native module', () => {
  beforeEach(() => {
    requireOptionalNativeModule.mockImplementation(() => null);
  });

  test('getDriveStatus reports moduleMissing', async () => {
    await expect(createCloudDrive().getDriveStatus()).resolves.toEqual({
      isAvailable: false,
      reason: 'moduleMissing',
      hasIdentityChanged: false,
    });
  });

  test.each([
    'acceptIdentity',
    'pickDirectory',
    'listFiles',
    'createFile',
    'copyFileToLocal',
    'deleteFile',
  ])('%s rejects as unavailable', async (name) => {
    await expect(createCloudDrive()[name]()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('subscribe returns an unsubscribe function', () => {
    expect(createCloudDrive().subscribe(jest.fn())).not.toThrow();
  });
});
