import { z } from 'zod';

import {
  accountEmailSchema,
  idSchema,
  oneTimeCodeSchema,
} from '../schemas/index.js';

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

export const checkAccountRequestSchema = z.strictObject({ uid: idSchema });
