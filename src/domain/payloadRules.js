import { MAX_TEXT_LENGTHS } from '../constants/limits';
import { SYMBOLOGIES } from '../constants/symbologies';
import { validateTextLength } from './textRules';

export const TOO_LONG_ERROR = 'Too long for this code type';
export const NON_BASIC_CODE_39_PATTERN = /[^0-9A-Z\-. $/+%]/u;

const DIGIT_COUNTS = { ean13: 13, upcA: 12 };
const MAX_LINEAR_LENGTH = 500;

// With the u flag, a surrogate range matches only unpaired surrogates, which have no UTF-8 form.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const UNENCODABLE_PATTERNS = {
  code128: /[^\x00-\xff]/u,
  code39: /[^\x00-\x7f]/u,
  ean13: /\D/u,
  upcA: /\D/u,
  itf: /\D/u,
};
const UNTYPABLE_PATTERNS = { code128: /[^\x20-\x7e]/u, code39: NON_BASIC_CODE_39_PATTERN };

// Text copied from an email often carries zero-width spaces and direction marks.
const PADDING_PATTERN = /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/;
const DIGIT_GROUPING_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

function describeCharacter(character) {
  if (/[\r\n]/.test(character)) {
    return 'a line break';
  }
  return /[\p{C}\p{Z}]/u.test(character) ? 'an invisible character' : `“${character}”`;
}

function validateCharacters(symbology, payload, forbiddenPattern) {
  const [character] = forbiddenPattern?.exec(payload) ?? [];
  return character && `${SYMBOLOGIES[symbology].label} can’t hold ${describeCharacter(character)}`;
}

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

// bwip-js silently pads an odd ITF payload and adds a missing check digit.
function validateDigits(symbology, digits) {
  if (symbology === 'itf' && digits.length % 2 === 1) {
    return `ITF needs an even number of digits (this has ${digits.length})`;
  }
  const digitCount = DIGIT_COUNTS[symbology];
  if (digitCount === undefined) {
    return undefined;
  }
  if (digits.length !== digitCount) {
    return `${SYMBOLOGIES[symbology].label} needs ${digitCount} digits (this has ${digits.length})`;
  }
  return hasValidCheckDigit(digits) ? undefined : 'Invalid check digit';
}

function validateLength(symbology, payload) {
  const maxLength = SYMBOLOGIES[symbology].isLinear ? MAX_LINEAR_LENGTH : MAX_TEXT_LENGTHS.payload;
  return Array.from(payload).length > maxLength ? TOO_LONG_ERROR : undefined;
}

/**
 * Returns an error for the user when no symbol can hold `payload`, else undefined. It does not
 * encode, so a payload that passes may still exceed the capacity of a 2D symbol.
 */
export function validatePayload({ symbology, payload }) {
  if (payload === '') {
    return 'Enter the code’s text';
  }
  const forbiddenPattern = UNENCODABLE_PATTERNS[symbology] ?? LONE_SURROGATE_PATTERN;
  return (
    validateCharacters(symbology, payload, forbiddenPattern) ??
    validateDigits(symbology, payload) ??
    validateLength(symbology, payload)
  );
}

// A loop, because a pattern anchored at the end takes quadratic time on a long run of spaces.
function trimPadding(text) {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && PADDING_PATTERN.test(text[startIndex])) {
    startIndex += 1;
  }
  while (endIndex > startIndex && PADDING_PATTERN.test(text[endIndex - 1])) {
    endIndex -= 1;
  }
  return text.slice(startIndex, endIndex);
}

/** Applies the rules for typed or pasted `text`. Returns `{ payload }` or `{ error }`. */
export function parseTypedPayload(symbology, text) {
  const payload = SYMBOLOGIES[symbology].isNumeric
    ? text.normalize('NFKC').replace(DIGIT_GROUPING_PATTERN, '')
    : trimPadding(text);
  if (symbology === 'code39' && /[a-z]/.test(payload)) {
    return { error: 'Code 39 can’t hold lowercase letters' };
  }
  const error =
    validateTextLength('payload', payload) ??
    validateCharacters(symbology, payload, UNTYPABLE_PATTERNS[symbology]) ??
    validatePayload({ symbology, payload });
  return error ? { error } : { payload };
}
