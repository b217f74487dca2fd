import {
  TEST_CONTEXT,
  acceptAndConvertEstimate,
  createSentDocument,
  createTestLine,
} from '../../test/support/bookkeeping.js';
import { UserFacingError } from '../errors/index.js';
import { createTombstone, stampRecord } from '../sync/index.js';
import { LIMITS, parseRecord } from './index.js';

const { profile, client } = TEST_CONTEXT;
const document = createSentDocument();
const conversion = acceptAndConvertEstimate(
  createSentDocument({ type: 'estimate' }),
);

const deleteRecord = record =>
  stampRecord(createTombstone(record), record, TEST_CONTEXT);
const createLines = lineCount =>
  Array.from({ length: lineCount }, () => createTestLine(1, 100));

test.each([
  ['a profile', 'profile', profile],
  ['a client', 'clients', client],
  ['a deleted client', 'clients', deleteRecord(client)],
  ['a sent invoice', 'documents', document],
  ['a deleted invoice', 'documents', deleteRecord(document)],
  ['a converted estimate', 'documents', conversion.estimate],
  ['an untouched conversion', 'documents', conversion.invoice],
  [
    'the maximum line count',
    'documents',
    { ...document, lines: createLines(LIMITS.lineCount) },
  ],
])('accepts %s unchanged', (_, collection, record) => {
  expect(parseRecord(collection, record)).toEqual(record);
});

test.each([
  ['a stored status', { status: 'Received' }],
  ['a path in the id', { id: '../other' }],
  ['no number', { number: '' }],
  ['an unknown currency', { currency: 'usd' }],
  ['an impossible date', { issueDate: '2027-04-31' }],
  ['a fractional amount', { lines: [createTestLine(1, 10.5)] }],
  ['a quantity with five decimals', { lines: [createTestLine(1.00001, 10)] }],
  ['a NaN quantity', { lines: [createTestLine(NaN, 10)] }],
  ['an oversized total', { lines: [createTestLine(99999, 1e14)] }],
  ['a negative discount', { discount: -1 }],
  ['a discount above the subtotal', { discount: 50001 }],
  ['a negative tax rate', { taxRatePct: -100, pricesIncludeTax: true }],
  [
    'a repeated activity id',
    { activity: [...document.activity, ...document.activity] },
  ],
  ['too many lines', { lines: createLines(LIMITS.lineCount + 1) }],
  ['null lines', { lines: null }],
])('rejects a document with %s', (_, fields) => {
  expect(() => parseRecord('documents', { ...document, ...fields })).toThrow(
    UserFacingError,
  );
});

test.each([{ pro: true }, { role: 'admin' }, { brandColor: 'red;}' }])(
  'rejects a profile with %j',
  fields => {
    expect(() => parseRecord('profile', { ...profile, ...fields })).toThrow(
      UserFacingError,
    );
  },
);

test('rejects a profile tombstone', () => {
  expect(() => parseRecord('profile', deleteRecord(profile))).toThrow(
    UserFacingError,
  );
});
