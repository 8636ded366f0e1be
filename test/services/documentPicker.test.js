import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from '../../src/services/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = {
  uri: Platform.select({
    ios: 'file:///private/var/mobile/tmp/Inbox/Backup.zip',
    android: 'content://com.android.providers.downloads.documents/document/msf%3A42',
  }),
  name: 'Backup.zip',
  size: 2048,
  mimeType: 'application/zip',
};

test('pickDocument returns the URI, name and byte count of the asset', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect(await documentPicker.pickDocument()).toMatchObject({
    uri: ASSET.uri,
    name: 'Backup.zip',
    byteCount: 2048,
  });
});

test('pickDocument marks the file as a temporary copy only on iOS', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  const { isTemporaryCopy } = await documentPicker.pickDocument();
  expect(isTemporaryCopy).toBe(Platform.select({ ios: true, android: false }));
});

test('pickDocument returns a null byteCount when the provider reports no size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: undefined }] });
  expect((await documentPicker.pickDocument()).byteCount).toBeNull();
});

test('pickDocument returns null after a cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('pickDocument requests any file type and no main-thread copy', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await documentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});
