// Rules for single values, shared by records, requests and forms. Messages are shown to users.
import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { isCalendarDate } from '../dates/index.js';
import {
  MAX_AMOUNT,
  MAX_DECIMAL_DIGITS,
  fitsDecimalDigits,
  isCurrencyCode,
} from '../money/index.js';
import { PAYMENT_METHODS, TRADES } from './constants.js';
import { LIMITS } from './limits.js';

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const formatLimit = limit =>
  String(limit).replace(/\B(?=(\d{3})+$)/g, ',');

export const createTextSchema = maxLength =>
  z
    .string()
    .max(maxLength, `Use at most ${formatLimit(maxLength)} characters.`);

// Ids become Firestore document ids, storage keys and file names.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/);

export const timestampSchema = z.int().min(0);

export const dateSchema = z
  .string('Choose a date.')
  .refine(isCalendarDate, 'Choose a date.');

export const currencySchema = z
  .string('Choose a currency.')
  .refine(isCurrencyCode, 'Choose a currency.');

export const tradeSchema = z.enum(TRADES, 'Choose your trade.');

export const paymentMethodSchema = z.enum(
  PAYMENT_METHODS,
  'Choose how it was paid.',
);

export const nameSchema = createTextSchema(LIMITS.nameLength);
export const shortTextSchema = createTextSchema(LIMITS.shortTextLength);
export const addressSchema = createTextSchema(LIMITS.addressLength);
export const notesSchema = createTextSchema(LIMITS.notesLength);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const unitSchema = createTextSchema(LIMITS.unitLength);
export const prefixSchema = createTextSchema(LIMITS.prefixLength);

export const amountSchema = z
  .int('Enter an amount.')
  .min(0, "This can't be negative.")
  .max(MAX_AMOUNT, 'That amount is too large.');

export const paymentAmountSchema = amountSchema.min(
  1,
  'Enter an amount greater than 0.',
);

const decimalSchema = z
  .number('Enter a number.')
  .refine(
    value => fitsDecimalDigits(value, MAX_DECIMAL_DIGITS),
    `Use at most ${MAX_DECIMAL_DIGITS} decimals.`,
  );

export const quantitySchema = decimalSchema
  .gt(0, 'Quantity must be greater than 0.')
  .max(
    LIMITS.quantity,
    `Quantity can be at most ${formatLimit(LIMITS.quantity)}.`,
  );

const RATE_MESSAGE = 'Enter a percentage from 0 to 100.';
export const ratePctSchema = decimalSchema
  .min(0, RATE_MESSAGE)
  .max(100, RATE_MESSAGE);

const createIntegerSchema = (min, max) => {
  const message = `Enter a whole number from ${min} to ${formatLimit(max)}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const counterSchema = createIntegerSchema(1, LIMITS.counter);
export const termDaysSchema = createIntegerSchema(0, LIMITS.termDays);

// The HTML pattern allows every legal local part ("r&d@"), but also a domain without a dot.
const isEmailAddress = text =>
  text.length <= LIMITS.emailLength &&
  z.regexes.html5Email.test(text) &&
  /\.[a-z][a-z\d-]+$/i.test(text) &&
  !/^\.|\.\.|\.@/.test(text);

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .refine(isEmailAddress, EMAIL_MESSAGE);

export const optionalEmailSchema = z
  .string()
  .refine(text => text === '' || isEmailAddress(text), EMAIL_MESSAGE);

export const optionalIbanSchema = z
  .string()
  .refine(
    text => text === '' || isValidIBAN(text),
    "That IBAN isn't valid. Check it against your bank statement.",
  );

export const optionalLinkSchema = createTextSchema(LIMITS.linkLength).regex(
  /^(https?:\/\/[^\s./?#@:]+(\.[^\s./?#@:]+)+(:\d+)?([/?#]\S*)?)?$/i,
  'Enter a web address like https://example.com/pay.',
);

export const colorSchema = z
  .string()
  .regex(/^#[\da-f]{6}$/i, 'Enter a color like #1A73E8.');
