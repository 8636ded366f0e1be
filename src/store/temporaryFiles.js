const TEMPORARY_DIRECTORY = 'temporary';

/** A file at this URI lasts until the next launch at most. */
export function getTemporaryUri(files, fileName) {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
}

/** Deletes the files that `directory` holds at the time of the call. Never rejects. */
export async function clearCacheDirectory(files, directory) {
  try {
    const fileNames = files.listFileNames(files.getCacheUri(directory));
    await Promise.all(
      fileNames.map((name) => files.deleteLargeFile(files.getCacheUri(`${directory}/${name}`))),
    );
  } catch {
    // A failed cleanup must not fail a launch. The next launch finds the files again.
  }
}

/** Runs at launch, for shared files and for whatever a crash or a timeout left. */
export function deleteTemporaryFiles(files) {
  return clearCacheDirectory(files, TEMPORARY_DIRECTORY);
}
