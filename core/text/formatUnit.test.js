import { formatUnit } from './index.js';

test.each([
  [2, 'room', 'rooms'],
  [1.5, 'day', 'days'],
  [3, 'box', 'boxes'],
  [1, 'room', 'room'],
  [0.5, 'day', 'day'],
  [2, 'rooms', 'rooms'],
  [200, 'sq ft', 'sq ft'],
  [2, 'each', 'each'],
  [2, 'Stück', 'Stück'],
])('formats %d %j as %j', (quantity, unit, expected) => {
  expect(formatUnit(unit, quantity)).toBe(expected);
});
