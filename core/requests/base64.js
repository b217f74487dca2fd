import { z } from 'zod';
import { isBase64 } from '../text/index.js';

export const getBase64Length = byteCount => Math.ceil(byteCount / 3) * 4;

export const createBase64Schema = ({
  maxBytes,
  tooLargeMessage,
  invalidMessage,
}) =>
  z
    .string(invalidMessage)
    .max(getBase64Length(maxBytes), { error: tooLargeMessage, abort: true })
    .refine(isBase64, invalidMessage);
