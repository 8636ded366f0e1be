import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CODE_ERROR_MESSAGES } from '../../constants/codes';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { listScannedContents, normalizeScanResult } from '../../domain/scanResult';
import { useImagePicker } from '../../hooks/useImagePicker';
import { addCode } from '../../store/codeThunks';

// A dismissed code is usually still in view, and would reopen the sheet at once.
export const RESCAN_DELAY_MS = 2000;

/**
 * Takes a code from a scan or an image to the point of saving it. `capture` is null, or
 * `{ origin, contents, image, isChosen? }`: `contents` lists the decoded codes, is null while
 * decoding, and holds only the user's choice once `isChosen` is true.
 */
export function useCodeCapture({ returnId, onSaved }) {
  const dispatch = useDispatch();
  const { camera, clock, dialogs, files, haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const pickImages = useImagePicker();
  const [capture, setCapture] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  // Refs, because several scan events or taps can arrive before the next render.
  const isOpenRef = useRef(false);
  const isPickingRef = useRef(false);
  const pendingSaveRef = useRef(null);
  const dismissalRef = useRef(null);

  const imageUri = capture?.image?.uri;
  useEffect(() => {
    const deleteImage = () => files.deleteFile(imageUri);
    // A save that outlives the sheet still reads the picker's file.
    return () => imageUri && Promise.resolve(pendingSaveRef.current).then(deleteImage);
  }, [files, imageUri]);

  function openCapture(nextCapture) {
    isOpenRef.current = true;
    setCapture(nextCapture);
  }

  function dismissCapture() {
    dismissalRef.current = { payload: capture?.contents?.[0]?.payload, timestamp: clock.now() };
    isOpenRef.current = false;
    setCapture(null);
  }

  function isJustDismissed(payload) {
    const dismissal = dismissalRef.current;
    const isRecent = dismissal && clock.now() - dismissal.timestamp < RESCAN_DELAY_MS;
    return isRecent && dismissal.payload === payload;
  }

  function handleScan(event) {
    const content = normalizeScanResult(event);
    if (!isOpenRef.current && !isPickingRef.current && !isJustDismissed(content.payload)) {
      haptics.playSuccess();
      openCapture({ origin: 'scanned', contents: content.error ? [] : [content], image: null });
    }
  }

  async function pickImage(source) {
    if (isPickingRef.current) {
      return undefined;
    }
    isPickingRef.current = true;
    const [image] = await pickImages({ source, maxCount: 1 });
    isPickingRef.current = false;
    return image;
  }

  async function importScreenshot() {
    const image = await pickImage('library');
    if (!image) {
      return;
    }
    openCapture({ origin: 'imported', contents: null, image });
    // Without a decoder the image can still be the code. A damaged file is reported on Save.
    const contents = listScannedContents(await camera.scanImage(image.uri).catch(() => []));
    setCapture((current) => (current?.image === image ? { ...current, contents } : current));
  }

  async function takePhoto() {
    const image = await pickImage('camera');
    if (image) {
      openCapture({ ...capture, image });
    }
  }

  /** Without `encoding`, the image becomes the code. */
  async function saveCapture({ label, encoding }) {
    if (pendingSaveRef.current || !isOpenRef.current) {
      return;
    }
    const { origin, image } = capture;
    setIsSaving(true);
    pendingSaveRef.current = dispatch(addCode({ returnId, origin, label, encoding, image }));
    const { error } = await pendingSaveRef.current;
    pendingSaveRef.current = null;
    setIsSaving(false);
    if (error) {
      await dialogs.showMessage(CODE_ERROR_MESSAGES[error]);
      return;
    }
    dismissCapture();
    showSnackbar('Code saved');
    onSaved?.();
  }

  return {
    capture,
    isSaving,
    handleScan,
    importScreenshot,
    takePhoto,
    chooseContents: (contents) => setCapture({ ...capture, contents, isChosen: true }),
    dismissCapture,
    saveCapture,
  };
}
