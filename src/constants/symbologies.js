export const SYMBOLOGIES = {
  qr: { label: 'QR', isLinear: false },
  code128: { label: 'Code 128', isLinear: true },
  code39: { label: 'Code 39', isLinear: true },
  ean13: { label: 'EAN-13', isLinear: true },
  upcA: { label: 'UPC-A', isLinear: true },
  pdf417: { label: 'PDF417', isLinear: false },
  aztec: { label: 'Aztec', isLinear: false },
  dataMatrix: { label: 'Data Matrix', isLinear: false },
  itf: { label: 'ITF', isLinear: true },
  // A picture of a code that could not be decoded. It has a sourcePhotoId and no payload.
  image: { label: 'Image', isLinear: false },
};
