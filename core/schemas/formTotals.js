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

const parseField = (field, text, fallback = 0) =>
  field.safeParse(text).data ?? fallback;

/** Returns a parser that reuses its previous call's results, so a keystroke parses one line. */
const getLinesParser = memoizeFactory((currency, locale) => {
  const fields = getFields(currency, locale);
  let previousLinesByText = new Map();
  return lines => {
    const entries = lines.map(({ quantity, unitPrice, taxRatePct }) => {
      const text = [quantity, unitPrice, taxRatePct].join('\0');
      const line = previousLinesByText.get(text) ?? {
        quantity: parseField(fields.quantity, quantity),
        unitPrice: parseField(fields.unitPrice, unitPrice),
        taxRatePct: parseField(fields.taxRatePct, taxRatePct, null),
      };
      return [text, line];
    });
    previousLinesByText = new Map(entries);
    return entries.map(([, line]) => line);
  };
});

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
  const { discountType, discount, secondTax } = values;
  const fields = getFields(currency, locale);
  return computeAvailableTotals({
    ...toDiscountFields(
      discountType,
      parseField(fields[discountType], discount),
    ),
    taxRatePct: parseField(fields.percent, values.taxRatePct),
    taxName: values.taxName,
    secondTax: {
      name: secondTax.name,
      ratePct: parseField(fields.percent, secondTax.ratePct),
    },
    pricesIncludeTax: values.pricesIncludeTax,
    lines: getLinesParser(currency, locale)(values.lines),
  });
};
