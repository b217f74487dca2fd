import {
  currencyDigits,
  formatAmount,
  getCurrencySymbol,
  searchCurrencies,
  toMinorUnits,
} from './index.js';

test.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['IQD', 3],
  ['RSD', 2],
  ['CLF', 4],
])('%s has %d digits', (currency, expected) => {
  expect(currencyDigits(currency)).toBe(expected);
});

test('an unknown currency has no default digits', () => {
  expect(() => currencyDigits('ABC')).toThrow('received ABC');
});

test.each([
  ['cad', 'CAD'],
  ['zloty', 'PLN'],
  ['dollar new zealand', 'NZD'],
  ['€', 'EUR'],
  ['ind', 'IDR'],
  ['euro', 'EUR'],
  ['pound', 'GBP'],
  ['dollar', 'USD'],
])('searching for %j lists %s first', (query, expected) => {
  expect(searchCurrencies(query)[0].code).toBe(expected);
});

test.each([
  [123456, 'USD', 'en-US', '$1,234.56'],
  [123456, 'EUR', 'de-DE', '1.234,56\u00a0€'],
  [123456, 'JPY', 'en-US', '¥123,456'],
  [123456, 'IQD', 'en-US', 'IQD\u00a0123.456'],
  [-250, 'USD', 'en-US', '-$2.50'],
  [-0, 'USD', 'en-US', '$0.00'],
])('formats %d %s in %s as %j', (amount, currency, locale, expected) => {
  expect(formatAmount(amount, { currency, locale })).toBe(expected);
});

test.each([
  ['CAD', 'en-US', 'CA$'],
  ['CAD', 'en-CA', '$'],
  ['EUR', 'de-DE', '€'],
  ['JPY', 'en-US', '¥'],
])('the symbol of %s in %s is %j', (currency, locale, expected) => {
  expect(getCurrencySymbol(currency, { locale })).toBe(expected);
});

test.each([
  [1.005, 'USD', 101],
  [1499.5, 'JPY', 1500],
  [1.2345, 'KWD', 1235],
])('toMinorUnits rounds %d %s to %d', (majorUnits, currency, expected) => {
  expect(toMinorUnits(majorUnits, currency)).toBe(expected);
});
