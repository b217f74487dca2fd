import { z } from 'zod';

import { normalizeDigits } from '../money/index.js';
import { createTextSchema, emailSchema } from './values.js';

export const CODE_LENGTH = 6;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1000;
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email.`;

/** Lower case, as Firebase Auth stores it. */
export const accountEmailSchema = emailSchema.toLowerCase();

export const oneTimeCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(text => normalizeDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

export const newPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
