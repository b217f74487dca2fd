import { z } from 'zod';
import { createDraftLine } from '../pricing/draftLines.js';
import {
  MAX_PROMPT_DESCRIPTION_LENGTH,
  MAX_RELEVANT_PRICES,
} from '../pricing/matching/priceMatcher.js';
import { getBase64Length } from '../requests/index.js';
import {
  LIMITS,
  amountSchema,
  currencySchema,
  idSchema,
  quantitySchema,
  ratePctSchema,
  tradeSchema,
} from '../schemas/index.js';
import { isBase64 } from '../text/index.js';

const MAX_LOCALE_LENGTH = 64;
// The base64 form of each format's leading bytes.
const IMAGE_SIGNATURES = { 'image/jpeg': '/9j/', 'image/png': 'iVBORw0KGg' };
const NOT_A_PHOTO = "That file isn't a JPEG or PNG photo.";

export const MAX_PHOTO_BASE64_LENGTH = getBase64Length(LIMITS.photoBytes);

// The callable protocol sends undefined as null.
const withDefault = (schema, defaultValue) =>
  schema.nullish().transform(value => value ?? defaultValue);

const isLocale = locale => {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
};

const createTextSchema = (name, maxLength) =>
  z
    .string()
    .trim()
    .max(
      maxLength,
      `Keep the ${name} to ${maxLength.toLocaleString('en-US')} characters.`,
    );

const photoSchema = z
  .object({
    mimeType: z.enum(Object.keys(IMAGE_SIGNATURES), NOT_A_PHOTO),
    base64: z.string().max(MAX_PHOTO_BASE64_LENGTH, 'That photo is too large.'),
  })
  .refine(
    ({ mimeType, base64 }) =>
      base64.startsWith(IMAGE_SIGNATURES[mimeType]) && isBase64(base64),
    NOT_A_PHOTO,
  );

const unitSchema = z.string().max(LIMITS.unitLength);

const priceBookEntrySchema = z.object({
  description: z.string().max(MAX_PROMPT_DESCRIPTION_LENGTH),
  unit: unitSchema,
  unitPrice: amountSchema,
});

// Unknown fields are stripped, so nothing else can reach the model.
const commonFields = {
  requestId: idSchema,
  trade: tradeSchema,
  currency: currencySchema,
  taxRatePct: ratePctSchema,
  documentType: withDefault(z.enum(['estimate', 'invoice']), 'estimate'),
  locale: withDefault(
    z.string().max(MAX_LOCALE_LENGTH).refine(isLocale),
    'en-US',
  ),
  priceBook: withDefault(
    z.array(priceBookEntrySchema).max(MAX_RELEVANT_PRICES),
    [],
  ),
};

export const generateRequestSchema = z
  .object({
    ...commonFields,
    text: withDefault(
      createTextSchema('description', LIMITS.jobTextLength),
      '',
    ),
    transcript: withDefault(
      createTextSchema('transcript', LIMITS.transcriptLength),
      '',
    ),
    photos: withDefault(
      z
        .array(photoSchema)
        .max(LIMITS.jobPhotoCount, `Add up to ${LIMITS.jobPhotoCount} photos.`),
      [],
    ),
  })
  .refine(
    ({ text, transcript, photos }) => text || transcript || photos?.length > 0,
    'Describe the job, record a note or add a photo.',
  );

const revisionLineSchema = z.object({
  id: idSchema,
  description: z.string().max(LIMITS.descriptionLength),
  quantity: quantitySchema,
  unit: unitSchema,
  unitPrice: amountSchema.nullable(),
  priceSource: z.enum(['stated', 'priceBook', 'suggested']).nullable(),
});

export const reviseRequestSchema = z.object({
  ...commonFields,
  instruction: createTextSchema('request', LIMITS.jobTextLength).min(
    1,
    'Say what to change.',
  ),
  lines: z.array(revisionLineSchema).max(LIMITS.lineCount),
});

/** Reduces document lines to the fields that reviseDocument takes. */
export const toRevisionLines = lines =>
  lines.map(line => ({ ...createDraftLine(line), id: line.id }));
