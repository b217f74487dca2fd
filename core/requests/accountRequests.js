import { z } from 'zod';

import { accountEmailSchema, oneTimeCodeSchema } from '../schemas/index.js';

export const requestCodeRequestSchema = z.strictObject({
  email: accountEmailSchema,
});

export const verifyCodeRequestSchema = z.strictObject({
  email: accountEmailSchema,
  code: oneTimeCodeSchema,
});

export const confirmEmailRequestSchema = z.strictObject({
  code: oneTimeCodeSchema,
});

export const deleteAccountRequestSchema = z.strictObject({});
