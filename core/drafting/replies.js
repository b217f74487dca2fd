import { z } from 'zod';
import { UserFacingError } from '../errors/index.js';

const lineFormat = z.strictObject({
  description: z.string(),
  quantity: z.number(),
  unit: z.string(),
  unitPrice: z.number().nullable(),
  statedPriceRef: z.string().nullable(),
  priceBookRef: z.string().nullable(),
});

const draftFormat = z.strictObject({
  lines: z.array(lineFormat.extend({ quote: z.string().nullable() })),
  assumptions: z.array(z.string()),
  scopeOfWork: z.string(),
  extras: z.array(lineFormat),
});

const revisionFormat = z.strictObject({
  changes: z.array(
    lineFormat.extend({
      kind: z.enum(['add', 'update', 'remove']),
      lineRef: z.string().nullable(),
      description: z.string().nullable(),
      quantity: z.number().nullable(),
      unit: z.string().nullable(),
    }),
  ),
});

const toResponseSchema = (name, format) => {
  const schema = z.toJSONSchema(format);
  // Some endpoints reject this keyword.
  delete schema.$schema;
  return { name, strict: true, schema };
};

export const createDraftResponseSchema = () =>
  toResponseSchema('draft', draftFormat);

export const createRevisionResponseSchema = () =>
  toResponseSchema('revision', revisionFormat);

// Not every endpoint enforces the schema above, so a reply is read leniently
// and its lines are validated one by one.
const draftReplySchema = z.object({
  lines: z.array(z.unknown()),
  assumptions: z.array(z.string().catch('')).catch([]),
  scopeOfWork: z.string().catch(''),
  extras: z.array(z.unknown()).catch([]),
});

const revisionReplySchema = z.object({ changes: z.array(z.unknown()) });

const parseReply = (schema, content) => {
  try {
    // Some models wrap the object in a Markdown fence or a sentence.
    const json = content.slice(
      content.indexOf('{'),
      content.lastIndexOf('}') + 1,
    );
    return schema.parse(JSON.parse(json));
  } catch {
    // The parse error quotes the reply, and so the job; it must not reach a log.
    throw new UserFacingError(
      'model-malformed',
      "The AI's answer couldn't be read. Try again.",
    );
  }
};

export const parseDraftReply = content => parseReply(draftReplySchema, content);

export const parseRevisionReply = content =>
  parseReply(revisionReplySchema, content);
