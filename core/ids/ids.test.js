import { createId, deriveId } from './index.js';

test('createId returns a different id on each call', () => {
  expect(createId()).not.toBe(createId());
});

test('deriveId is stable across releases', () => {
  expect(deriveId('invoice', 'estimate-1')).toBe(
    '6db769de-1616-5d99-8bad-e8c1f158611b',
  );
});

test('deriveId keeps namespace and name distinct', () => {
  expect(deriveId('ab', 'c')).not.toBe(deriveId('a', 'bc'));
});
