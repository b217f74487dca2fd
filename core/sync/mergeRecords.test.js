import fc from 'fast-check';

import { mergeRecords } from './mergeRecords.js';

const OPTIONS = { seed: 4, numRuns: 2000 };

const createRecordArbitrary = shape =>
  fc.record(shape, { noNullPrototype: true });

// Few distinct values, so that stamps and ids collide often.
const smallInteger = fc.integer({ min: 0, max: 2 });
const stampShape = {
  updatedAt: smallInteger,
  deviceId: fc.constantFrom('a', 'b'),
};

const historyShape = {
  number: fc.constantFrom('INV-0007', 'INV-0008'),
  numberRevision: smallInteger,
  hasDuplicateNumber: fc.boolean(),
  activity: fc
    .uniqueArray(
      createRecordArbitrary({
        ...stampShape,
        id: fc.constantFrom('x', 'y', 'z'),
        createdAt: smallInteger,
        amount: smallInteger,
        note: fc.constantFrom('', '!', 'Check 1041'),
        withdrawn: fc.boolean(),
      }),
      { selector: entry => entry.id },
    )
    .map(entries =>
      entries.sort(
        (left, right) =>
          left.createdAt - right.createdAt || left.id.localeCompare(right.id),
      ),
    ),
};

const createDeletableArbitrary = shape =>
  fc.oneof(
    createRecordArbitrary({
      ...shape,
      notes: fc.constantFrom('', 'Side gate'),
    }),
    createRecordArbitrary({
      ...shape,
      deleted: fc.constant(true),
      seenActivityIds: fc.subarray(['x', 'y']),
    }),
  );

describe.each([
  ['documents', createDeletableArbitrary({ ...stampShape, ...historyShape })],
  ['clients', createDeletableArbitrary(stampShape)],
  [
    'profiles',
    createRecordArbitrary({
      ...stampShape,
      name: fc.constantFrom('Alder', 'Finch'),
      nextEstimateNo: smallInteger,
      nextInvoiceNo: smallInteger,
    }),
  ],
])('merging %s', (_, version) => {
  test('is commutative', () => {
    fc.assert(
      fc.property(version, version, (left, right) => {
        expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
      }),
      OPTIONS,
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(version, version, version, (first, second, third) => {
        expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
          mergeRecords(first, mergeRecords(second, third)),
        );
      }),
      OPTIONS,
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(version, record => {
        expect(mergeRecords(record, record)).toEqual(record);
      }),
      OPTIONS,
    );
  });
});

const createVersion = fields => ({
  updatedAt: 1,
  deviceId: 'a',
  notes: '',
  number: 'INV-0007',
  numberRevision: 1,
  hasDuplicateNumber: false,
  activity: [],
  ...fields,
});

const PAYMENT = {
  id: 'x',
  createdAt: 1,
  updatedAt: 1,
  deviceId: 'a',
  amount: 30000,
};

test('the later updatedAt wins the content', () => {
  const later = createVersion({ updatedAt: 2, notes: 'Later' });

  expect(mergeRecords(createVersion({ deviceId: 'z' }), later)).toEqual(later);
});

test('the higher deviceId breaks a tie', () => {
  const winner = createVersion({ deviceId: 'b', notes: 'A' });

  expect(mergeRecords(createVersion({ notes: 'Z' }), winner)).toEqual(winner);
});

test('a later edit does not undo a payment', () => {
  const merged = mergeRecords(
    createVersion({ activity: [PAYMENT] }),
    createVersion({ updatedAt: 2, notes: 'Later' }),
  );

  expect(merged).toMatchObject({ notes: 'Later', activity: [PAYMENT] });
});

test('a later edit does not undo the correction of a payment', () => {
  const correction = { ...PAYMENT, updatedAt: 2, amount: 20000 };

  const merged = mergeRecords(
    createVersion({ activity: [correction] }),
    createVersion({ updatedAt: 3, activity: [PAYMENT] }),
  );

  expect(merged.activity).toEqual([correction]);
});

test.each(['Check 1041', '!! bounced'])(
  'a payment with the note "%s" outranks its copy from a tombstone',
  note => {
    const merged = mergeRecords(
      createVersion({ activity: [{ ...PAYMENT, note: '' }] }),
      createVersion({ activity: [{ ...PAYMENT, note }] }),
    );

    expect(merged.activity).toEqual([{ ...PAYMENT, note }]);
  },
);

test('a later edit does not undo a renumbering', () => {
  const merged = mergeRecords(
    createVersion({ number: 'INV-0003', numberRevision: 2 }),
    createVersion({ updatedAt: 2, notes: 'Later' }),
  );

  expect(merged).toMatchObject({ number: 'INV-0003', notes: 'Later' });
});

test('each counter takes its maximum', () => {
  const merged = mergeRecords(
    { updatedAt: 1, deviceId: 'a', nextEstimateNo: 2, nextInvoiceNo: 9 },
    { updatedAt: 2, deviceId: 'b', nextEstimateNo: 5, nextInvoiceNo: 7 },
  );

  expect(merged).toMatchObject({ nextEstimateNo: 5, nextInvoiceNo: 9 });
});
