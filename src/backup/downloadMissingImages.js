import { forEachInSlices } from '../store/timeSlicing';
import { getPhotoUri } from './photoFiles';

const RETRY_DELAY_MS = 2000;
// iCloud also reports a download as pending for as long as the device is offline.
const NO_PROGRESS_TIMEOUT_MS = 30_000;

/** Resolves to the ids whose download is still pending. */
async function requestDownloads(photoIds, requestPhotoDownload, task) {
  const pendingIds = [];
  const requests = photoIds.map(async (photoId) => {
    if ((await requestPhotoDownload(photoId)) === 'pending') {
      pendingIds.push(photoId);
    } else {
      task.addProgress(1);
    }
  });
  await task.waitFor(Promise.all(requests));
  return pendingIds;
}

/** Fetches the images that are only in the cloud, and waits while they keep arriving. */
export async function downloadMissingImages({ photos, files, clock, requestPhotoDownload, task }) {
  let missingIds = [];
  await forEachInSlices(photos, (photo) => {
    if (!files.hasFile(getPhotoUri(files, photo))) {
      missingIds.push(photo.id);
    }
  });
  if (missingIds.length === 0) {
    return;
  }

  task.startPhase('downloading', missingIds.length);
  missingIds = await requestDownloads(missingIds, requestPhotoDownload, task);
  let lastProgressAt = clock.now();
  while (missingIds.length > 0 && clock.now() - lastProgressAt < NO_PROGRESS_TIMEOUT_MS) {
    await task.waitFor(new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS)));
    const pendingIds = await requestDownloads(missingIds, requestPhotoDownload, task);
    if (pendingIds.length < missingIds.length) {
      lastProgressAt = clock.now();
    }
    missingIds = pendingIds;
  }
}
