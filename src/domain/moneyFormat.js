// Constructing an Intl.NumberFormat is slow on Hermes, so each one is kept.
const currencyFormats = new Map();

function getCurrencyFormat(languageTag, currency, fractionDigits) {
  const cacheKey = `${languageTag} ${currency} ${fractionDigits}`;
  if (!currencyFormats.has(cacheKey)) {
    const options = { style: 'currency', currency };
    if (fractionDigits !== undefined) {
      options.minimumFractionDigits = fractionDigits;
      options.maximumFractionDigits = fractionDigits;
    }
    currencyFormats.set(cacheKey, new Intl.NumberFormat(languageTag, options));
  }
  return currencyFormats.get(cacheKey);
}

/** The currency's decimal places in this device's locale data. */
export function getFractionDigits(currency) {
  return getCurrencyFormat('en', currency).resolvedOptions().maximumFractionDigits;
}

/** Formats for display, such as "$59.90". The second argument can be a ReturnItem. */
export function formatMoney(amountMinor, { currency, fractionDigits }, languageTag) {
  const format = getCurrencyFormat(languageTag, currency, fractionDigits);
  return format.format(amountMinor / 10 ** fractionDigits);
}

/** Formats exact digits without symbol or grouping, such as "1299.00". */
export function formatDecimalAmount(amountMinor, fractionDigits, decimalSeparator = '.') {
  if (fractionDigits === 0) {
    return String(amountMinor);
  }
  const digits = String(amountMinor).padStart(fractionDigits + 1, '0');
  return digits.slice(0, -fractionDigits) + decimalSeparator + digits.slice(-fractionDigits);
}
