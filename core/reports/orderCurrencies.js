/** Returns `defaultCurrency`, then the other `currencies` alphabetically. */
export const orderCurrencies = (currencies, defaultCurrency) => [
  defaultCurrency,
  ...currencies.filter(currency => currency !== defaultCurrency).sort(),
];
