import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { buildItemPhoto } from './recordBuilders';

/** Returns `photoCount` photos of one return, in display order. */
export function buildPhotos(returnId, photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildItemPhoto({ returnId, takenAt: Date.UTC(2027, 0, 2, 12, index) }),
  );
}

/** Returns a fake `files` service that holds the file of each of `photos`. */
export function createFilesWithPhotos(photos) {
  const files = createFakeFiles();
  photos.forEach((photo) => files.writeText(files.getDocumentUri(photo.localPath), photo.id));
  return files;
}

export function hasPhotoFile(files, photo) {
  return files.hasFile(files.getDocumentUri(photo.localPath));
}
