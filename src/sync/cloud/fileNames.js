// boxback-v1_<kind>_<id>_<updatedAt>_<live|deleted>_<hash>_<byteCount>_<nonce>.json
// boxback-v1_photo_<id>_<md5>_<byteCount>_<jpg|png>_<nonce>.<jpg|png>
// Names are parsed by prefix, because an Android provider may append " (1)" or an extension.
import { FORMAT_VERSION, RECORD_KINDS } from '../../constants/records';
import { buildCloudAssetRef, parseCloudAssetRef } from '../../domain/photoPaths';

const PREFIX = `boxback-v${FORMAT_VERSION}`;
const ID = '([0-9a-f-]{36})';
const NONCE = '(\\d{1,15})-[0-9a-z]+';

const FORMAT_VERSION_PATTERN = /^boxback-v(\d+)_/;
const DOCUMENT_PATTERN = new RegExp(
  `^${PREFIX}_(${RECORD_KINDS.join('|')})_${ID}_(\\d{1,16})_(live|deleted)_([0-9a-f]{8})_(\\d+)_${NONCE}`,
);
const PHOTO_PATTERN = new RegExp(`^${PREFIX}_photo_${ID}_([0-9a-f]{32})_(\\d+)_(jpg|png)_${NONCE}`);

/** A nonce makes a name unique and carries the file's age, which listings do not report. */
export function buildNonce(createdAt, uuid) {
  return `${createdAt}-${uuid.slice(-8)}`;
}

export function buildDocumentName({ kind, id, version, byteCount, nonce }) {
  const state = version.isTombstone ? 'deleted' : 'live';
  const parts = [PREFIX, kind, id, version.updatedAt, state, version.contentHash, byteCount, nonce];
  return `${parts.join('_')}.json`;
}

export function buildPhotoName(cloudAssetRef, nonce) {
  const { photoId, md5, byteCount, extension } = parseCloudAssetRef(cloudAssetRef);
  return `${[PREFIX, 'photo', photoId, md5, byteCount, extension, nonce].join('_')}.${extension}`;
}

/** Returns null unless `name` is a record document's. */
export function parseDocumentName(name) {
  const match = DOCUMENT_PATTERN.exec(name);
  return (
    match && {
      kind: match[1],
      id: match[2],
      version: {
        updatedAt: Number(match[3]),
        isTombstone: match[4] === 'deleted',
        contentHash: match[5],
      },
      expectedByteCount: Number(match[6]),
      createdAt: Number(match[7]),
    }
  );
}

/** Returns null unless `name` is a photo's. */
export function parsePhotoName(name) {
  const match = PHOTO_PATTERN.exec(name);
  if (!match) {
    return null;
  }
  const [, photoId, md5, byteCount, extension, createdAt] = match;
  return {
    id: photoId,
    cloudAssetRef: buildCloudAssetRef({ photoId, md5, byteCount, extension }),
    md5,
    expectedByteCount: Number(byteCount),
    createdAt: Number(createdAt),
  };
}

export function isNewerFormatName(name) {
  return Number(FORMAT_VERSION_PATTERN.exec(name)?.[1]) > FORMAT_VERSION;
}
