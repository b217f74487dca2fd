import { applyMarkup } from './index.js';

const lines = [
  { id: 'a', unitPrice: 1005, basePrice: null },
  { id: 'b', unitPrice: 2000, basePrice: null },
];

const markUpFirstLine = (currentLines, markupPct) =>
  applyMarkup(currentLines, { lineIds: ['a'], markupPct });

test('raises only the chosen lines, rounding halves up', () => {
  expect(markUpFirstLine(lines, 10)).toEqual([
    { id: 'a', unitPrice: 1106, basePrice: 1005 },
    lines[1],
  ]);
});

test('a second markup replaces the first', () => {
  expect(markUpFirstLine(markUpFirstLine(lines, 10), 20)[0].unitPrice).toBe(
    1206,
  );
});

test('a markup of 0 restores the price', () => {
  expect(markUpFirstLine(markUpFirstLine(lines, 10), 0)).toEqual(lines);
});

test.each([-1, 1001, NaN])('refuses a markup of %d', markupPct => {
  expect(() => markUpFirstLine(lines, markupPct)).toThrow('from 0 to 1000%');
});
