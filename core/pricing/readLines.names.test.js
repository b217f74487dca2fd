import {
  READER_OPTIONS,
  readStatedFigures,
} from '../../test/support/statedFigures.js';
import { readLines } from './index.js';

describe('a number in a name', () => {
  test.each([
    ['360 feedback review 600', [[1, 60000]]],
    ['Little Greene 229 x 2 tins at 62', [[2, 6200]]],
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
    'install Aqualux 600',
    'Install Aqualux 600',
    'replace cartridge Moen 1225',
    'fix gateway 502',
    'upgrade to Windows 10',
  ])('states no price for "%s"', text => {
    expect(readStatedFigures(text)).toEqual([]);
  });
});

describe('a number that may be a code or a price', () => {
  test.each([
    ['follows a label', 'dishwasher showing error 24, labor 90'],
    ['follows a label and letters', 'boiler fault EA 225, labor 90'],
    ['follows a label and a verb', 'error code is 25, labor 90'],
    ['follows a single letter', 'washer stuck on F 20, labor 90'],
    ['follows another code', 'fault 28 and 29, labor 90'],
    ['follows a preposition', 'export in 1080, labor 90'],
    ['follows an unknown word and is not round', 'aqualux 208, labor 90'],
    ['has four digits and is not round', 'replace cartridge 1222, labor 90'],
    ['numbers a location', 'fault on circuit 6, labor 90'],
    ['is a year', 'furnace installed 2010, labor 90'],
    ['is a year after an expense', 'hosting 2027, labor 90'],
    ['is inside a phrase after an unknown word', 'aqualux 600 install 90'],
    ['is a house number', 'move to 1420 Bayview, labor 90'],
  ])('is not billed when it %s', (_name, text) => {
    expect(readStatedFigures(text)).toEqual([[1, 9000]]);
  });

  test.each([
    ['stone 57 10 tons at 40', [10, 4000]],
    ['gravel 411 6 yards at 35', [6, 3500]],
    ['concrete 3500 mix 5 yards at 160', [5, 16000]],
  ])('is not billed as the grade of a material in "%s"', (text, expected) => {
    expect(readStatedFigures(text)).toEqual([expected]);
  });

  test.each([
    'callout 80 2 hours at 60',
    'callout 80 20 miles at 0.65',
    'prep 80 and 200 sq ft at 3',
    'delivery 80 10 tons of stone at 40',
  ])('is billed before a separate item in "%s"', text => {
    expect(readStatedFigures(text)[0]).toEqual([1, 8000]);
  });

  test.each(['reset error 30', '502 gateway fix', '500 error fix'])(
    'is not billed in "%s" after items that start with a price',
    item => {
      expect(readStatedFigures(`150 toilet, 80 tap, ${item}`)).toEqual([
        [1, 15000],
        [1, 8000],
      ]);
    },
  );

  test('is not billed inside a phrase of a punctuated note', () => {
    expect(readStatedFigures('Windows 10 setup 120, backup 40')).toEqual([
      [1, 12000],
      [1, 4000],
    ]);
  });

  test('stays in the description of the price that follows', () => {
    expect(
      readLines('Aqualux 600 install, $575 all in', READER_OPTIONS),
    ).toMatchObject([{ description: 'Aqualux 600 install', unitPrice: 57500 }]);
  });

  test.each([
    ['a currency sign', 'install Aqualux $208', 20800],
    ['"at"', 'install Aqualux at 208', 20800],
    ['"for"', 'reroof for 8437', 843700],
    ['a colon', 'Roof: 8437', 843700],
    ['the name of a charge', 'materials 1222', 122200],
    ['a material that no preset names', 'lumber 312', 31200],
    ['a material, with four uneven digits', 'concrete 1386', 138600],
    ['the name of a client', 'fix tap for Mrs Jones 80', 8000],
    ['known work in title case', 'Check Valve 38', 3800],
  ])('is billed after %s', (_name, text, unitPrice) => {
    expect(readStatedFigures(text)).toEqual([[1, unitPrice]]);
  });
});
