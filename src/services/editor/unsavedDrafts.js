import { createSelector } from '@reduxjs/toolkit';

import { listJobFileIds } from '../../repositories/index.js';
import {
  getOpenAccount,
  runTransaction,
  selectLocalValue,
  selectLocalValues,
  selectLocaleSettings,
} from '../../store/index.js';
import {
  addDraftReview,
  removeDraftReview,
} from '../documents/draftReviews.js';
import { removeUnusedJobFiles } from '../documents/jobFiles.js';
import {
  getEditorInputKey,
  getUnsavedInputName,
  reportBackgroundError,
} from '../records/index.js';
import { toEditorValues } from './editorValues.js';

const getLocalName = documentId =>
  getUnsavedInputName(getEditorInputKey(documentId));

/** What the Editor stores between visits. The lines are stored once, in `values`. */
export const createEditorInput = ({ document, values }) => ({
  document: { ...document, lines: [] },
  values,
});

/** True for a never-saved draft in which nothing was described or typed. */
export const isBlankDraft = ({ document, values }) =>
  document.number === '' &&
  document.jobInput === null &&
  values.lines.length === 0 &&
  [values.notes, values.jobAddress, values.orderNumber].every(text => !text);

/** `review` is given only for a generated draft. */
export const storeUnsavedDraft = (document, review) => (dispatch, getState) => {
  const input = createEditorInput({
    document,
    values: toEditorValues(document, selectLocaleSettings(getState())),
  });
  return dispatch(
    runTransaction(async transaction => {
      transaction.setLocal(getLocalName(document.id), input);
      if (review) {
        await addDraftReview(transaction, document, review);
      }
    }),
  );
};

export const discardUnsavedDraft = documentId => async (dispatch, getState) => {
  const account = dispatch(getOpenAccount());
  const input = selectLocalValue(getState(), getLocalName(documentId));
  await dispatch(
    runTransaction(transaction => {
      transaction.setLocal(getLocalName(documentId), null);
      removeDraftReview(transaction, documentId);
    }),
  );
  // The draft is already discarded, so a failure is reported instead of thrown.
  await dispatch(
    removeUnusedJobFiles(account, listJobFileIds(input?.document)),
  ).catch(error => dispatch(reportBackgroundError(error)));
};

/** Lists the drafts that were never saved, newest first. */
export const selectUnsavedDrafts = createSelector(
  [selectLocalValues],
  localValues =>
    Object.entries(localValues)
      .filter(([name]) => name.startsWith(getLocalName('')))
      .map(([, input]) => input)
      .filter(input => input.document.number === '' && !isBlankDraft(input))
      .sort((a, b) => b.document.createdAt - a.document.createdAt)
      .map(({ document, values }) => ({
        documentId: document.id,
        type: document.type,
        clientName: values.clientSnapshot.name,
        lineCount: values.lines.length,
      })),
);
