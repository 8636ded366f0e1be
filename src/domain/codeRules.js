import { MAX_CODES_PER_RETURN } from '../constants/limits';
import { SYMBOLOGIES } from '../constants/symbologies';

const MAX_SUMMARY_LENGTH = 48;

// Encoding time grows with length: on Hermes, QR takes 35 ms at 30 characters, 1.2 s at 2,000.
const MAX_SHORT_PAYLOAD_LENGTH = 100;

export function isShortPayload(payload) {
  return payload.length <= MAX_SHORT_PAYLOAD_LENGTH;
}

/** The fields of a code that determine its symbol. */
export function pickContent({ symbology, payload, isGs1 }) {
  return { symbology, payload, isGs1 };
}

export function hasSameContent(first, second) {
  return (
    first.symbology === second.symbology &&
    first.payload === second.payload &&
    first.isGs1 === second.isGs1
  );
}

export function isImageCode(code) {
  return code.symbology === 'image';
}

/** A merge may exceed the limit, which then blocks only additions. */
export function isAtCodeLimit(codes) {
  return codes.length >= MAX_CODES_PER_RETURN;
}

export function findDuplicateCode(codes, payload) {
  return codes.find((code) => !isImageCode(code) && code.payload === payload);
}

export function getNextSortIndex(codes) {
  return Math.max(-1, ...codes.map((code) => code.sortIndex)) + 1;
}

export function getCodeName(code) {
  return code.label || (isImageCode(code) ? 'Code image' : SYMBOLOGIES[code.symbology].label);
}

/** For display only: fonts have no glyph for control characters. Line breaks stay. */
export function formatPayload(payload) {
  return payload
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]+/gu, ' ')
    .trim();
}

export function abbreviateText(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

/** One short line that identifies `payload` in a list. */
export function summarizePayload(payload) {
  return abbreviateText(formatPayload(payload).replace(/\s+/g, ' '), MAX_SUMMARY_LENGTH);
}
