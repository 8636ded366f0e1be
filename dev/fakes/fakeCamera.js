import { useEffect } from 'react';
import { FakeViewfinder } from './FakeViewfinder';

/**
 * `permission` is 'granted', 'denied', or 'prompt', which waits for `answerPrompt(isGranted)`.
 * `decodeImage(uri)` resolves the scan events of an image; by default they are `imageEvents`.
 * `emitScan(event)` reaches the mounted view, and `viewProps` holds that view's props.
 */
export function createFakeCamera({ permission = 'granted', isAvailable = true, decodeImage } = {}) {
  let resolvePrompt;

  function ScannerView(viewProps) {
    useEffect(() => {
      camera.viewProps = viewProps;
      if (!camera.isAvailable) {
        viewProps.onUnavailable();
      }
      return () => {
        camera.viewProps = null;
      };
    });
    return <FakeViewfinder {...viewProps} />;
  }

  const camera = {
    permission,
    isAvailable,
    imageEvents: [],
    viewProps: null,
    ScannerView,
    hasPermission: async () => camera.permission === 'granted',
    async requestPermission() {
      if (camera.permission === 'prompt') {
        const isGranted = await new Promise((resolve) => {
          resolvePrompt = resolve;
        });
        camera.permission = isGranted ? 'granted' : 'denied';
      }
      return camera.permission === 'granted';
    },
    scanImage: decodeImage ?? (async () => camera.imageEvents),
    answerPrompt: (isGranted) => resolvePrompt(isGranted),
    emitScan: (event) => camera.viewProps.onScan(event),
  };
  return camera;
}
