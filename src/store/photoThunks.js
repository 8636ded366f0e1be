// An `error` in a result is a key of PHOTO_ERROR_MESSAGES.
import { LOSSLESS_MIME_TYPES, MAX_PHOTO_EDGES } from '../constants/photos';
import { buildCloudAssetRef, buildLocalPath } from '../domain/photoPaths';
import { createChildTombstone } from '../domain/records';
import { isDiskFull } from './diskSpace';
import { selectPhoto, selectRemainingPhotoCount } from './photoSelectors';
import { selectPhotosOfReturn, selectReturnItem } from './recordSelectors';
import { saveRecords } from './saveRecords';

function findImportError(state, returnId, photoType) {
  if (!selectReturnItem(state, returnId)) {
    return 'returnDeleted';
  }
  const isAtLimit = photoType === 'item' && selectRemainingPhotoCount(state, returnId) === 0;
  return isAtLimit ? 'limitReached' : null;
}

/** Re-encodes `image` into the photo directory. Resolves `{ fileFields }` or `{ error }`. */
async function writePhotoFile({ files, imageProcessor }, { photoId, image, photoType }) {
  const isPng = photoType === 'codeSource' && LOSSLESS_MIME_TYPES.includes(image.mimeType);
  const extension = isPng ? 'png' : 'jpg';
  const maxEdge = MAX_PHOTO_EDGES[photoType];
  let encodedImage;
  try {
    encodedImage = await imageProcessor.encodeImage(image.uri, { maxEdge, extension });
    if (!encodedImage) {
      return { error: 'unreadable' };
    }
    const { uri, width, height } = encodedImage;
    const content = { md5: files.getMd5(uri), byteCount: files.getByteCount(uri) };
    const cloudAssetRef = buildCloudAssetRef({ photoId, extension, ...content });
    const localPath = buildLocalPath(cloudAssetRef);
    await files.moveFile(uri, files.getDocumentUri(localPath));
    return { fileFields: { cloudAssetRef, localPath, width, height } };
  } catch {
    if (encodedImage) {
      files.deleteFile(encodedImage.uri);
    }
    return { error: isDiskFull(files) ? 'diskFull' : 'writeFailed' };
  }
}

function savePhotoRecord(photoFields, buildRecords) {
  return (dispatch, getState, { services }) => {
    const { returnId, photoType } = photoFields;
    // Sync can delete the return or add photos while the image is being encoded.
    const error = findImportError(getState(), returnId, photoType);
    if (error) {
      return { error };
    }
    const latestTakenAt = selectPhotosOfReturn(getState(), returnId).at(-1)?.takenAt ?? 0;
    const photo = {
      ...photoFields,
      // Photos sort by takenAt, so a new one stays last even when the clock is behind.
      takenAt: Math.max(services.clock.now(), latestTakenAt + 1),
      uploadState: 'pending',
      deletedAt: null,
      isCascadeDelete: false,
    };
    dispatch(saveRecords({ ...buildRecords?.(photo), itemPhotos: [photo] }));
    return { photo };
  };
}

// The file is complete before its record exists, and is deleted when no record gets saved.
function importPhoto({ returnId, image, photoType, buildRecords }) {
  return async (dispatch, getState, { services }) => {
    const id = services.ids.createId();
    const { fileFields, error } = await writePhotoFile(services, { photoId: id, image, photoType });
    if (error) {
      return { error };
    }
    try {
      return dispatch(savePhotoRecord({ id, returnId, photoType, ...fileFields }, buildRecords));
    } finally {
      if (!selectPhoto(getState(), id)) {
        services.files.deleteFile(services.files.getDocumentUri(fileFields.localPath));
      }
    }
  };
}

/**
 * Saves `image` as the source of a code, in one action with the records that `buildRecords(photo)`
 * returns. Resolves `{ photo }` or `{ error }`. The caller deletes `image.uri`.
 */
export function importCodeSourcePhoto({ returnId, image, buildRecords }) {
  return importPhoto({ returnId, image, photoType: 'codeSource', buildRecords });
}

/**
 * Adds picked `images` in order and deletes their cache files. An unreadable image is skipped; any
 * other error stops the import. Resolves `{ addedCount, error }` with the last error, or null.
 */
export function addItemPhotos({ returnId, images, onProgress }) {
  return async (dispatch, _getState, { services }) => {
    const result = { addedCount: 0, error: null };
    // One at a time, because each decoded image takes tens of megabytes.
    for (const [imageIndex, image] of images.entries()) {
      onProgress?.({ imageIndex, imageCount: images.length });
      const { error } = await dispatch(importPhoto({ returnId, image, photoType: 'item' }));
      result.addedCount += error ? 0 : 1;
      result.error = error ?? result.error;
      if (error && error !== 'unreadable') {
        break;
      }
    }
    images.forEach((image) => services.files.deleteFile(image.uri));
    return result;
  };
}

export function deletePhoto(photoId) {
  return (dispatch, getState, { services }) => {
    const photo = selectPhoto(getState(), photoId);
    if (photo) {
      const deletion = { deletedAt: services.clock.now(), isCascadeDelete: false };
      dispatch(saveRecords({ itemPhotos: [createChildTombstone(photo, deletion)] }));
    }
  };
}
