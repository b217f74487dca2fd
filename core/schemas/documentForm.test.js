import {
  createTestDraft,
  createTestLine,
  getFieldErrors,
} from '../../test/support/bookkeeping.js';
import { computeTotals } from '../money/index.js';
import {
  computeFormTotals,
  createDocumentFormSchema,
  toDocumentFormValues,
} from './index.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };
const schema = createDocumentFormSchema(OPTIONS);
const values = toDocumentFormValues(
  createTestDraft({
    lines: [createTestLine(1, 70000), createTestLine(1, 30000)],
  }),
  OPTIONS,
);

const editFirstLine = fields => ({
  ...values,
  lines: values.lines.with(0, { ...values.lines[0], ...fields }),
});

describe.each([
  ['amounts', { discount: 1050, deposit: { amount: 5000 } }],
  ['percentages', { discountPct: 2.125, deposit: { pct: 30 } }],
  [
    'two included taxes',
    { secondTax: { name: 'QST', ratePct: 9.975 }, pricesIncludeTax: true },
  ],
])('a document with %s in a German locale', (_, fields) => {
  const options = { currency: 'EUR', locale: 'de-DE' };
  const lines = [createTestLine(1.125, 6420), createTestLine(1200, 248000, 7)];
  const document = createTestDraft({
    currency: 'EUR',
    taxRatePct: 19,
    lines,
    ...fields,
  });
  const germanValues = toDocumentFormValues(document, options);

  test('is unchanged by opening and saving', () => {
    expect({
      ...document,
      ...createDocumentFormSchema(options).parse(germanValues),
    }).toEqual(document);
  });

  test('has the same totals in the form', () => {
    expect(computeFormTotals(germanValues, options)).toEqual(
      computeTotals(document),
    );
  });
});

test.each([
  ['quantity', '0', 'Quantity must be greater than 0.'],
  ['quantity', '100000', 'Quantity can be at most 99,999.'],
  ['quantity', '', 'Enter a number.'],
  ['unitPrice', '', 'Enter an amount.'],
  ['unitPrice', '0.375', 'USD amounts have at most 2 decimals.'],
  ['taxRatePct', '101', 'Enter a percentage from 0 to 100.'],
  ['description', '  ', 'Describe this item.'],
])('a line with %s %j shows %j', (field, text, expected) => {
  expect(getFieldErrors(schema, editFirstLine({ [field]: text }))).toEqual({
    [`lines.0.${field}`]: expected,
  });
});

test.each([
  [{ discount: 'ten' }, { discount: 'Enter a number.' }],
  [
    { discount: '120', discountType: 'percent' },
    { discount: 'Enter a percentage from 0 to 100.' },
  ],
  [
    { deposit: '1000.01', depositType: 'amount' },
    { deposit: "The deposit can't be more than the total." },
  ],
  [
    { dueDate: '2027-03-09' },
    { dueDate: "This can't be before the issue date." },
  ],
])('%j shows %j', (fields, expected) => {
  expect(getFieldErrors(schema, { ...values, ...fields })).toEqual(expected);
});

test('deleting lines below the discount blocks saving on the discount', () => {
  expect(
    getFieldErrors(schema, {
      ...values,
      discount: '450',
      lines: values.lines.slice(1),
    }),
  ).toEqual({
    discount: "The discount can't be more than the subtotal.",
  });
});

test('a rate may be typed with a percent sign', () => {
  expect(schema.parse({ ...values, taxRatePct: '8,25 %' }).taxRatePct).toBe(
    8.25,
  );
});

test.each([
  ['9.975', 'fr-CA'],
  ['9,975', 'en-CA'],
])('the rate %j in %s is never read as thousands', (taxRatePct, locale) => {
  const localSchema = createDocumentFormSchema({ currency: 'CAD', locale });
  expect(localSchema.parse({ ...values, taxRatePct }).taxRatePct).toBe(9.975);
});

describe('live totals', () => {
  test('count an unreadable price as 0', () => {
    expect(
      computeFormTotals(editFirstLine({ unitPrice: '7x' }), OPTIONS).total,
    ).toBe(30000);
  });

  test('follow a change of currency with the same text', () => {
    const totals = ['USD', 'JPY'].map(
      currency => computeFormTotals(values, { ...OPTIONS, currency }).total,
    );
    expect(totals).toEqual([100000, 1000]);
  });

  test('ignore a discount above the subtotal', () => {
    expect(
      computeFormTotals({ ...values, discount: '5000' }, OPTIONS).total,
    ).toBe(100000);
  });

  test('are 0 while a figure is too large', () => {
    expect(
      computeFormTotals(
        editFirstLine({ quantity: '99999', unitPrice: '999999999999' }),
        OPTIONS,
      ).total,
    ).toBe(0);
  });
});
