/** In decimal units, as both platforms' file browsers show them. */
export function formatFileSize(byteCount) {
  if (byteCount >= 1e9) {
    return `${Math.round(byteCount / 1e8) / 10} GB`;
  }
  if (byteCount >= 1e6) {
    return `${Math.round(byteCount / 1e5) / 10} MB`;
  }
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
