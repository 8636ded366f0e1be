import { toBackupError } from './BackupError';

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
