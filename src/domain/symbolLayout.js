// A module narrower than one point (about 0.16 mm) is below what most counter scanners resolve.
const MIN_MODULE_POINTS = 1;

function getMaxModulePoints({ width, height }, bounds) {
  return Math.min(bounds.width / width, bounds.height / height);
}

export function rotateSize({ width, height }) {
  return { width: height, height: width };
}

/**
 * Returns the largest size, in points, at which `symbolSize` modules fit in `bounds` with a whole
 * number of device pixels each. Below one pixel per module, it fills `bounds` and is not sharp.
 */
export function fitSymbol(symbolSize, bounds, pixelRatio) {
  const maxModulePixels = getMaxModulePoints(symbolSize, bounds) * pixelRatio;
  const modulePoints = (Math.floor(maxModulePixels) || maxModulePixels) / pixelRatio;
  return {
    width: symbolSize.width * modulePoints,
    height: symbolSize.height * modulePoints,
    isSharp: maxModulePixels >= 1,
  };
}

/** Whether the symbol is too dense to scan upright in `bounds`, and larger when rotated. */
export function isRotationNeeded(symbolSize, bounds) {
  const uprightPoints = getMaxModulePoints(symbolSize, bounds);
  const rotatedPoints = getMaxModulePoints(rotateSize(symbolSize), bounds);
  return uprightPoints < MIN_MODULE_POINTS && rotatedPoints > uprightPoints;
}
