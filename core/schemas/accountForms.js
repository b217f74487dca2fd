import { z } from 'zod';
import { newPasswordSchema } from './accountFields.js';
import { emailSchema } from './values.js';

export const emailFormSchema = z.object({ email: emailSchema });

// Signing in also creates the account, so the rule for new passwords applies.
export const signInFormSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const newPasswordFormSchema = z.object({ password: newPasswordSchema });
