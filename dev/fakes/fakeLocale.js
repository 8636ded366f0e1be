export function createFakeLocale(overrides) {
  const locale = { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.', ...overrides };
  return { getLocale: () => locale };
}
