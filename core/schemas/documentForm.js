import { z } from 'zod';
import {
  createAmountField,
  createQuantityField,
  createRateField,
  createTextFields,
  taxFields,
  toAmountText,
  toDecimalText,
  toTaxFormValues,
} from './formFields.js';
import { pickFields } from './pickFields.js';
import { createLinesSchema, documentShape, lineSchema } from './records.js';
import { checkTotals } from './totalsCheck.js';

const DATE_FIELDS = ['issueDate', 'dueDate', 'validUntil', 'supplyDate'];
const TEXT_FIELDS = ['jobAddress', 'orderNumber', 'notes'];

const adjustmentTypeSchema = z.enum(['amount', 'percent']);

export const createLineFormSchema = ({ currency, locale }) =>
  z.object({
    ...lineSchema.shape,
    ...createTextFields(lineSchema.shape, ['description', 'unit']),
    quantity: createQuantityField({ locale }),
    unitPrice: createAmountField({ currency, locale }),
    taxRatePct: createRateField({ emptyValue: null }),
  });

/** An unpriced `line` gets a blank price field; what the owner types there is a stated price. */
export const toLineFormValues = (line, { currency, locale }) => ({
  ...line,
  quantity: toDecimalText(line.quantity, { locale }),
  unitPrice: toAmountText(line.unitPrice, { currency, locale }),
  taxRatePct: toDecimalText(line.taxRatePct, { locale }),
  priceSource: line.priceSource ?? 'stated',
});

/** Fields for a discount or deposit, keyed by the type that the owner chose. */
export const createAdjustmentFields = ({ currency, locale }) => ({
  amount: createAmountField({ currency, locale, emptyValue: 0 }),
  percent: createRateField(),
});

export const toDiscountFields = (type, value) =>
  type === 'percent'
    ? { discount: 0, discountPct: value || null }
    : { discount: value, discountPct: null };

const toDeposit = (type, value) => {
  if (value === 0) {
    return null;
  }
  return type === 'percent' ? { pct: value } : { amount: value };
};

const addIssue = (context, field, message) =>
  context.addIssue({ code: 'custom', path: [field], message });

const checkRelatedFields = (fields, context) => {
  for (const name of ['dueDate', 'validUntil']) {
    if (fields[name] !== null && fields[name] < fields.issueDate) {
      addIssue(context, name, "This can't be before the issue date.");
    }
  }
  const totals = checkTotals(fields, context);
  if (totals && fields.deposit?.amount > totals.total) {
    addIssue(context, 'deposit', "The deposit can't be more than the total.");
  }
};

/** Parses the Editor's values to document fields. */
export const createDocumentFormSchema = ({ currency, locale }) => {
  const adjustmentFields = createAdjustmentFields({ currency, locale });
  return z
    .object({
      ...pickFields(documentShape, DATE_FIELDS),
      ...createTextFields(documentShape, TEXT_FIELDS),
      ...taxFields,
      discount: z.string(),
      discountType: adjustmentTypeSchema,
      deposit: z.string(),
      depositType: adjustmentTypeSchema,
      lines: createLinesSchema(createLineFormSchema({ currency, locale })),
    })
    .transform(({ discountType, depositType, ...values }, context) => {
      const parseAdjustment = (name, type) => {
        const { data = 0, error } = adjustmentFields[type].safeParse(
          values[name],
        );
        if (error) {
          addIssue(context, name, error.issues[0].message);
        }
        return data;
      };
      const fields = {
        ...values,
        ...toDiscountFields(
          discountType,
          parseAdjustment('discount', discountType),
        ),
        deposit: toDeposit(
          depositType,
          parseAdjustment('deposit', depositType),
        ),
      };
      checkRelatedFields(fields, context);
      return fields;
    });
};

export const toDocumentFormValues = (document, { locale }) => {
  const { currency, discount, discountPct, deposit } = document;
  const toAdjustmentText = (amount, pct) =>
    pct
      ? toDecimalText(pct, { locale })
      : toAmountText(amount || null, { currency, locale });
  return {
    ...pickFields(document, [...DATE_FIELDS, ...TEXT_FIELDS]),
    ...toTaxFormValues(document, { locale }),
    discount: toAdjustmentText(discount, discountPct),
    discountType: discountPct ? 'percent' : 'amount',
    deposit: toAdjustmentText(deposit?.amount, deposit?.pct),
    depositType: deposit?.amount ? 'amount' : 'percent',
    lines: document.lines.map(line =>
      toLineFormValues(line, { currency, locale }),
    ),
  };
};
