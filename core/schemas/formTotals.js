import { UserFacingError } from '../errors/index.js';
import { computeTotals } from '../money/index.js';
import { memoizeFactory } from '../text/memoizeFactory.js';
import {
  createAdjustmentFields,
  createLineFormSchema,
  toDiscountFields,
} from './documentForm.js';

const getFields = memoizeFactory((currency, locale) => ({
  ...createLineFormSchema({ currency, locale }).shape,
  ...createAdjustmentFields({ currency, locale }),
}));

const computeAvailableTotals = document => {
  try {
    return computeTotals(document);
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return computeAvailableTotals(
      error.code === 'discount-too-large'
        ? { ...document, discount: 0 }
        : { lines: document.lines.map(line => ({ ...line, unitPrice: 0 })) },
    );
  }
};

/**
 * Computes totals from the Editor's values while they are being typed. An
 * invalid field counts as 0; the form schema reports it and blocks the save.
 */
export const computeFormTotals = (values, { currency, locale }) => {
  const fields = getFields(currency, locale);
  const parseField = (name, text, fallback = 0) =>
    fields[name].safeParse(text).data ?? fallback;
  return computeAvailableTotals({
    ...toDiscountFields(
      values.discountType,
      parseField(values.discountType, values.discount),
    ),
    taxRatePct: parseField('percent', values.taxRatePct),
    taxName: values.taxName,
    secondTax: {
      name: values.secondTax.name,
      ratePct: parseField('percent', values.secondTax.ratePct),
    },
    pricesIncludeTax: values.pricesIncludeTax,
    lines: values.lines.map(line => ({
      quantity: parseField('quantity', line.quantity),
      unitPrice: parseField('unitPrice', line.unitPrice),
      taxRatePct: parseField('taxRatePct', line.taxRatePct, null),
    })),
  });
};
