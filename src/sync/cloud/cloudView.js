import { forEachInSlices } from '../../store/timeSlicing';

/** Reads back this device's unconfirmed writes when the provider lists no size for them. */
export async function verifyQueuedFiles(listing, reader, { isQueued }) {
  const groups = [];
  for (const filesById of [listing.documentsById, listing.photosById]) {
    await forEachInSlices(filesById.values(), (listedFiles) => {
      if (isQueued(listedFiles[0].id) && !listedFiles.every(reader.isVerified)) {
        groups.push(listedFiles);
      }
    });
  }
  for (const listedFiles of groups) {
    await reader.findVerifiedFile(listedFiles);
  }
}

/** What one listing shows that the cloud holds. A bad file counts as absent. */
export function createCloudView(listing, { reader, puller, isQueued }) {
  function describeNewestFile(listedFiles) {
    const file = listedFiles?.find((listed) => reader.isValid(listed) && puller.isReadable(listed));
    return (
      file && {
        version: file.version,
        isUploaded: file.isUploaded && (reader.isVerified(file) || !isQueued(file.id)),
        uploadErrorCode: file.uploadErrorCode,
      }
    );
  }

  return {
    isComplete: listing.isComplete,
    hasNewerFormat: listing.hasNewerFormat,
    uploadErrorCodes: listing.uploadErrorCodes,
    getDocument: (id) => describeNewestFile(listing.documentsById.get(id)),
    getPhoto: (id) => describeNewestFile(listing.photosById.get(id)),
    hasPhotoFiles: (id) => listing.photosById.has(id),
  };
}
