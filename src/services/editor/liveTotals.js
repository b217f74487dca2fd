import {
  computeDeposit,
  computeFormTotals,
  createAmountField,
  createRateField,
  memoizeFactory,
} from '@chalkbill/core';

const getDepositFields = memoizeFactory((currency, locale) => ({
  amount: createAmountField({ currency, locale }).transform(amount => ({
    amount,
  })),
  percent: createRateField().transform(pct => ({ pct })),
}));

/** Computes the document-level figures of the Editor's `values` while they are typed. */
export const computeLiveTotals = (values, { locale }) => {
  const { currency, depositType, pricesIncludeTax } = values;
  const { subtotal, discount, taxes, total } = computeFormTotals(values, {
    currency,
    locale,
  });
  const depositField = getDepositFields(currency, locale)[depositType];
  return {
    currency,
    pricesIncludeTax,
    subtotal,
    discount,
    taxes,
    total,
    deposit: computeDeposit(depositField.safeParse(values.deposit).data, total),
  };
};
