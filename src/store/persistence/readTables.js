import { FORMAT_VERSION, RECORD_KINDS } from '../../constants/records';
import { isValidRecord } from '../../domain/recordSchemas';
import { TABLE_NAMES } from '../tables';
import { FORMAT_VERSION_KEY, isEntryKey, parseEntryKey } from './storageKeys';

const READ_BATCH_SIZE = 250;

export class NewerFormatError extends Error {}

/** Returns undefined when `text` is not a valid entry of `tableName`. */
function parseEntry(tableName, text) {
  try {
    const value = JSON.parse(text);
    return !RECORD_KINDS.includes(tableName) || isValidRecord(tableName, value) ? value : undefined;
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
  let corruptRecordCount = 0;
  const storageKeys = (await storage.getAllKeys()).filter(isEntryKey);
  for (let startIndex = 0; startIndex < storageKeys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = storageKeys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    for (const [storageKey, text] of await storage.multiGet(batchKeys)) {
      const { tableName, key } = parseEntryKey(storageKey);
      const value = parseEntry(tableName, text);
      if (value === undefined) {
        corruptRecordCount += RECORD_KINDS.includes(tableName) ? 1 : 0;
      } else if (tableName in tables) {
        tables[tableName][key] = value;
      }
    }
  }
  return { tables, corruptRecordCount, hasFormatVersion: formatVersion !== null };
}
