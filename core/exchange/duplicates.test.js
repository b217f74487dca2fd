import fc from 'fast-check';
import { findDuplicateClients, findDuplicatePrices } from './index.js';

const createClientFields = fields => ({
  name: 'Zoë Ray',
  email: '',
  phone: '',
  address: '',
  ...fields,
});

const SAVED_CLIENT = createClientFields({
  email: 'zoe@example.com',
  phone: '07700 900123',
});

const countAdded = fields =>
  findDuplicateClients([createClientFields(fields)], [SAVED_CLIENT]).added
    .length;

test.each([
  ['the name alone, without accents', { name: 'ZOE RAY' }],
  ['the email address', { name: 'Z. Ray', email: 'Zoe@Example.com' }],
  [
    'the name and phone number',
    { email: 'work@example.com', phone: '+44 7700 900123' },
  ],
])('recognizes a saved client by %s', (match, fields) => {
  expect(countAdded(fields)).toBe(0);
});

test.each([
  ['the same name and another email address', { email: 'other@example.com' }],
  [
    'another name and the same phone number',
    { name: 'Bo Ray', phone: '07700 900123' },
  ],
])('adds a client with %s', (difference, fields) => {
  expect(countAdded(fields)).toBe(1);
});

test('adds a client that is on several rows once', () => {
  expect(
    findDuplicateClients([SAVED_CLIENT, SAVED_CLIENT], []).added,
  ).toHaveLength(1);
});

test('a second import of any clients adds nothing', () => {
  const clientsArbitrary = fc.array(
    fc.record({
      name: fc.constantFrom('Ann', 'ann', 'Bo'),
      email: fc.constantFrom('', 'a@example.com', 'b@example.com'),
      phone: fc.constantFrom('', 'none', '555-0100', '555-0101'),
      address: fc.constantFrom('', '1 High St', '2 High St'),
    }),
  );
  fc.assert(
    fc.property(clientsArbitrary, clientsArbitrary, (clients, saved) => {
      const { added } = findDuplicateClients(clients, saved);
      expect(findDuplicateClients(clients, [...saved, ...added]).added).toEqual(
        [],
      );
    }),
    { seed: 2203 },
  );
});

test.each([
  ['duplicates', { description: 'LABOR', unit: 'hr' }],
  ['changed', { unitPrice: 7000 }],
  ['added', { currency: 'EUR' }],
])('lists a price under %s for %j', (listName, fields) => {
  const savedPrice = {
    description: 'Labor',
    unit: 'hour',
    unitPrice: 6500,
    currency: 'USD',
  };
  const lists = findDuplicatePrices(
    [{ ...savedPrice, ...fields }],
    [savedPrice],
  );
  expect(lists[listName]).toHaveLength(1);
});
