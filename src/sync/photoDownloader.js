import { RECORD_KINDS } from '../constants/records';
import { OPEN_STATUSES } from '../constants/statuses';
import { isLiveRecord } from '../domain/records';
import { reportPhotoDownload } from '../store/syncStatusSlice';
import { forEachInSlices } from '../store/timeSlicing';

/** Downloads missing photo files one at a time, independently of the running sync. */
export function createPhotoDownloader({ store, cloudStore, files }) {
  const requestedIds = new Set();
  const attemptsById = new Map();
  let lastAttempt = Promise.resolve();
  let scannedState = {};

  function getLivePhoto(photoId) {
    const photo = store.getState().itemPhotos[photoId];
    return isLiveRecord(photo) ? photo : undefined;
  }

  const hasFile = (photo) => files.hasFile(files.getDocumentUri(photo.localPath));

  async function downloadFile(photo) {
    const { uri: temporaryUri, isPending } = await cloudStore.downloadPhoto(photo.cloudAssetRef);
    if (!temporaryUri) {
      return isPending ? 'pending' : 'unavailable';
    }
    const uri = files.getDocumentUri(photo.localPath);
    await files.moveFile(temporaryUri, uri);
    if (!getLivePhoto(photo.id)) {
      files.deleteFile(uri);
      return 'unavailable';
    }
    store.dispatch(reportPhotoDownload(photo.id));
    return 'downloaded';
  }

  async function attemptDownload(photoId) {
    const photo = getLivePhoto(photoId);
    if (!photo) {
      requestedIds.delete(photoId);
      return 'unavailable';
    }
    const result = hasFile(photo) ? 'downloaded' : await downloadFile(photo);
    if (result === 'downloaded') {
      requestedIds.delete(photoId);
    }
    return result;
  }

  /**
   * Resolves to 'downloaded', to 'pending' while the drive is fetching the file, or to
   * 'unavailable'. Each later sync tries again until the file is on the device.
   */
  function requestDownload(photoId) {
    requestedIds.add(photoId);
    if (!attemptsById.has(photoId)) {
      lastAttempt = lastAttempt
        .then(() => attemptDownload(photoId))
        .catch(() => 'unavailable')
        .finally(() => attemptsById.delete(photoId));
      attemptsById.set(photoId, lastAttempt);
    }
    return attemptsById.get(photoId);
  }

  /** A code must be ready at a counter that has no signal, so its image is not left until then. */
  async function requestOpenCodeImages() {
    const state = store.getState();
    if (RECORD_KINDS.every((kind) => state[kind] === scannedState[kind])) {
      return;
    }
    scannedState = state;
    const { returnItems, returnCodes } = state;
    await forEachInSlices(Object.values(returnCodes), ({ returnId, sourcePhotoId }) => {
      const photo = sourcePhotoId ? getLivePhoto(sourcePhotoId) : undefined;
      const returnItem = returnItems[returnId];
      const isOpen = isLiveRecord(returnItem) && OPEN_STATUSES.includes(returnItem.status);
      if (photo && isOpen && !hasFile(photo)) {
        requestedIds.add(photo.id);
      }
    });
  }

  /** Starts the downloads that are still requested, without waiting for them. */
  async function downloadMissingFiles() {
    await requestOpenCodeImages();
    [...requestedIds].forEach(requestDownload);
  }

  return { requestDownload, downloadMissingFiles };
}
