import {
  UserFacingError,
  applyLiveSnapshots,
  assignNumber,
  createClientSnapshot,
  createDocument,
  deriveDocumentState,
  getNumbering,
  getToday,
  isDraft,
} from '@chalkbill/core';

import { isLiveRecord } from '../../repositories/index.js';
import {
  getOpenAccount,
  runTransaction,
  selectClientsById,
  selectProfile,
  selectRecord,
} from '../../store/index.js';
import {
  assertWithinRecordLimit,
  getEditorInputKey,
  getUnsavedInputName,
} from '../records/index.js';
import { listSendingLocalNames } from '../sending/localNames.js';
import { releasePhotos } from './attachments.js';
import { loadLiveDocument, readDocumentContext } from './documentContext.js';
import { removeDraftReview } from './draftReviews.js';
import { releaseJobFiles } from './jobFiles.js';

/** An unsaved Draft with an id and the profile's defaults. It takes no number. */
export const buildDraft =
  fields =>
  (dispatch, getState, { getTime }) => {
    const state = getState();
    const now = getTime();
    return createDocument(fields, {
      now,
      today: getToday(now),
      deviceId: dispatch(getOpenAccount()).deviceId,
      profile: selectProfile(state),
      client:
        selectRecord(state, 'clients', fields.clientId) ??
        selectClientsById(state).get(fields.clientId),
    });
  };

const assertEditable = (edited, stored, context) => {
  const { isReadOnly, isCurrencyLocked } = deriveDocumentState(stored, context);
  if (isReadOnly) {
    throw new UserFacingError(
      'read-only',
      `This ${stored.type} can't be edited any more. Duplicate it to make changes.`,
    );
  }
  if (isCurrencyLocked && edited.currency !== stored.currency) {
    throw new UserFacingError(
      'currency-locked',
      `A payment is recorded in ${stored.currency}, so the currency can't change.`,
    );
  }
};

const getFrozenSnapshots = (edited, stored, client) => ({
  businessSnapshot: stored.businessSnapshot,
  clientSnapshot:
    edited.clientId === stored.clientId
      ? stored.clientSnapshot
      : createClientSnapshot(client),
});

/** An editor's copy may predate a send, a payment or a renumbering by the server. */
const rebaseEdit = (edited, stored, { client }) => ({
  ...edited,
  ...getNumbering(stored),
  activity: stored.activity,
  ...(isLiveRecord(stored) &&
    !isDraft(stored) &&
    getFrozenSnapshots(edited, stored, client)),
});

const takeNumber = async (transaction, edited, context) => {
  assertWithinRecordLimit(transaction, 'documents');
  const { document, profile } = assignNumber(edited, context.profile);
  await transaction.saveStampedRecord('profile', profile);
  return document;
};

/** Stages a new or edited document. Transactions are serial, so a double tap takes one number. */
export const writeDocument = async (transaction, edited) => {
  const stored = await transaction.loadRecord('documents', edited.id);
  const context = await readDocumentContext(transaction, edited);
  if (isLiveRecord(stored)) {
    assertEditable(edited, stored, context);
  }
  const document = stored
    ? rebaseEdit(edited, stored, context)
    : await takeNumber(transaction, edited, context);
  return transaction.saveRecord(
    'documents',
    applyLiveSnapshots(document, context),
  );
};

const listRemovedPhotoIds = (previous, next) =>
  (previous?.printedPhotoIds ?? []).filter(
    photoId => !next?.printedPhotoIds.includes(photoId),
  );

const editDocument = (id, applyEdit) =>
  runTransaction(async transaction => {
    const previous = await transaction.findLiveRecord('documents', id);
    const next = await applyEdit(transaction);
    releasePhotos(transaction, listRemovedPhotoIds(previous, next));
    releaseJobFiles(transaction, previous, next);
    return next;
  });

export const saveDocument = document =>
  editDocument(document.id, transaction =>
    writeDocument(transaction, document),
  );

export const updateDocument = (id, changes) =>
  editDocument(id, async transaction =>
    writeDocument(transaction, {
      ...(await loadLiveDocument(transaction, id)),
      ...changes,
    }),
  );

export const deleteDocument = id =>
  editDocument(id, transaction => {
    transaction.setLocal(getUnsavedInputName(getEditorInputKey(id)), null);
    removeDraftReview(transaction, id);
    listSendingLocalNames(id)
      .filter(name => transaction.getLocal(name) !== null)
      .forEach(name => transaction.setLocal(name, null));
    return transaction.deleteRecord('documents', id);
  });
