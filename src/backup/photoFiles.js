import { buildLocalPath, parseCloudAssetRef } from '../domain/photoPaths';

export function getPhotoUri(files, photo) {
  return files.getDocumentUri(buildLocalPath(photo.cloudAssetRef));
}

export function getImageByteCount(photo) {
  return parseCloudAssetRef(photo.cloudAssetRef).byteCount;
}

/** Whether the file at `uri` exists and has the content that `photo.cloudAssetRef` describes. */
export function hasMatchingImage(files, uri, photo) {
  const { byteCount, md5 } = parseCloudAssetRef(photo.cloudAssetRef);
  return files.getByteCount(uri) === byteCount && files.getMd5(uri) === md5;
}
