import { findCurrencies } from '../../src/domain/currencies';

const findCodes = (query, recentCodes = []) =>
  findCurrencies(query, recentCodes).map(({ code }) => code);

test.each([
  ['eur', 'EUR'],
  ['Yen', 'JPY'],
  ['switzerland', 'CHF'],
])('"%s" finds %s first', (query, expectedCode) => {
  expect(findCodes(query)[0]).toBe(expectedCode);
});

test('recent currencies come first', () => {
  expect(findCodes('', ['SEK', 'GBP']).slice(0, 3)).toEqual(['SEK', 'GBP', 'AED']);
});

test('a recent currency that the ISO list lacks is still offered', () => {
  expect(findCodes('zzz', ['ZZZ'])).toEqual(['ZZZ']);
});

test('metals and test codes are not offered', () => {
  expect(findCodes('').filter((code) => ['XAU', 'XTS', 'XXX'].includes(code))).toEqual([]);
});
