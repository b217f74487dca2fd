// Generates the documents of a business by applying random actions through core's own rules.
import * as core from '@chalkbill/core';
import fc from 'fast-check';
import {
  TEST_CONTEXT,
  acceptAndConvertEstimate,
  createTestLine,
  createTestPayment,
} from './bookkeeping.js';

const findLastPaymentId = document =>
  document.activity.findLast(
    ({ kind, withdrawn }) => kind === 'payment' && !withdrawn,
  )?.id;

const ACTIONS = {
  send: (document, payment, context) =>
    core.markSent(document, { channel: 'share' }, context),
  pay: core.recordPayment,
  refund: core.recordRefund,
  correct: (document, payment, context) =>
    core.correctPayment(
      document,
      { ...payment, id: findLastPaymentId(document) },
      context,
    ),
  withdraw: (document, payment, context) =>
    core.withdrawPayment(
      document,
      { id: findLastPaymentId(document) },
      context,
    ),
  settle: (document, payment, context) => core.markReceived(document, context),
  undoSettle: (document, payment, context) =>
    core.undoReceived(document, context),
  void: (document, payment, context) => core.voidInvoice(document, context),
  undoVoid: (document, payment, context) => core.undoVoid(document, context),
  edit: (document, { amount }) => ({
    ...document,
    lines: [createTestLine(1.5, amount), ...document.lines.slice(1)],
  }),
};

const rateArbitrary = fc.constantFrom(0, 5, 8.45, 20);

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('pay', ...Object.keys(ACTIONS)),
    amount: fc.integer({ min: 1, max: 500000 }),
    dayOffset: fc.nat(250),
  }),
);

const jobArbitrary = fc.record({
  fields: fc.record({
    type: fc.constantFrom('estimate', 'invoice'),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    issueDate: fc
      .nat(250)
      .map(dayOffset => core.addDays(TEST_CONTEXT.today, dayOffset)),
    taxRatePct: rateArbitrary,
    secondTax: fc.constantFrom(null, { name: 'QST', ratePct: 9.975 }),
    pricesIncludeTax: fc.boolean(),
    discountPct: fc.constantFrom(null, 12.5, 33.3333),
  }),
  lines: fc.array(
    fc.tuple(
      fc.constantFrom(1, 2.3, 4.1, 0.3333),
      fc.nat(200000),
      fc.option(rateArbitrary, { freq: 2 }),
    ),
    { minLength: 1, maxLength: 4 },
  ),
  steps: stepsArbitrary,
  stepsAfterConversion: fc.option(stepsArbitrary),
});

/** An action that the rules refuse leaves the document unchanged. */
const applySteps = (initialDocument, steps, sourceEstimate = null) =>
  steps.reduce((document, { action, amount, dayOffset }) => {
    const today = core.addDays(TEST_CONTEXT.today, dayOffset);
    const context = { ...TEST_CONTEXT, today, sourceEstimate };
    try {
      return ACTIONS[action](
        document,
        createTestPayment(amount, { date: today }),
        context,
      );
    } catch (error) {
      if (!(error instanceof core.UserFacingError)) {
        throw error;
      }
      return document;
    }
  }, initialDocument);

const buildJobDocuments = (
  { fields, lines, steps, stepsAfterConversion },
  index,
) => {
  const draft = core.createDocument(
    { ...fields, lines: lines.map(line => createTestLine(...line)) },
    TEST_CONTEXT,
  );
  const document = applySteps({ ...draft, number: `JOB-${index}` }, steps);
  if (
    fields.type === 'invoice' ||
    core.isDraft(document) ||
    !stepsAfterConversion
  ) {
    return [document];
  }
  const { estimate, invoice } = acceptAndConvertEstimate(document);
  return [
    estimate,
    applySteps(
      { ...invoice, number: `INV-${index}` },
      stepsAfterConversion,
      estimate,
    ),
  ];
};

/** Lists of documents with unique numbers. Every date is in 2027. */
export const documentsArbitrary = fc
  .array(jobArbitrary, { minLength: 1, maxLength: 6 })
  .map(jobs => jobs.flatMap(buildJobDocuments));
