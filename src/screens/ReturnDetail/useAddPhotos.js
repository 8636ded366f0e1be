import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PHOTO_ERROR_MESSAGES } from '../../constants/photos';
import { useServices } from '../../context/ServicesContext';
import { formatQuantity } from '../../domain/textRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useImagePicker } from '../../hooks/useImagePicker';
import { selectRemainingPhotoCount } from '../../store/photoSelectors';
import { addItemPhotos } from '../../store/photoThunks';

function buildErrorMessage({ error, addedCount, imageCount }) {
  const { title, message } = PHOTO_ERROR_MESSAGES[error];
  if (addedCount === 0 || error === 'returnDeleted') {
    return { title, message };
  }
  const summary = `Added ${addedCount} of ${formatQuantity(imageCount, 'photo')}.`;
  return { title, message: `${message}\n\n${summary}` };
}

/** `progress` is `{ label, fraction }` while picked images are being added, and otherwise null. */
export function useAddPhotos(returnId) {
  const dispatch = useDispatch();
  const { dialogs } = useServices();
  const pickImages = useImagePicker();
  const runExclusively = useExclusiveTask();
  const remainingCount = useSelector((state) => selectRemainingPhotoCount(state, returnId));
  const [progress, setProgress] = useState(null);
  useAnnouncement(progress?.label);

  function showProgress({ imageIndex, imageCount }) {
    const label =
      imageCount > 1 ? `Adding photo ${imageIndex + 1} of ${imageCount}…` : 'Adding photo…';
    // The image in progress counts as half done, so the bar is never empty.
    setProgress({ label, fraction: (imageIndex + 0.5) / imageCount });
  }

  async function pickAndAddPhotos(source) {
    const images = await pickImages({ source, maxCount: remainingCount });
    const result = await dispatch(addItemPhotos({ returnId, images, onProgress: showProgress }));
    setProgress(null);
    if (result.error) {
      await dialogs.showMessage(buildErrorMessage({ ...result, imageCount: images.length }));
    }
  }

  const isAtLimit = remainingCount === 0;
  const showLimitMessage = () => dialogs.showMessage(PHOTO_ERROR_MESSAGES.limitReached);
  const addPhotos = (source) =>
    runExclusively(() => (isAtLimit ? showLimitMessage() : pickAndAddPhotos(source)));

  return {
    addPhotos,
    progress,
    remainingCount,
    showLimitMessage: () => runExclusively(showLimitMessage),
  };
}
