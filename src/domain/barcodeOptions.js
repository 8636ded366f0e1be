// Translates a code's content to bwip-js options that reproduce its payload exactly.
import { GROUP_SEPARATOR, SYMBOLOGIES } from '../constants/symbologies';
import { buildDataMatrixCodewords } from './dataMatrixCodewords';
import { NON_BASIC_CODE_39_PATTERN } from './payloadRules';

const ENCODER_NAMES = {
  qr: 'qrcode',
  code128: 'code128',
  code39: 'code39',
  ean13: 'ean13',
  upcA: 'upca',
  pdf417: 'pdf417',
  aztec: 'azteccode',
  dataMatrix: 'datamatrix',
  itf: 'interleaved2of5',
};

const FNC1 = '^FNC1';
const UTF_8_ECI = '^ECI000026';
const NON_ASCII_PATTERN = /[^\x00-\x7f]/;

// With its default column count, bwip-js makes large PDF417 symbols that scanners reject.
const LARGE_PDF417_BYTE_COUNT = 1000;
const LARGE_PDF417_COLUMN_COUNT = 16;

function getEncoderName({ symbology, payload }) {
  const isFullAscii = symbology === 'code39' && NON_BASIC_CODE_39_PATTERN.test(payload);
  return isFullAscii ? 'code39ext' : ENCODER_NAMES[symbology];
}

function buildTextOptions({ symbology, payload, isGs1 }) {
  const hasEci = !SYMBOLOGIES[symbology].isLinear && NON_ASCII_PATTERN.test(payload);
  if (!isGs1 && !hasEci) {
    return { text: payload };
  }
  if (hasEci && symbology === 'dataMatrix') {
    return { text: buildDataMatrixCodewords({ payload, isGs1 }), raw: true };
  }
  // With parsefnc, "^" starts a function character unless it is doubled.
  const escapedText = payload.replaceAll('^', '^^');
  const text = isGs1
    ? FNC1 + escapedText.replaceAll(GROUP_SEPARATOR, FNC1)
    : UTF_8_ECI + escapedText;
  return { text, parsefnc: true };
}

export function buildEncoderOptions(content) {
  const { symbology, payload } = content;
  const options = { bcid: getEncoderName(content), ...buildTextOptions(content) };
  if (symbology === 'code128') {
    // Code 128 is Latin-1. Without binarytext, bwip-js converts the text to UTF-8.
    options.binarytext = true;
    // The default encoder takes U+00B0 to U+00B9 for digits: "°123" would scan as "0123".
    options.newencoder = true;
  }
  if (
    symbology === 'pdf417' &&
    new TextEncoder().encode(payload).length > LARGE_PDF417_BYTE_COUNT
  ) {
    options.columns = LARGE_PDF417_COLUMN_COUNT;
  }
  return options;
}
