import { addDays } from '../dates/index.js';
import { createId } from '../ids/index.js';
import {
  getDefaultInvoiceTitle,
  getRegionSuggestions,
} from '../regions/index.js';
import { DEFAULT_TEMPLATE_ID, PROFILE_ID } from '../schemas/constants.js';
import { pickFields } from '../schemas/pickFields.js';
import {
  applyLiveSnapshots,
  createBusinessSnapshot,
  createClientSnapshot,
} from './snapshots.js';

const TAX_FIELDS = ['taxRatePct', 'taxName', 'secondTax', 'pricesIncludeTax'];

const COPIED_FIELDS = [
  ...TAX_FIELDS,
  'type',
  'clientId',
  'clientSnapshot',
  'currency',
  'jobAddress',
  'templateId',
  'discount',
  'discountPct',
  'notes',
  'aiGenerated',
  'lines',
];

const createEnvelope = ({ id = createId(), userId, now, deviceId }) => ({
  id,
  userId,
  createdAt: now,
  updatedAt: now,
  deviceId,
});

/** `fields` must include name, trade and currency. */
export const createProfile = (fields, { userId, now, deviceId, region }) => {
  const { taxName } = getRegionSuggestions(region);
  return {
    ...createEnvelope({ id: PROFILE_ID, userId, now, deviceId }),
    logoId: null,
    address: '',
    phone: '',
    email: '',
    taxRatePct: 0,
    taxName,
    secondTax: null,
    pricesIncludeTax: false,
    estimatePrefix: 'EST-',
    invoicePrefix: 'INV-',
    nextEstimateNo: 1,
    nextInvoiceNo: 1,
    defaultTemplateId: DEFAULT_TEMPLATE_ID,
    brandColor: null,
    paperFormat: null,
    businessIds: [],
    // "Quote" can be legally binding, so it is only suggested.
    estimateTitle: '',
    invoiceTitle: getDefaultInvoiceTitle(fields.taxRatePct, region),
    legalNote: '',
    terms: '',
    paymentInstructions: '',
    paymentLink: '',
    iban: '',
    defaultDueDays: 14,
    defaultValidDays: 30,
    ...fields,
  };
};

export const createClient = (fields, { userId, now, deviceId }) => ({
  ...createEnvelope({ userId, now, deviceId }),
  ...createClientSnapshot(null),
  notes: '',
  ...fields,
});

export const createLine = fields => ({
  id: createId(),
  description: '',
  quantity: 1,
  unit: '',
  unitPrice: 0,
  taxRatePct: null,
  priceSource: 'stated',
  basePrice: null,
  ...fields,
});

const getTermEnd = (today, dayCount) =>
  dayCount === null ? null : addDays(today, dayCount);

/** Creates an unnumbered Draft with the profile's defaults. `fields` must include type. */
export const createDocument = (
  fields,
  { profile, client, today, now, deviceId },
) => {
  const issueDate = fields.issueDate ?? today;
  const isInvoice = fields.type === 'invoice';
  return {
    ...createEnvelope({ userId: profile.userId, now, deviceId }),
    ...pickFields(profile, ['currency', ...TAX_FIELDS]),
    number: '',
    numberRevision: 0,
    hasDuplicateNumber: false,
    clientId: client?.id ?? null,
    clientSnapshot: createClientSnapshot(client),
    businessSnapshot: createBusinessSnapshot(profile),
    issueDate,
    dueDate: isInvoice ? getTermEnd(issueDate, profile.defaultDueDays) : null,
    validUntil: isInvoice
      ? null
      : getTermEnd(issueDate, profile.defaultValidDays),
    supplyDate: null,
    jobAddress: '',
    orderNumber: '',
    templateId: profile.defaultTemplateId,
    discount: 0,
    discountPct: null,
    deposit: null,
    notes: '',
    sourceEstimateId: null,
    aiGenerated: false,
    printedPhotoIds: [],
    jobInput: null,
    lines: [],
    activity: [],
    ...fields,
  };
};

/** Creates a Draft dated today with the client, lines and pricing of `source`. */
export const copyDocument = (source, fields, context) =>
  applyLiveSnapshots(
    createDocument(
      { ...pickFields(source, COPIED_FIELDS), ...fields },
      context,
    ),
    context,
  );

/** A duplicate is a new job: the order number, supply date, photos and job input are not copied. */
export const duplicateDocument = (document, context) =>
  copyDocument(
    document,
    {
      deposit: document.deposit,
      lines: document.lines.map(line => ({ ...line, id: createId() })),
    },
    context,
  );
