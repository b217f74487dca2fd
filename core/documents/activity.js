import { createId } from '../ids/index.js';
import { getPrintedVersion } from './printedVersion.js';

// Ids break ties so that every device derives the same order.
export const compareEntries = (left, right) =>
  left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);

/** Returns the entries that are not withdrawn, oldest first. */
export const listActiveEntries = ({ activity = [] }) =>
  activity.filter(entry => !entry.withdrawn).sort(compareEntries);

/** Refunding a carried deposit does not issue an invoice; any other activity does. */
export const isDraft = ({ activity = [] }) =>
  activity.every(entry => entry.withdrawn || entry.kind === 'refund');

/** Returns `now`, or the instant after `previous` if the clock is behind it. */
const getNextTimestamp = (now, previous) => Math.max(now, previous + 1);

/** Creates an entry that sorts after every entry `document` already has. */
export const createEntry = (
  document,
  { id = createId(), ...fields },
  { now, deviceId },
) => {
  const createdAt = document.activity.reduce(
    (timestamp, entry) => getNextTimestamp(timestamp, entry.createdAt),
    now,
  );
  return {
    id,
    ...fields,
    createdAt,
    updatedAt: createdAt,
    deviceId,
    withdrawn: false,
  };
};

export const createSentEntry = (
  document,
  { id, channel, printedVersion = getPrintedVersion(document), now, deviceId },
) =>
  createEntry(
    document,
    { id, kind: 'sent', ...printedVersion, channel },
    { now, deviceId },
  );

/** Applies `changes` to each of `entries`. The document's own stamp is unaffected. */
export const updateEntries = (
  document,
  { entries, changes },
  { now, deviceId },
) => ({
  ...document,
  activity: document.activity.map(entry =>
    entries.includes(entry)
      ? {
          ...entry,
          ...changes,
          updatedAt: getNextTimestamp(now, entry.updatedAt),
          deviceId,
        }
      : entry,
  ),
});

export const withdrawEntries = (document, entries, context) =>
  entries.length === 0
    ? document
    : updateEntries(
        document,
        { entries, changes: { withdrawn: true } },
        context,
      );
