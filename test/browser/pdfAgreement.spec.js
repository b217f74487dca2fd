// core/exchange/agreement.test.js ties the CSVs to the Dashboard, and checks
// many more histories on the rendered HTML.
import { buildSpreadsheets, templates } from '@chalkbill/core';
import fc from 'fast-check';
import { documentsArbitrary } from '../support/arbitraryBooks.js';
import { TEST_CONTEXT } from '../support/bookkeeping.js';
import { parseCsvRows, parseMinorUnits } from '../support/csv.js';
import { expect, test } from '../support/pdfFixtures.js';

const HISTORIES = fc.sample(documentsArbitrary, { seed: 2027, numRuns: 40 });

const exportDocumentRows = async documents => {
  const texts = await buildSpreadsheets(
    { profile: TEST_CONTEXT.profile, clients: [], documents },
    { names: ['documents'], today: '2027-12-31', locale: 'en-US' },
  );
  return parseCsvRows(texts.documents);
};

/** Returns each part-paid invoice of `documents`, with its figures in the CSV. */
const listPartPaidInvoices = async documents => {
  const rows = await exportDocumentRows(documents);
  const readAmount = ({ number }, heading) =>
    parseMinorUnits(rows.find(row => row.Number === number)[heading]);

  return documents
    .map(document => {
      const sourceEstimate = documents.find(
        ({ id }) => id === document.sourceEstimateId,
      );
      // The CSV counts a deposit in the estimate's row.
      const deposit = sourceEstimate
        ? readAmount(sourceEstimate, 'Received')
        : 0;
      const expected = {
        total: readAmount(document, 'Total'),
        paid: readAmount(document, 'Received') + deposit,
        balanceDue: readAmount(document, 'Outstanding'),
      };
      return { document, sourceEstimate, expected };
    })
    .filter(({ expected }) => expected.paid > 0 && expected.balanceDue > 0);
};

const readPrintedAmount = (pdfText, label) =>
  parseMinorUnits(pdfText.match(new RegExp(`^${label} (.+)$`, 'm'))[1]);

templates.forEach(({ id: templateId, name }, index) => {
  const format = index % 2 === 0 ? 'a4' : 'mobile';

  test(`${name} on ${format} prints the CSV's total, paid and balance due`, async ({
    exportPdf,
  }) => {
    const invoices = await Promise.all(HISTORIES.map(listPartPaidInvoices));
    const { document, sourceEstimate, expected } = invoices.flat()[index];

    const { text } = await exportPdf(
      { ...document, templateId },
      { format, sourceEstimate },
    );

    expect({
      total: readPrintedAmount(text, 'Total'),
      paid: readPrintedAmount(text, 'Paid'),
      balanceDue: readPrintedAmount(text, 'Balance due'),
    }).toEqual(expected);
  });
});
