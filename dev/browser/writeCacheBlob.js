import { randomUUID } from 'expo-crypto';

/** Writes `blob` to a new file in the cache subdirectory `directory` and resolves its URI. */
export async function writeCacheBlob(files, directory, blob) {
  const uri = files.getCacheUri(`${directory}/${randomUUID()}`);
  files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}
