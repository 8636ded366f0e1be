import { toBackupError } from './BackupError';

const TEMPORARY_DIRECTORY = 'backup';

export function getTemporaryUri(files, fileName) {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
}

/** Runs at launch, for a shared spreadsheet and for whatever an interrupted run left. */
export function deleteTemporaryFiles(files) {
  try {
    for (const fileName of files.listFileNames(files.getCacheUri(TEMPORARY_DIRECTORY))) {
      files.deleteFile(getTemporaryUri(files, fileName));
    }
  } catch {
    // A failed cleanup must not fail a launch. The next launch finds the files again.
  }
}

/** Passes a writer for `uri` to `writeContent`, and deletes the file when that fails. */
export async function writeTemporaryFile(files, uri, writeContent) {
  try {
    const writer = files.openWriter(uri);
    try {
      return await writeContent(writer);
    } finally {
      writer.close();
    }
  } catch (error) {
    // Classified first, because the deletion frees space.
    const backupError = toBackupError(error, files);
    await files.deleteLargeFile(uri);
    throw backupError;
  }
}
