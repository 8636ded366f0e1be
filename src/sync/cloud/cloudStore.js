import { SYNC_PROBLEMS } from '../../constants/sync';
import { parseCloudAssetRef } from '../../domain/photoPaths';
import { getRecordVersion, serializeRecord } from '../../domain/recordVersions';
import { getTemporaryUri } from '../../store/temporaryFiles';
import { createCloudView, verifyQueuedFiles } from './cloudView';
import { createDocumentPuller } from './documentPuller';
import { buildDocumentName, buildNonce, buildPhotoName } from './fileNames';
import { createFileReader } from './fileReader';
import { computeListingToken, parseListing } from './listing';
import { deleteSupersededFiles } from './supersededFiles';
import { createTimedDrive } from './timedDrive';

/** Stores records and photos as immutable files in `services.cloudDrive`. See docs/sync.md. */
export function createCloudStore(services) {
  const { files, clock, ids } = services;
  const drive = createTimedDrive(services.cloudDrive);
  // Each transfer has its own file, because a call that timed out may still use its URI.
  const createTransferUri = () => getTemporaryUri(files, ids.createId());
  const reader = createFileReader({ drive, files, clock, createTransferUri });
  const puller = createDocumentPuller(reader);
  // { driveListing, token, listing }, or null before the first listing of the current identity.
  let latest = null;

  const createNonce = () => buildNonce(clock.now(), ids.createId());

  async function refreshListing() {
    const driveListing = await drive.listFiles();
    // The drive returns the same object while nothing has changed.
    if (driveListing !== latest?.driveListing) {
      const token = await computeListingToken(driveListing);
      latest = { driveListing, token, listing: await parseListing(driveListing) };
    }
    return latest;
  }

  const getListing = async () => (latest ?? (await refreshListing())).listing;

  /** Resolves to `{ ok: true, directory }` or `{ ok: false, reason }`. */
  async function isAvailable() {
    const status = await drive.getDriveStatus();
    if (!status.isAvailable || status.hasIdentityChanged) {
      latest = null;
      const reason = status.isAvailable ? SYNC_PROBLEMS.identityChanged : status.reason;
      return { ok: false, reason };
    }
    const { directoryName: name, isLocalDirectory: isLocal = false } = status;
    return { ok: true, directory: name === undefined && !isLocal ? null : { name, isLocal } };
  }

  /**
   * Gives `local.onRecords(recordsByKind, progress)` the records that are newer than
   * `local.getLocalVersion(kind, id)`, in batches. `local.isQueued(id)` marks unconfirmed writes.
   *
   * Resolves to `{ token, view, error }`. `token` is null unless the whole listing was applied.
   * `view` is absent when the listing still matches `previousToken`.
   */
  async function pullChanges(previousToken, local) {
    const { token, listing } = await refreshListing();
    if (token === previousToken) {
      return { token };
    }
    const { hasPendingFiles, error } = await puller.pullDocuments(listing, local);
    if (!error) {
      await verifyQueuedFiles(listing, reader, local);
    }
    const isApplied = listing.isComplete && !hasPendingFiles && !error;
    if (isApplied) {
      // A failure here only leaves files for the next sync to delete.
      const context = { drive, reader, now: clock.now(), getLocalVersion: local.getLocalVersion };
      await deleteSupersededFiles(listing, context).catch(() => {});
    }
    const view = createCloudView(listing, { reader, puller, isQueued: local.isQueued });
    return { token: isApplied ? token : null, view, error };
  }

  /** Creates one document for each `{ kind, record }`. Rejects at the first failure. */
  async function pushRecords(records) {
    for (const { kind, record } of records) {
      const uri = createTransferUri();
      try {
        files.writeText(uri, serializeRecord(record));
        const name = buildDocumentName({
          kind,
          id: record.id,
          version: getRecordVersion(record),
          byteCount: files.getByteCount(uri),
          nonce: createNonce(),
        });
        await drive.createFile(name, uri);
      } finally {
        files.deleteFile(uri);
      }
    }
  }

  /** Resolves to the `cloudAssetRef`, which is the last segment of `localPath`. */
  async function uploadPhoto(localPath) {
    const cloudAssetRef = localPath.split('/').pop();
    const uri = files.getDocumentUri(localPath);
    if (files.getMd5(uri) !== parseCloudAssetRef(cloudAssetRef).md5) {
      throw new Error(`uploadPhoto: content does not match its name (localPath=${localPath})`);
    }
    await drive.createFile(buildPhotoName(cloudAssetRef, createNonce()), uri);
    return cloudAssetRef;
  }

  /** Resolves to `{ uri }` of a verified temporary file, or else to `{ isPending }`. */
  async function downloadPhoto(cloudAssetRef) {
    const { isComplete, photosById } = await getListing();
    let isPending = !isComplete;
    for (const file of photosById.get(parseCloudAssetRef(cloudAssetRef).photoId) ?? []) {
      if (file.cloudAssetRef === cloudAssetRef && reader.isValid(file)) {
        const { status, content } = await reader.readPhoto(file);
        if (status === 'valid') {
          return { uri: content };
        }
        isPending ||= status === 'pending';
      }
    }
    return { isPending };
  }

  /** Takes the photo's id, because a tombstone has no `cloudAssetRef`. */
  async function deletePhoto(photoId) {
    for (const file of (await getListing()).photosById.get(photoId) ?? []) {
      await drive.deleteFile(file.fileId);
    }
  }

  return { isAvailable, pullChanges, pushRecords, uploadPhoto, downloadPhoto, deletePhoto };
}
