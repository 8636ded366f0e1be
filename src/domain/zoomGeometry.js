// A transform is `{ scale, x, y }`: a scale about the viewport's center, then a translation.
// The 'worklet' functions also run on the UI thread.

export const MAX_ZOOM_SCALE = 6;
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Returns the largest size with the aspect ratio of `imageSize` that fits inside `viewport`. */
export function fitInside(imageSize, viewport) {
  const scale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height);
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}

function clampOffset(offset, contentLength, viewportLength) {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves by `delta`, as far as the content still covers the viewport. */
export function translateBy({ scale, x, y }, delta, { viewport, contentSize }) {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, contentSize.width * scale, viewport.width),
    y: clampOffset(y + delta.y, contentSize.height * scale, viewport.height),
  };
}

/** Scales by `factor` and keeps the content under `focalPoint`, in viewport coordinates, still. */
export function scaleAround(transform, factor, focalPoint, layout) {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x + layout.viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + layout.viewport.height / 2 - focalPoint.y) * growth,
  };
  return translateBy({ scale, x: transform.x, y: transform.y }, delta, layout);
}
