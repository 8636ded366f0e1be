import { formatPayload, summarizePayload } from '../../src/domain/codeRules';
import { parseTypedPayload } from '../../src/domain/payloadRules';

test.each([
  ['qr', '  RMA 1\n', 'RMA 1'],
  ['qr', '\u200e\ufeffRMA-1\u200b\u00a0', 'RMA-1'],
  ['qr', 'first line\nsecond line', 'first line\nsecond line'],
  ['qr', '📦'.repeat(2000), '📦'.repeat(2000)],
  ['code128', ' 1Z 999~ab ', '1Z 999~ab'],
  ['code39', 'A-1. $/+%', 'A-1. $/+%'],
  ['ean13', '4 006381 333931', '4006381333931'],
  ['ean13', '400\u20116381\u2013333931\u202c', '4006381333931'],
  ['ean13', '４００６３８１３３３９３１', '4006381333931'],
  ['upcA', '0-36000-29145-2', '036000291452'],
  ['itf', '5631 0243 0313', '563102430313'],
])('parseTypedPayload accepts case %# (%s)', (symbology, text, payload) => {
  expect(parseTypedPayload(symbology, text)).toEqual({ payload });
});

test.each([
  ['qr', ' \n', 'Enter the code’s text'],
  ['qr', 'a'.repeat(2001), 'Up to 2,000 characters (1 too many)'],
  ['qr', 'a\ud83db', 'QR can’t hold an invisible character'],
  ['ean13', '4006381333932', 'Invalid check digit'],
  ['ean13', '400638133393', 'EAN-13 needs 13 digits (this has 12)'],
  ['ean13', '40063813339O1', 'EAN-13 can’t hold “O”'],
  ['upcA', '036000291453', 'Invalid check digit'],
  ['upcA', '03600029145', 'UPC-A needs 12 digits (this has 11)'],
  ['itf', '12345', 'ITF needs an even number of digits (this has 5)'],
  ['code39', 'rma1', 'Code 39 can’t hold lowercase letters'],
  ['code39', '*RMA1*', 'Code 39 can’t hold “*”'],
  ['code39', 'A'.repeat(501), 'Too long for this code type'],
  ['code128', 'RETOUR-é', 'Code 128 can’t hold “é”'],
  ['code128', 'A📦', 'Code 128 can’t hold “📦”'],
  ['code128', 'A\nB', 'Code 128 can’t hold a line break'],
  ['code128', 'A\u00a0B', 'Code 128 can’t hold an invisible character'],
  ['code128', 'A'.repeat(501), 'Too long for this code type'],
])('parseTypedPayload rejects case %# (%s)', (symbology, text, error) => {
  expect(parseTypedPayload(symbology, text)).toEqual({ error });
});

test('formatPayload shows control characters as spaces and keeps line breaks', () => {
  expect(formatPayload('[)>\u001e01\u001dA\r\nB\u001e\u0004')).toBe('[)> 01 A\nB');
});

test('summarizePayload ends a long payload with an ellipsis between whole characters', () => {
  expect(summarizePayload('📦'.repeat(49))).toBe(`${'📦'.repeat(48)}…`);
});
