// Breaks the merge on purpose, on the phones and the server alike, to show that
// the soak's invariants can fail.
import { playSchedule } from './schedule.js';

const MAX_SEED = 300;

jest.setTimeout(300000);

let mockMutateMerge;

jest.mock('../../core/sync/mergeRecords.js', () => {
  const original = jest.requireActual('../../core/sync/mergeRecords.js');
  return {
    ...original,
    mergeRecords: (left, right) =>
      mockMutateMerge(original.mergeRecords(left, right), left, right),
  };
});

const isViolationFound = async expectedInvariant => {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const { violations } = await playSchedule(seed);
    if (violations.some(({ invariant }) => invariant === expectedInvariant)) {
      return true;
    }
  }
  return false;
};

const selectLater = (left, right) =>
  right.updatedAt >= left.updatedAt ? right : left;

const selectEarlier = (left, right) =>
  right.updatedAt < left.updatedAt ? right : left;

test.each([
  {
    mutation: 'takes all activity from the later version',
    invariant: 'activity',
    mutateMerge: (merged, left, right) =>
      merged.activity
        ? { ...merged, activity: selectLater(left, right).activity }
        : merged,
  },
  {
    mutation: 'takes the lower counter',
    invariant: 'numbers',
    mutateMerge: (merged, left, right) =>
      merged.nextInvoiceNo
        ? {
            ...merged,
            nextInvoiceNo: Math.min(left.nextInvoiceNo, right.nextInvoiceNo),
          }
        : merged,
  },
  {
    mutation: 'takes the notes of the earlier version',
    invariant: 'saves',
    mutateMerge: (merged, left, right) =>
      left.notes && right.notes
        ? { ...merged, notes: selectEarlier(left, right).notes }
        : merged,
  },
  {
    mutation: 'takes the version that arrives last',
    invariant: 'lastWriteWins',
    mutateMerge: (merged, left, right) => (merged.activity ? merged : right),
  },
  {
    mutation: 'keeps the version that it holds',
    invariant: 'convergence',
    mutateMerge: (merged, left) => (merged.activity ? merged : left),
  },
])(
  'a merge that $mutation violates $invariant',
  async ({ invariant, mutateMerge }) => {
    mockMutateMerge = mutateMerge;

    expect(await isViolationFound(invariant)).toBe(true);
  },
);
