/** Returns the size in whole pixels whose longest edge is at most `maxEdge`. Never upscales. */
export function limitLongestEdge({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
