import { GROUP_SEPARATOR, SYMBOLOGIES } from '../constants/symbologies';

// Per symbology: expo-camera's name, ML Kit's integer (Android's scanFromURLAsync), Apple's names.
const SCAN_TYPES = {
  qr: ['qr', 256, 'org.iso.QRCode'],
  code128: ['code128', 1, 'org.iso.Code128'],
  code39: ['code39', 2, 'org.iso.Code39', 'org.iso.Code39Mod43'],
  ean13: ['ean13', 32, 'org.gs1.EAN-13'],
  upcA: ['upc_a', 512],
  pdf417: ['pdf417', 2048, 'org.iso.PDF417'],
  aztec: ['aztec', 4096, 'org.iso.Aztec'],
  dataMatrix: ['datamatrix', 16, 'org.iso.DataMatrix'],
  itf: ['itf14', 128, 'org.gs1.ITF14', 'org.ansi.Interleaved2of5'],
};

const GS1_IDENTIFIERS = { code128: ']C1', dataMatrix: ']d2' };
const ISO_15434_HEADER = '[)>';
const REPLACEMENT_CHARACTER = '\ufffd';
// A control character other than whitespace and the separators of ISO 15434.
const BINARY_DATA_PATTERN = /[^\P{Cc}\t\n\r\x04\x1c-\x1f]/u;

function findSymbology(type, text) {
  const symbology = Object.keys(SCAN_TYPES).find((name) => SCAN_TYPES[name].includes(type));
  // iOS reports UPC-A as type "ean13" with a 12-digit payload.
  return symbology === 'ean13' && text.length === 12 ? 'upcA' : symbology;
}

function isGs1Text(symbology, text) {
  if (!(symbology in GS1_IDENTIFIERS) || text.startsWith(ISO_15434_HEADER)) {
    return false;
  }
  const hasSeparator =
    symbology === 'code128' ? text.includes(GROUP_SEPARATOR) : text.startsWith(GROUP_SEPARATOR);
  return hasSeparator || text.startsWith(GS1_IDENTIFIERS[symbology]);
}

function removePrefix(text, prefix) {
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

/** Converts a result of expo-camera to `{ symbology, payload, isGs1 }` or `{ error }`. */
export function normalizeScanResult({ type, data, raw }) {
  // Android's `data` is a display value that omits parts of structured payloads.
  const text = raw ?? data ?? '';
  const symbology = findSymbology(type, text);
  if (!symbology) {
    return { error: 'Boxback can’t draw this type of code' };
  }
  const isGs1 = isGs1Text(symbology, text);
  const payload = isGs1
    ? removePrefix(removePrefix(text, GS1_IDENTIFIERS[symbology]), GROUP_SEPARATOR)
    : text;
  return payload === '' ? { error: 'This code holds no text' } : { symbology, payload, isGs1 };
}

/** Android decodes binary data as UTF-8, which replaces each invalid byte with U+FFFD. */
export function hasLostBytes({ payload }) {
  return payload.includes(REPLACEMENT_CHARACTER);
}

/** Whether the redrawn symbol may hold other bytes than the printed one. */
export function isPossiblyIncomplete({ symbology, payload }) {
  // iOS drops NUL from PDF417, and NUL occurs in payloads that have other control characters.
  if (symbology === 'pdf417') {
    return /\p{Cc}/u.test(payload);
  }
  // Scanners report text, and a 2D symbol is redrawn as UTF-8, which changes bytes above 127.
  return !SYMBOLOGIES[symbology].isLinear && BINARY_DATA_PATTERN.test(payload);
}

/** The distinct codes among the scan `events` of one image, without those that lost bytes. */
export function listScannedContents(events) {
  const contents = events
    .map(normalizeScanResult)
    .filter((content) => !content.error && !hasLostBytes(content));
  // A label often carries one payload twice, and a return holds each payload once.
  return contents.filter(
    (content, index) => contents.findIndex(({ payload }) => payload === content.payload) === index,
  );
}
