import { createPrice, derivePriceId, learnPrices } from './index.js';

const NOW = 1000;
const DOOR = { description: 'Paint door', unit: 'each', unitPrice: 9000 };
const knownPrice = {
  ...createPrice({ ...DOOR, currency: 'USD' }, 1),
  useCount: 4,
};

const learnLines = (prices, lineFields, currency = 'USD') => {
  const lines = lineFields.map(fields => ({
    ...DOOR,
    priceSource: 'stated',
    basePrice: null,
    ...fields,
  }));
  return learnPrices(prices, { lines, currency }, NOW);
};

test('learns a stated price', () => {
  expect(learnLines([], [{}])).toEqual({
    learned: [{ ...knownPrice, useCount: 1, lastUsedAt: NOW }],
    questions: [],
  });
});

test('learns the price before markup', () => {
  const { learned } = learnLines([], [{ unitPrice: 10800, basePrice: 9000 }]);

  expect(learned).toMatchObject([{ unitPrice: 9000 }]);
});

test.each([
  ['an untouched suggestion', { priceSource: 'suggested' }],
  ['free work', { unitPrice: 0 }],
  ['a line with no description', { description: ' ' }],
  ['a forgotten entry', { priceSource: 'priceBook' }],
])('does not learn %s', (_name, fields) => {
  expect(learnLines([], [fields]).learned).toEqual([]);
});

test('keeps a known price when a different one is stated', () => {
  const { learned } = learnLines([knownPrice], [{ unitPrice: 7000 }]);

  expect(learned).toEqual([{ ...knownPrice, useCount: 5, lastUsedAt: NOW }]);
});

test.each(['Paint door', 'Repaint the doors'])(
  'asks about a different price for "%s"',
  description => {
    const { questions } = learnLines(
      [knownPrice],
      [{ description, unitPrice: 7000 }],
    );

    expect(questions).toMatchObject([
      { price: { id: knownPrice.id }, proposedUnitPrice: 7000 },
    ]);
  },
);

test('learns a price for another number of coats as its own entry', () => {
  const oneCoat = createPrice(
    { ...DOOR, description: 'Paint door, one coat', currency: 'USD' },
    1,
  );

  const { learned } = learnLines(
    [oneCoat],
    [{ description: 'Paint door, two coats', unitPrice: 12000 }],
  );

  expect(learned).toMatchObject([{ unitPrice: 12000 }]);
});

test('keeps currencies apart', () => {
  expect(learnLines([knownPrice], [{ unitPrice: 7000 }], 'EUR')).toMatchObject({
    learned: [{ currency: 'EUR', unitPrice: 7000 }],
    questions: [],
  });
});

test('counts a repeated line once', () => {
  expect(learnLines([knownPrice], [{}, {}]).learned).toMatchObject([
    { useCount: 5 },
  ]);
});

test('derives one id whatever the case, spacing and unit spelling', () => {
  expect(
    derivePriceId({
      description: ' SITE  labor',
      unit: 'Hours',
      currency: 'USD',
    }),
  ).toBe(
    derivePriceId({ description: 'Site labor', unit: 'hr', currency: 'USD' }),
  );
});
