import { MAX_AMOUNT_MAJOR } from '../constants/limits';
import { hasCurrencySymbol, listCurrencySymbols } from './currencySymbols';
import { getFractionDigits } from './moneyFormat';

const MAX_TEXT_LENGTH = 40;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
// The zeros of full-width, Burmese, Thai, Bengali, Devanagari, Persian and Arabic digits.
const ZERO_CODE_POINTS = [0xff10, 0x1040, 0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];
const FULL_WIDTH_FORMS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// "59,-", "20.–", "59:-" and "59/-" mean a whole amount.
const WHOLE_AMOUNT_DASH = /(\d)[.,:/][-\u2013\u2014]{1,2}$/;
// The label in a receipt's line, such as "Total: $24.99". It is longer than a currency code.
const LEADING_LABEL = /^\p{L}[\p{L} ]{3,}: ?(?=.*\d)/u;
// French price tags write 59,90 € as "59€90".
const EURO_AS_SEPARATOR = /(\d)€(\d\d)$/;

// Plain digits, groups of three, or Indian groups (1,23,456), with one kind of separator.
const INTEGER_PATTERN =
  /^(\d*|[1-9]\d{0,2}([ '.,])\d{3}(\2\d{3})*|[1-9]\d?([ '.,])(\d{2}\4)+\d{3})$/;

/** Returns `character` itself unless it is one of the digits in ZERO_CODE_POINTS. */
function convertDigit(character) {
  const values = ZERO_CODE_POINTS.map((zeroCodePoint) => character.charCodeAt(0) - zeroCodePoint);
  return values.find((value) => value >= 0 && value <= 9) ?? character;
}

function normalizeCharacters(text) {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .replace(/[\u2018\u2019\u02bc\u066c]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LEADING_LABEL, '')
    .replace(EURO_AS_SEPARATOR, '$1,$2€')
    .toLowerCase();
}

/** Removes the currency's symbols from both ends, also when doubled as in "USD $20". */
function removeSymbols(text, symbols) {
  const prefix = symbols.find((symbol) => text.startsWith(symbol)) ?? '';
  const rest = text.slice(prefix.length);
  const suffix = symbols.find((symbol) => rest.endsWith(symbol)) ?? '';
  const numberText = rest.slice(0, rest.length - suffix.length).trim();
  return numberText === text ? text : removeSymbols(numberText, symbols);
}

/** Returns the index of the decimal separator in `numberText`, or -1 when it has none. */
function findDecimalIndex(numberText, decimalSeparator) {
  if (numberText.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return numberText.indexOf(ARABIC_DECIMAL_SEPARATOR);
  }
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const separator = numberText[index];
  if (index === -1 || numberText.indexOf(separator) !== index) {
    return -1;
  }
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(numberText);
  // Arabic keyboards in Latin-digit mode type "." as the decimal separator.
  const deviceSeparator = decimalSeparator.replace(ARABIC_DECIMAL_SEPARATOR, '.');
  return isAmbiguous && separator !== deviceSeparator ? -1 : index;
}

function describeInvalidCharacters(numberText, currency) {
  if (/^[-+(\u2212\u2013]|[-+\u2212\u2013]$/.test(numberText)) {
    return 'Enter the amount without a plus or minus sign';
  }
  if (hasCurrencySymbol(numberText)) {
    return `That isn’t an amount in ${currency}. Change the currency or remove the symbol`;
  }
  return 'Enter the amount as a number';
}

/**
 * Parses typed or pasted text into minor units without rounding.
 * Returns `{ amountMinor }`, which is null for blank text, or `{ error }` with text for the user.
 */
export function parseAmount(
  text,
  { currency, decimalSeparator, fractionDigits = getFractionDigits(currency) },
) {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return { amountMinor: null };
  }
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return { error: 'That’s too long for an amount' };
  }

  const numberText = removeSymbols(normalizedText, listCurrencySymbols(currency)).replace(
    WHOLE_AMOUNT_DASH,
    '$1',
  );
  if (!/\d/.test(numberText) || /[^\d '.,\u066b]/.test(numberText)) {
    return { error: describeInvalidCharacters(numberText, currency) };
  }

  const decimalIndex = findDecimalIndex(numberText, decimalSeparator);
  const integerText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  if (!INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    return { error: 'Check the separators between the digits' };
  }

  if (fractionDigits === 0 && !/^0{0,2}$/.test(fractionText)) {
    return { error: `${currency} amounts have no decimals` };
  }
  if (fractionDigits > 0 && fractionText.length > fractionDigits) {
    return { error: `${currency} amounts have at most ${fractionDigits} decimals` };
  }

  const minorDigits = fractionText.padEnd(fractionDigits, '0').slice(0, fractionDigits);
  const amountMinor = Number(integerText.replace(/\D/g, '') + minorDigits);
  if (amountMinor > MAX_AMOUNT_MAJOR * 10 ** fractionDigits) {
    return { error: `The most you can enter is ${MAX_AMOUNT_MAJOR / 1_000_000} million` };
  }
  return { amountMinor };
}
