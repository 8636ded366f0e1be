import { PHOTO_DIRECTORY } from '../constants/records';

const CLOUD_ASSET_REF_PATTERN = /^photo_([0-9a-f-]{36})_([0-9a-f]{32})_(\d{1,10})\.(jpg|png)$/;

/** The reference depends only on the photo's id and content, so an upload is not an edit. */
export function buildCloudAssetRef({ photoId, md5, byteCount, extension }) {
  return `photo_${photoId}_${md5}_${byteCount}.${extension}`;
}

/** Returns the arguments of `buildCloudAssetRef`, or null when `cloudAssetRef` is malformed. */
export function parseCloudAssetRef(cloudAssetRef) {
  const match = CLOUD_ASSET_REF_PATTERN.exec(cloudAssetRef);
  if (!match) {
    return null;
  }
  const [, photoId, md5, byteCount, extension] = match;
  return { photoId, md5, byteCount: Number(byteCount), extension };
}

/** Relative to the document directory, because the iOS container path changes on update. */
export function buildLocalPath(cloudAssetRef) {
  return `${PHOTO_DIRECTORY}/${cloudAssetRef}`;
}
