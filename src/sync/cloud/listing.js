import { compareVersions, hashText } from '../../domain/recordVersions';
import { forEachInSlices } from '../../store/timeSlicing';
import { isNewerFormatName, parseDocumentName, parsePhotoName } from './fileNames';

// Every device prefers the same one of two copies. On Android, only the name is the same on each.
function compareCopies(first, second) {
  return second.isUploaded - first.isUploaded || (first.name < second.name ? -1 : 1);
}

function compareDocuments(first, second) {
  return compareVersions(second.version, first.version) || compareCopies(first, second);
}

function addFile(filesById, entry, nameFields, compareFiles) {
  const file = Object.assign(nameFields, {
    name: entry.name,
    fileId: entry.fileId,
    byteCount: entry.byteCount ?? null,
    // Android does not know the upload state.
    isUploaded: entry.isUploaded ?? true,
    uploadErrorCode: entry.uploadErrorCode,
  });
  const listedFiles = filesById.get(file.id);
  if (listedFiles) {
    listedFiles.push(file);
    listedFiles.sort(compareFiles);
  } else {
    filesById.set(file.id, [file]);
  }
}

function hashEntry({ name, byteCount, isUploaded, uploadErrorCode }) {
  return parseInt(hashText(`${byteCount}|${isUploaded}|${uploadErrorCode}|${name}|`), 16);
}

/** Returns a digest of the drive's listing that does not depend on the order of its entries. */
export async function computeListingToken({ isComplete, entries }) {
  let hashSum = 0;
  await forEachInSlices(entries, (entry) => {
    hashSum += hashEntry(entry);
  });
  return `${isComplete ? 'complete' : 'partial'}-${entries.length}-${hashSum.toString(16)}`;
}

/** Groups the app's files by record id, newest first. The user's own files are left out. */
export async function parseListing({ isComplete, entries }) {
  const listing = {
    isComplete,
    documentsById: new Map(),
    photosById: new Map(),
    uploadErrorCodes: new Set(),
    hasNewerFormat: false,
  };
  await forEachInSlices(entries, (entry) => {
    const documentFields = parseDocumentName(entry.name);
    const photoFields = documentFields ? null : parsePhotoName(entry.name);
    if (documentFields) {
      addFile(listing.documentsById, entry, documentFields, compareDocuments);
    } else if (photoFields) {
      addFile(listing.photosById, entry, photoFields, compareCopies);
    } else {
      listing.hasNewerFormat ||= isNewerFormatName(entry.name);
    }
    if (entry.uploadErrorCode) {
      listing.uploadErrorCodes.add(entry.uploadErrorCode);
    }
  });
  return listing;
}
