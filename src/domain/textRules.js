import { MAX_TEXT_LENGTHS } from '../constants/limits';

/** Returns an error for the user when `text` is over the limit of `fieldName`, else undefined. */
export function validateTextLength(fieldName, text) {
  const maxLength = MAX_TEXT_LENGTHS[fieldName];
  const excessCount = Array.from(text.trim()).length - maxLength;
  if (excessCount <= 0) {
    return undefined;
  }
  return `Up to ${maxLength.toLocaleString('en')} characters (${excessCount} too many)`;
}

/** Trims pasted text and joins its lines, for single-line fields. */
export function toSingleLine(text) {
  return text.trim().replace(/[\t\r\n]+/g, ' ');
}

/** Such as "1 change" or "3 changes". */
export function formatQuantity(count, noun) {
  return `${count.toLocaleString('en')} ${count === 1 ? noun : `${noun}s`}`;
}
