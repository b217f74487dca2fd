// The ledger maps every number ever used to the document that owns it. Entries
// outlive their documents, so a number is never reused.
import {
  PROFILE_ID,
  UserFacingError,
  isDraft,
  takeNextNumber,
} from '@chalkbill/core';

const listSentNumbers = document =>
  document.activity
    .filter(entry => entry.kind === 'sent' && !entry.withdrawn)
    .map(entry => entry.number);

// An invoice paid on the spot has no sent entry, but its receipt shows its number.
const wasSentAs = (document, number) => {
  const sentNumbers = listSentNumbers(document);
  return sentNumbers.length > 0
    ? sentNumbers.includes(number)
    : !isDraft(document) && document.number === number;
};

// Revision 0 is a phone's proposal; every later one outranks it in the merge.
const reviseNumber = (document, number, hasDuplicateNumber) =>
  document.numberRevision > 0 &&
  document.number === number &&
  document.hasDuplicateNumber === hasDuplicateNumber
    ? document
    : {
        ...document,
        number,
        hasDuplicateNumber,
        numberRevision: document.numberRevision + 1,
      };

/** Returns `document` with the next unused number, and advances the counter. */
export const assignUnusedNumber = async (transaction, document) => {
  const profile = await transaction.getRecord('profile', PROFILE_ID);
  if (!profile) {
    throw new UserFacingError(
      'profile-missing',
      "It needs a new number, but your business profile hasn't synced yet.",
    );
  }
  let next = takeNextNumber(profile, document.type);
  while (await transaction.getNumberOwnerId(document.type, next.number)) {
    next = takeNextNumber(next.profile, document.type);
  }
  await transaction.putRecord('profile', next.profile);
  transaction.setNumberOwner(document, next.number);
  return reviseNumber(document, next.number, false);
};

/**
 * Resolves to whether `document` owns `number` afterwards. A document sent
 * under the number takes it from one that was not, which is renumbered.
 */
const claimNumber = async (transaction, document, number) => {
  const ownerId = await transaction.getNumberOwnerId(document.type, number);
  if (ownerId === document.id) {
    return true;
  }
  if (ownerId !== null) {
    const owner = await transaction.getRecord('documents', ownerId);
    if (!owner || wasSentAs(owner, number) || !wasSentAs(document, number)) {
      return false;
    }
    if (!owner.deleted && owner.number === number) {
      const renumbered = await assignUnusedNumber(transaction, owner);
      await transaction.putRecord('documents', renumbered);
    }
  }
  transaction.setNumberOwner(document, number);
  return true;
};

// An offline phone may send a document before it learns of a renumbering. The
// number that the client received then takes precedence.
const selectNumber = (document, stored) => {
  const [sentNumber] = listSentNumbers(document);
  const isFirstSend =
    sentNumber && stored && listSentNumbers(stored).length === 0;
  return isFirstSend && !wasSentAs(document, document.number)
    ? sentNumber
    : document.number;
};

/** Returns `document` with a number that it owns, or flagged as a duplicate. */
export const settleNumber = async (transaction, document, stored) => {
  for (const sentNumber of listSentNumbers(document)) {
    await claimNumber(transaction, document, sentNumber);
  }
  const number = selectNumber(document, stored);
  if (await claimNumber(transaction, document, number)) {
    return reviseNumber(document, number, false);
  }
  if (wasSentAs(document, number)) {
    return reviseNumber(document, number, true);
  }
  // A tombstone is settled again if its document is undeleted.
  return document.deleted
    ? reviseNumber(document, number, false)
    : assignUnusedNumber(transaction, document);
};
