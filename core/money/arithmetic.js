import Big from 'big.js';
import { UserFacingError } from '../errors/index.js';
import { currencyDigits } from './currencies.js';

// A double holds any 15-digit decimal exactly, in minor or major units.
export const MAX_AMOUNT = 999999999999999;

// Applies to quantities and percentages.
export const MAX_DECIMAL_DIGITS = 4;

/** Rounds `value` to integer minor units, halves away from zero. Throws above MAX_AMOUNT. */
export const roundAmount = value => {
  const rounded = new Big(value).round(0, Big.roundHalfUp).toNumber();
  if (Math.abs(rounded) > MAX_AMOUNT) {
    throw new UserFacingError('amount-too-large', 'That amount is too large.');
  }
  return rounded;
};

export const sumAmounts = amounts =>
  amounts.reduce((sum, amount) => sum + amount, 0);

export const computePercentage = (amount, pct) =>
  roundAmount(new Big(amount).times(pct).times(0.01));

export const toMinorUnits = (majorUnits, currency) =>
  roundAmount(new Big(majorUnits).times(10 ** currencyDigits(currency)));

export const toMajorUnits = (amount, currency) =>
  amount / 10 ** currencyDigits(currency);

export const fitsDecimalDigits = (value, digitCount) =>
  new Big(value).round(digitCount).eq(value);

/**
 * Splits `amount` in proportion to `weights` by largest remainder, so the
 * shares sum to `amount`. Equal remainders favor the lower index.
 */
export const allocateAmount = (amount, weights) => {
  if (amount === 0) {
    return weights.map(() => 0);
  }
  const totalWeight = sumAmounts(weights);
  const quotas = weights.map((weight, index) => {
    const product = new Big(amount).times(weight);
    const remainder = product.mod(totalWeight);
    const floor = product.minus(remainder).div(totalWeight).toNumber();
    return { index, floor, remainder };
  });
  const shares = quotas.map(quota => quota.floor);
  const unallocated = amount - sumAmounts(shares);
  quotas.sort((a, b) => b.remainder.cmp(a.remainder) || a.index - b.index);
  for (const { index } of quotas.slice(0, unallocated)) {
    shares[index] += 1;
  }
  return shares;
};
