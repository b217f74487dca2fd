import { createSearchMatcher, normalizeForSearch } from '../text/index.js';
import { CURRENCY_ROWS } from './currencyTable.js';

export const CURRENCIES = CURRENCY_ROWS.map(
  ([code, digits, name, ...signs]) => ({ code, digits, name, signs }),
);

const CURRENCIES_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export const isCurrencyCode = code => CURRENCIES_BY_CODE.has(code);

export const getCurrency = code => {
  if (!isCurrencyCode(code)) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${code}`);
  }
  return CURRENCIES_BY_CODE.get(code);
};

export const currencyDigits = code => getCurrency(code).digits;

export const getCurrencyName = code => getCurrency(code).name;

/** Matches by code, name or sign. Currencies whose code starts with `query` come first. */
export const searchCurrencies = query => {
  const codePrefix = query.trim().toUpperCase();
  const matchesQuery = createSearchMatcher(query);
  const matches = CURRENCIES.filter(({ code, name, signs }) =>
    matchesQuery(normalizeForSearch([code, name, ...signs].join(' '))),
  );
  return [
    ...matches.filter(({ code }) => code.startsWith(codePrefix)),
    ...matches.filter(({ code }) => !code.startsWith(codePrefix)),
  ];
};
