import * as ImagePicker from 'expo-image-picker';
import { imagePicker } from '../../src/services/imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///cache/ImagePicker/a.png', mimeType: 'image/png' };
const IMAGE_ASSET = { ...IMAGE, type: 'image', width: 1170, height: 2532, exif: null };
const UNKNOWN_TYPE_ASSET = { uri: 'content://documents/7', type: null };

const resolveLibrary = (assets) =>
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });

const rejectCamera = (code) =>
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('pickFromLibrary returns the URI and MIME type of each image', async () => {
  resolveLibrary([IMAGE_ASSET]);
  const result = await imagePicker.pickFromLibrary({ maxCount: 1 });
  expect(result).toEqual({ status: 'picked', images: [IMAGE] });
});

test('pickFromLibrary asks for at most maxCount uncompressed images', async () => {
  resolveLibrary(null);
  await imagePicker.pickFromLibrary({ maxCount: 3 });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3, quality: 1 }),
  );
});

test('pickFromLibrary reports a cancel', async () => {
  resolveLibrary(null);
  const result = await imagePicker.pickFromLibrary({ maxCount: 1 });
  expect(result).toEqual({ status: 'canceled', images: [] });
});

test('pickFromLibrary never returns the URI of an original, which the caller would delete', async () => {
  resolveLibrary([UNKNOWN_TYPE_ASSET, IMAGE_ASSET]);
  expect((await imagePicker.pickFromLibrary({ maxCount: 2 })).images).toEqual([IMAGE]);
});

test('pickFromLibrary rejects when no picked file is an image', async () => {
  resolveLibrary([UNKNOWN_TYPE_ASSET]);
  await expect(imagePicker.pickFromLibrary({ maxCount: 1 })).rejects.toThrow('assetCount=1');
});

test('takePhoto returns the photo', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [IMAGE_ASSET] });
  expect(await imagePicker.takePhoto()).toEqual({ status: 'picked', images: [IMAGE] });
});

test('takePhoto does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', images: [] });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
])('takePhoto maps %s to status %s', async (code, expectedStatus) => {
  rejectCamera(code);
  expect(await imagePicker.takePhoto()).toEqual({ status: expectedStatus, images: [] });
});

test('takePhoto rejects when the photo cannot be written', async () => {
  rejectCamera('ERR_FAILED_TO_WRITE_IMAGE');
  await expect(imagePicker.takePhoto()).rejects.toThrow('ERR_FAILED_TO_WRITE_IMAGE');
});
