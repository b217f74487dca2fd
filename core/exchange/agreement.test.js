// The Dashboard, reports, CSVs and rendered documents agree to the minor unit for any history.
import fc from 'fast-check';
import { documentsArbitrary } from '../../test/support/arbitraryBooks.js';
import { TEST_CONTEXT } from '../../test/support/bookkeeping.js';
import { parseCsvRows, parseMinorUnits } from '../../test/support/csv.js';
import {
  buildSpreadsheets,
  createRollup,
  getDashboardFigures,
  getMonthlyReceived,
  getPeriodReport,
  renderDocument,
  sumAmounts,
  summarizeDocument,
} from '../index.js';

const CURRENCIES = ['USD', 'JPY', 'KWD'];
const OPTIONS = { today: '2027-12-31', locale: 'en-US' };
const PERIOD = { from: '2027-03-12', to: '2027-08-17' };
const TOTAL_ROW =
  /class="total-row.*?<bdi>(.*?)<\/bdi>.*?class="figure">(.*?)</g;

const sumColumn = (rows, heading) =>
  sumAmounts(rows.map(row => parseMinorUnits(row[heading])));

const findSourceEstimate = (document, documents) =>
  documents.find(({ id }) => id === document.sourceEstimateId);

const summarizeDocuments = documents =>
  documents.map(document =>
    summarizeDocument(document, {
      sourceEstimate: findSourceEstimate(document, documents),
    }),
  );

const exportRows = async (documents, { name, currency, period }) => {
  const records = { profile: TEST_CONTEXT.profile, clients: [], documents };
  const texts = await buildSpreadsheets(records, {
    ...OPTIONS,
    names: [name],
    period,
  });
  return parseCsvRows(texts[name]).filter(row => row.Currency === currency);
};

const readPrintedTotals = (number, documents) => {
  const document = documents.find(candidate => candidate.number === number);
  const html = renderDocument(document, {
    format: 'a4',
    locale: OPTIONS.locale,
    sourceEstimate: findSourceEstimate(document, documents),
  });
  const rows = [...html.matchAll(TOTAL_ROW)];
  const listAmounts = (...labels) =>
    rows
      .filter(([, label]) => labels.includes(label))
      .map(([, , amount]) => parseMinorUnits(amount));
  return {
    subtotal: listAmounts('Subtotal')[0],
    tax: sumAmounts(listAmounts(document.taxName || 'Tax', 'QST')),
    total: listAmounts('Total')[0],
    amountDue: listAmounts('Total', 'Balance due').at(-1),
  };
};

const assertForAnyHistory = assertAgreement =>
  fc.assert(
    fc.asyncProperty(documentsArbitrary, async documents => {
      for (const currency of CURRENCIES) {
        await assertAgreement(documents, currency);
      }
    }),
    { seed: 2027, numRuns: 40 },
  );

const getDashboardRow = (documents, currency) =>
  getDashboardFigures(createRollup(summarizeDocuments(documents)), {
    ...OPTIONS,
    defaultCurrency: currency,
  }).currencies[0];

test('the documents CSV sums to the Dashboard', async () => {
  await assertForAnyHistory(async (documents, currency) => {
    const rows = await exportRows(documents, { name: 'documents', currency });
    expect(getDashboardRow(documents, currency)).toMatchObject({
      received: sumColumn(rows, 'Received'),
      outstanding: sumColumn(rows, 'Outstanding'),
    });
  });
});

test("a period's CSVs sum to its report", async () => {
  await assertForAnyHistory(async (documents, currency) => {
    const exportPeriod = name =>
      exportRows(documents, { name, currency, period: PERIOD });
    const documentRows = await exportPeriod('documents');
    const [report] = getPeriodReport(summarizeDocuments(documents), {
      ...PERIOD,
      defaultCurrency: currency,
    });
    expect(report).toMatchObject({
      invoiced: sumColumn(documentRows, 'Invoiced'),
      tax: sumColumn(documentRows, 'Tax invoiced'),
      received: sumColumn(await exportPeriod('payments'), 'Amount'),
    });
    expect(sumAmounts(report.secondTaxes.map(({ amount }) => amount))).toBe(
      sumColumn(documentRows, 'Of which second tax'),
    );
  });
});

test('the payments CSV sums to each month of the chart', async () => {
  await assertForAnyHistory(async (documents, currency) => {
    const rows = await exportRows(documents, { name: 'payments', currency });
    const rollup = createRollup(summarizeDocuments(documents));
    const months = getMonthlyReceived(rollup, {
      currency,
      lastMonth: '2027-12',
    });
    for (const { month, received } of months) {
      const monthRows = rows.filter(row => row.Date.startsWith(month));
      expect(sumColumn(monthRows, 'Amount')).toBe(received);
    }
  });
});

test('each rendered document shows the figures of its CSV rows', async () => {
  await assertForAnyHistory(async (documents, currency) => {
    const lineRows = await exportRows(documents, { name: 'lines', currency });
    const rows = await exportRows(documents, { name: 'documents', currency });
    for (const row of rows) {
      const ownLineRows = lineRows.filter(line => line.Number === row.Number);
      expect(readPrintedTotals(row.Number, documents)).toMatchObject({
        subtotal: sumColumn(ownLineRows, 'Line total'),
        tax: parseMinorUnits(row.Tax),
        total: parseMinorUnits(row.Total),
      });
    }
  });
});

test("the amounts due on rendered invoices sum to the Dashboard's Outstanding", async () => {
  await assertForAnyHistory(async (documents, currency) => {
    const rows = await exportRows(documents, { name: 'documents', currency });
    const amountsDue = rows
      .filter(row => ['Outstanding', 'Received'].includes(row.Status))
      .map(row => readPrintedTotals(row.Number, documents).amountDue);
    expect(sumAmounts(amountsDue)).toBe(
      getDashboardRow(documents, currency).outstanding,
    );
  });
});
