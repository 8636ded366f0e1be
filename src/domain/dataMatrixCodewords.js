// bwip-js 4.11 can emit an empty Base 256 field before non-ASCII text ("8BKXNZILY44078🌞"), and
// scanners then read the rest of the symbol as other text. The app therefore builds the data
// codewords of non-ASCII payloads itself (ISO/IEC 16022), and bwip-js adds the rest.
import { GROUP_SEPARATOR } from '../constants/symbologies';

const BASE_256_LATCH = 231;
const FNC1 = 232;
const UTF_8_ECI = [241, 27];
const MAX_SHORT_FIELD_LENGTH = 249;

function encodeFieldLength(byteCount) {
  return byteCount <= MAX_SHORT_FIELD_LENGTH
    ? [byteCount]
    : [Math.floor(byteCount / 250) + MAX_SHORT_FIELD_LENGTH, byteCount % 250];
}

function appendBase256Field(codewords, text) {
  const bytes = new TextEncoder().encode(text);
  codewords.push(BASE_256_LATCH);
  for (const value of [...encodeFieldLength(bytes.length), ...bytes]) {
    // The standard's 255-state randomization, by 1-based codeword position.
    const offset = ((149 * (codewords.length + 1)) % 255) + 1;
    codewords.push((value + offset) % 256);
  }
}

/** Returns the data codewords of `payload` as UTF-8, in the `^NNN` form of bwip-js's raw mode. */
export function buildDataMatrixCodewords({ payload, isGs1 }) {
  const codewords = isGs1 ? [FNC1, ...UTF_8_ECI] : [...UTF_8_ECI];
  const fields = isGs1 ? payload.split(GROUP_SEPARATOR) : [payload];
  fields.forEach((text, index) => {
    if (index > 0) {
      codewords.push(FNC1);
    }
    // A length of 0 would mean "to the end of the symbol".
    if (text !== '') {
      appendBase256Field(codewords, text);
    }
  });
  return codewords.map((codeword) => `^${String(codeword).padStart(3, '0')}`).join('');
}
