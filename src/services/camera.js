import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { useRef } from 'react';
import { Platform } from 'react-native';

const BARCODE_SCANNER_SETTINGS = {
  barcodeTypes: [
    'qr',
    'code128',
    'code39',
    'ean13',
    'upc_a',
    'pdf417',
    'aztec',
    'datamatrix',
    'itf14',
  ],
};

// iOS restarts the session itself after this error, which has no code of its own.
const SESSION_RESET_MESSAGE = 'Camera session was reset';

/** `onScan` receives expo-camera's events, several per second while a code is in view. */
function ScannerView({ style, isTorchOn, onScan, onUnavailable }) {
  const cameraRef = useRef(null);

  // Without a back camera, Android reports a mount error, but iOS reports ready with no lenses.
  async function checkLenses() {
    const lenses = await cameraRef.current?.getAvailableLensesAsync().catch(() => undefined);
    if (lenses?.length === 0) {
      onUnavailable();
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
      onBarcodeScanned={onScan}
      onCameraReady={Platform.OS === 'ios' ? checkLenses : undefined}
      onMountError={({ message }) => message !== SESSION_RESET_MESSAGE && onUnavailable()}
    />
  );
}

export const camera = {
  ScannerView,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Shows the system's prompt only while the system allows it. Resolves to whether granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  /** Resolves to scan events. iOS finds only QR codes. Rejects when `uri` cannot be read. */
  scanImage: (uri) => scanFromURLAsync(uri, BARCODE_SCANNER_SETTINGS.barcodeTypes),
};
