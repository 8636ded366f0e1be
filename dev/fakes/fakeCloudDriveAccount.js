/**
 * The in-memory backing store of one cloud account, shared by the fake drives of its devices.
 * `files` maps a file id to `{ name, bytes }`. dev/browser/ has the same interface on IndexedDB.
 */
export function createFakeCloud() {
  const files = new Map();
  const listeners = new Set();
  const notifyListeners = () => [...listeners].forEach((listener) => listener());

  return {
    files,
    listEntries: async () =>
      Array.from(files, ([fileId, { name, bytes }]) => ({ fileId, name, byteCount: bytes.length })),
    readBytes: async (fileId) => files.get(fileId)?.bytes,
    async writeFile(fileId, file) {
      files.set(fileId, file);
      notifyListeners();
    },
    async deleteFile(fileId) {
      files.delete(fileId);
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
