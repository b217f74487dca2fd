import {
  TEST_CONTEXT,
  createSentDocument,
  createTestDraft,
  createTestPayment,
} from '../../test/support/bookkeeping.js';
import {
  recordPayment,
  recordRefund,
  summarizeDocument,
  voidInvoice,
} from '../documents/index.js';
import {
  createRollup,
  getDashboardFigures,
  getMonthlyReceived,
  getPeriodReport,
  listReportPeriods,
} from './index.js';

const defaultCurrency = 'USD';

const summarizeAll = documents =>
  documents.map(document => summarizeDocument(document));
const getFigures = (documents, today = TEST_CONTEXT.today) =>
  getDashboardFigures(createRollup(summarizeAll(documents)), {
    today,
    defaultCurrency,
  });

const invoice = createSentDocument({
  unitPrice: 40000,
  taxRatePct: 10,
  dueDate: '2027-03-24',
});
const partPaid = recordPayment(
  invoice,
  createTestPayment(15000, { date: '2027-04-01' }),
  TEST_CONTEXT,
);

describe('getDashboardFigures', () => {
  test('shows zeros in the default currency without documents', () => {
    expect(getFigures([]).currencies).toEqual([
      {
        currency: 'USD',
        received: 0,
        outstanding: 0,
        overdue: 0,
        overdueCount: 0,
      },
    ]);
  });

  test('sums each currency separately, the default first', () => {
    expect(
      getFigures([createSentDocument({ currency: 'EUR' }), invoice]).currencies,
    ).toMatchObject([
      { currency: 'USD', outstanding: 44000 },
      { currency: 'EUR', outstanding: 50000 },
    ]);
  });

  test('counts every status and omits void invoices', () => {
    const documents = [
      createTestDraft(),
      createSentDocument({ type: 'estimate' }),
      invoice,
      voidInvoice(invoice, TEST_CONTEXT),
    ];
    expect(getFigures(documents).statusCounts).toEqual({
      Draft: 1,
      Pending: 1,
      Outstanding: 1,
      Received: 0,
    });
  });

  test.each([
    [null, 1],
    ['accepted', 1],
    ['declined', 0],
    ['converted', 0],
  ])('an estimate with outcome %s adds %d to Pending', (outcome, expected) => {
    const summary = summarizeDocument(createSentDocument({ type: 'estimate' }));
    const { statusCounts } = getDashboardFigures(
      createRollup([{ ...summary, outcome }]),
      { today: TEST_CONTEXT.today, defaultCurrency },
    );
    expect(statusCounts.Pending).toBe(expected);
  });

  test.each([
    ['2027-03-24', 0],
    ['2027-03-25', 29000],
  ])('on %s the overdue balance is %d', (today, expected) => {
    expect(getFigures([partPaid], today).currencies[0].overdue).toBe(expected);
  });

  test('keeps a payment in its own currency after a concurrent currency change', () => {
    expect(
      getFigures([{ ...partPaid, currency: 'EUR' }]).currencies,
    ).toMatchObject([
      { currency: 'USD', received: 15000, outstanding: 0 },
      { currency: 'EUR', received: 0, outstanding: 44000 },
    ]);
  });
});

test('a refund counts in the month it was made', () => {
  const refunded = recordRefund(
    partPaid,
    createTestPayment(2000, { date: '2027-05-31' }),
    TEST_CONTEXT,
  );
  expect(
    getMonthlyReceived(createRollup(summarizeAll([refunded])), {
      currency: 'USD',
      lastMonth: '2027-05',
      monthCount: 3,
    }),
  ).toEqual([
    { month: '2027-03', received: 0 },
    { month: '2027-04', received: 15000 },
    { month: '2027-05', received: -2000 },
  ]);
});

test.each([
  ['2027-03-01', '2027-03-10', { invoiced: 44000, tax: 4000, received: 0 }],
  ['2027-04-01', '2027-04-30', { invoiced: 0, tax: 0, received: 15000 }],
])('the period %s to %s reports %j', (from, to, expected) => {
  expect(
    getPeriodReport(summarizeAll([partPaid]), { from, to, defaultCurrency }),
  ).toMatchObject([expected]);
});

test('a period reports the second tax within the total tax', () => {
  const quebecInvoice = createSentDocument({
    unitPrice: 10000,
    taxRatePct: 5,
    secondTax: { name: 'QST', ratePct: 9.975 },
  });
  expect(
    getPeriodReport(summarizeAll([quebecInvoice, quebecInvoice]), {
      from: '2027-01-01',
      to: '2027-12-31',
      defaultCurrency,
    }),
  ).toMatchObject([
    { tax: 2996, secondTaxes: [{ name: 'QST', amount: 1996 }] },
  ]);
});

test('listReportPeriods aligns to calendar months, quarters and years', () => {
  expect(
    listReportPeriods('2028-02-15').map(({ label, from, to }) => [
      label,
      from,
      to,
    ]),
  ).toEqual([
    ['This month', '2028-02-01', '2028-02-29'],
    ['Last month', '2028-01-01', '2028-01-31'],
    ['This quarter', '2028-01-01', '2028-03-31'],
    ['Last quarter', '2027-10-01', '2027-12-31'],
    ['This year', '2028-01-01', '2028-12-31'],
    ['Last year', '2027-01-01', '2027-12-31'],
  ]);
});
