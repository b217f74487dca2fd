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
  ['22 windows $8 per', 22, 800],
  ['carpets 25 a room x 3', 3, 2500],
  ['1500 word article at 30 cents a word', 1500, 30],
  ['clean the oven, fridge and microwave $30 each', 3, 3000],
  ['supply and fit tap 45 each', 1, 4500],
  ['bricks 2000 at $650 per thousand', 2000, 65],
  ['$50 per 1000 words', 1000, 5],
  ['$40 per half hour, 2 hours', 2, 8000],
  ['labor $300 (4 hrs @ $75)', 1, 30000],
  ['new tap $140 including the $45 tap', 1, 14000],
  ['bathroom 2500 of which 900 is materials', 1, 250000],
  ['fence was 500, now 450', 1, 45000],
  ['faucet 150 instead of 180', 1, 15000],
  ['fence 1.8 high 24 lm at $115 per lm', 24, 11500],
  ['38.60 fittings', 1, 3860],
  ['windows 24 x 6 in December', 24, 600],
  ['outlets 12 switches 6 all at $22', 18, 2200],
  ['GeneralAire 1042 install $525', 1, 52500],
  ['2.5hrs $16 per hr x 4 weeks', 10, 1600],
  ['bathroom suite 1200', 1, 120000],
  ['2 deep cleans at 150', 2, 15000],
  ['getting 2 taps at 45', 2, 4500],
  ['10 sessions $75 each less 10% discount', 10, 7500],
  ['Paint ....... $900\nTOTAL ....... $900', 1, 90000],
  ['labour 200\nVAT 40\nTotal due 240', 1, 20000],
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
  'unit is a 2009 Trane',
  'Unit 4/22 Beach Rd Bondi 2026',
  'Sydney NSW 2000',
  'ABN 51 824 753 556',
  'maths for year 11',
  'water pressure was 95',
  'thermostat set to 72',
  'net 30',
])('finds no price in "%s"', text => {
  expect(readStatedFigures(text)).toEqual([]);
});

test.each([
  ['a range', 'Replace toilet 200-300'],
  ['a question', 'Replace toilet 250?'],
  ['too many decimals', '2000 sq ft at 0.125'],
  ['another currency', 'Replace toilet €250'],
  ['a deposit', 'Deposit received 100'],
  ['a waived fee', 'Diagnostic 99 waived'],
  ['a balance', 'Balance due 250'],
  ['tax', 'Sales tax 36'],
  ['a payment', 'Gave me 100 cash'],
  ["a competitor's price", 'Previous plumber quoted 3000'],
  ['a batch rate finer than a cent', '900 flyers at $12.50 per 100'],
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

test('does not read a house number as a correction', () => {
  expect(readStatedFigures('no 12 $14, no 27 $18')).toEqual([
    [1, 1400],
    [1, 1800],
  ]);
});

test('does not bill a closing total again', () => {
  expect(readNote('replace tap 120, fix toilet 85. Total 205')).toHaveLength(2);
});

test('does not read the price before a plural fee as its count', () => {
  expect(readStatedFigures('piano 350 stairs fee 75 per flight')).toEqual([
    [1, 35000],
    [1, 7500],
  ]);
});

test('bills a parenthesized amount that adds to the price', () => {
  expect(readStatedFigures('door 200 (plus 30 for the handle)')).toEqual([
    [1, 20000],
    [1, 3000],
  ]);
});

describe('a rate after a list', () => {
  test('prices each similar item', () => {
    expect(
      readStatedFigures('12 outlets and 6 switches at 22 each', {
        trade: 'electrical',
      }),
    ).toEqual([
      [12, 2200],
      [6, 2200],
    ]);
  });

  test('prices each entry of a time sheet', () => {
    expect(readStatedFigures('prep 2 hrs, painting 6 hrs at 50')).toEqual([
      [2, 5000],
      [6, 5000],
    ]);
  });

  test.each([
    ['much larger work', 'paint 2 bedrooms and 3 doors at 85 each'],
    ['another unit', '2 hours of prep and 3 doors at 85 each'],
    ['another action', 'paint 2 windows and hang 3 doors at 85 each'],
    ['an item before a comma', '2 windows, 3 doors at 85 each'],
  ])('does not price %s', (_name, text) => {
    expect(readStatedFigures(text, { trade: 'painting' })).toEqual([[3, 8500]]);
  });
});

test.each([
  ['unit price', 'Item\tQty\tPrice\nDog walk\t20\t$22.00'],
  ['total', 'Qty | Item | Amount\n20 | Dog walk | 440'],
])('reads a pasted table by its %s column', (_name, text) => {
  expect(readNote(text)).toMatchObject([
    { description: 'Dog walk', quantity: 20, unitPrice: 2200 },
  ]);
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

  test.each([
    ['plumbing', 'Toilet', 'each', 'unclog toilet'],
    ['plumbing', 'Labor', 'hr', 'overtime labor 2 hours'],
    ['plumbing', 'Apprentice labour', 'hr', '3 hours labour'],
    ['plumbing', '1/2" ball valve', 'each', '2" ball valve'],
    ['hvac', '3 ton condenser', 'each', '3.5 ton condenser'],
    ['landscaping', 'Remove small tree', 'each', 'remove large tree'],
    ['landscaping', 'Mulch', 'bag', '2 pallets mulch'],
    ['landscaping', 'Mulch', '', '10 bags mulch'],
    ['cleaning', 'Clean windows', 'job', 'wash 10 windows'],
    ['cleaning', 'Cleaning supplies', 'job', 'move clean'],
    ['painting', 'Paint door', 'each', 'paint garage door'],
    ['other', 'Logo design', 'job', 'website design'],
  ])(
    'in %s, ignores the entry "%s" per "%s" for "%s"',
    (trade, description, unit, text) => {
      const priceBook = [{ ...faucetPrice, description, unit }];

      const [line] = readNote(text, { trade, priceBook });

      expect(line.priceSource).not.toBe('priceBook');
    },
  );

  test.each([
    ['plumbing', 'Toilet', 'replace 2 toilets'],
    ['cleaning', 'Conservatory', 'clean the conservatory'],
    ['beauty', 'Bridal hair', 'wedding hair'],
    ['coaching', '60 minute session', '60 min session'],
  ])('in %s, takes the entry "%s" for "%s"', (trade, description, text) => {
    const priceBook = [{ ...faucetPrice, description, unit: '' }];

    const [line] = readNote(text, { trade, priceBook });

    expect(line.priceSource).toBe('priceBook');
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
