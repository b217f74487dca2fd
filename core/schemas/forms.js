import { z } from 'zod';
import { formatAmount } from '../money/index.js';
import { paymentShape } from './activity.js';
import {
  createAmountField,
  createTextField,
  createTextFields,
} from './formFields.js';
import { clientSchema, priceSchema } from './records.js';

const CLIENT_FIELDS = ['name', 'email', 'phone', 'address', 'taxId', 'notes'];

export const clientFormSchema = z.object(
  createTextFields(clientSchema.shape, CLIENT_FIELDS),
);

export const toClientFormValues = client =>
  Object.fromEntries(CLIENT_FIELDS.map(name => [name, client?.[name] ?? '']));

export const createPriceFormSchema = ({ currency, locale }) =>
  z.object({
    ...createTextFields(priceSchema.shape, ['description', 'unit']),
    unitPrice: createAmountField({ currency, locale }),
  });

/** Serves payments and refunds. For a refund, `maxAmount` is what has been paid. */
export const createPaymentFormSchema = ({
  currency,
  locale,
  maxAmount = null,
}) => {
  const schema =
    maxAmount === null
      ? paymentShape.amount
      : paymentShape.amount.max(
          maxAmount,
          `You can refund up to ${formatAmount(maxAmount, {
            currency,
            locale,
          })}.`,
        );
  return z.object({
    amount: createAmountField({ currency, locale, schema }),
    date: paymentShape.date,
    method: paymentShape.method,
    note: createTextField(paymentShape.note),
  });
};
