import { buildReturnCode, buildReturnItem } from './recordBuilders';

/** A valid payload for each symbology that the app can draw. */
export const SAMPLE_PAYLOADS = {
  qr: 'RMA-20418-7731',
  code128: 'RET4471902238',
  code39: 'RMA 88-1207',
  ean13: '4006381333931',
  upcA: '036000291452',
  pdf417: 'Größe 42, order OS-20418',
  aztec: 'https://returns.example/r/7731',
  dataMatrix: 'JGB 6209F0000001',
  itf: '563102430313',
};

/** Records of one return, "Blue jacket", with a code for each entry of `codeOverrides`. */
export function buildReturnWithCodes(codeOverrides = [], returnOverrides = {}) {
  const returnItem = buildReturnItem(returnOverrides);
  const returnCodes = codeOverrides.map((overrides, sortIndex) =>
    buildReturnCode({ returnId: returnItem.id, sortIndex, ...overrides }),
  );
  return { returnItems: [returnItem], returnCodes };
}

export function buildCodeOverrides(codeCount) {
  return Array.from({ length: codeCount }, (_, index) => ({
    payload: `RMA-${index + 1}`,
    label: `Parcel ${index + 1}`,
  }));
}
