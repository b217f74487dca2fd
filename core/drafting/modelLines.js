import { z } from 'zod';
import { MAX_DECIMAL_DIGITS, toMinorUnits } from '../money/index.js';
import { LIMITS } from '../schemas/index.js';

const MAX_DESCRIPTION_LENGTH = 1000;
// In major units. A full draft of such lines still totals below MAX_AMOUNT.
const MAX_LINE_TOTAL = 1e9;

const refSchema = z.string().nullable().catch(null);

const modelLineSchema = z
  .object({
    description: z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH),
    quantity: z
      .number()
      .transform(value => Number(value.toFixed(MAX_DECIMAL_DIGITS)))
      .pipe(z.number().positive().max(LIMITS.quantity)),
    unit: z.string().trim().max(LIMITS.unitLength).catch(''),
    unitPrice: z.number().min(0).max(MAX_LINE_TOTAL).nullable(),
    statedPriceRef: refSchema,
    priceBookRef: refSchema,
    quote: refSchema,
  })
  .refine(line => line.quantity * line.unitPrice <= MAX_LINE_TOTAL);

/** Validates one line of a reply and converts its price to minor units; null if it is invalid. */
export const readModelLine = (value, currency) => {
  const { data: line } = modelLineSchema.safeParse(value);
  if (!line) {
    return null;
  }
  const unitPrice =
    line.unitPrice === null ? null : toMinorUnits(line.unitPrice, currency);
  return { ...line, unitPrice };
};
