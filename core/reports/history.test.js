// Plays random job histories through core and through a running tally, then compares the two.
import fc from 'fast-check';
import {
  TEST_CONTEXT,
  acceptAndConvertEstimate,
  createSentDocument,
  createTestLine,
  createTestPayment,
} from '../../test/support/bookkeeping.js';
import { addDays } from '../dates/index.js';
import {
  markReceived,
  markSent,
  recordPayment,
  recordRefund,
  summarizeDocument,
  voidInvoice,
} from '../documents/index.js';
import { sumAmounts } from '../money/index.js';
import { parseRecord } from '../schemas/index.js';
import {
  createRollup,
  getDashboardFigures,
  getMonthlyReceived,
  getPeriodReport,
  updateRollup,
} from './index.js';

const OPERATIONS = {
  send: {
    isAllowed: () => true,
    updateInvoice: (invoice, payment, context) =>
      markSent(invoice, { channel: 'share' }, context),
    updateTally: () => ({ isIssued: true }),
  },
  pay: {
    isAllowed: tally => !tally.isVoid,
    updateInvoice: recordPayment,
    updateTally: (tally, amount) => ({
      isIssued: true,
      paid: tally.paid + amount,
    }),
  },
  refund: {
    isAllowed: (tally, amount) => amount <= tally.paid,
    updateInvoice: recordRefund,
    updateTally: (tally, amount) => ({ paid: tally.paid - amount }),
  },
  settle: {
    isAllowed: tally => !tally.isVoid,
    updateInvoice: (invoice, payment, context) =>
      markReceived(invoice, context),
    updateTally: tally => ({
      isIssued: true,
      paid: Math.max(tally.paid, tally.total),
    }),
  },
  edit: {
    isAllowed: tally => !tally.isVoid,
    updateInvoice: (invoice, { amount }) => ({
      ...invoice,
      lines: [createTestLine(1, amount)],
    }),
    updateTally: (tally, amount) => ({ total: amount }),
  },
  void: {
    isAllowed: tally => tally.isIssued,
    updateInvoice: (invoice, payment, context) => voidInvoice(invoice, context),
    updateTally: () => ({ isVoid: true }),
  },
};

// Few distinct amounts, so that exact settlements and full refunds are common.
const amountArbitrary = fc
  .integer({ min: 1, max: 8 })
  .map(units => units * 2501);

const jobArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'JPY'),
  total: amountArbitrary,
  deposit: fc.option(amountArbitrary, { nil: 0, freq: 2 }),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      amount: amountArbitrary,
      dayOffset: fc.nat(200),
    }),
  ),
});

const playJob = ({ currency, total, deposit, steps }) => {
  const sent = createSentDocument({
    type: 'estimate',
    currency,
    unitPrice: total,
  });
  const conversion = acceptAndConvertEstimate(
    deposit
      ? recordPayment(sent, createTestPayment(deposit), TEST_CONTEXT)
      : sent,
  );
  const sourceEstimate = conversion.estimate;
  const versions = [conversion.invoice];
  const tally = {
    currency,
    total,
    paid: deposit,
    isIssued: false,
    isVoid: false,
  };
  for (const { name, amount, dayOffset } of steps) {
    const { isAllowed, updateInvoice, updateTally } = OPERATIONS[name];
    if (isAllowed(tally, amount)) {
      const today = addDays(TEST_CONTEXT.today, dayOffset);
      const payment = createTestPayment(amount, { date: today });
      versions.push(
        updateInvoice(versions.at(-1), payment, {
          ...TEST_CONTEXT,
          today,
          sourceEstimate,
        }),
      );
      Object.assign(tally, updateTally(tally, amount));
    }
  }
  const invoiceSummaries = versions.map(invoice =>
    summarizeDocument(invoice, { sourceEstimate }),
  );
  return {
    tally,
    invoice: versions.at(-1),
    invoiceSummaries,
    estimateSummary: summarizeDocument(sourceEstimate),
  };
};

const sumTallies = tallies => {
  const invoicedTallies = tallies.filter(
    tally => tally.isIssued && !tally.isVoid,
  );
  return {
    received: sumAmounts(tallies.map(tally => tally.paid)),
    invoiced: sumAmounts(invoicedTallies.map(tally => tally.total)),
    outstanding: sumAmounts(
      invoicedTallies.map(tally => Math.max(tally.total - tally.paid, 0)),
    ),
  };
};

const assertForAnyHistory = predicate =>
  fc.assert(
    fc.property(
      fc.array(jobArbitrary, { minLength: 1, maxLength: 4 }),
      histories => {
        const jobs = histories.map(playJob);
        const summaries = jobs.flatMap(job => [
          job.estimateSummary,
          job.invoiceSummaries.at(-1),
        ]);
        const expected = sumTallies(
          jobs.map(job => job.tally).filter(tally => tally.currency === 'USD'),
        );
        predicate({ jobs, summaries, expected });
      },
    ),
    { seed: 2027, numRuns: 200 },
  );

test('the Dashboard agrees with the tally', () => {
  assertForAnyHistory(({ summaries, expected: { received, outstanding } }) => {
    const { currencies } = getDashboardFigures(createRollup(summaries), {
      today: '2027-12-31',
      defaultCurrency: 'USD',
    });
    expect(currencies[0]).toMatchObject({
      received,
      outstanding,
      overdue: outstanding,
    });
  });
});

test('the period report agrees with the tally', () => {
  assertForAnyHistory(({ summaries, expected: { received, invoiced } }) => {
    const [row] = getPeriodReport(summaries, {
      from: '2027-01-01',
      to: '2027-12-31',
      defaultCurrency: 'USD',
    });
    expect(row).toMatchObject({ received, invoiced });
  });
});

test('the monthly figures agree with the tally', () => {
  assertForAnyHistory(({ summaries, expected }) => {
    const months = getMonthlyReceived(createRollup(summaries), {
      currency: 'USD',
      lastMonth: '2027-12',
    });
    expect(sumAmounts(months.map(month => month.received))).toBe(
      expected.received,
    );
  });
});

test('a rollup updated after every change equals one built from scratch', () => {
  assertForAnyHistory(({ jobs, summaries }) => {
    const changes = jobs.flatMap(({ estimateSummary, invoiceSummaries }) => [
      { removed: [], added: [estimateSummary, invoiceSummaries[0]] },
      ...invoiceSummaries.slice(1).map((summary, index) => ({
        removed: [invoiceSummaries[index]],
        added: [summary],
      })),
    ]);
    expect(changes.reduce(updateRollup, createRollup([]))).toEqual(
      createRollup(summaries),
    );
  });
});

test('every resulting invoice is a valid record', () => {
  assertForAnyHistory(({ jobs }) => {
    for (const { invoice } of jobs) {
      expect(parseRecord('documents', invoice)).toEqual(invoice);
    }
  });
});
