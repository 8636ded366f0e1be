// One file per code in the cache directory, which is neither backed up nor read at launch.
// A missing or damaged file costs only an encoding, so no file error reaches the caller.
import { hasSameContent } from '../domain/codeRules';

const SYMBOL_DIRECTORY = 'symbols';
const FILE_EXTENSION = '.json';

// Increment when the encoder's output changes, so that devices discard their files.
const ENCODER_VERSION = 1;

function getSymbolUri(files, codeId) {
  return files.getCacheUri(`${SYMBOL_DIRECTORY}/${codeId}${FILE_EXTENSION}`);
}

/** Returns undefined unless the file holds an encoding of `code`'s current content. */
export async function readSymbolFile(files, code) {
  try {
    const { version, encoding } = JSON.parse(await files.readText(getSymbolUri(files, code.id)));
    return version === ENCODER_VERSION && hasSameContent(encoding.content, code)
      ? encoding
      : undefined;
  } catch {
    return undefined;
  }
}

export function deleteSymbolFile(files, codeId) {
  try {
    files.deleteFile(getSymbolUri(files, codeId));
  } catch {
    // The cleanup after the next launch deletes it.
  }
}

/** Returns whether the file was written. */
export function writeSymbolFile(files, codeId, encoding) {
  try {
    const text = JSON.stringify({ version: ENCODER_VERSION, encoding });
    files.writeText(getSymbolUri(files, codeId), text);
    return true;
  } catch {
    deleteSymbolFile(files, codeId);
    return false;
  }
}

export function listCachedCodeIds(files) {
  try {
    const fileNames = files.listFileNames(files.getCacheUri(SYMBOL_DIRECTORY));
    return fileNames.map((fileName) => fileName.replace(FILE_EXTENSION, ''));
  } catch {
    return [];
  }
}
