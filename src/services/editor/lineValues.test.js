import { applyMarkup } from '@chalkbill/core';

import {
  assertLineCount,
  createBlankLine,
  getLineError,
  getLineTotal,
  isBlankLine,
  parseFormLine,
  transformFormLines,
} from './lineValues.js';

const USD_FORMAT = { currency: 'USD', locale: 'en-US' };

const createFormLine = fields => ({
  ...createBlankLine(USD_FORMAT),
  description: 'Walls',
  unitPrice: '100.00',
  ...fields,
});

const markUpByTenPercent = lines =>
  applyMarkup(lines, { lineIds: lines.map(line => line.id), markupPct: 10 });

it.each(['en-US', 'de-DE', 'ar-EG'])(
  'recognizes a new line as blank in %s',
  locale => {
    expect(isBlankLine(createBlankLine({ currency: 'USD', locale }))).toBe(
      true,
    );
  },
);

it('does not treat a line with only a price as blank', () => {
  expect(isBlankLine(createFormLine({ description: '' }))).toBe(false);
});

it('parses a decimal comma on a German phone', () => {
  const line = parseFormLine(
    createFormLine({ quantity: '2,5', unitPrice: '1.250,00' }),
    { currency: 'EUR', locale: 'de-DE' },
  );

  expect(getLineTotal(line)).toBe(312500);
});

it('reports a price with too many decimals instead of rounding it', () => {
  const formLine = createFormLine({ quantity: '2000', unitPrice: '0.125' });

  expect(getLineError(formLine, USD_FORMAT)).toMatch(/decimal/);
  expect(getLineTotal(parseFormLine(formLine, USD_FORMAT))).toBeNull();
});

it('writes a transformed price as text', () => {
  const [line] = transformFormLines(
    [createFormLine()],
    markUpByTenPercent,
    USD_FORMAT,
  );

  expect(line).toMatchObject({ unitPrice: '110.00', basePrice: 10000 });
});

it('keeps invalid text in a field that the transform does not change', () => {
  const [line] = transformFormLines(
    [createFormLine({ quantity: '2 or 3' })],
    markUpByTenPercent,
    USD_FORMAT,
  );

  expect(line.quantity).toBe('2 or 3');
});

it('refuses more than 500 lines', () => {
  expect(() => assertLineCount(500)).not.toThrow();
  expect(() => assertLineCount(501)).toThrow('up to 500 items');
});
