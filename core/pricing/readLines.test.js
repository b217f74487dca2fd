import fc from 'fast-check';
import { LIMITS, lineSchema } from '../schemas/index.js';
import { readLines, toDocumentLine } from './index.js';

const OPTIONS = { currency: 'USD', locale: 'en-US', trade: 'plumbing' };

const readNote = (text, options) => readLines(text, { ...OPTIONS, ...options });

const readStatedFigures = (text, options) =>
  readNote(text, options)
    .filter(line => line.priceSource === 'stated')
    .map(line => [line.quantity, line.unitPrice]);

test('reads a note into lines', () => {
  expect(
    readNote('2.5 hrs labour at 90, 3 taps $45 each, disposal 30'),
  ).toEqual([
    {
      description: 'Labour',
      quantity: 2.5,
      unit: 'hr',
      unitPrice: 9000,
      priceSource: 'stated',
    },
    {
      description: 'Taps',
      quantity: 3,
      unit: 'each',
      unitPrice: 4500,
      priceSource: 'stated',
    },
    {
      description: 'Disposal',
      quantity: 1,
      unit: '',
      unitPrice: 3000,
      priceSource: 'stated',
    },
  ]);
});

test.each([
  ['an hour and a half at sixty five', 1.5, 6500],
  ['2½ hrs at 80', 2.5, 8000],
  ['1 hr 15 min at 80/hr', 1.25, 8000],
  ['heater twelve hundred and fifty', 1, 125000],
  ['valve two fifty', 1, 25000],
  ['40 ft of pipe at two fifty a foot', 40, 250],
  ['repipe 4.2k', 1, 420000],
  ['repipe 450 grand total', 1, 45000],
  ['3 taps for 135', 3, 4500],
  ['3 taps for 100', 1, 10000],
  ['taps 3 45 135', 3, 4500],
  ['2no. radiators @ 120', 2, 12000],
  ['2 guys 5 hours at 45 an hour each', 10, 4500],
  ['deadbolt 60, no make that 75', 1, 7500],
  ['fifty dollars worth of parts', 1, 5000],
  ['paid ads setup 300', 1, 30000],
  ['inspection no charge', 1, 0],
  ['٣ taps at ٤٥', 3, 4500],
])('reads "%s" as %d × %d', (text, quantity, unitPrice) => {
  expect(readStatedFigures(text)).toEqual([[quantity, unitPrice]]);
});

test.each([
  ['tap ninety quid', 'GBP', 'en-GB', 9000],
  ['washer 85p', 'GBP', 'en-GB', 85],
  ['boiler 1.250,50 €', 'EUR', 'de-DE', 125050],
  ['geyser R8 500', 'ZAR', 'en-ZA', 850000],
  ['tank 1.2 lakh', 'INR', 'en-IN', 12000000],
  ['tap ¥5,500', 'JPY', 'en-JP', 5500],
])('reads "%s" in %s', (text, currency, locale, unitPrice) => {
  expect(readStatedFigures(text, { currency, locale })).toEqual([
    [1, unitPrice],
  ]);
});

test.each([
  'replace 50 gallon water heater',
  'Moen 1222 cartridge',
  'Rheem XE50T10',
  'leak at 450 Grand Ave',
  'call 555-867-5309',
  'ring 07700 900123',
  'paint 12x14 room',
  'start Friday at 9',
  'house built in 1985',
])('finds no price in "%s"', text => {
  expect(readStatedFigures(text)).toEqual([]);
});

test.each([
  ['a range', 'Replace toilet 200-300'],
  ['a question', 'Replace toilet 250?'],
  ['too many decimals', '2000 sq ft at 0.125'],
  ['another currency', 'Replace toilet €250'],
  ['a deposit', 'Deposit received 100'],
  ['a zero quantity', '0 taps at 45'],
  ['a quantity past the limit', '100000 screws at 1'],
])('keeps the words and leaves the price empty for %s', (_name, text) => {
  expect(readNote(text)).toMatchObject([
    { description: text, unitPrice: null, priceSource: null },
  ]);
});

test('splits dictation that has no punctuation', () => {
  expect(readStatedFigures('call out 60 2 hours at 45 new trap 18')).toEqual([
    [1, 6000],
    [2, 4500],
    [1, 1800],
  ]);
});

test('does not bill a closing total again', () => {
  expect(readNote('replace tap 120, fix toilet 85. Total 205')).toHaveLength(2);
});

describe('unpriced work', () => {
  const faucetPrice = {
    description: 'Replace faucet',
    unit: 'each',
    unitPrice: 19900,
    currency: 'USD',
  };

  test('takes a preset as a suggestion', () => {
    expect(readNote('repaint 2 bedrooms', { trade: 'painting' })).toMatchObject(
      [
        {
          quantity: 2,
          unit: 'room',
          unitPrice: 42500,
          priceSource: 'suggested',
        },
      ],
    );
  });

  test.each([
    'replace faucet',
    'swap the kitchen tap',
    '2 new taps',
    'fit a mixer',
  ])('"%s" takes the price-book entry', text => {
    expect(readNote(text, { priceBook: [faucetPrice] })).toMatchObject([
      { unitPrice: 19900, priceSource: 'priceBook' },
    ]);
  });

  test.each([
    ['another action', 'fix the dripping tap', faucetPrice],
    ['a part of the thing', 'replace faucet handle', faucetPrice],
    ['another currency', 'replace faucet', { ...faucetPrice, currency: 'EUR' }],
    ['another unit', '2 hours replacing faucet', faucetPrice],
    [
      'another size',
      '50 gal water heater',
      { ...faucetPrice, description: '40 gal water heater' },
    ],
  ])('ignores an entry for %s', (_name, text, price) => {
    const [line] = readNote(text, { priceBook: [price] });

    expect(line.priceSource).not.toBe('priceBook');
  });

  test('has no price when nothing matches', () => {
    expect(readNote('polish the doorknocker')).toMatchObject([
      { unitPrice: null },
    ]);
  });
});

test('ends on a scale word joined to digits', () => {
  expect(readNote('hundred45')).toHaveLength(1);
});

test('refuses a note past the limit', () => {
  expect(() => readNote('a'.repeat(LIMITS.notesLength + 1))).toThrow(
    'too long',
  );
});

test('any mix of note words gives priced lines that can be saved', () => {
  const words =
    `3 0 2.5 1/2 45 1,250 99999999999 $ € x @ at each per hr sq ft total for and a
    half hundred two fifty taps paint , . ( ) - : / ' " ? = constructor 😀`.split(
      /\s+/,
    );
  const notes = fc
    .array(
      fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', '', '\n')),
      { maxLength: 16, size: 'max' },
    )
    .map(parts => parts.flat().join(''));

  fc.assert(
    fc.property(notes, note => {
      const pricedLines = readNote(note).filter(
        line => line.unitPrice !== null,
      );
      expect(() =>
        pricedLines.map(line => lineSchema.parse(toDocumentLine(line))),
      ).not.toThrow();
    }),
    { seed: 7, numRuns: 3000 },
  );
});
