// A version is `{ updatedAt, isTombstone, contentHash }`. Every device orders versions the same way.
import stringifyCanonically from 'fast-json-stable-stringify';
import MurmurHash3 from 'imurmurhash';
import { DEVICE_ONLY_PHOTO_FIELDS } from '../constants/records';

// Records are immutable, so a record's version is computed once.
const versionsByRecord = new WeakMap();

/** Returns 8 hexadecimal digits. Detects accidental damage; it is not a cryptographic hash. */
export function hashText(text) {
  return MurmurHash3(text).result().toString(16).padStart(8, '0');
}

/** Returns the record as it appears in the cloud and in a backup. */
export function omitDeviceOnlyFields(record) {
  if (!DEVICE_ONLY_PHOTO_FIELDS.some((name) => name in record)) {
    return record;
  }
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !DEVICE_ONLY_PHOTO_FIELDS.includes(name)),
  );
}

/** Returns JSON with sorted keys and without the device-only fields. */
export function serializeRecord(record) {
  return stringifyCanonically(omitDeviceOnlyFields(record));
}

export function getRecordVersion(record) {
  let version = versionsByRecord.get(record);
  if (!version) {
    version = {
      updatedAt: record.updatedAt,
      isTombstone: record.deletedAt !== null,
      contentHash: hashText(serializeRecord(record)),
    };
    versionsByRecord.set(record, version);
  }
  return version;
}

/** Returns the version of a record or of its deletion index entry, or undefined for an unknown id. */
export function getLocalVersion(tables, kind, id) {
  const record = tables[kind][id];
  if (record) {
    return getRecordVersion(record);
  }
  const entry = tables.deletionIndex[id];
  return entry && { updatedAt: entry.updatedAt, isTombstone: true, contentHash: null };
}

/**
 * Positive when `first` is newer: by `updatedAt`, then tombstone over live, then content hash.
 * A deletion index entry has no hash and equals every tombstone with its `updatedAt`.
 */
export function compareVersions(first, second) {
  const difference = first.updatedAt - second.updatedAt || first.isTombstone - second.isTombstone;
  if (difference !== 0 || first.contentHash === null || second.contentHash === null) {
    return difference;
  }
  return (first.contentHash > second.contentHash) - (first.contentHash < second.contentHash);
}

/** Any `version` is newer than an undefined `otherVersion`. */
export function isNewerVersion(version, otherVersion) {
  return otherVersion === undefined || compareVersions(version, otherVersion) > 0;
}
