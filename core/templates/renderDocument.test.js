import {
  createSampleActivity,
  createSampleDocument,
  createSamplePayment,
} from '../../test/support/sampleDocuments.js';
import { CURRENCIES } from '../money/index.js';
import { pageSize, renderDocument, templates } from './index.js';

const LOGO_URL = 'data:image/png;base64,iVBORw0KGgo=';
const LAYOUTS = templates.flatMap(({ id }) => [
  [id, 'a4'],
  [id, 'mobile'],
]);

const createLine = (unitPrice, fields) => ({
  description: 'Work',
  quantity: 1,
  unit: '',
  unitPrice,
  ...fields,
});

const renderHtml = (overrides, options) =>
  renderDocument(createSampleDocument(overrides), {
    format: 'a4',
    locale: 'en-US',
    ...options,
  });

const extractText = html =>
  html
    .split('<body>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

const renderText = (overrides, options) =>
  extractText(renderHtml(overrides, options));

describe('the catalog', () => {
  test('has three basic and five premium templates', () => {
    expect(templates.filter(({ premium }) => !premium)).toHaveLength(3);
    expect(templates.filter(({ premium }) => premium)).toHaveLength(5);
  });

  test('renders an unknown template as Classic', () => {
    expect(renderHtml({ templateId: 'future' })).toBe(
      renderHtml({ templateId: 'classic' }),
    );
  });

  test('refuses an unknown format by name', () => {
    expect(() => pageSize('a5')).toThrow('received "a5"');
  });
});

describe.each(LAYOUTS)('%s as %s', (templateId, format) => {
  const expectedTexts = [];
  const createUniqueMarkup = () => {
    const index = expectedTexts.length;
    expectedTexts.push(`&lt;u&gt;&quot;{{title}}&amp;${index};`);
    return `<u>"{{title}}&${index};`;
  };
  const fillFields = names =>
    Object.fromEntries(
      names.split(' ').map(name => [name, createUniqueMarkup()]),
    );
  const filledDocument = {
    templateId,
    ...fillFields('number notes jobAddress orderNumber taxName'),
    taxRatePct: 5,
    secondTax: { ...fillFields('name'), ratePct: 9.975 },
    lines: [createLine(100, fillFields('description unit'))],
    clientSnapshot: fillFields('name address phone email taxId'),
    businessSnapshot: {
      ...fillFields('name address phone email invoiceTitle legalNote terms'),
      ...fillFields('paymentInstructions paymentLink'),
      businessIds: [fillFields('label value')],
      brandColor: 'red;}</style><u>',
    },
  };

  test('shows every typed field', () => {
    const text = renderText(filledDocument, { format });

    expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual(
      [],
    );
  });

  test('never turns typed text into markup', () => {
    expect(renderHtml(filledDocument, { format })).not.toContain('<u>');
  });

  test('shows the logo', () => {
    const businessSnapshot = { logoUrl: LOGO_URL };

    expect(renderHtml({ templateId, businessSnapshot }, { format })).toContain(
      `src="${LOGO_URL}"`,
    );
  });

  test('leaves page margins to the printer', () => {
    expect(renderHtml({ templateId }, { format })).not.toContain('@page');
  });

  test('does not reveal the price source or markup', () => {
    const line = createLine(12000, {
      priceSource: 'suggested',
      basePrice: 10000,
    });

    expect(renderHtml({ templateId, lines: [line] }, { format })).toBe(
      renderHtml({ templateId, lines: [createLine(12000)] }, { format }),
    );
  });
});

test.each([
  ['VAT no.', 'GB987654321', 'VAT no. GB987654321'],
  ['ABN', '53 004 085 616', 'ABN 53 004 085 616'],
  ['ABN', 'ABN 53 004 085 616', 'ABN 53 004 085 616'],
  ['License no.', '12-3456789', 'Tax ID 12-3456789'],
])(
  'a business with %j prints the client tax id %j as %j',
  (label, taxId, expected) => {
    const text = renderText({
      businessSnapshot: { businessIds: [{ label, value: '1' }] },
      clientSnapshot: { name: 'Ann Lee', taxId },
    });

    expect(text).toContain(`Ann Lee ${expected}`);
  },
);

describe('totals', () => {
  test('shows the taxable base after a discount', () => {
    expect(
      renderText({
        lines: [createLine(30000)],
        discount: 2000,
        taxRatePct: 10,
      }),
    ).toContain('Tax 10% on $280.00 $28.00');
  });

  test('shows tax by rate, with the base of each', () => {
    const lines = [createLine(10000), createLine(4000, { taxRatePct: 5 })];

    expect(renderText({ lines, taxRatePct: 20, taxName: 'VAT' })).toContain(
      'VAT 20% on $100.00 $20.00 VAT 5% on $40.00 $2.00 Total $162.00',
    );
  });

  test.each([
    ['GST/HST', 'GST/HST'],
    ['Umsatzsteuer', 'Tax'],
  ])('heads the rate column of %j with %j', (taxName, expected) => {
    const lines = [createLine(10000), createLine(4000, { taxRatePct: 0 })];

    expect(renderText({ lines, taxRatePct: 5, taxName })).toContain(
      `Price ${expected} Amount`,
    );
  });

  test('shows a second tax beside the first', () => {
    const text = renderText({
      lines: [createLine(10000)],
      taxRatePct: 5,
      taxName: 'GST',
      secondTax: { name: 'QST', ratePct: 9.975 },
    });

    expect(text).toContain('GST 5% $5.00 QST 9.975% $9.98 Total $114.98');
  });

  test('shows the tax that prices include', () => {
    const text = renderText({
      lines: [createLine(11000)],
      taxRatePct: 10,
      pricesIncludeTax: true,
    });

    expect(text).toContain(
      'Before tax $100.00 Tax 10% (included) $10.00 Total $110.00',
    );
  });

  test('shows a percentage discount with its amount', () => {
    expect(
      renderText({ lines: [createLine(20000)], discountPct: 12.5 }),
    ).toContain('Discount 12.5% -$25.00 Total $175.00');
  });

  test('names every currency by its code', () => {
    const unnamedCurrencies = CURRENCIES.filter(
      ({ code }) =>
        !renderText({ currency: code }).includes(`Amounts in ${code}`),
    );

    expect(unnamedCurrencies).toEqual([]);
  });

  test('lists lines whose figures are too wide for a table', () => {
    const lines = [createLine(123456789, { quantity: 99999 })];

    expect(renderText({ lines })).toContain('99999 × $1,234,567.89');
  });
});

describe('payments', () => {
  const lines = [createLine(400000)];
  const businessSnapshot = { paymentLink: 'https://pay.example/a' };

  test('an estimate shows the deposit that it requests', () => {
    expect(
      renderText({ type: 'estimate', lines, deposit: { pct: 30 } }),
    ).toContain('Deposit requested 30% $1,200.00');
  });

  test("the balance counts the estimate's deposit", () => {
    const sourceEstimate = createSampleDocument({
      id: 'estimate-1',
      type: 'estimate',
      lines,
      activity: [createSamplePayment(120000, { id: 'deposit-1' })],
    });
    const invoice = {
      lines,
      sourceEstimateId: 'estimate-1',
      activity: [createSamplePayment(80000)],
    };

    expect(renderText(invoice, { sourceEstimate })).toContain(
      'Paid $2,000.00 Balance due $2,000.00',
    );
  });

  test('an excess shows as overpaid', () => {
    expect(
      renderText({ lines, activity: [createSamplePayment(410000)] }),
    ).toContain('Balance due $0.00 Overpaid $100.00');
  });

  test("a payment's note stays private", () => {
    const activity = [createSamplePayment(100, { note: 'slow payer' })];

    expect(renderHtml({ activity })).not.toContain('slow payer');
  });

  test('a receipt is titled and marked paid', () => {
    const activity = [createSamplePayment(400000)];

    expect(renderText({ lines, activity }, { purpose: 'receipt' })).toContain(
      'Receipt INV-0007 Paid Paid in full $4,000.00',
    );
  });

  test('a Received invoice without activity shows as paid', () => {
    const document = createSampleDocument({ lines, status: 'Received' });
    delete document.activity;

    const html = renderDocument(document, { format: 'a4', locale: 'en-US' });

    expect(extractText(html)).toContain('Paid $4,000.00 Balance due $0.00');
  });

  test('a void invoice says that nothing is due', () => {
    expect(
      renderText({ activity: [createSampleActivity('voided')] }),
    ).toContain('Void, nothing to pay');
  });

  test.each([
    ['a void invoice', { activity: [createSampleActivity('voided')] }],
    ['a paid invoice', { activity: [createSamplePayment(400000)] }],
    ['an estimate without a deposit', { type: 'estimate' }],
  ])('%s does not ask for payment', (_, overrides) => {
    expect(renderText({ lines, businessSnapshot, ...overrides })).not.toContain(
      'How to pay',
    );
  });

  test('an IBAN gets no SEPA code outside the euro', () => {
    const html = renderHtml({
      businessSnapshot: { iban: 'DE89370400440532013000' },
    });

    expect(html).toContain('IBAN DE89 3704 0044 0532 0130 00');
    expect(html).not.toContain('<svg');
  });

  test('only a web address becomes a link', () => {
    expect(
      renderHtml({ businessSnapshot: { paymentLink: 'tel:5550142' } }),
    ).not.toContain('href=');
  });
});

describe('images', () => {
  const largeLogoUrl = `data:image/png;base64,${'A'.repeat(40000)}`;

  test.each([
    'file:///logo.png',
    'https://example.com/logo.png',
    'data:image/png;base64,',
    null,
  ])('logoUrl %s prints no image', logoUrl => {
    expect(renderHtml({ businessSnapshot: { logoUrl } })).not.toContain('<img');
  });

  test('mobile prints the thumbnail in place of the logo', () => {
    const businessSnapshot = {
      logoUrl: largeLogoUrl,
      logoThumbnailUrl: LOGO_URL,
    };

    const html = renderHtml({ businessSnapshot }, { format: 'mobile' });

    expect(html.match(/src="[^"]+"/g)).toEqual([`src="${LOGO_URL}"`]);
  });

  test('mobile omits a large logo that has no thumbnail', () => {
    const businessSnapshot = { logoUrl: largeLogoUrl };

    expect(
      renderHtml({ businessSnapshot }, { format: 'mobile' }),
    ).not.toContain('<img');
  });
});
