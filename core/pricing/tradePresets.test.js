import { TRADES } from '../schemas/index.js';
import { getExampleText, getPreset, quickAddsFor } from './index.js';
import { findPresetItem } from './matching/presetMatcher.js';
import { extractTerms } from './matching/terms.js';

describe.each(TRADES)('%s', trade => {
  const { items, forgottenExtras } = getPreset(trade);

  test('has at least 20 priced items', () => {
    const priced = quickAddsFor(trade, 'USD').filter(
      item => item.typicalPrice > 0,
    );

    expect(priced.length).toBeGreaterThanOrEqual(20);
  });

  test('has three forgotten extras among its items', () => {
    expect(
      items.filter(item => forgottenExtras.includes(item.description)),
    ).toHaveLength(3);
  });

  test('every description and alias finds its own item', () => {
    const mismatchedNames = items.flatMap(item =>
      [item.description, ...item.aliases].filter(
        name => findPresetItem(extractTerms(name), { trade }) !== item,
      ),
    );

    expect(mismatchedNames).toEqual([]);
  });
});

test("an example's amounts are in the owner's currency", () => {
  expect(getExampleText('painting', 'JPY')).toContain('3 doors at 7700 each');
});

test.each([
  ['USD', 42500],
  ['GBP', 28000],
  ['JPY', 38000],
  ['KWD', null],
])('a bedroom in %s is %s minor units', (currency, typicalPrice) => {
  expect(quickAddsFor('painting', currency)[0]).toEqual({
    description: 'Paint bedroom walls',
    unit: 'room',
    typicalPrice,
  });
});
