import { PICKER_CACHE_DIRECTORY, PROCESSOR_CACHE_DIRECTORY } from '../constants/photos';
import { PHOTO_DIRECTORY } from '../constants/records';
import { buildLocalPath, parseCloudAssetRef } from '../domain/photoPaths';
import { isLiveRecord } from '../domain/records';
import { listChangedKeys } from '../domain/tableChanges';
import { selectPhoto } from './photoSelectors';
import { selectIsLoaded, selectStorageStatus } from './storageStatusSlice';
import { clearCacheDirectory } from './temporaryFiles';

// Deletion blocks the JavaScript thread. One batch covers a return's photos and code images.
const DELETE_BATCH_SIZE = 16;

// A failed cleanup must not fail a launch or a dispatch. The next launch finds the file again.
function runIgnoringErrors(operation) {
  try {
    return operation();
  } catch {
    return undefined;
  }
}

function findOrphanRefs(state, fileNames) {
  const hasCorruptRecords = selectStorageStatus(state).corruptRecords.length > 0;
  return fileNames.filter((fileName) => {
    const photoId = parseCloudAssetRef(fileName)?.photoId;
    if (!photoId || selectPhoto(state, photoId)) {
      return false;
    }
    // A file without any record may belong to a record that could not be read.
    return !hasCorruptRecords || photoId in state.itemPhotos || photoId in state.deletionIndex;
  });
}

function findDeletedRefs(previousPhotos, photos) {
  return listChangedKeys(previousPhotos, photos)
    .filter((id) => isLiveRecord(previousPhotos[id]) && !isLiveRecord(photos[id]))
    .map((id) => previousPhotos[id].cloudAssetRef);
}

/**
 * Deletes a photo's file when its record is deleted, and the files that an earlier run left behind.
 * Call it once, when `store` is created: only files that exist by then can count as orphans, so an
 * import, a download or a restore may write a file before its record.
 */
export function startPhotoFileCleanup(store, files) {
  // The picker's copies still hold GPS data.
  clearCacheDirectory(files, PICKER_CACHE_DIRECTORY);
  clearCacheDirectory(files, PROCESSOR_CACHE_DIRECTORY);
  const initialFileNames =
    runIgnoringErrors(() => files.listFileNames(files.getDocumentUri(PHOTO_DIRECTORY))) ?? [];
  let previousPhotos = null;

  function deletePhotoFiles(cloudAssetRefs) {
    for (const cloudAssetRef of cloudAssetRefs.slice(0, DELETE_BATCH_SIZE)) {
      // Sync or a restore can bring a record back before its batch runs.
      if (!selectPhoto(store.getState(), parseCloudAssetRef(cloudAssetRef).photoId)) {
        const uri = files.getDocumentUri(buildLocalPath(cloudAssetRef));
        runIgnoringErrors(() => files.deleteFile(uri));
      }
    }
    if (cloudAssetRefs.length > DELETE_BATCH_SIZE) {
      setTimeout(() => deletePhotoFiles(cloudAssetRefs.slice(DELETE_BATCH_SIZE)), 0);
    }
  }

  store.subscribe(() => {
    const state = store.getState();
    if (!selectIsLoaded(state) || state.itemPhotos === previousPhotos) {
      return;
    }
    const cloudAssetRefs = previousPhotos
      ? findDeletedRefs(previousPhotos, state.itemPhotos)
      : findOrphanRefs(state, initialFileNames);
    previousPhotos = state.itemPhotos;
    deletePhotoFiles(cloudAssetRefs);
  });
}
