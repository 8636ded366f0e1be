import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFiles } from '../fakes/fakeFiles';

/** The in-memory `files` service, saved to one IndexedDB database per `deviceName`. */
export async function loadBrowserFiles(deviceName) {
  const database = createStore(`boxback-files-${deviceName}`, 'files');
  const contents = new Map(await entries(database));
  const objectUrls = new Map();

  function revokeObjectUrl(uri) {
    URL.revokeObjectURL(objectUrls.get(uri));
    objectUrls.delete(uri);
  }

  const files = createFakeFiles({
    get: (uri) => contents.get(uri),
    has: (uri) => contents.has(uri),
    keys: () => contents.keys(),
    set(uri, bytes) {
      revokeObjectUrl(uri);
      contents.set(uri, bytes);
      set(uri, bytes, database);
    },
    delete(uri) {
      revokeObjectUrl(uri);
      contents.delete(uri);
      del(uri, database);
    },
  });

  return {
    ...files,
    getImageSource(uri) {
      if (!objectUrls.has(uri)) {
        objectUrls.set(uri, URL.createObjectURL(new Blob([contents.get(uri)])));
      }
      return { uri: objectUrls.get(uri) };
    },
  };
}
