// A symbol is `{ width, height, path }`: its size in modules, quiet zone included, and one SVG
// path that covers its dark modules. A code's content is `{ symbology, payload, isGs1 }`.
import { SYMBOLOGIES } from '../constants/symbologies';
import { PALETTES } from '../constants/theme';
import { buildEncoderOptions } from './barcodeOptions';
import { pickContent } from './codeRules';
import { TOO_LONG_ERROR, validatePayload } from './payloadRules';

// EAN-13 needs 11 modules; the other linear symbologies need 10.
const LINEAR_QUIET_ZONE = 11;
const MATRIX_QUIET_ZONE = 4;
const BAR_HEIGHT_RATIO = 0.4;
const SVG_PIXELS_PER_MODULE = 4;
const CAPACITY_ERROR_PATTERN = /TooLong|TooMuchData|NoValidSymbol|insufficientCapacity/;

// bwip-js draws wide ITF elements 2 modules wide, below the standard's minimum for small symbols.
const WIDE_ITF_ELEMENT_WIDTH = 3;

function formatRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h-${width}z`;
}

/** `elementWidths` alternates bars and spaces, starting with a bar. */
function buildLinearSymbol(elementWidths) {
  const barsWidth = elementWidths.reduce((sum, width) => sum + width, 0);
  const barHeight = Math.round(barsWidth * BAR_HEIGHT_RATIO);
  let x = LINEAR_QUIET_ZONE;
  let path = '';
  elementWidths.forEach((width, index) => {
    if (index % 2 === 0) {
      path += formatRectangle(x, LINEAR_QUIET_ZONE, width, barHeight);
    }
    x += width;
  });
  const margin = 2 * LINEAR_QUIET_ZONE;
  return { width: barsWidth + margin, height: barHeight + margin, path };
}

/** `modules` lists the rows in order, 1 for dark. A PDF417 row is several modules high. */
function buildMatrixSymbol({ pixs: modules, pixx: width, pixy: height }) {
  const rowCount = modules.length / width;
  const rowHeight = height / rowCount;
  const rectangles = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = modules.slice(rowIndex * width, (rowIndex + 1) * width).join('');
    const y = MATRIX_QUIET_ZONE + rowIndex * rowHeight;
    for (const run of row.matchAll(/1+/g)) {
      rectangles.push(formatRectangle(MATRIX_QUIET_ZONE + run.index, y, run[0].length, rowHeight));
    }
  }
  const margin = 2 * MATRIX_QUIET_ZONE;
  return { width: width + margin, height: height + margin, path: rectangles.join('') };
}

function buildSymbol(content) {
  // Required here, so that launch does not evaluate the 2 MB library.
  const [rawSymbol] = require('bwip-js/browser').raw(buildEncoderOptions(content));
  if (content.symbology === 'itf') {
    return buildLinearSymbol(
      rawSymbol.sbs.map((width) => (width > 1 ? WIDE_ITF_ELEMENT_WIDTH : 1)),
    );
  }
  return SYMBOLOGIES[content.symbology].isLinear
    ? buildLinearSymbol(rawSymbol.sbs)
    : buildMatrixSymbol(rawSymbol);
}

/** Returns `{ symbol }` or `{ error }`. Blocks for up to a second: never call it in a render. */
export function encodeBarcode(content) {
  const error = validatePayload(content);
  if (error) {
    return { error };
  }
  try {
    return { symbol: buildSymbol(content) };
  } catch ({ message }) {
    const isTooLong = CAPACITY_ERROR_PATTERN.test(message);
    return { error: isTooLong ? TOO_LONG_ERROR : 'This code type can’t hold this text' };
  }
}

/** Returns the result of encodeBarcode together with the `content` that it stands for. */
export function createEncoding(code) {
  const content = pickContent(code);
  return { content, ...encodeBarcode(content) };
}

/** Returns SVG text with the quiet zone on white. Throws when `content` cannot be encoded. */
export function renderBarcodeSvg(content) {
  const { symbol, error } = encodeBarcode(content);
  if (error) {
    throw new Error(`Cannot encode payload (symbology=${content.symbology}): ${error}`);
  }
  const { width, height, path } = symbol;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" ` +
    `width="${width * SVG_PIXELS_PER_MODULE}" height="${height * SVG_PIXELS_PER_MODULE}">` +
    `<rect width="${width}" height="${height}" fill="${PALETTES.light.white}"/>` +
    `<path d="${path}" fill="${PALETTES.light.black}"/></svg>`
  );
}
