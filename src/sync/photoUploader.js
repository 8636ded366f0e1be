import { DRIVE_ERROR_CODES } from '../constants/cloudDrive';
import { PHOTO_RETRY_DELAYS_MS, REWRITE_DELAY_MS } from '../constants/sync';
import { isLiveRecord } from '../domain/records';
import { changeTables } from '../store/tables';

// The next sync continues at once, so a long upload never delays an edit.
const MAX_UPLOADS_PER_SYNC = 20;

/** Uploads photo files with backoff. Failures are kept in memory, so each launch tries again. */
export function createPhotoUploader({ store, cloudStore, clock }) {
  // photo id → { failureCount, retryAt, errorCode? }
  const attempts = new Map();

  const getRetryAt = (photo) => attempts.get(photo.id)?.retryAt ?? 0;

  function recordFailure(photoId, error) {
    const previousCount = attempts.get(photoId)?.failureCount ?? 0;
    const retryAt = clock.now() + (PHOTO_RETRY_DELAYS_MS[previousCount] ?? Infinity);
    attempts.set(photoId, { failureCount: previousCount + 1, retryAt, errorCode: error.code });
    const photo = store.getState().itemPhotos[photoId];
    if (isLiveRecord(photo) && photo.uploadState !== 'failed') {
      store.dispatch(
        changeTables({ itemPhotos: { [photoId]: { ...photo, uploadState: 'failed' } } }),
      );
    }
  }

  /** Resolves to true when the drive accepted the file. Rejects when the drive is unavailable. */
  async function uploadPhoto(photo) {
    try {
      await cloudStore.uploadPhoto(photo.localPath);
      attempts.set(photo.id, { failureCount: 0, retryAt: clock.now() + REWRITE_DELAY_MS });
      return true;
    } catch (error) {
      if (error.code === DRIVE_ERROR_CODES.unavailable) {
        throw error;
      }
      recordFailure(photo.id, error);
      if (error.code === DRIVE_ERROR_CODES.unreachable) {
        throw error;
      }
      return false;
    }
  }

  /**
   * Uploads those of `photos` whose retry delay has passed. Resolves to
   * `{ uploadCount, nextAttemptAt, isStorageFull }`; `nextAttemptAt` is Infinity when none is left.
   */
  async function uploadPhotos(photos) {
    const now = clock.now();
    const duePhotos = photos.filter((photo) => getRetryAt(photo) <= now);
    const uploadedIds = new Set();
    for (const photo of duePhotos.slice(0, MAX_UPLOADS_PER_SYNC)) {
      if (await uploadPhoto(photo)) {
        uploadedIds.add(photo.id);
      }
    }
    const remainingPhotos = photos.filter((photo) => !uploadedIds.has(photo.id));
    return {
      uploadCount: uploadedIds.size,
      nextAttemptAt: remainingPhotos.reduce(
        (earliest, photo) => Math.min(earliest, getRetryAt(photo)),
        Infinity,
      ),
      isStorageFull: remainingPhotos.some(
        (photo) => attempts.get(photo.id)?.errorCode === DRIVE_ERROR_CODES.storageFull,
      ),
    };
  }

  function cancelRetryDelays() {
    for (const attempt of attempts.values()) {
      attempt.retryAt = 0;
    }
  }

  return { uploadPhotos, cancelRetryDelays };
}
