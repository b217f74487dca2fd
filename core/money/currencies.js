import { createSearchMatcher, normalizeForSearch } from '../text/index.js';
import { CURRENCY_ROWS } from './currencyTable.js';

export const CURRENCIES = CURRENCY_ROWS.map(
  ([code, digits, name, ...signs]) => ({ code, digits, name, signs }),
);

const CURRENCIES_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD'];

const CURRENCIES_IN_SEARCH_ORDER = [
  ...COMMON_CURRENCY_CODES.map(code => CURRENCIES_BY_CODE.get(code)),
  ...CURRENCIES.filter(({ code }) => !COMMON_CURRENCY_CODES.includes(code)),
];

export const isCurrencyCode = code => CURRENCIES_BY_CODE.has(code);

export const getCurrency = code => {
  if (!isCurrencyCode(code)) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${code}`);
  }
  return CURRENCIES_BY_CODE.get(code);
};

export const currencyDigits = code => getCurrency(code).digits;

export const getCurrencyName = code => getCurrency(code).name;

/** Matches by code, name or sign. Codes that start with `query` come first, then common currencies. */
export const searchCurrencies = query => {
  const codePrefix = query.trim().toUpperCase();
  const matchesQuery = createSearchMatcher(query);
  const matches = CURRENCIES_IN_SEARCH_ORDER.filter(({ code, name, signs }) =>
    matchesQuery(normalizeForSearch([code, name, ...signs].join(' '))),
  );
  return [
    ...matches.filter(({ code }) => code.startsWith(codePrefix)),
    ...matches.filter(({ code }) => !code.startsWith(codePrefix)),
  ];
};
