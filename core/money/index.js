export {
  MAX_AMOUNT,
  MAX_DECIMAL_DIGITS,
  computePercentage,
  fitsDecimalDigits,
  sumAmounts,
  toMajorUnits,
  toMinorUnits,
} from './arithmetic.js';
export {
  CURRENCIES,
  currencyDigits,
  getCurrencyName,
  isCurrencyCode,
  searchCurrencies,
} from './currencies.js';
export { normalizeDigits } from './digits.js';
export {
  formatAmount,
  formatAmountInput,
  formatDecimal,
  getCurrencySymbol,
} from './format.js';
export { parseAmount, parseDecimal, parsePercentage } from './parse.js';
export { findSecondTaxRow } from './taxes.js';
export { computeDeposit, computeLineTotal, computeTotals } from './totals.js';
