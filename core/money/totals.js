import Big from 'big.js';
import { UserFacingError } from '../errors/index.js';
import { computePercentage, roundAmount, sumAmounts } from './arithmetic.js';
import { computeTaxes } from './taxes.js';

export const computeLineTotal = ({ quantity, unitPrice }) =>
  roundAmount(new Big(quantity).times(unitPrice));

const computeDiscount = ({ discount = 0, discountPct = null }, subtotal) => {
  const amount =
    discountPct === null ? discount : computePercentage(subtotal, discountPct);
  if (amount < 0) {
    throw new RangeError(`discount must be at least 0, received ${amount}`);
  }
  if (amount > subtotal) {
    throw new UserFacingError(
      'discount-too-large',
      "The discount can't be more than the subtotal.",
    );
  }
  return amount;
};

/**
 * Computes every figure of a document in minor units. `taxable` is net of tax,
 * also when prices include it, so `total` is always `taxable + tax`.
 * Throws a UserFacingError if the discount exceeds the subtotal or a figure exceeds MAX_AMOUNT.
 */
export const computeTotals = document => {
  const lineTotals = document.lines.map(computeLineTotal);
  const subtotal = roundAmount(sumAmounts(lineTotals));
  const discount = computeDiscount(document, subtotal);
  const taxes = computeTaxes(document, { lineTotals, discount });
  const tax = sumAmounts(taxes.map(row => row.amount));
  const taxable = subtotal - discount - (document.pricesIncludeTax ? tax : 0);
  const total = roundAmount(taxable + tax);
  return { lineTotals, subtotal, discount, taxable, taxes, tax, total };
};

/** Returns the amount that `deposit` ({amount}, {pct} or null) requests, at most `total`. */
export const computeDeposit = (deposit, total) =>
  deposit
    ? Math.min(deposit.amount ?? computePercentage(total, deposit.pct), total)
    : 0;
