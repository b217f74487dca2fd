import {
  assignNumber,
  convertEstimate,
  createClient,
  createDocument,
  createLine,
  createProfile,
  markAccepted,
  markSent,
} from '@chalkbill/core';

const STAMP = {
  userId: 'user-1',
  now: Date.UTC(2027, 2, 10, 12),
  deviceId: 'device-a',
};

export const createTestProfile = fields =>
  createProfile(
    { name: 'Harbor Painting', trade: 'painting', currency: 'USD', ...fields },
    { ...STAMP, region: 'US' },
  );

/** The `context` argument of the document functions in core. */
export const TEST_CONTEXT = {
  now: STAMP.now,
  deviceId: STAMP.deviceId,
  today: '2027-03-10',
  profile: createTestProfile(),
  client: createClient(
    { name: 'Noor Haddad', address: '18 Quarry Road' },
    STAMP,
  ),
  sourceEstimate: null,
};

export const createTestLine = (quantity, unitPrice, taxRatePct = null) =>
  createLine({ description: 'Labor', quantity, unitPrice, taxRatePct });

/** Creates a numbered Draft with one line of `unitPrice`. */
export const createTestDraft = (
  { unitPrice = 50000, ...fields } = {},
  context = TEST_CONTEXT,
) =>
  assignNumber(
    createDocument(
      { type: 'invoice', lines: [createTestLine(1, unitPrice)], ...fields },
      context,
    ),
    context.profile,
  ).document;

export const createSentDocument = (fields, context = TEST_CONTEXT) =>
  markSent(createTestDraft(fields, context), { channel: 'share' }, context);

export const acceptAndConvertEstimate = (estimate, context = TEST_CONTEXT) =>
  convertEstimate(markAccepted(estimate, context), context);

export const createTestPayment = (amount, fields) => ({
  amount,
  date: TEST_CONTEXT.today,
  method: 'cash',
  note: '',
  ...fields,
});

/** Returns the first message for each field path, as a form would show them. */
export const getFieldErrors = (schema, values) => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message]).reverse(),
  );
};
