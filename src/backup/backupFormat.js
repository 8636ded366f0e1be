export const FORMAT_NAME = 'boxback-backup';
export const DOCUMENT_ENTRY_NAME = 'backup.json';

export const MAX_ARCHIVE_BYTE_COUNT = 4_000_000_000;
export const MAX_UNPACKED_BYTE_COUNT = 4_000_000_000;
export const MAX_DOCUMENT_BYTE_COUNT = 64_000_000;

export function buildImageEntryName(photo) {
  return `photos/${photo.cloudAssetRef}`;
}
