import { randomUUID } from 'node:crypto';
import { buildCloudAssetRef, buildLocalPath } from '../../src/domain/photoPaths';
import { createReturnItem } from '../../src/domain/records';

const CREATED_AT = Date.UTC(2027, 0, 1, 12);

export function buildReturnItem(overrides) {
  return {
    ...createReturnItem({
      id: randomUUID(),
      currency: 'USD',
      fractionDigits: 2,
      createdAt: CREATED_AT,
    }),
    title: 'Blue jacket',
    seller: 'Outdoor Shop',
    expectedRefundMinor: 5990,
    updatedAt: CREATED_AT,
    versionVector: {},
    ...overrides,
  };
}

export function buildReturnCode(overrides) {
  return {
    id: randomUUID(),
    returnId: randomUUID(),
    origin: 'created',
    symbology: 'qr',
    payload: 'RMA-20418-7731',
    isGs1: false,
    label: 'Drop-off',
    sortIndex: 0,
    sourcePhotoId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    isCascadeDelete: false,
    ...overrides,
  };
}

/** `md5`, `byteCount` and `extension` describe the file and go into `cloudAssetRef`. */
export function buildItemPhoto({
  id = randomUUID(),
  md5 = '0'.repeat(32),
  byteCount = 1,
  extension = 'jpg',
  ...overrides
} = {}) {
  const cloudAssetRef = buildCloudAssetRef({ photoId: id, md5, byteCount, extension });
  return {
    id,
    returnId: randomUUID(),
    photoType: 'item',
    cloudAssetRef,
    localPath: buildLocalPath(cloudAssetRef),
    uploadState: 'pending',
    width: 2048,
    height: 1536,
    takenAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    isCascadeDelete: false,
    ...overrides,
  };
}
