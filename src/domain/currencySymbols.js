import getSymbolFromCurrency from 'currency-symbol-map';

// Spellings on price tags and receipts that currency-symbol-map does not list.
const LOCAL_SYMBOLS = {
  AED: ['Dh', 'Dhs'],
  AUD: ['A$', 'A $'],
  CAD: ['C$', 'C $', 'Can$', 'CDN$'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  EGP: ['E£', 'LE', 'ج.م'],
  EUR: ['Euro', 'Euros'],
  INR: ['Rs', '₨'],
  IRR: ['ریال'],
  JOD: ['د.أ'],
  JPY: ['円'],
  KRW: ['원'],
  KWD: ['د.ك'],
  LKR: ['Rs'],
  MAD: ['د.م', 'DH'],
  MXN: ['Mex$'],
  NPR: ['Rs', 'रु', 'नेरू'],
  PEN: ['S/'],
  PKR: ['Rs'],
  PLN: ['zl'],
  QAR: ['ر.ق', 'QR'],
  RUB: ['руб', 'р'],
  SAR: ['ر.س', 'SR'],
  SGD: ['S$'],
  TRY: ['TL'],
  TWD: ['元'],
  UAH: ['грн'],
  VND: ['đ'],
};

/** Returns every lowercase spelling of `currency`, longest first, such as usd, us$ and $. */
export function listCurrencySymbols(currency) {
  const symbol = getSymbolFromCurrency(currency) ?? currency;
  // "NT$" is also written "$", and "$" is also written with the country code on either side.
  const sign = symbol.endsWith('$') ? '$' : symbol;
  const country = currency.slice(0, 2);
  const countrySigns = ['', ' '].flatMap((gap) => [country + gap + sign, sign + gap + country]);
  const spellings = [currency, symbol, sign, ...countrySigns];
  return [...spellings, ...(LOCAL_SYMBOLS[currency] ?? [])]
    .map((spelling) => spelling.toLowerCase())
    .flatMap((spelling) => (/\p{L}$/u.test(spelling) ? [`${spelling}.`, spelling] : [spelling]))
    .sort((first, second) => second.length - first.length);
}

/** Whether `text` holds any currency sign, or is the code or symbol of any currency. */
export function hasCurrencySymbol(text) {
  const letters = text.replace(/[\d\s.,':]/g, '');
  return (
    /\p{Sc}/u.test(text) ||
    getSymbolFromCurrency(letters) !== undefined ||
    Object.values(getSymbolFromCurrency.currencySymbolMap).some(
      (symbol) => symbol.length > 1 && symbol.toLowerCase() === letters,
    )
  );
}
