// Form fields take typed text and pipe the parsed value into the record's own rule.
import { z } from 'zod';
import { UserFacingError } from '../errors/index.js';
import {
  formatAmountInput,
  formatDecimal,
  parseAmount,
  parseDecimal,
  parsePercentage,
} from '../money/index.js';
import {
  amountSchema,
  quantitySchema,
  ratePctSchema,
  shortTextSchema,
} from './values.js';

export const createTextField = schema => z.string().trim().pipe(schema);

const createNumericField = (parseText, { schema, emptyValue }) =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      try {
        return text === '' ? emptyValue : parseText(text);
      } catch (error) {
        if (!(error instanceof UserFacingError)) {
          throw error;
        }
        context.addIssue({ code: 'custom', message: error.message });
        return z.NEVER;
      }
    })
    .pipe(schema);

/** Blank text becomes `emptyValue`; the default, null, makes the field required. */
export const createAmountField = ({
  currency,
  locale,
  schema = amountSchema,
  emptyValue = null,
}) =>
  createNumericField(text => parseAmount(text, { currency, locale }), {
    schema,
    emptyValue,
  });

export const createDecimalField = ({ locale, schema }) =>
  createNumericField(text => parseDecimal(text, { locale }), {
    schema,
    emptyValue: null,
  });

export const createQuantityField = ({ locale }) =>
  createDecimalField({ locale, schema: quantitySchema });

export const createRateField = ({ emptyValue = 0 } = {}) =>
  createNumericField(parsePercentage, {
    schema: ratePctSchema.nullable(),
    emptyValue,
  });

const secondTaxField = z
  .object({
    name: createTextField(shortTextSchema),
    ratePct: createRateField({ emptyValue: null }),
  })
  .refine(({ name, ratePct }) => name !== '' || !ratePct, {
    path: ['name'],
    message: 'Enter the name of this tax.',
  })
  .refine(({ name, ratePct }) => name === '' || ratePct !== null, {
    path: ['ratePct'],
    message: 'Enter the rate of this tax.',
  })
  .transform(tax => (tax.name === '' ? null : tax));

export const taxFields = {
  taxRatePct: createRateField(),
  taxName: createTextField(shortTextSchema),
  secondTax: secondTaxField,
  pricesIncludeTax: z.boolean(),
};

export const toDecimalText = (value, { locale }) =>
  value === null ? '' : formatDecimal(value, { locale });

export const toAmountText = (amount, { currency, locale }) =>
  amount === null ? '' : formatAmountInput(amount, { currency, locale });

export const toTaxFormValues = (
  { taxRatePct, taxName, secondTax, pricesIncludeTax },
  { locale },
) => ({
  taxRatePct: toDecimalText(taxRatePct, { locale }),
  taxName,
  secondTax: {
    name: secondTax?.name ?? '',
    ratePct: toDecimalText(secondTax?.ratePct ?? null, { locale }),
  },
  pricesIncludeTax,
});

export const createTextFields = (shape, fieldNames) =>
  Object.fromEntries(
    fieldNames.map(name => [name, createTextField(shape[name])]),
  );
