export function isLiveRecord(record) {
  return record !== undefined && record.deletedAt === null;
}

/** Returns an unsaved ReturnItem without `updatedAt` or `versionVector`. */
export function createReturnItem({ id, currency, fractionDigits, createdAt }) {
  return {
    id,
    title: '',
    seller: '',
    orderRef: '',
    trackingNumber: '',
    notes: '',
    currency,
    fractionDigits,
    expectedRefundMinor: null,
    actualRefundMinor: null,
    itemReceivedAt: null,
    sentAt: null,
    sellerReceivedAt: null,
    refundedAt: null,
    returnDeadline: null,
    status: 'toSend',
    statusBeforeClose: null,
    createdAt,
    deletedAt: null,
  };
}

/** A tombstone holds no user content. */
export function createReturnTombstone(returnItem, deletedAt) {
  return { id: returnItem.id, deletedAt };
}

/** `child` is a ReturnCode or an ItemPhoto. `isCascadeDelete` means deleted with its return. */
export function createChildTombstone(child, { deletedAt, isCascadeDelete }) {
  return { id: child.id, returnId: child.returnId, deletedAt, isCascadeDelete };
}

/**
 * Returns `record` as the successor of `previousVersion`, which is undefined for a new record.
 * `updatedAt` increases even when the clock is behind the device that wrote `previousVersion`.
 */
export function stampRecord(kind, record, { previousVersion, now, writerId }) {
  const updatedAt = Math.max(now, (previousVersion?.updatedAt ?? 0) + 1);
  if (kind !== 'returnItems') {
    return { ...record, updatedAt };
  }
  // A count would repeat when a writer edits a version that replaced its own earlier edit.
  const versionVector = { ...previousVersion?.versionVector, [writerId]: updatedAt };
  return { ...record, updatedAt, versionVector };
}
