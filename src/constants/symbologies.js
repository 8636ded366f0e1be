export const SYMBOLOGIES = {
  qr: { label: 'QR', icon: 'qrcode', isLinear: false, hint: 'Any text or link' },
  code128: {
    label: 'Code 128',
    icon: 'barcode',
    isLinear: true,
    hint: 'Letters, digits and punctuation',
  },
  code39: {
    label: 'Code 39',
    icon: 'barcode',
    isLinear: true,
    hint: 'Capital letters, digits, spaces and - . $ / + %',
  },
  ean13: { label: 'EAN-13', icon: 'barcode', isLinear: true, hint: '13 digits', isNumeric: true },
  upcA: { label: 'UPC-A', icon: 'barcode', isLinear: true, hint: '12 digits', isNumeric: true },
  pdf417: { label: 'PDF417', icon: 'barcode', isLinear: false, hint: 'Any text' },
  aztec: { label: 'Aztec', icon: 'qrcode', isLinear: false, hint: 'Any text' },
  dataMatrix: { label: 'Data Matrix', icon: 'data-matrix', isLinear: false, hint: 'Any text' },
  itf: {
    label: 'ITF',
    icon: 'barcode',
    isLinear: true,
    hint: 'An even number of digits',
    isNumeric: true,
  },
  // A picture of a code that could not be decoded. It has a sourcePhotoId and no payload.
  image: { label: 'Image', icon: 'image-outline', isLinear: false },
};

export const ENCODABLE_SYMBOLOGIES = Object.keys(SYMBOLOGIES).filter((name) => name !== 'image');

/** The ASCII control character that stands for FNC1 in a GS1 payload. */
export const GROUP_SEPARATOR = '\u001d';
