import { getLocales } from 'expo-localization';
import { locale } from '../../src/services/locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('getLocale reads the first preferred locale', () => {
  const german = { languageTag: 'de-DE', currencyCode: 'EUR', decimalSeparator: ',' };
  getLocales.mockReturnValue([german, { languageTag: 'en-US' }]);
  expect(locale.getLocale()).toEqual(german);
});

test('a locale without a decimal separator uses "."', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null, decimalSeparator: null }]);
  expect(locale.getLocale().decimalSeparator).toBe('.');
});
