import stringify from 'fast-json-stable-stringify';
import { deriveId } from '../ids/index.js';
import { computeTotals } from '../money/index.js';
import { pickFields } from '../schemas/pickFields.js';

// Part of the data format: a change to either list changes every content hash.
// The template is omitted, because any document can go out in any template.
const PRINTED_FIELDS = [
  'businessSnapshot',
  'clientSnapshot',
  'issueDate',
  'dueDate',
  'validUntil',
  'supplyDate',
  'jobAddress',
  'orderNumber',
  'taxRatePct',
  'taxName',
  'secondTax',
  'pricesIncludeTax',
  'discount',
  'discountPct',
  'deposit',
  'notes',
  'printedPhotoIds',
];
const PRINTED_LINE_FIELDS = [
  'description',
  'quantity',
  'unit',
  'unitPrice',
  'taxRatePct',
];

// Records are immutable, and a screen derives one document's state many times.
const contentHashesByDocument = new WeakMap();

const computeContentHash = document =>
  deriveId(
    'printedContent',
    stringify({
      ...pickFields(document, PRINTED_FIELDS),
      lines: document.lines.map(line => pickFields(line, PRINTED_LINE_FIELDS)),
    }),
  );

/** Identifies what a client reads on the page, apart from the number, currency and payments. */
export const getContentHash = document => {
  if (!contentHashesByDocument.has(document)) {
    contentHashesByDocument.set(document, computeContentHash(document));
  }
  return contentHashesByDocument.get(document);
};

/** Accepts the server's result of getContentHash for `document`. SHA-1 is slow in Hermes. */
export const cacheContentHash = (document, contentHash) => {
  contentHashesByDocument.set(document, contentHash);
};

/** What a sent entry records about the version that went out. */
export const getPrintedVersion = document => ({
  number: document.number,
  currency: document.currency,
  total: computeTotals(document).total,
  contentHash: getContentHash(document),
});
