const ENTRY_KEY_PREFIX = 'boxback/';

export const FORMAT_VERSION_KEY = 'boxback.formatVersion';

export function buildEntryKey(tableName, key) {
  return `${ENTRY_KEY_PREFIX}${tableName}/${key}`;
}

export function isEntryKey(storageKey) {
  return storageKey.startsWith(ENTRY_KEY_PREFIX);
}

export function parseEntryKey(storageKey) {
  const [, tableName, key] = storageKey.split('/');
  return { tableName, key };
}
