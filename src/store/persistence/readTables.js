import { FORMAT_VERSION, RECORD_KINDS } from '../../constants/records';
import { isValidRecord } from '../../domain/recordSchemas';
import { TABLE_NAMES } from '../tables';
import { FORMAT_VERSION_KEY, isEntryKey, parseEntryKey } from './storageKeys';

const READ_BATCH_SIZE = 250;

export class NewerFormatError extends Error {}

function isValidEntry(tableName, value) {
  switch (tableName) {
    case 'conflictVersions':
      return isValidRecord('returnItems', value);
    case 'syncQueue':
      return RECORD_KINDS.includes(value);
    case 'deletionIndex':
      return RECORD_KINDS.includes(value?.kind) && Number.isSafeInteger(value.updatedAt);
    default:
      return !RECORD_KINDS.includes(tableName) || isValidRecord(tableName, value);
  }
}

/** Returns undefined when `text` is not a valid entry of `tableName`. */
function parseEntry(tableName, text) {
  try {
    const value = JSON.parse(text);
    return isValidEntry(tableName, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Reads every table. A corrupt entry is skipped and stays in storage. */
export async function readTables(storage) {
  const [[, formatVersion]] = await storage.multiGet([FORMAT_VERSION_KEY]);
  if (Number(formatVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`);
  }

  const tables = Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, {}]));
  const corruptRecords = [];
  const storageKeys = (await storage.getAllKeys()).filter(isEntryKey);
  for (let startIndex = 0; startIndex < storageKeys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = storageKeys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    for (const [storageKey, text] of await storage.multiGet(batchKeys)) {
      const { tableName, key } = parseEntryKey(storageKey);
      const value = parseEntry(tableName, text);
      if (value !== undefined && tableName in tables) {
        tables[tableName][key] = value;
      } else if (RECORD_KINDS.includes(tableName)) {
        corruptRecords.push({ kind: tableName, id: key });
      }
    }
  }
  return { tables, corruptRecords, hasFormatVersion: formatVersion !== null };
}
