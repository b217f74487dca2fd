import { z } from 'zod';
import { normalizeDigits } from '../money/index.js';
import { createTextField } from './formFields.js';
import { LIMITS } from './limits.js';
import { createTextSchema, emailSchema } from './values.js';

const MIN_PASSWORD_LENGTH = 8;

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const emailFormSchema = z.object({ email: emailSchema });

// Signing in also creates the account, so the rule for new passwords applies.
export const signInFormSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

export const newPasswordFormSchema = z.object({ password: passwordSchema });

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform(text => normalizeDigits(text).replace(/[\s-]/g, ''))
    .pipe(
      z.string().regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'),
    ),
});

export const emailMessageFormSchema = z.object({
  to: emailSchema,
  subject: createTextField(
    createTextSchema(LIMITS.subjectLength).min(1, 'Enter a subject.'),
  ),
  body: createTextSchema(LIMITS.messageLength),
});
