// A generated draft's notices, assumptions and extras. They never sync, and apply
// until the document is sent or deleted.
import { isDraft } from '@chalkbill/core';

import { selectLocalValue } from '../../store/index.js';
import {
  getEditorInputKey,
  getUnsavedInputName,
  reportBackgroundError,
  setLocalValue,
} from '../records/index.js';

const REVIEW_PREFIX = 'draftReview/';

export const EMPTY_REVIEW = { notices: [], assumptions: [], extras: [] };

const getReviewName = documentId => `${REVIEW_PREFIX}${documentId}`;

export const selectDraftReview = (state, documentId) =>
  selectLocalValue(state, getReviewName(documentId)) ?? EMPTY_REVIEW;

export const removeDraftReview = (transaction, documentId) => {
  const name = getReviewName(documentId);
  if (transaction.getLocal(name) !== null) {
    transaction.setLocal(name, null);
  }
};

const isOpenDraft = async (transaction, documentId) => {
  const document = await transaction.findLiveRecord('documents', documentId);
  const inputName = getUnsavedInputName(getEditorInputKey(documentId));
  return document
    ? isDraft(document)
    : transaction.getLocal(inputName) !== null;
};

// Local values are read at launch, so obsolete reviews must not accumulate.
const removeObsoleteReviews = async transaction => {
  const documentIds = transaction
    .listLocalNames()
    .filter(name => name.startsWith(REVIEW_PREFIX))
    .map(name => name.slice(REVIEW_PREFIX.length));
  for (const documentId of documentIds) {
    if (!(await isOpenDraft(transaction, documentId))) {
      removeDraftReview(transaction, documentId);
    }
  }
};

export const addDraftReview = async (transaction, document, review) => {
  await removeObsoleteReviews(transaction);
  transaction.setLocal(getReviewName(document.id), {
    ...review,
    currency: document.currency,
  });
};

export const updateDraftReview = (documentId, review) => dispatch =>
  dispatch(setLocalValue(getReviewName(documentId), review)).catch(error =>
    dispatch(reportBackgroundError(error)),
  );
