import isEqual from 'fast-deep-equal';
import stringify from 'fast-json-stable-stringify';

import { COUNTER_FIELDS } from '../schemas/constants.js';
import { compareStrings } from '../text/index.js';

const NON_CONTENT_FIELDS = [
  ...COUNTER_FIELDS,
  'activity',
  'number',
  'numberRevision',
  'hasDuplicateNumber',
];

/** The fields that `updatedAt` covers, less any `omittedFields`. */
export const getContent = (record, omittedFields = []) =>
  Object.fromEntries(
    Object.entries(record).filter(
      ([field]) =>
        !NON_CONTENT_FIELDS.includes(field) && !omittedFields.includes(field),
    ),
  );

export const getNumbering = ({
  number,
  numberRevision,
  hasDuplicateNumber,
}) => ({
  number,
  numberRevision,
  hasDuplicateNumber,
});

// The final tie-breaker, which makes each ordering below total.
const compareValues = (left, right) =>
  isEqual(left, right) ? 0 : compareStrings(stringify(left), stringify(right));

const compareStamps = (left, right) =>
  left.updatedAt - right.updatedAt ||
  compareStrings(left.deviceId, right.deviceId);

const compareContents = (left, right) =>
  compareStamps(left, right) || compareValues(left, right);

// A tombstone's copy of an entry has the same stamp and no note; the original outranks it.
const compareEntryVersions = (left, right) =>
  compareStamps(left, right) ||
  compareStrings(left.note ?? '', right.note ?? '') ||
  compareValues(left, right);

const compareNumberings = (left, right) =>
  left.numberRevision - right.numberRevision || compareValues(left, right);

const selectMaximum = (left, right, compare) =>
  compare(left, right) >= 0 ? left : right;

const mergeActivity = (left, right) => {
  const entriesById = new Map(left.map(entry => [entry.id, entry]));
  for (const entry of right) {
    const other = entriesById.get(entry.id) ?? entry;
    entriesById.set(
      entry.id,
      selectMaximum(other, entry, compareEntryVersions),
    );
  }
  return [...entriesById.values()].sort(
    (first, second) =>
      first.createdAt - second.createdAt || compareStrings(first.id, second.id),
  );
};

const mergeDocumentFields = (left, right) => ({
  ...selectMaximum(getNumbering(left), getNumbering(right), compareNumberings),
  activity: mergeActivity(left.activity, right.activity),
});

const mergeCounters = (left, right) =>
  Object.fromEntries(
    COUNTER_FIELDS.filter(field => field in left).map(field => [
      field,
      Math.max(left[field], right[field]),
    ]),
  );

/**
 * Merges two versions of one record, either of which may be a tombstone.
 * Content, each activity entry, the number and each counter independently take
 * the maximum of a total order, so the merge is commutative, associative and
 * idempotent.
 */
export const mergeRecords = (left, right) => ({
  ...selectMaximum(getContent(left), getContent(right), compareContents),
  ...('activity' in left && mergeDocumentFields(left, right)),
  ...mergeCounters(left, right),
});
