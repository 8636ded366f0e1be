import { data as isoCurrencies } from 'currency-codes';
import { normalizeSearchText } from './search';

// ISO 4217 also lists metals, accounting units and test codes, which no shop refunds in.
const NON_MONETARY_CODES =
  /^(X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const CURRENCIES = isoCurrencies
  .filter(({ code }) => !NON_MONETARY_CODES.test(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency,
    countries: countries.map((country) => country.replace(/ \(.*\)/, '')),
  }));

function getCurrency(code) {
  // The device's region can use a currency that is newer than the list.
  return CURRENCIES.find((entry) => entry.code === code) ?? { code, name: code, countries: [] };
}

/** Returns the currencies that match `query` by code, name or country, `recentCodes` first. */
export function findCurrencies(query, recentCodes) {
  const searchText = normalizeSearchText(query).trim();
  const currencies = [
    ...recentCodes.map(getCurrency),
    ...CURRENCIES.filter(({ code }) => !recentCodes.includes(code)),
  ];
  const hasMatchingCode = ({ code }) => code.toLowerCase().startsWith(searchText);
  const hasMatchingName = ({ name, countries }) =>
    normalizeSearchText([name, ...countries].join('\n')).includes(searchText);
  return [
    ...currencies.filter(hasMatchingCode),
    ...currencies.filter((entry) => !hasMatchingCode(entry) && hasMatchingName(entry)),
  ];
}
