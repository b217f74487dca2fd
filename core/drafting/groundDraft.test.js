import {
  createDraftingContext,
  generateRequestSchema,
  groundDraft,
} from './index.js';

const FAUCET_PRICE = {
  description: 'Replace faucet',
  unit: 'each',
  unitPrice: 19900,
};

const createModelLine = fields => ({
  description: 'Replace faucet',
  quantity: 1,
  unit: 'each',
  unitPrice: 250,
  ...fields,
});

const createContext = fields =>
  createDraftingContext(
    generateRequestSchema.parse({
      requestId: 'request',
      trade: 'plumbing',
      currency: 'USD',
      taxRatePct: 0,
      text: 'replace the faucet',
      ...fields,
    }),
  );

const groundReply = (requestFields, lineFields, replyFields) =>
  groundDraft(
    JSON.stringify({ lines: lineFields.map(createModelLine), ...replyFields }),
    createContext(requestFields),
  );

describe('a stated price', () => {
  test('wins over the price book', () => {
    const draft = groundReply(
      { text: 'replace faucet 180', priceBook: [FAUCET_PRICE] },
      [{ unitPrice: 180, priceBookRef: 'P1' }],
    );

    expect(draft).toMatchObject({
      lines: [{ unitPrice: 18000, priceSource: 'stated' }],
      notices: [],
    });
  });

  test.each([
    [
      'changes a price that it cites',
      { description: 'Fixtures', quantity: 3, statedPriceRef: 'S1' },
    ],
    ['changes a price without citing it', { quantity: 3 }],
    ['changes the quantity', { quantity: 4, unitPrice: 45 }],
  ])('is restored when the model %s', (_name, fields) => {
    expect(groundReply({ text: '3 taps at 45' }, [fields])).toMatchObject({
      lines: [{ quantity: 3, unitPrice: 4500, priceSource: 'stated' }],
      notices: [{ code: 'stated-price-restored' }],
    });
  });

  test('is restored when the model swaps two prices', () => {
    const { lines } = groundReply({ text: 'faucet 180, permit 75' }, [
      { unitPrice: 75 },
      { description: 'Permit', unitPrice: 180 },
    ]);

    expect(lines.map(line => line.unitPrice)).toEqual([18000, 7500]);
  });

  test('is restored when the model swaps two prices and their citations', () => {
    const { lines } = groundReply({ text: 'faucet 180, permit 75' }, [
      { unitPrice: 75, statedPriceRef: 'S2' },
      { description: 'Permit', unitPrice: 180, statedPriceRef: 'S1' },
    ]);

    expect(lines.map(line => line.unitPrice)).toEqual([18000, 7500]);
  });

  test.each([
    ['a size', 50],
    ['itself', 1450],
  ])('is not multiplied by %s', (_name, quantity) => {
    const { lines } = groundReply({ text: '50 gal water heater 1450' }, [
      {
        description: 'Heater',
        quantity,
        unitPrice: 1450,
        statedPriceRef: 'S1',
      },
    ]);

    expect(lines).toMatchObject([{ quantity: 1, unitPrice: 145000 }]);
  });

  test('that the model takes as the price of each raises a notice', () => {
    const { notices } = groundReply({ text: '3 taps 600' }, [
      { quantity: 3, unitPrice: 600 },
    ]);

    expect(notices).toMatchObject([{ code: 'amount-read-as-rate' }]);
  });

  test.each([
    ['repeats the line', {}],
    ['invents a count', { description: 'Washers', quantity: 50 }],
  ])('for each item is billed once when the model %s', (_name, fields) => {
    const taps = { quantity: 3, unitPrice: 45, statedPriceRef: 'S1' };

    const { lines } = groundReply({ text: '3 taps at 45' }, [
      taps,
      { ...taps, ...fields },
    ]);

    expect(lines).toMatchObject([{ quantity: 3, unitPrice: 4500 }]);
  });

  test('for several items is not multiplied', () => {
    const { lines } = groundReply({ text: '2 taps for 300' }, [
      { quantity: 2, unitPrice: 300 },
    ]);

    expect(lines).toMatchObject([{ quantity: 2, unitPrice: 15000 }]);
  });

  test('is billed once when the model splits it', () => {
    const { lines } = groundReply({ text: 'new sink and tap 600' }, [
      { description: 'Sink', unitPrice: 400, statedPriceRef: 'S1' },
      { description: 'Waste kit', unitPrice: 200, statedPriceRef: 'S1' },
    ]);

    expect(lines).toMatchObject([
      { description: 'Sink; Waste kit', unitPrice: 60000 },
    ]);
  });

  test('for each of two kinds of item prices both lines', () => {
    const { lines } = groundReply({ text: '2 taps and 6 valves at 22 each' }, [
      { quantity: 2, unitPrice: 22, statedPriceRef: 'S1' },
      {
        description: 'Valves',
        quantity: 6,
        unitPrice: 22,
        statedPriceRef: 'S1',
      },
    ]);

    expect(lines).toMatchObject([
      { quantity: 2, unitPrice: 2200 },
      { quantity: 6, unitPrice: 2200 },
    ]);
  });

  test('per hour leaves the hours to the model', () => {
    const { lines } = groundReply({ text: 'labor at 90 an hour' }, [
      { description: 'Labor', quantity: 3, unit: 'hours', unitPrice: 90 },
    ]);

    expect(lines).toMatchObject([
      { quantity: 3, unitPrice: 9000, priceSource: 'stated' },
    ]);
  });

  test('in another language keeps the reading of the model', () => {
    const { lines } = groundReply(
      { text: '3 Wasserhähne je 45 €', currency: 'EUR', locale: 'de-DE' },
      [
        {
          description: 'Wasserhahn',
          quantity: 3,
          unitPrice: 45,
          statedPriceRef: 'S1',
        },
      ],
    );

    expect(lines).toMatchObject([
      { quantity: 3, unitPrice: 4500, priceSource: 'stated' },
    ]);
  });

  test('that no line uses raises a notice', () => {
    expect(
      groundReply({ text: 'replace faucet. Permit 75' }, [{}]).notices,
    ).toEqual([
      {
        code: 'stated-amount-unused',
        message: 'You mentioned $75.00 for “Permit”, but no line uses it.',
      },
    ]);
  });

  test('cannot be invented by the model', () => {
    const { lines } = groundReply({}, [
      { statedPriceRef: 'S1', priceSource: 'stated' },
    ]);

    expect(lines).toMatchObject([{ priceSource: 'suggested' }]);
  });
});

describe('the price book', () => {
  test.each([
    ['cites the entry', { description: 'Kitchen fixture', priceBookRef: 'P1' }],
    ['overlooks the entry', { description: 'Swap kitchen tap' }],
  ])('gives the amount when the model %s', (_name, fields) => {
    expect(
      groundReply({ priceBook: [FAUCET_PRICE] }, [fields]).lines,
    ).toMatchObject([{ unitPrice: 19900, priceSource: 'priceBook' }]);
  });

  test.each([
    ['an unknown entry', { description: 'Permit', priceBookRef: 'P9' }],
    [
      'an entry for other work',
      { description: 'Replace water heater', priceBookRef: 'P1' },
    ],
    ['an entry in another unit', { unit: 'hr', priceBookRef: 'P1' }],
  ])('gives way to a suggestion when the model cites %s', (_name, fields) => {
    expect(groundReply({ priceBook: [FAUCET_PRICE] }, [fields])).toMatchObject({
      lines: [{ unitPrice: 25000, priceSource: 'suggested' }],
      notices: [{ code: 'unknown-price-entry' }],
    });
  });
});

test("converts a suggestion at the currency's precision", () => {
  expect(
    groundReply({ currency: 'JPY' }, [{ unitPrice: 1333 }]).lines,
  ).toMatchObject([{ unitPrice: 1333 }]);
});

test.each([
  { quantity: 0 },
  { quantity: 0.00001 },
  { quantity: 100000 },
  { quantity: 'two' },
  { unitPrice: -5 },
  { unitPrice: 1e300 },
  { description: ' ' },
  { description: 'Sales tax (8%)' },
  { description: 'Total' },
])('drops a line with %j', fields => {
  expect(groundReply({}, [fields, {}])).toMatchObject({
    lines: [{ unitPrice: 25000 }],
    notices: [{ code: 'lines-dropped', count: 1 }],
  });
});

test('cuts 1,000 lines to 100', () => {
  const draft = groundReply({}, Array(1000).fill({}));

  expect(draft.lines).toHaveLength(100);
  expect(draft.notices).toMatchObject([
    { code: 'lines-truncated', count: 900 },
  ]);
});

describe('an invoice', () => {
  const documentType = 'invoice';

  test('drops work that was not described', () => {
    const draft = groundReply({ documentType }, [
      {},
      { description: 'Permit', quote: 'get a permit' },
    ]);

    expect(draft).toMatchObject({
      lines: [{ description: 'Replace faucet' }],
      notices: [{ code: 'line-not-described' }],
    });
  });

  test('drops a line whose quote names no work', () => {
    const { lines } = groundReply({ documentType }, [
      { description: 'Permit', quote: 'the' },
    ]);

    expect(lines).toEqual([]);
  });

  test('keeps a line that quotes the job', () => {
    expect(
      groundReply({ documentType }, [
        { description: 'Labor', quote: 'Replace the faucet' },
      ]).lines,
    ).toHaveLength(1);
  });

  test('has no extras', () => {
    const extras = [createModelLine({ description: 'Permit' })];

    expect(groundReply({ documentType }, [{}], { extras }).extras).toEqual([]);
  });
});

test('offers at most three extras that are not lines already', () => {
  const extras = ['Replace faucet', 'A', 'A', 'B', 'C', 'D'].map(description =>
    createModelLine({ description }),
  );

  const draft = groundReply({}, [{}], { extras });

  expect(draft.extras.map(extra => extra.description)).toEqual(['A', 'B', 'C']);
});

test('reads a reply inside a Markdown fence', () => {
  const json = JSON.stringify({ lines: [createModelLine()] });

  expect(
    groundDraft(`\`\`\`json\n${json}\n\`\`\``, createContext()).lines,
  ).toHaveLength(1);
});

test.each(['', 'Sorry', '{"lines": [', '{"lines": 3}'])(
  'rejects the reply %j',
  content => {
    expect(() => groundDraft(content, createContext())).toThrow(
      "couldn't be read",
    );
  },
);

describe('an amount that the reader finds unclear', () => {
  test("keeps the model's reading as a suggestion, with a notice", () => {
    const draft = groundReply(
      { text: '3 taps 135', priceBook: [FAUCET_PRICE] },
      [{ quantity: 3, unitPrice: 135 }],
    );

    expect(draft).toMatchObject({
      lines: [{ quantity: 3, unitPrice: 13500, priceSource: 'suggested' }],
      notices: [{ code: 'amount-unclear' }],
    });
  });

  test("does not replace the model's price", () => {
    const { lines } = groundReply({ text: 'replace faucet showing error 24' }, [
      { unitPrice: 250 },
    ]);

    expect(lines).toMatchObject([
      { unitPrice: 25000, priceSource: 'suggested' },
    ]);
  });
});
