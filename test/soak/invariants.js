// Each check takes the outcome, `{history, records, phones}`, where `records` is
// the server's {collection: {id: record}}, and returns its violations.
import { deepStrictEqual } from 'node:assert';

import { listTokens } from './history.js';

const listLiveDocuments = records =>
  Object.values(records.documents).filter(document => !document.deleted);

const listRecordedEntries = (history, documentId) =>
  [...history.entries.values()].filter(
    entry => entry.documentId === documentId,
  );

const describeEach = (items, describeItem) =>
  items.map(describeItem).filter(Boolean);

const checkConvergence = ({ records, phones }) =>
  describeEach(phones, phone => {
    if (phone.pendingCount > 0 || phone.error) {
      return `phone ${phone.name} has ${phone.pendingCount} unsynced changes (error: ${phone.error?.code})`;
    }
    try {
      deepStrictEqual(phone.records, records);
      deepStrictEqual(phone.summaries, phones[0].summaries);
      return null;
    } catch (error) {
      return `phone ${phone.name} diverges. ${error.message}`;
    }
  });

const checkSaves = ({ history, records, phones }) =>
  describeEach(history.saves, ({ collection, id, token }) => {
    const versions = [
      records[collection][id],
      ...phones
        .flatMap(phone => phone.lostRecords)
        .filter(record => record.id === id),
    ];
    const isKept = versions.some(version =>
      listTokens(collection, version).includes(token),
    );
    return (
      !isKept &&
      !history.wasDiscarded(id, token) &&
      `${token} of ${collection}/${id} is lost`
    );
  });

// A clock that changes between two syncs makes the order of edits unknowable.
const checkLastWriteWins = ({ history, records }) =>
  describeEach(
    history.hasClockChanged ? [] : [...history.lastClientTexts],
    ([id, expected]) => {
      const actual = records.clients[id]?.notes ?? null;
      return (
        actual !== expected &&
        `client ${id} has notes "${actual}"; expected "${expected}"`
      );
    },
  );

const checkActivity = ({ history, records }) =>
  describeEach([...history.entries], ([id, recorded]) => {
    const { documentId, kind, amounts, mayBeWithdrawn } = recorded;
    const document = records.documents[documentId];
    if (document?.deleted) {
      return (
        !mayBeWithdrawn &&
        !history.wasDiscarded(documentId, id) &&
        `${kind} ${id} went with ${documentId}, deleted by a user who never saw it`
      );
    }
    const entry = document?.activity.find(candidate => candidate.id === id);
    if (!entry || (entry.withdrawn && !mayBeWithdrawn)) {
      return `${kind} ${id} of ${documentId} is lost`;
    }
    return (
      amounts &&
      !entry.withdrawn &&
      !amounts.includes(entry.amount) &&
      `${kind} ${id} has amount ${entry.amount}; expected one of ${amounts}`
    );
  });

/** Null where the amount depends on the order of concurrent actions. */
const getExpectedPaid = entries => {
  const marks = entries.filter(entry => entry.kind === 'settled');
  const movements = entries.filter(entry => entry.amounts);
  if (
    entries.some(entry => entry.mayBeWithdrawn || entry.amounts?.length > 1)
  ) {
    return null;
  }
  if (marks.length > 0) {
    return movements.length > 0
      ? null
      : Math.max(...marks.map(mark => mark.total));
  }
  return movements.reduce(
    (sum, { kind, amounts: [amount] }) =>
      sum + (kind === 'refund' ? -amount : amount),
    0,
  );
};

const checkAmountsPaid = ({ history, records, phones: [phone] }) =>
  describeEach(phone.summaries, ({ id, sourceEstimateId, paid }) => {
    const hasEstimate =
      sourceEstimateId && !records.documents[sourceEstimateId].deleted;
    const expected = getExpectedPaid([
      ...listRecordedEntries(history, id),
      ...(hasEstimate ? listRecordedEntries(history, sourceEstimateId) : []),
    ]);
    return (
      expected !== null &&
      paid !== expected &&
      `${id} shows ${paid} paid; expected ${expected}`
    );
  });

const checkConversions = ({ history, records }) =>
  describeEach([...history.convertedEstimateIds], estimateId => {
    const { length } = listLiveDocuments(records).filter(
      document => document.sourceEstimateId === estimateId,
    );
    return length > 1 && `estimate ${estimateId} has ${length} invoices`;
  });

const checkNumbers = ({ history, records, phones }) => {
  const documents = listLiveDocuments(records);
  const sends = [...history.entries.values()].filter(
    entry => entry.kind === 'sent',
  );
  const { nextEstimateNo, nextInvoiceNo } = records.profile.profile;

  return describeEach(documents, ({ id, type, number, hasDuplicateNumber }) => {
    const sentNumbers = sends
      .filter(send => send.documentId === id)
      .map(send => send.number);
    if (
      sentNumbers.length > 0 &&
      !sentNumbers.includes(number) &&
      !history.renumberedIds.has(id)
    ) {
      return `${id} went out as ${sentNumbers} but is now ${number}`;
    }
    if (
      Number(number.slice(-4)) >=
      (type === 'invoice' ? nextInvoiceNo : nextEstimateNo)
    ) {
      return `the ${type} counter is not past ${number}`;
    }
    if (hasDuplicateNumber) {
      return (
        !phones.every(phone => phone.flaggedIds.includes(id)) &&
        `a phone shows no notice for the duplicate ${number} of ${id}`
      );
    }
    const isShared = documents.some(
      other =>
        other.id !== id && other.number === number && !other.hasDuplicateNumber,
    );
    const isReused =
      listRecordedEntries(history, id).length === 0 &&
      sends.some(send => send.number === number);
    return (isShared || isReused) && `${id} shares ${number} without a flag`;
  });
};

const checkTombstones = ({ records }) =>
  describeEach(
    Object.values(records.documents),
    ({ id, deleted, activity }) =>
      deleted &&
      activity.some(entry => entry.note) &&
      `the tombstone of ${id} has a payment note`,
  );

const CHECKS = {
  convergence: checkConvergence,
  saves: checkSaves,
  lastWriteWins: checkLastWriteWins,
  activity: checkActivity,
  amountsPaid: checkAmountsPaid,
  conversions: checkConversions,
  numbers: checkNumbers,
  tombstones: checkTombstones,
};

export const listViolations = outcome =>
  Object.entries(CHECKS).flatMap(([invariant, check]) =>
    check(outcome).map(message => ({ invariant, message })),
  );
