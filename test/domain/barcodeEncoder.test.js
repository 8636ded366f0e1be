import * as fc from 'fast-check';
import { ENCODABLE_SYMBOLOGIES, SYMBOLOGIES } from '../../src/constants/symbologies';
import { encodeBarcode, renderBarcodeSvg } from '../../src/domain/barcodeEncoder';
import { normalizeScanResult } from '../../src/domain/scanResult';
import { decodeSymbol, parseRectangles, parseSymbolSvg } from '../support/barcodeDecoder';
import { SAMPLE_PAYLOADS } from '../support/codeFixtures';
import { SCAN_CASES } from './scanCases';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };
const GS = '\u001d';

function decodeRendering(content) {
  return decodeSymbol(parseSymbolSvg(renderBarcodeSvg(content)), content.symbology);
}

async function expectRoundTrip({ symbology, payload, isGs1 = false }) {
  const content = { symbology, payload, isGs1 };
  expect(await decodeRendering(content)).toMatchObject(content);
}

test.each(SCAN_CASES.filter(({ expected }) => expected))(
  'the rendering decodes to the scan: $description',
  ({ scan }) => expectRoundTrip(normalizeScanResult(scan)),
);

describe('any payload decodes to itself', () => {
  const createRange = (min, max) =>
    fc.integer({ min, max }).map((codePoint) => String.fromCodePoint(codePoint));
  // Runs of one character class make the encoders switch between their compaction modes.
  const createText = (units) =>
    fc
      .array(fc.oneof(...units.map((unit) => fc.string({ unit, minLength: 1 }))), { minLength: 1 })
      .map((runs) => runs.join(''));
  const createDigits = (count) =>
    fc.string({ unit: createRange(48, 57), minLength: count, maxLength: count });
  const appendCheckDigit = (digits) => {
    const sum = [...digits]
      .reverse()
      .reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 3), 0);
    return `${digits}${(10 - (sum % 10)) % 10}`;
  };

  const ascii = [
    createRange(48, 57),
    createRange(65, 90),
    createRange(97, 122),
    createRange(0, 127),
    fc.constantFrom('^', '^^', '^FNC1', '^065', GS, '\r\n'),
  ];
  const unicode = [...ascii, createRange(0xa0, 0xd7ff), createRange(0x1f300, 0x1f5ff)];
  const anyText = fc.oneof(createText(ascii), createText(unicode));
  // zxing reads "$", "/", "+" and "%" before a letter as a full-ASCII pair.
  const basicCode39 = createText([fc.constantFrom(...'0123456789ABCXYZ-. ')]);
  // It ends in a digit: zxing takes half of a final pair for a check character when it matches.
  const fullAsciiCode39 = createText(ascii).map((text) => `${text.slice(0, 40)}a1`);

  test.each([
    ['qr', false, anyText],
    ['aztec', false, anyText],
    ['pdf417', false, anyText],
    ['dataMatrix', false, anyText],
    ['dataMatrix', true, anyText.map((text) => `91${text}`)],
    ['code128', false, createText([...ascii, createRange(128, 255)])],
    ['code128', true, createText(ascii).map((text) => `91${text}`)],
    ['code39', false, basicCode39],
    ['code39', false, fullAsciiCode39],
    ['ean13', false, createDigits(12).map(appendCheckDigit)],
    ['upcA', false, createDigits(11).map(appendCheckDigit)],
    ['itf', false, fc.integer({ min: 3, max: 20 }).chain((count) => createDigits(count * 2))],
  ])('%s with isGs1=%p', (symbology, isGs1, payloads) =>
    fc.assert(
      fc.asyncProperty(payloads, (payload) => expectRoundTrip({ symbology, payload, isGs1 })),
      PROPERTY_OPTIONS,
    ),
  );
});

test.each([
  ['code39', 'rma#12*ab'],
  ['code39', 'A\tB,1'],
  ['code128', '°123'],
  ['code128', '5285µ¸±±°57'],
  ['dataMatrix', '8BKXNZILY44078🌞'],
  ['dataMatrix', 'é'.repeat(125)],
  ['dataMatrix', `[)>\u001e06${GS}1Z999\u001e\u0004`],
  ['code128', `[)>\u001e06${GS}1Z999`],
])('%s %j decodes to itself', (symbology, payload) => expectRoundTrip({ symbology, payload }));

test.each([
  ['qr', 'Return 7731/a; '.repeat(134).slice(0, 2000)],
  ['qr', '返'.repeat(776)],
  ['aztec', 'Return 7731/a; '.repeat(120)],
  ['dataMatrix', 'é'.repeat(770)],
  ['pdf417', 'é'.repeat(525)],
  ['pdf417', 'RETURN LABEL '.repeat(130)],
  ['code128', 'Ab3-'.repeat(125)],
])('a payload near the capacity decodes to itself: case %# (%s)', (symbology, payload) =>
  expectRoundTrip({ symbology, payload }),
);

test.each(['qr', 'aztec', 'pdf417', 'dataMatrix'])(
  '%s has an ECI only for non-ASCII text',
  async (symbology) => {
    const decodeEci = async (payload) => (await decodeRendering({ symbology, payload })).hasEci;
    expect([await decodeEci('Size 42'), await decodeEci('Größe 42')]).toEqual([false, true]);
  },
);

test.each(ENCODABLE_SYMBOLOGIES)('%s has its quiet zone on every side', (symbology) => {
  const { symbol } = encodeBarcode({ symbology, payload: SAMPLE_PAYLOADS[symbology] });
  const margins = parseRectangles(symbol.path).flatMap(({ x, y, width, height }) => [
    x,
    y,
    symbol.width - x - width,
    symbol.height - y - height,
  ]);
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(SYMBOLOGIES[symbology].isLinear ? 10 : 4);
});

test('renderBarcodeSvg draws on a white background', () => {
  const svg = renderBarcodeSvg({ symbology: 'qr', payload: 'RMA-1', isGs1: false });
  expect(svg).toContain('<rect width="29" height="29" fill="#FFFFFF"/>');
});

test.each([
  ['qr', '返'.repeat(1000)],
  ['qr', '1'.repeat(2001)],
  ['aztec', 'é'.repeat(1200)],
  ['pdf417', 'a1;Z'.repeat(500)],
  ['dataMatrix', 'é'.repeat(800)],
  ['dataMatrix', '📦'.repeat(2000)],
  ['code39', 'a'.repeat(300)],
])('encodeBarcode reports a payload over the capacity: case %# (%s)', (symbology, payload) => {
  expect(encodeBarcode({ symbology, payload })).toEqual({ error: 'Too long for this code type' });
});

test.each([
  ['itf', '12345'],
  ['ean13', '400638133393'],
  ['upcA', '03600029145'],
  ['code128', '返'],
  ['code39', 'é'],
])('renderBarcodeSvg throws for %s %j instead of drawing other text', (symbology, payload) => {
  expect(() => renderBarcodeSvg({ symbology, payload })).toThrow(`symbology=${symbology}`);
});
