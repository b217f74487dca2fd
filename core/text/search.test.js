import { createSearchMatcher, normalizeForSearch } from './index.js';

test.each([
  ['José Núñez', 'jose nunez'],
  ['Søren Weiß', 'SOREN weiss'],
  ['Łukasz O’Neill', "o'neill lukasz"],
  ['Işık İnşaat', 'isik insaat'],
  ['INV-0042', '42'],
  ['Any name', '  '],
])('%j matches the query %j', (text, query) => {
  expect(createSearchMatcher(query)(normalizeForSearch(text))).toBe(true);
});

test('every word of the query must match', () => {
  expect(createSearchMatcher('ann smith')('ann jones')).toBe(false);
});
