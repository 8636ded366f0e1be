// With less free space than this after a failed write, the disk is the likely cause.
const LOW_FREE_BYTE_COUNT = 20_000_000;

/** The platforms report a full disk with different, localized messages, so this measures it. */
export function isDiskFull(files) {
  return files.getFreeByteCount() < LOW_FREE_BYTE_COUNT;
}
