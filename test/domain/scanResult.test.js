import {
  hasLostBytes,
  isPossiblyIncomplete,
  listScannedContents,
  normalizeScanResult,
} from '../../src/domain/scanResult';
import { SCAN_CASES } from './scanCases';

const GS = '\u001d';

describe('normalizeScanResult', () => {
  test.each(SCAN_CASES)('$description', ({ scan, expected = { error: expect.any(String) } }) => {
    expect(normalizeScanResult(scan)).toEqual(expected);
  });

  test.each([
    [1, 'code128'],
    [2, 'code39'],
    [16, 'dataMatrix'],
    [32, 'ean13'],
    [128, 'itf'],
    [256, 'qr'],
    [512, 'upcA'],
    [2048, 'pdf417'],
    [4096, 'aztec'],
    ['org.iso.QRCode', 'qr'],
    ['org.iso.Code128', 'code128'],
    ['org.iso.Aztec', 'aztec'],
    ['org.iso.DataMatrix', 'dataMatrix'],
    ['org.gs1.EAN-13', 'ean13'],
    ['org.ansi.Interleaved2of5', 'itf'],
  ])('maps type %p to %s', (type, symbology) => {
    expect(normalizeScanResult({ type, data: '4006381333931' }).symbology).toBe(symbology);
  });

  test.each([4, 8, 64, 1024, 'ean8', 'unknown', 'image', 'constructor', undefined])(
    'returns an error for type %p',
    (type) => {
      expect(normalizeScanResult({ type, data: '1234' })).toEqual({ error: expect.any(String) });
    },
  );

  test.each([
    ['code128', ']C10109501101530003', '0109501101530003'],
    ['code128', `${GS}42010001${GS}94`, `42010001${GS}94`],
    ['code128', `]C1${GS}42010001`, '42010001'],
    ['datamatrix', `]d242010001${GS}94`, `42010001${GS}94`],
  ])('reads %s %j as GS1', (type, data, payload) => {
    expect(normalizeScanResult({ type, data })).toMatchObject({ payload, isGs1: true });
  });

  test.each([
    ['datamatrix', `A${GS}B`],
    ['datamatrix', ']C1AB'],
    ['code128', `[)>\u001e06${GS}1Z`],
    ['code128', ']d2AB'],
    ['qr', `${GS}A${GS}B`],
    ['qr', ']C1AB'],
    ['aztec', ' \tA\r\n'],
  ])('keeps %s %j verbatim', (type, data) => {
    expect(normalizeScanResult({ type, data })).toMatchObject({ payload: data, isGs1: false });
  });

  test.each([undefined, null, '', ']C1', GS])('returns an error when data is %j', (data) => {
    expect(normalizeScanResult({ type: 'code128', data })).toEqual({ error: expect.any(String) });
  });

  test('uses data when raw is null', () => {
    expect(normalizeScanResult({ type: 256, data: 'A', raw: null }).payload).toBe('A');
  });
});

test.each([
  ['A\ufffdB', true],
  ['Größe', false],
])('hasLostBytes of %j is %p', (payload, expected) => {
  expect(hasLostBytes({ payload })).toBe(expected);
});

test.each([
  ['pdf417', `A${GS}B`, true],
  ['pdf417', 'AB', false],
  ['qr', `A${GS}B`, false],
  ['qr', 'Größe\t42\r\n', false],
  ['dataMatrix', `[)>\u001e06${GS}1Z999\u001c0\u001e\u0004`, false],
  ['dataMatrix', 'DEA\u0005\u0012ÿ', true],
  ['aztec', '#UT01x\u009cí', true],
  ['code128', 'A\u0005B', false],
])('isPossiblyIncomplete of %s %j is %p', (symbology, payload, expected) => {
  expect(isPossiblyIncomplete({ symbology, payload })).toBe(expected);
});

test('listScannedContents omits repeated, unsupported and lossy codes', () => {
  const events = [
    { type: 256, data: 'A' },
    { type: 1, data: 'A' },
    { type: 4, data: 'B' },
    { type: 256, data: 'C\ufffd' },
    { type: 1, data: 'D' },
  ];
  expect(listScannedContents(events).map(({ payload }) => payload)).toEqual(['A', 'D']);
});
