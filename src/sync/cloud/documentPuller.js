import { DRIVE_ERROR_CODES } from '../../constants/cloudDrive';
import { RECORD_KINDS } from '../../constants/records';
import { isNewerVersion } from '../../domain/recordVersions';
import { forEachInSlices, splitIntoBatches } from '../../store/timeSlicing';

const PULL_BATCH_SIZE = 100;

/** Reads the documents whose names give a newer version than the local one. */
export function createDocumentPuller(reader) {
  // file id → sequence number of the failure, for documents whose last read threw. They are read
  // last, and the latest failure last of all, so that they block no other document.
  const failureNumbers = new Map();
  let failureCount = 0;

  const getFailureNumber = (candidates) =>
    Math.max(...candidates.map((file) => failureNumbers.get(file.fileId) ?? 0));

  /** Returns one array of candidate files per record. Returns come before their children. */
  async function findChanges(listing, getLocalVersion) {
    const changesByGroup = new Map([...RECORD_KINDS, 'unreadable'].map((group) => [group, []]));
    await forEachInSlices(listing.documentsById.values(), (listedFiles) => {
      const localVersion = getLocalVersion(listedFiles[0].kind, listedFiles[0].id);
      const candidates = listedFiles.filter(
        (file) => isNewerVersion(file.version, localVersion) && reader.isValid(file),
      );
      if (candidates.length > 0) {
        const isUnreadable = getFailureNumber(candidates) > 0;
        changesByGroup.get(isUnreadable ? 'unreadable' : candidates[0].kind).push(candidates);
      }
    });
    changesByGroup
      .get('unreadable')
      .sort((first, second) => getFailureNumber(first) - getFailureNumber(second));
    return [].concat(...changesByGroup.values());
  }

  async function readDocument(file) {
    try {
      const result = await reader.readDocument(file);
      failureNumbers.delete(file.fileId);
      return result;
    } catch (error) {
      failureCount += 1;
      failureNumbers.set(file.fileId, failureCount);
      return { status: 'error', error };
    }
  }

  // Any other code concerns the whole drive, so the next read would fail too.
  const isDriveError = (error) => error !== undefined && error.code !== DRIVE_ERROR_CODES.failed;

  async function readNewestCandidate(candidates, recordsByKind, outcome) {
    for (const file of candidates) {
      const { status, content, error } = await readDocument(file);
      outcome.error = error ?? outcome.error;
      outcome.hasPendingFiles ||= status === 'pending';
      if (status === 'valid') {
        recordsByKind[file.kind].push(content);
      }
      if (status === 'valid' || status === 'pending' || isDriveError(error)) {
        return;
      }
    }
  }

  /** Resolves to `{ hasPendingFiles, error }`. The records read before an error are delivered. */
  async function pullDocuments(listing, { getLocalVersion, onRecords }) {
    const changes = await findChanges(listing, getLocalVersion);
    const outcome = { hasPendingFiles: false, error: undefined };
    let completedCount = 0;
    for (const batch of splitIntoBatches(changes, PULL_BATCH_SIZE)) {
      const recordsByKind = { returnItems: [], returnCodes: [], itemPhotos: [] };
      for (const candidates of batch) {
        if (!isDriveError(outcome.error)) {
          await readNewestCandidate(candidates, recordsByKind, outcome);
        }
      }
      completedCount += Object.values(recordsByKind).flat().length;
      await onRecords(recordsByKind, { completedCount, totalCount: changes.length });
      if (isDriveError(outcome.error)) {
        break;
      }
    }
    return outcome;
  }

  return { pullDocuments, isReadable: (file) => !failureNumbers.has(file.fileId) };
}
