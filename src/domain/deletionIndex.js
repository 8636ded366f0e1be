// After its purge, a tombstone is an entry `{ kind, updatedAt, returnDeletedAt? }` in the index.
import { TOMBSTONE_RETENTION_MS } from '../constants/sync';
import { isLiveRecord } from './records';

export function isExpiredTombstone(record, now) {
  return !isLiveRecord(record) && now - record.updatedAt >= TOMBSTONE_RETENTION_MS;
}

/** `returnDeletedAt` lets a return that survived keep this child when the entry is pushed again. */
export function buildDeletionIndexEntry(kind, { updatedAt, deletedAt, isCascadeDelete }) {
  return isCascadeDelete ? { kind, updatedAt, returnDeletedAt: deletedAt } : { kind, updatedAt };
}

/** Returns the tombstone to push when the cloud has no document for a purged record. */
export function rebuildTombstone(id, { kind, updatedAt, returnDeletedAt }) {
  const tombstone = { id, updatedAt, deletedAt: returnDeletedAt ?? updatedAt };
  return kind === 'returnItems'
    ? { ...tombstone, versionVector: {} }
    : { ...tombstone, returnId: null, isCascadeDelete: returnDeletedAt !== undefined };
}
