import { act, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';
import { ENCODABLE_SYMBOLOGIES } from '../../src/constants/symbologies';
import { normalizeScanResult } from '../../src/domain/scanResult';
import { camera } from '../../src/services/camera';

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    scanFromURLAsync: jest.fn(),
    CameraView: class MockCameraView extends Component {
      getAvailableLensesAsync = jest.fn();
      render = () => null;
    },
  };
});

const { ScannerView } = camera;

function renderScanner(overrides) {
  const props = { isTorchOn: false, onScan: jest.fn(), onUnavailable: jest.fn(), ...overrides };
  render(<ScannerView {...props} />);
  return { ...props, cameraView: screen.UNSAFE_getByType(CameraView).instance };
}

function listSymbologies(barcodeTypes) {
  return barcodeTypes.map((type) => normalizeScanResult({ type, data: '1' }).symbology);
}

test.each([
  ['granted', true],
  ['denied', false],
  ['undetermined', false],
])('hasPermission with status %s is %p', async (status, granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain: true });
  expect(await camera.hasPermission()).toBe(granted);
});

test.each([true, false])('requestPermission resolves the answer %p', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });
  expect(await camera.requestPermission()).toBe(granted);
});

test('the view scans exactly the symbologies that the app can draw', () => {
  const { barcodeTypes } = renderScanner().cameraView.props.barcodeScannerSettings;
  expect(listSymbologies(barcodeTypes)).toEqual(ENCODABLE_SYMBOLOGIES);
});

test('scanImage asks for every symbology, not the default of QR only', async () => {
  await camera.scanImage('file:///cache/screenshot.png');
  const [uri, barcodeTypes] = scanFromURLAsync.mock.lastCall;
  expect(uri).toBe('file:///cache/screenshot.png');
  expect(listSymbologies(barcodeTypes)).toEqual(ENCODABLE_SYMBOLOGIES);
});

test('the view forwards a scan event unchanged', () => {
  const { cameraView, onScan } = renderScanner();
  const event = { type: 'qr', data: 'Shop pw', raw: 'WIFI:S:Shop;P:pw;;' };
  cameraView.props.onBarcodeScanned(event);
  expect(onScan).toHaveBeenCalledWith(event);
});

test('isTorchOn enables the torch', () => {
  expect(renderScanner({ isTorchOn: true }).cameraView.props.enableTorch).toBe(true);
});

test('a mount error reports the camera as unavailable', () => {
  const { cameraView, onUnavailable } = renderScanner();
  cameraView.props.onMountError({ message: 'Camera could not be started' });
  expect(onUnavailable).toHaveBeenCalled();
});

test('a session reset, from which iOS recovers, keeps the camera available', () => {
  const { cameraView, onUnavailable } = renderScanner();
  cameraView.props.onMountError({ message: 'Camera session was reset' });
  expect(onUnavailable).not.toHaveBeenCalled();
});

// Only iOS implements getAvailableLenses.
test.each([
  [[], Platform.OS === 'ios'],
  [['Back Camera'], false],
])('with lenses %j, unavailable is %p', async (lenses, isUnavailable) => {
  const { cameraView, onUnavailable } = renderScanner();
  cameraView.getAvailableLensesAsync.mockResolvedValue(lenses);
  await act(async () => cameraView.props.onCameraReady?.());
  expect(onUnavailable).toHaveBeenCalledTimes(isUnavailable ? 1 : 0);
});
