import {
  READER_OPTIONS,
  readStatedFigures,
} from '../../test/support/statedFigures.js';
import { readLines } from './index.js';

describe('digits grouped by spaces', () => {
  test.each([
    ['Furnace 4 500 $', [[1, 450000]]],
    ['Furnace 4\u00a0500', [[1, 450000]]],
    ['Furnace 4\u202f500\u00a0$', [[1, 450000]]],
    ['Furnace $4 500 installed', [[1, 450000]]],
    ['Roof 12 750.50 dollars', [[1, 1275050]]],
    ['Extension 120 000', [[1, 12000000]]],
    ['doors 3 120 each', [[3, 12000]]],
    ['2 100 amp panels at 900', [[2, 90000]]],
    [
      'Furnace 4 500 $, ducts 1 200 $',
      [
        [1, 450000],
        [1, 120000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(
      readStatedFigures(text, { currency: 'CAD', locale: 'en-CA' }),
    ).toEqual(expected);
  });

  test.each([
    'Furnace 4 500',
    'Windows 4 500 $',
    'paint 1 200 sq ft at 3',
    '2 500 bricks at 0.65',
    'unit 4 250 $',
  ])('states no price for "%s"', text => {
    expect(
      readStatedFigures(text, { currency: 'CAD', locale: 'en-CA' }),
    ).toEqual([]);
  });
});

describe('a count and an amount with no "each" or "total"', () => {
  test.each([
    ['is near the typical price of one', '3 taps 45', 'plumbing'],
    ['is near the typical price in general repair work', '3 taps 45', 'other'],
    ['is near the typical hourly rate', 'Labor 2 hours 95', 'plumbing'],
    ['would be very little for each', '10 bags mulch 6', 'plumbing'],
    ['does not divide by the count', '3 grommets 10', 'plumbing'],
    ['is a low total or a high hourly rate', 'Ironing 3 hours 36', 'beauty'],
  ])('has an empty price when the amount %s', (_name, text, trade) => {
    expect(readLines(text, { ...READER_OPTIONS, trade })).toMatchObject([
      { description: text, unitPrice: null },
    ]);
  });

  test('is a total when that fits the typical price', () => {
    expect(readStatedFigures('3 taps 600')).toEqual([[3, 20000]]);
  });

  test("is a total when that fits the owner's price", () => {
    const priceBook = [
      { description: 'Tap', unit: 'each', unitPrice: 1500, currency: 'USD' },
    ];

    expect(readStatedFigures('3 taps 45', { priceBook })).toEqual([[3, 1500]]);
  });

  test('is a total when no price is known', () => {
    expect(readStatedFigures('6 grommets 72')).toEqual([[6, 1200]]);
  });
});

test.each([
  '2 rooms 6 windows at 20',
  '8 cedars 6 ft at 79',
  'class 10 maths tuition 12 classes at 600',
])('states no price where either count of "%s" could be the quantity', text => {
  expect(readStatedFigures(text)).toEqual([]);
});

test('does not take a leading price for a count', () => {
  expect(readLines('$150 toilet, 80 taps', READER_OPTIONS)).toMatchObject([
    { unitPrice: 15000 },
    { description: '80 taps', quantity: 1, unitPrice: null },
  ]);
});

test('keeps both prices of items that differ only in size', () => {
  expect(readStatedFigures('clean 2 bed 120, 3 bed 150')).toEqual([
    [1, 12000],
    [1, 15000],
  ]);
});

describe('tiered prices', () => {
  test.each([
    [
      'First hour 25, then 20 an hour, 3 hours',
      [
        [1, 2500],
        [2, 2000],
      ],
    ],
    [
      '90 for the 1st hour then 60/hr, 4 hours total',
      [
        [1, 9000],
        [3, 6000],
      ],
    ],
    [
      'first 2 hours 150, then 50 an hour, 5 hours',
      [
        [2, 7500],
        [3, 5000],
      ],
    ],
    [
      'first hour 25, then 20 an hour for 2 more hours',
      [
        [1, 2500],
        [2, 2000],
      ],
    ],
    ['first hour 25, then 20 an hour', [[1, 2500]]],
    [
      '3 hours, first hour 25 then 20 an hour',
      [
        [1, 2500],
        [2, 2000],
      ],
    ],
    [
      'first hour 95, 65 an hour after that, 4 hours',
      [
        [1, 9500],
        [3, 6500],
      ],
    ],
    [
      'first room 60, then 40 a room, 4 rooms',
      [
        [1, 6000],
        [3, 4000],
      ],
    ],
    [
      'first 10 miles free then 2 a mile, 30 miles',
      [
        [10, 0],
        [20, 200],
      ],
    ],
    ['first window 15 then 8 each, 10 windows', [[1, 1500]]],
    ['first room 60, then 40 a room for 3 more rooms', [[1, 6000]]],
    [
      'first hour 80, van hire 50 a day, 2 days',
      [
        [1, 8000],
        [2, 5000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(readStatedFigures(text)).toEqual(expected);
  });
});

describe('alternatives', () => {
  test.each([
    ['call out 60, repair 200, or replace 900', [[1, 6000]]],
    ['vinyl 2200 or tile 3400. Permit is 95 either way', [[1, 9500]]],
    [
      'walls 900 in a color of your choice, trim 200',
      [
        [1, 90000],
        [1, 20000],
      ],
    ],
    [
      'tap 90, repair or replace valve 200',
      [
        [1, 9000],
        [1, 20000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(readStatedFigures(text)).toEqual(expected);
  });

  test.each([
    'repair 200 or replace 900',
    '200 to repair or 900 to replace',
    'Option A vinyl 2200. Option B tile 3400',
    'toilet 200 or 900',
    '45 an hour or 300 a day',
    'repair 200, replace 900 instead',
    'vinyl 2200, laminate 2800 or tile 3400',
    'vinyl 2200 laminate 2800 or tile 3400',
    '- vinyl 2200\n- laminate 2800\n- or tile 3400',
    'either vinyl 2200, laminate 2800, tile 3400',
    'Options:\nvinyl 2200\ntile 3400',
    'Option 1\nvinyl 2200\nunderlay 200\nOption 2\ntile 3400\ngrout 100',
    'vinyl 2200 / tile 3400, client to pick',
    'vinyl 2200, tile 3400. Let me know which one',
    'basic 500, standard 900, premium 1500',
    'repair 200 or new unit 900 plus labor 150',
    'call out 60 or emergency call out 120',
    'closet 90 if you want it done',
  ])('states no price for "%s"', text => {
    expect(readStatedFigures(text)).toEqual([]);
  });
});

describe('a rate with no count of its own', () => {
  test.each([
    ['3 rooms 375/room, ceilings 100/room', [[3, 37500]]],
    ['6 rooms 300/room, bathrooms 200/room', [[6, 30000]]],
    ['6 people 65 pp, kids 30 pp', [[6, 6500]]],
    ['3 rooms 375/room, extra rooms 300/room', [[3, 37500]]],
    ['200 sq ft tile at 5, backsplash 12/sq ft', [[200, 500]]],
    ['3 rooms 375 each, ceilings 100 each', [[3, 37500]]],
    [
      '3 rooms 375/room, primer 40, ceilings 100/room',
      [
        [3, 37500],
        [1, 4000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(readStatedFigures(text)).toEqual(expected);
  });
});

describe('an article in a counted list', () => {
  test.each([
    [
      'two TikToks and a reel, 300 each',
      [
        [2, 30000],
        [1, 30000],
      ],
    ],
    [
      'two TikToks and a reel at 300 each',
      [
        [2, 30000],
        [1, 30000],
      ],
    ],
    [
      'a reel and two TikToks, 300 each',
      [
        [1, 30000],
        [2, 30000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(readStatedFigures(text)).toEqual(expected);
  });
});

test('keeps the words of both alternatives for the owner to choose', () => {
  expect(readLines('repair 200 or replace 900', READER_OPTIONS)).toMatchObject([
    { description: 'Repair 200', unitPrice: null },
    { description: 'Replace 900', unitPrice: null },
  ]);
});

test('states no price where a count could be a price', () => {
  expect(readStatedFigures('wax ring 9 bolts 6 labor 120')).toEqual([
    [1, 12000],
  ]);
});

test('keeps the unit of a rate whose price is left empty', () => {
  const [, line] = readLines(
    '6 rooms 300/room, bathrooms 200/room',
    READER_OPTIONS,
  );

  expect(line.description).toBe('Bathrooms 200/room');
});
