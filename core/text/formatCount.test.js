import { formatCount } from './formatCount.js';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
