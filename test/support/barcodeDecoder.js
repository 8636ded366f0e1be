// Decodes barcodes with zxing-wasm, which shares no code with the app's encoder.
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const PIXELS_PER_MODULE = 3;
const GS1_IDENTIFIERS = [']C1', ']d2', ']d5'];
const ZXING_FORMATS = {
  qr: 'QRCode',
  code128: 'Code128',
  code39: 'Code39',
  ean13: 'EAN13',
  upcA: 'UPCA',
  pdf417: 'PDF417',
  aztec: 'Aztec',
  dataMatrix: 'DataMatrix',
  itf: 'ITF',
};

// jest-expo installs Expo's UTF-8-only TextDecoder, and zxing-wasm needs UTF-16.
globalThis.TextDecoder = TextDecoder;

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/**
 * Returns `{ symbology, payload, isGs1, hasEci }` for the code of `symbology` in `image`, or null.
 * `image` is RGBA pixels as `{ data, width, height }`.
 */
export async function decodeImage(image, symbology) {
  const formats = [ZXING_FORMATS[symbology]];
  const [result] = await readBarcodes(image, { formats, textMode: 'Plain' });
  if (!result) {
    return null;
  }
  // zxing reports UPC-A as 13 digits with a leading zero.
  const payload = symbology === 'upcA' ? result.text.slice(-12) : result.text;
  const isGs1 = GS1_IDENTIFIERS.includes(result.symbologyIdentifier);
  return { symbology, payload, isGs1, hasEci: result.hasECI };
}

/** Returns the dark rectangles of a symbol's path, in modules. */
export function parseRectangles(path) {
  return [...path.matchAll(/M(\d+) (\d+)h(\d+)v(\d+)h-\3z/g)].map((match) => {
    const [x, y, width, height] = match.slice(1).map(Number);
    return { x, y, width, height };
  });
}

function rasterizeSymbol(symbol) {
  const width = symbol.width * PIXELS_PER_MODULE;
  const height = symbol.height * PIXELS_PER_MODULE;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const rectangle of parseRectangles(symbol.path)) {
    const [x, y, rectangleWidth, rectangleHeight] = Object.values(rectangle).map(
      (value) => value * PIXELS_PER_MODULE,
    );
    for (let rowIndex = y; rowIndex < y + rectangleHeight; rowIndex += 1) {
      const offset = (rowIndex * width + x) * 4;
      data.fill(0, offset, offset + rectangleWidth * 4);
    }
  }
  return { data, width, height };
}

/** Decodes a `{ width, height, path }` symbol. */
export function decodeSymbol(symbol, symbology) {
  return decodeImage(rasterizeSymbol(symbol), symbology);
}

/** Extracts the symbol from the result of renderBarcodeSvg. */
export function parseSymbolSvg(svg) {
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg);
  return { width: Number(width), height: Number(height), path: / d="([^"]+)"/.exec(svg)[1] };
}
