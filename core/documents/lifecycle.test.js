import {
  TEST_CONTEXT,
  createSentDocument,
  createTestDraft,
  createTestLine,
  createTestPayment,
  createTestProfile,
} from '../../test/support/bookkeeping.js';
import {
  applyLiveSnapshots,
  assignNumber,
  changeCurrency,
  createClientSnapshot,
  deriveDocumentState,
  duplicateDocument,
  getPrintedVersion,
  listDocumentActions,
  markAccepted,
  markDeclined,
  markReceived,
  markSent,
  recordPayment,
  takeNextNumber,
} from './index.js';

const MANUAL = { channel: 'manual' };

const getLabels = (document, today) =>
  deriveDocumentState(document, { today }).labels;

describe('numbering', () => {
  test('numbers a document only once', () => {
    const first = assignNumber(
      { type: 'invoice', number: '' },
      createTestProfile({ nextInvoiceNo: 23 }),
    );
    const { document, profile } = assignNumber(first.document, first.profile);
    expect([document.number, profile.nextInvoiceNo]).toEqual(['INV-0023', 24]);
  });

  test('grows past four digits', () => {
    const { profile } = takeNextNumber(
      createTestProfile({ nextInvoiceNo: 9999 }),
      'invoice',
    );
    expect(takeNextNumber(profile, 'invoice').number).toBe('INV-10000');
  });

  test('changes only the counter of the given type', () => {
    expect(takeNextNumber(TEST_CONTEXT.profile, 'estimate').profile).toEqual({
      ...TEST_CONTEXT.profile,
      nextEstimateNo: 2,
    });
  });
});

describe('sending', () => {
  test.each([
    ['estimate', 'Pending'],
    ['invoice', 'Outstanding'],
  ])('moves an %s to %s', (type, status) => {
    expect(deriveDocumentState(createSentDocument({ type }))).toMatchObject({
      status,
      sentAt: TEST_CONTEXT.now,
    });
  });

  test('requires a client', () => {
    expect(() =>
      createSentDocument({}, { ...TEST_CONTEXT, client: null }),
    ).toThrow('Add a client');
  });

  test('requires a line', () => {
    expect(() => createSentDocument({ lines: [] })).toThrow(
      'at least one item',
    );
  });

  test('ignores a repeated manual mark', () => {
    const sent = createSentDocument();
    expect(markSent(sent, MANUAL, TEST_CONTEXT)).toBe(sent);
  });

  test.each([
    ['total', { discount: 1 }],
    ['number', { number: 'INV-0099' }],
    ['currency', { currency: 'CAD' }],
    ['due date', { dueDate: '2027-12-24' }],
    ['notes', { notes: 'Paint is extra.' }],
    ['client', { clientSnapshot: createClientSnapshot({ name: 'Bo Chen' }) }],
    [
      'description',
      { lines: [{ ...createTestLine(1, 50000), description: 'Materials' }] },
    ],
  ])('labels a later change to the %s', (_, fields) => {
    expect(getLabels({ ...createSentDocument(), ...fields })).toEqual([
      'Changed since sent',
    ]);
  });

  test.each([
    ['template', { templateId: 'minimal' }],
    [
      'price source',
      { lines: [{ ...createTestLine(1, 50000), priceSource: 'priceBook' }] },
    ],
  ])('does not label a later change to the %s', (_, fields) => {
    expect(getLabels({ ...createSentDocument(), ...fields })).toEqual([]);
  });

  test("does not label a change to the client's details made before the send", () => {
    const client = { ...TEST_CONTEXT.client, address: '2 Orchard Way' };

    const sent = markSent(createTestDraft(), MANUAL, {
      ...TEST_CONTEXT,
      client,
    });

    expect(getLabels(sent)).toEqual([]);
  });

  test('labels a change made between printing and recording the send', () => {
    const printed = createTestDraft();

    const sent = markSent(
      { ...printed, notes: 'Paint is extra.' },
      { channel: 'share', printedVersion: getPrintedVersion(printed) },
      TEST_CONTEXT,
    );

    expect(getLabels(sent)).toEqual(['Changed since sent']);
  });

  test('again clears the label', () => {
    expect(
      getLabels(
        markSent(
          { ...createSentDocument(), discount: 1 },
          MANUAL,
          TEST_CONTEXT,
        ),
      ),
    ).toEqual([]);
  });
});

describe('snapshots', () => {
  const laterContext = {
    ...TEST_CONTEXT,
    now: TEST_CONTEXT.now + 1000,
    profile: createTestProfile({
      name: 'Harbor & Sons',
      logoId: 'logo-2',
      taxRatePct: 15,
    }),
    client: { ...TEST_CONTEXT.client, address: '2 Orchard Way' },
  };
  const laterSnapshots = {
    businessSnapshot: { name: 'Harbor & Sons', logoId: 'logo-2' },
    clientSnapshot: { address: '2 Orchard Way' },
  };

  test('a Draft shows the live profile and client', () => {
    expect(applyLiveSnapshots(createTestDraft(), laterContext)).toMatchObject(
      laterSnapshots,
    );
  });

  test('a Draft keeps its own tax rate', () => {
    expect(applyLiveSnapshots(createTestDraft(), laterContext).taxRatePct).toBe(
      0,
    );
  });

  test('a Draft keeps the details of a deleted client', () => {
    const context = { ...TEST_CONTEXT, client: { deleted: true } };
    expect(
      applyLiveSnapshots(createTestDraft(), context).clientSnapshot.address,
    ).toBe('18 Quarry Road');
  });

  test('sending stores the details current at that moment', () => {
    expect(markSent(createTestDraft(), MANUAL, laterContext)).toMatchObject({
      ...laterSnapshots,
      updatedAt: laterContext.now,
    });
  });

  test('sending does not restamp content that is already current', () => {
    const draft = createTestDraft();
    expect(
      markSent(draft, MANUAL, { ...TEST_CONTEXT, now: laterContext.now })
        .updatedAt,
    ).toBe(draft.updatedAt);
  });

  test('a sent document ignores later profile and client changes', () => {
    const sent = createSentDocument();
    expect(applyLiveSnapshots(sent, laterContext)).toBe(sent);
  });
});

test.each([
  [{ dueDate: '2027-03-31' }, '2027-03-31', []],
  [{ dueDate: '2027-03-31' }, '2027-04-01', ['Overdue']],
  [{ dueDate: null }, '2030-01-01', []],
  [{ unitPrice: 0 }, '2030-01-01', []],
  [{ type: 'estimate', validUntil: '2027-03-31' }, '2027-03-31', []],
  [{ type: 'estimate', validUntil: '2027-03-31' }, '2027-04-01', ['Expired']],
])(
  'a sent document with %j on %s has the labels %j',
  (fields, today, expected) => {
    expect(getLabels(createSentDocument(fields), today)).toEqual(expected);
  },
);

test.each([
  ['invoice', { dueDate: '2027-03-24', validUntil: null }],
  ['estimate', { dueDate: null, validUntil: '2027-04-09' }],
])("a new %s takes the profile's default term", (type, expected) => {
  expect(createTestDraft({ type })).toMatchObject(expected);
});

test('the latest answer to an estimate wins when the clock has gone back', () => {
  const declined = markDeclined(
    createSentDocument({ type: 'estimate' }),
    TEST_CONTEXT,
  );
  const accepted = markAccepted(declined, {
    ...TEST_CONTEXT,
    now: TEST_CONTEXT.now - 86400000,
  });
  expect(getLabels(accepted)).toEqual(['Accepted']);
});

test.each([
  ['a Draft', createTestDraft(), 'send'],
  [
    'a Pending estimate',
    createSentDocument({ type: 'estimate' }),
    'markAccepted',
  ],
  [
    'an accepted estimate',
    markAccepted(createSentDocument({ type: 'estimate' }), TEST_CONTEXT),
    'convert',
  ],
  ['an Outstanding invoice', createSentDocument(), 'markReceived'],
  [
    'a Received invoice',
    markReceived(createSentDocument(), TEST_CONTEXT),
    'sendReceipt',
  ],
])('suggests the next action for %s', (_, document, expected) => {
  expect(listDocumentActions(document)[0]).toBe(expected);
});

describe('changeCurrency', () => {
  test.each([
    ['JPY', 180, 20],
    ['KWD', 180000, 20000],
  ])('keeps the typed figures in %s', (currency, unitPrice, amount) => {
    const draft = createTestDraft({
      unitPrice: 18000,
      discount: 2000,
      deposit: { amount: 2000 },
    });
    expect(changeCurrency(draft, currency)).toMatchObject({
      currency,
      lines: [{ unitPrice }],
      discount: amount,
      deposit: { amount },
    });
  });

  test('refuses to round a price', () => {
    expect(() =>
      changeCurrency(createTestDraft({ unitPrice: 1850 }), 'JPY'),
    ).toThrow('item 1 has more decimals');
  });

  test('is locked by a payment', () => {
    const invoice = recordPayment(
      createSentDocument(),
      createTestPayment(100),
      TEST_CONTEXT,
    );
    expect(() => changeCurrency(invoice, 'EUR')).toThrow('recorded in USD');
  });
});

describe('duplicateDocument', () => {
  const fields = {
    lines: [createTestLine(3, 4500, 5)],
    discountPct: 10,
    orderNumber: 'PO-7',
    sourceEstimateId: 'estimate-1',
    printedPhotoIds: ['photo-1'],
  };
  const original = markReceived(createSentDocument(fields), TEST_CONTEXT);
  const duplicate = duplicateDocument(original, {
    ...TEST_CONTEXT,
    today: '2027-06-01',
  });

  test('keeps the totals', () => {
    expect(deriveDocumentState(duplicate).totals).toEqual(
      deriveDocumentState(original).totals,
    );
  });

  test('starts a new job dated today', () => {
    expect(duplicate).toMatchObject({
      number: '',
      activity: [],
      issueDate: '2027-06-01',
      orderNumber: '',
      sourceEstimateId: null,
      printedPhotoIds: [],
    });
  });
});
