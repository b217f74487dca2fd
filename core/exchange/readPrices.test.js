import { readPrices } from './index.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };

const readRows = (...lines) => readPrices(lines.join('\n'), OPTIONS);

test('reads description, unit and price', () => {
  expect(readRows('Item,Unit,Rate', 'Labor,hour,65.50')).toEqual({
    prices: [
      { description: 'Labor', unit: 'hour', unitPrice: 6550, currency: 'USD' },
    ],
    skipped: [],
  });
});

test.each([
  '1250,5',
  '1.250,50',
  '$1,250.50',
  'USD 1250.50',
  '1250.5000',
  '1250.4999999999998',
])('reads the price %s', text => {
  expect(readRows('Item;Price', `Boiler;${text}`).prices[0].unitPrice).toBe(
    125050,
  );
});

test("settles an ambiguous number by the file's other prices", () => {
  const { prices } = readRows('Item;Price', 'Boiler;1.250', 'Valve;12,50');
  expect(prices.map(price => price.unitPrice)).toEqual([125000, 1250]);
});

test('takes the unit from a price such as 65/hour', () => {
  expect(readRows('Item,Price', 'Labor,$65/hour').prices).toMatchObject([
    { unit: 'hour', unitPrice: 6500 },
  ]);
});

test.each([
  ['a column', 'Item,Price,Currency', 'Valve,1200,jpy'],
  ['the heading', 'Item,Price (JPY)', 'Valve,1200'],
])('takes the currency from %s', (source, header, line) => {
  expect(readRows(header, line).prices).toMatchObject([
    { currency: 'JPY', unitPrice: 1200 },
  ]);
});

test("refuses a heading with another currency's sign", () => {
  expect(() => readRows('Item,Price (€)', 'Valve,12')).toThrow(/not USD/);
});

test('distinguishes the variations of an item', () => {
  const { prices } = readRows(
    'Item Name,Variation Name,Price',
    'Cut,Regular,30',
    'Cut,Long hair,45',
  );
  expect(prices.map(price => price.description)).toEqual([
    'Cut',
    'Cut, Long hair',
  ]);
});

test('prefers the description to an item code', () => {
  const { prices } = readRows('Item,Description,Price', 'PL-104,Ball valve,12');
  expect(prices[0].description).toBe('Ball valve');
});

test.each([
  ['Valve,variable,,', /“variable”/],
  ['Valve,0.125,,', /at most 2 decimals/],
  ['Valve,-5,,', /negative/],
  ['Valve,€5,,', /in USD/],
  ['Valve,,3.00,', /no price/],
  [',5,,', /no description/],
  ['Valve,5,,Y', /archived/],
  ['LABOR,70,,', /Row 2 has the same item/],
])('skips the row %s with its cause', (line, expectedReason) => {
  expect(
    readRows('Item,Price,Cost,Archived', 'Labor,65,,', line),
  ).toMatchObject({
    prices: [{ description: 'Labor' }],
    skipped: [{ row: 3, reason: expect.stringMatching(expectedReason) }],
  });
});

test('refuses a file without a price column', () => {
  expect(() => readRows('Name,Email', 'Ann,')).toThrow(/Description and Price/);
});
