import { z } from 'zod';

// No repeated group: one overflows the regex engine's stack on megabytes of input.
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

export const getBase64Length = byteCount => Math.ceil(byteCount / 3) * 4;

export const createBase64Schema = ({
  maxBytes,
  tooLargeMessage,
  invalidMessage,
}) =>
  z
    .string(invalidMessage)
    .max(getBase64Length(maxBytes), { error: tooLargeMessage, abort: true })
    .regex(BASE64_PATTERN, invalidMessage);
