import { SUPERSEDED_FILE_RETENTION_MS } from '../../constants/sync';
import { isNewerVersion } from '../../domain/recordVersions';
import { forEachInSlices } from '../../store/timeSlicing';

// Later syncs continue, so a long cleanup never delays an edit.
const MAX_RECORDS_PER_CLEANUP = 25;

function isSuperseded(file, successor) {
  // The cloud may hold a photo's only copies. With one order, no two devices delete both.
  if (file.cloudAssetRef) {
    return file.name > successor.name;
  }
  return file.name !== successor.name && file.version.updatedAt <= successor.version.updatedAt;
}

/** Deletes the older versions and the extra copies of each file whose successor is established. */
export async function deleteSupersededFiles(listing, { drive, reader, now, getLocalVersion }) {
  // A document that this device has not pulled has not passed the hash and schema checks.
  const isPulled = (file) =>
    file.cloudAssetRef || !isNewerVersion(file.version, getLocalVersion(file.kind, file.id));
  const isEstablished = (file) =>
    file?.isUploaded && now - file.createdAt >= SUPERSEDED_FILE_RETENTION_MS && isPulled(file);
  const findSupersededFiles = (listedFiles, successor) =>
    isEstablished(successor) ? listedFiles.filter((file) => isSuperseded(file, successor)) : [];

  const groups = [];
  for (const filesById of [listing.documentsById, listing.photosById]) {
    await forEachInSlices(filesById.values(), (listedFiles) => {
      const hasSupersededFiles =
        listedFiles.length > 1 &&
        findSupersededFiles(listedFiles, listedFiles.find(reader.isValid)).length > 0;
      if (hasSupersededFiles) {
        groups.push(listedFiles);
      }
    });
  }

  for (const listedFiles of groups.slice(0, MAX_RECORDS_PER_CLEANUP)) {
    const successor = await reader.findVerifiedFile(listedFiles);
    for (const file of findSupersededFiles(listedFiles, successor)) {
      await drive.deleteFile(file.fileId);
    }
  }
}
