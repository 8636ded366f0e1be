import * as fc from 'fast-check';
import { formatDecimalAmount, formatMoney } from '../../src/domain/moneyFormat';
import { parseAmount } from '../../src/domain/parseAmount';
import cases from './cases/amounts.json';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const parseText = (text, currency = 'USD', decimalSeparator = '.') =>
  parseAmount(text, { currency, decimalSeparator });

test.each(cases)('"$text" in $currency with separator "$decimalSeparator"', (amountCase) => {
  const { text, currency, decimalSeparator, expectsError, expectedAmountMinor } = amountCase;
  expect(parseText(text, currency, decimalSeparator)).toEqual(
    expectsError ? { error: expect.any(String) } : { amountMinor: expectedAmountMinor },
  );
});

test.each([
  ['USD 20', 'USD', 2000],
  ['20 usd', 'USD', 2000],
  ['US$20', 'USD', 2000],
  ['$20.00 USD', 'USD', 2000],
  ['$.50', 'USD', 50],
  ['CA$20', 'CAD', 2000],
  ['$20', 'CAD', 2000],
  ['R$ 1.299,90', 'BRL', 129990],
  ['Rs.50', 'INR', 5000],
  ['₹12,34,567', 'INR', 123456700],
  ['199,95 kr.', 'DKK', 19995],
  ['129,99 zł', 'PLN', 12999],
  ['1,500円', 'JPY', 1500],
  ['￥１，５００', 'JPY', 1500],
  ['５９．９０', 'USD', 5990],
  ['۵۹٫۹۰', 'USD', 5990],
  ['५९.९०', 'INR', 5990],
  ['١٬٢٩٩٫٥٠', 'EGP', 129950],
  ['Fr. 1’250.–', 'CHF', 125000],
  ['59,-', 'EUR', 5900],
  ['59:-', 'SEK', 5900],
  ['Rs. 1,299/-', 'INR', 129900],
  ['59€90', 'EUR', 5990],
  ['Refund total: $24.99', 'USD', 2499],
  ['US $59.90', 'USD', 5990],
  ['C $59.90', 'CAD', 5990],
  ['CDN$ 59.90', 'CAD', 5990],
  ['59,90 $ CA', 'CAD', 5990],
  ['59,90 £GB', 'GBP', 5990],
  ['S/ 1,299.00', 'PEN', 129900],
  ['৫৯.৯০', 'BDT', 5990],
  ['၅၉', 'USD', 5900],
  ['๕๙', 'THB', 5900],
  ['\u200e$59.90\u200b\n', 'USD', 5990],
  ['5.', 'USD', 500],
  ['1500.0', 'JPY', 1500],
])('"%s" in %s is %d minor units', (text, currency, expectedAmountMinor) => {
  expect(parseText(text, currency)).toEqual({ amountMinor: expectedAmountMinor });
});

test.each([
  ['+5', 'USD', /sign/],
  ['$-5', 'USD', /sign/],
  ['\u22125', 'USD', /sign/],
  ['20 EUR', 'USD', /isn’t an amount in USD/],
  ['CA$20', 'USD', /isn’t an amount in USD/],
  ['C $20', 'USD', /isn’t an amount in USD/],
  ['59€90', 'USD', /isn’t an amount in USD/],
  ['Total:', 'USD', /as a number/],
  ['EUR: 20', 'USD', /isn’t an amount in USD/],
  ['20 kr', 'USD', /isn’t an amount in USD/],
  ['1.299', 'USD', /at most 2 decimals/],
  ['1 299,500', 'USD', /at most 2 decimals/],
  ['59.90', 'JPY', /no decimals/],
  ['12,34.50', 'USD', /separators/],
  ['1,234.567,89', 'USD', /separators/],
  ['0,299', 'USD', /separators/],
  ['59 90', 'USD', /separators/],
  ['10,000,001', 'USD', /10 million/],
  ['5²', 'USD', /as a number/],
  ['$', 'USD', /as a number/],
  ['.', 'USD', /as a number/],
  ['9'.repeat(100_000), 'USD', /too long/],
])('error %# names its cause', (text, currency, expectedError) => {
  expect(parseText(text, currency).error).toMatch(expectedError);
});

test('fractionDigits overrides the locale data', () => {
  const options = { currency: 'HUF', decimalSeparator: ',', fractionDigits: 0 };
  expect(parseAmount('1500', options)).toEqual({ amountMinor: 1500 });
});

const moneyUnits = fc.constantFrom(
  { currency: 'USD', fractionDigits: 2 },
  { currency: 'EUR', fractionDigits: 2 },
  { currency: 'CAD', fractionDigits: 2 },
  { currency: 'INR', fractionDigits: 2 },
  { currency: 'JPY', fractionDigits: 0 },
  { currency: 'KWD', fractionDigits: 3 },
);
const amountsMinor = fc.integer({ min: 0, max: 10_000_000 });

test('the text that the form shows parses back to the same amount', () => {
  fc.assert(
    fc.property(amountsMinor, moneyUnits, fc.constantFrom('.', ',', '٫'), (minor, unit, mark) => {
      const text = formatDecimalAmount(minor, unit.fractionDigits, mark);
      expect(parseAmount(text, { ...unit, decimalSeparator: mark })).toEqual({
        amountMinor: minor,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('an amount copied from the app’s display parses back in the same locale', () => {
  const locales = fc.constantFrom(
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-DE', ','],
    ['de-CH', '.'],
    ['fr-FR', ','],
    ['fr-CA', ','],
    ['bn-BD', '.'],
    ['pt-BR', ','],
    ['sv-SE', ','],
    ['ja-JP', '.'],
  );
  fc.assert(
    fc.property(amountsMinor, moneyUnits, locales, (minor, unit, [tag, decimalSeparator]) => {
      const text = formatMoney(minor, unit, tag);
      expect(parseAmount(text, { ...unit, decimalSeparator })).toEqual({ amountMinor: minor });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives an error or an integer in range', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$€e٫") });
  fc.assert(
    fc.property(texts, (text) => {
      const { amountMinor, error } = parseText(text);
      const isInRange = Number.isInteger(amountMinor) && amountMinor >= 0 && amountMinor <= 1e9;
      expect(Boolean(error) || isInRange || text.trim() === '').toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
