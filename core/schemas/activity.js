import { z } from 'zod';
import { LIMITS } from './limits.js';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  paymentAmountSchema,
  paymentMethodSchema,
  shortTextSchema,
  timestampSchema,
} from './values.js';

const channelSchema = z.enum(['email', 'share', 'manual']);

export const paymentShape = {
  currency: currencySchema,
  amount: paymentAmountSchema,
  date: dateSchema,
  method: paymentMethodSchema,
  note: createTextSchema(LIMITS.paymentNoteLength),
};

const createEntrySchema = (kind, shape = {}) =>
  z.strictObject({
    id: idSchema,
    kind: z.literal(kind),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deviceId: idSchema,
    withdrawn: z.boolean(),
    ...shape,
  });

export const activityEntrySchema = z.discriminatedUnion('kind', [
  createEntrySchema('sent', {
    number: shortTextSchema,
    currency: currencySchema,
    total: amountSchema,
    contentHash: idSchema.optional(),
    channel: channelSchema,
  }),
  createEntrySchema('accepted'),
  createEntrySchema('declined'),
  createEntrySchema('converted', { invoiceId: idSchema }),
  createEntrySchema('reminded', { channel: channelSchema }),
  createEntrySchema('voided'),
  createEntrySchema('settled', {
    currency: currencySchema,
    total: amountSchema,
    date: dateSchema,
    seenRefundCount: z.int().min(0).optional(),
  }),
  createEntrySchema('payment', paymentShape),
  createEntrySchema('refund', paymentShape),
]);
