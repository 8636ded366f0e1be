const TEMPORARY_DIRECTORY = 'sync';

/** Each transfer has its own file, because a call that timed out may still write to its URI. */
export function createTemporaryUri({ files, ids }) {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${ids.createId()}`);
}

/** Deletes the files that a crash or a timeout left behind. */
export function deleteTemporaryFiles({ files }) {
  for (const name of files.listFileNames(files.getCacheUri(TEMPORARY_DIRECTORY))) {
    files.deleteFile(files.getCacheUri(`${TEMPORARY_DIRECTORY}/${name}`));
  }
}
