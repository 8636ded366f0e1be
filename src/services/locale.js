import { getLocales } from 'expo-localization';

export const locale = {
  /** `currencyCode` is null in a region without a currency. */
  getLocale() {
    const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
    return { languageTag, currencyCode, decimalSeparator: decimalSeparator ?? '.' };
  },
};
