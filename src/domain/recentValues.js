import { normalizeSearchText } from './search';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the distinct non-empty values of `fieldName`, from the newest return to the oldest. */
export function listRecentValues(returnItems, fieldName) {
  const createdAtByValue = new Map();
  for (const returnItem of returnItems) {
    const value = returnItem[fieldName];
    if (value !== '' && returnItem.createdAt > (createdAtByValue.get(value) ?? -1)) {
      createdAtByValue.set(value, returnItem.createdAt);
    }
  }
  return [...createdAtByValue]
    .sort((first, second) => second[1] - first[1])
    .map(([value]) => value);
}

/** Returns the first few `sellers` that contain `text`, or none once `text` is one of them. */
export function suggestSellers(sellers, text) {
  if (sellers.includes(text)) {
    return [];
  }
  const searchText = normalizeSearchText(text).trim();
  const suggestions = [];
  for (const seller of sellers) {
    if (normalizeSearchText(seller).includes(searchText)) {
      suggestions.push(seller);
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return suggestions;
}
