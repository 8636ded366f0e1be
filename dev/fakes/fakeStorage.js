// Android's CursorWindow cannot return a row above about 2 MB.
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * An in-memory AsyncStorage with Android's per-value read limit.
 * Set `faults.read` or `faults.write` to an Error to fail those calls, or `faults.readDelayMs`.
 */
export function createFakeStorage(values = new Map()) {
  const faults = { read: null, write: null, readDelayMs: 0 };

  async function applyReadFaults() {
    if (faults.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.readDelayMs));
    }
    if (faults.read) {
      throw faults.read;
    }
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    // UTF-8 needs at most 3 bytes per UTF-16 code unit, so short values need no count.
    if (value?.length * 3 > MAX_VALUE_BYTE_COUNT && countBytes(value) > MAX_VALUE_BYTE_COUNT) {
      throw new Error(`Row too big to fit into CursorWindow (key=${key})`);
    }
    return value;
  }

  function applyWriteFaults() {
    if (faults.write) {
      throw faults.write;
    }
  }

  return {
    values,
    faults,
    async getAllKeys() {
      await applyReadFaults();
      return [...values.keys()];
    },
    async multiGet(keys) {
      await applyReadFaults();
      return keys.map((key) => [key, readValue(key)]);
    },
    async multiSet(entries) {
      applyWriteFaults();
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      applyWriteFaults();
      keys.forEach((key) => values.delete(key));
    },
  };
}
