const NON_ASCII = /[^\x20-\x7e\n]/;
const QUOTES = /['"`\u2018-\u201f\u02bc]/g;
const MARKS = /[\u0300-\u036f\u200b-\u200f\ufeff]/g;
const REFERENCE_PUNCTUATION = /[#\s\u2010-\u2015-]/g;
// Letters that Unicode normalization does not reduce to a base letter.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Removes case, accents and quotes. */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase().replace(QUOTES, '');
  // `normalize` is a native call on Hermes, and most text does not need it.
  if (!NON_ASCII.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => BASE_LETTERS[letter]);
}

const compactReference = (text) => text.replace(REFERENCE_PUNCTUATION, '');

/** Returns the fields that a search predicate reads, computed once per record version. */
export function buildSearchFields({ title, seller, orderRef, trackingNumber }) {
  const references = [orderRef, trackingNumber].map(normalizeSearchText);
  return {
    nameText: normalizeSearchText(`${title}\n${seller}`),
    referenceText: references.map(compactReference).join('\n'),
  };
}

/** Each word of `query` must occur in the title, seller, order reference or tracking number. */
export function filterByQuery(entries, query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return words.reduce((matches, word) => {
    const referenceWord = compactReference(word);
    if (referenceWord === '') {
      return matches;
    }
    return matches.filter(
      (entry) => entry.nameText.includes(word) || entry.referenceText.includes(referenceWord),
    );
  }, entries);
}
