// Stored records. These schemas only validate: parsing never changes a value.
import { z } from 'zod';
import { isBase64 } from '../text/index.js';
import { activityEntrySchema } from './activity.js';
import { DOCUMENT_TYPES, PROFILE_ID } from './constants.js';
import { LIMITS } from './limits.js';
import { checkTotals } from './totalsCheck.js';
import {
  addressSchema,
  amountSchema,
  colorSchema,
  counterSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  notesSchema,
  optionalEmailSchema,
  optionalIbanSchema,
  optionalLinkSchema,
  prefixSchema,
  quantitySchema,
  ratePctSchema,
  shortTextSchema,
  termDaysSchema,
  timestampSchema,
  tradeSchema,
  unitSchema,
} from './values.js';

const hasUniqueIds = items =>
  new Set(items.map(item => item.id)).size === items.length;

const envelopeShape = {
  id: idSchema,
  userId: z.string().min(1).max(128),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deviceId: idSchema,
  versionVector: z
    .record(idSchema, timestampSchema)
    .refine(vector => Object.keys(vector).length <= LIMITS.versionVectorSize)
    .optional(),
};

const taxShape = {
  taxRatePct: ratePctSchema,
  taxName: shortTextSchema,
  secondTax: z
    .strictObject({ name: shortTextSchema, ratePct: ratePctSchema })
    .nullable(),
  pricesIncludeTax: z.boolean(),
};

export const businessSnapshotShape = {
  name: nameSchema,
  logoId: idSchema.nullable(),
  address: addressSchema,
  phone: shortTextSchema,
  email: optionalEmailSchema,
  brandColor: colorSchema.nullable(),
  businessIds: z
    .array(z.strictObject({ label: shortTextSchema, value: shortTextSchema }))
    .max(
      LIMITS.businessIdCount,
      `You can show up to ${LIMITS.businessIdCount} business numbers.`,
    ),
  estimateTitle: shortTextSchema,
  invoiceTitle: shortTextSchema,
  legalNote: notesSchema,
  terms: notesSchema,
  paymentInstructions: notesSchema,
  paymentLink: optionalLinkSchema,
  iban: optionalIbanSchema,
};

export const profileSchema = z.strictObject({
  ...envelopeShape,
  ...businessSnapshotShape,
  ...taxShape,
  id: z.literal(PROFILE_ID),
  name: nameSchema.min(1, 'Enter your business name.'),
  trade: tradeSchema,
  currency: currencySchema,
  estimatePrefix: prefixSchema,
  invoicePrefix: prefixSchema,
  nextEstimateNo: counterSchema,
  nextInvoiceNo: counterSchema,
  defaultTemplateId: idSchema,
  paperFormat: z.enum(['a4', 'letter']).nullable(),
  defaultDueDays: termDaysSchema.nullable(),
  defaultValidDays: termDaysSchema.nullable(),
});

export const clientSnapshotShape = {
  name: nameSchema,
  email: optionalEmailSchema,
  phone: shortTextSchema,
  address: addressSchema,
  taxId: shortTextSchema,
};

export const clientSchema = z.strictObject({
  ...envelopeShape,
  ...clientSnapshotShape,
  name: nameSchema.min(1, "Enter the client's name."),
  notes: notesSchema,
});

export const lineSchema = z.strictObject({
  id: idSchema,
  description: descriptionSchema.min(1, 'Describe this item.'),
  quantity: quantitySchema,
  unit: unitSchema,
  unitPrice: amountSchema,
  taxRatePct: ratePctSchema.nullable(),
  priceSource: z.enum(['stated', 'priceBook', 'suggested']),
  basePrice: amountSchema.nullable(),
});

export const createLinesSchema = itemSchema =>
  z
    .array(itemSchema)
    .max(
      LIMITS.lineCount,
      `A document can have up to ${LIMITS.lineCount} items.`,
    );

const jobInputSchema = z.strictObject({
  text: createTextSchema(LIMITS.jobTextLength),
  transcript: createTextSchema(LIMITS.transcriptLength),
  audioId: nameSchema.nullable(),
  photoIds: z.array(nameSchema).max(LIMITS.jobPhotoCount),
});

// Fields that merge independently of a document's content and survive in its tombstone.
const documentHistoryShape = {
  type: z.enum(DOCUMENT_TYPES),
  number: shortTextSchema.min(1),
  numberRevision: z.int().min(0),
  hasDuplicateNumber: z.boolean(),
  activity: z
    .array(activityEntrySchema)
    .max(
      LIMITS.activityCount,
      `A document's activity can have up to ${LIMITS.activityCount} entries.`,
    )
    .refine(hasUniqueIds),
};

export const documentShape = {
  ...envelopeShape,
  ...documentHistoryShape,
  ...taxShape,
  clientId: idSchema.nullable(),
  clientSnapshot: z.strictObject(clientSnapshotShape),
  businessSnapshot: z.strictObject(businessSnapshotShape),
  currency: currencySchema,
  issueDate: dateSchema,
  dueDate: dateSchema.nullable(),
  validUntil: dateSchema.nullable(),
  supplyDate: dateSchema.nullable(),
  jobAddress: addressSchema,
  orderNumber: shortTextSchema,
  templateId: idSchema,
  discount: amountSchema,
  discountPct: ratePctSchema.nullable(),
  deposit: z
    .union([
      z.strictObject({ amount: amountSchema }),
      z.strictObject({ pct: ratePctSchema }),
    ])
    .nullable(),
  notes: notesSchema,
  sourceEstimateId: idSchema.nullable(),
  aiGenerated: z.boolean(),
  printedPhotoIds: z.array(idSchema).max(LIMITS.jobPhotoCount),
  jobInput: jobInputSchema.nullable(),
  lines: createLinesSchema(lineSchema).refine(hasUniqueIds),
};

const documentSchema = z
  .strictObject(documentShape)
  .superRefine((document, context) => {
    if (context.issues.length === 0) {
      checkTotals(document, context);
    }
  });

export const priceSchema = z.strictObject({
  ...envelopeShape,
  description: lineSchema.shape.description,
  unit: unitSchema,
  unitPrice: amountSchema,
  currency: currencySchema,
  aliases: z.array(descriptionSchema).max(LIMITS.aliasCount),
  useCount: z.int().min(0),
  lastUsedAt: timestampSchema.nullable(),
});

const imageShape = {
  mimeType: z.enum(['image/jpeg', 'image/png']),
  base64: z
    .string()
    .max(LIMITS.mediaRecordBytes, 'That picture is too large.')
    .refine(isBase64),
};

const mediaSchema = z.strictObject({
  ...envelopeShape,
  ...imageShape,
  width: z.int().min(1),
  height: z.int().min(1),
  thumbnail: z.strictObject(imageShape).nullable(),
});

const tombstoneSchema = z.strictObject({
  ...envelopeShape,
  deleted: z.literal(true),
  seenActivityIds: z.array(idSchema).max(LIMITS.activityCount),
});

const documentTombstoneSchema = tombstoneSchema.extend(documentHistoryShape);

const RECORD_SCHEMAS = {
  profile: profileSchema,
  clients: clientSchema,
  documents: documentSchema,
  prices: priceSchema,
  media: mediaSchema,
};

/** Selects the record or tombstone schema. The profile cannot be deleted. */
export const getRecordSchema = (collection, record) => {
  if (!record?.deleted || collection === 'profile') {
    return RECORD_SCHEMAS[collection];
  }
  return collection === 'documents' ? documentTombstoneSchema : tombstoneSchema;
};
