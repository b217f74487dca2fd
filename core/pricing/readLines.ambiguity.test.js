import { readLines } from './index.js';

const OPTIONS = { currency: 'USD', locale: 'en-US', trade: 'plumbing' };

const readStatedFigures = (text, options) =>
  readLines(text, { ...OPTIONS, ...options })
    .filter(line => line.priceSource === 'stated')
    .map(line => [line.quantity, line.unitPrice]);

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

describe('a number in a name', () => {
  test.each([
    ['360 feedback review 600', [[1, 60000]]],
    ['360 photo booth 3 hours at 150', [[3, 15000]]],
    [
      '150 toilet, 80 tap',
      [
        [1, 15000],
        [1, 8000],
      ],
    ],
    [
      'logo 360 website review 200',
      [
        [1, 36000],
        [1, 20000],
      ],
    ],
  ])('reads "%s" as %j', (text, expected) => {
    expect(readStatedFigures(text)).toEqual(expected);
  });

  test.each([
    '360 feedback review',
    '502 gateway fix',
    'leadership 360 feedback review',
    'fix a 502 gateway error',
    'headshots 360 video 500',
  ])('states no price for "%s"', text => {
    expect(readStatedFigures(text)).toEqual([]);
  });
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
  ])('states no price for "%s"', text => {
    expect(readStatedFigures(text)).toEqual([]);
  });
});

describe('a rate with no count of its own', () => {
  test.each([
    [
      '3 rooms 375/room, ceilings 100/room',
      [
        [3, 37500],
        [3, 10000],
      ],
    ],
    [
      '5 doors at 80, handles 15 per door, hinges 6 a door',
      [
        [5, 8000],
        [5, 1500],
        [5, 600],
      ],
    ],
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
  expect(readLines('repair 200 or replace 900', OPTIONS)).toMatchObject([
    { description: 'Repair 200', unitPrice: null },
    { description: 'Replace 900', unitPrice: null },
  ]);
});

test('states no price where a count could be a price', () => {
  expect(readStatedFigures('wax ring 9 bolts 6 labor 120')).toEqual([
    [1, 12000],
  ]);
});
