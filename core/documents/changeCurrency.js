import { UserFacingError } from '../errors/index.js';
import {
  currencyDigits,
  fitsDecimalDigits,
  toMajorUnits,
  toMinorUnits,
} from '../money/index.js';
import { deriveDocumentState } from './state.js';

/** Changes the currency and keeps each figure as typed: 150.00 USD becomes 150 JPY. */
export const changeCurrency = (document, currency, { sourceEstimate } = {}) => {
  if (currency === document.currency) {
    return document;
  }
  if (deriveDocumentState(document, { sourceEstimate }).isCurrencyLocked) {
    throw new UserFacingError(
      'currency-locked',
      `A payment was recorded in ${document.currency}, so the currency can't change.`,
    );
  }
  const rescale = amount =>
    toMinorUnits(toMajorUnits(amount, document.currency), currency);
  const rescaleExactly = (amount, subject) => {
    if (
      !fitsDecimalDigits(
        toMajorUnits(amount, document.currency),
        currencyDigits(currency),
      )
    ) {
      throw new UserFacingError(
        'invalid-number',
        `${subject} has more decimals than ${currency} allows. Change it first.`,
      );
    }
    return rescale(amount);
  };
  const { discount, deposit, lines } = document;
  return {
    ...document,
    currency,
    discount: rescaleExactly(discount, 'The discount'),
    deposit: deposit?.amount
      ? { amount: rescaleExactly(deposit.amount, 'The deposit') }
      : deposit,
    lines: lines.map((line, index) => ({
      ...line,
      unitPrice: rescaleExactly(
        line.unitPrice,
        `The price of item ${index + 1}`,
      ),
      basePrice: line.basePrice === null ? null : rescale(line.basePrice),
    })),
  };
};
