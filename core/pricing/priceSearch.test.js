import {
  completeDescription,
  createPrice,
  listQuickAdds,
  selectRelevantPrices,
} from './index.js';

const OPTIONS = { trade: 'painting', currency: 'USD' };

const createEntry = (description, useCount = 0, currency = 'USD') => ({
  ...createPrice({ description, unit: 'room', unitPrice: 5000, currency }, 1),
  useCount,
});

const prices = [
  createEntry('Paint ceiling', 2),
  createEntry('Façade wash', 9),
  createEntry('Paint bedroom walls', 1),
  createEntry('Ceiling rose', 20, 'EUR'),
];

const listDescriptions = entries => entries.map(entry => entry.description);

test.each(['facade', 'FAÇ', 'wash fa'])(
  'completion finds an entry by "%s"',
  typedText => {
    expect(
      listDescriptions(completeDescription(prices, typedText, OPTIONS)),
    ).toEqual(['Façade wash']);
  },
);

test('completion ignores a match inside a word', () => {
  expect(completeDescription(prices, 'ash', OPTIONS)).toEqual([]);
});

test('completion lists the most used entry first', () => {
  const completions = completeDescription([...prices].reverse(), 'paint', {
    ...OPTIONS,
    limit: 2,
  });

  expect(listDescriptions(completions)).toEqual([
    'Paint ceiling',
    'Paint bedroom walls',
  ]);
});

test("completion offers the owner's price in this currency in place of the preset", () => {
  expect(completeDescription(prices, 'ceil', OPTIONS)).toMatchObject([
    { description: 'Paint ceiling', unitPrice: 5000, priceSource: 'priceBook' },
  ]);
});

test('quick-adds list the most used lines, then presets', () => {
  expect(
    listDescriptions(listQuickAdds(prices, { ...OPTIONS, limit: 4 })),
  ).toEqual([
    'Façade wash',
    'Paint ceiling',
    'Paint bedroom walls',
    'Paint living room walls',
  ]);
});

test('selects only the entries that bear on a job in other words', () => {
  const selected = selectRelevantPrices(
    prices,
    'redecorate the nursery',
    OPTIONS,
  );

  expect(listDescriptions(selected)).toEqual(['Paint bedroom walls']);
});

test('selects at most 40 entries', () => {
  const doors = Array.from({ length: 100 }, (_, index) =>
    createEntry(`Door ${index}`),
  );

  expect(selectRelevantPrices(doors, 'paint a door', OPTIONS)).toHaveLength(40);
});
