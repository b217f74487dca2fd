import { createSelector } from '@reduxjs/toolkit';

import { listJobFileIds } from '../../repositories/index.js';
import {
  getOpenAccount,
  selectLocalValue,
  selectLocalValues,
  selectLocaleSettings,
} from '../../store/index.js';
import { removeUnusedJobFiles } from '../documents/jobFiles.js';
import {
  getEditorInputKey,
  getUnsavedInputName,
  reportBackgroundError,
  setLocalValue,
} from '../records/index.js';
import { toEditorValues } from './editorValues.js';

export const EMPTY_REVIEW = { notices: [], assumptions: [], extras: [] };

const getLocalName = documentId =>
  getUnsavedInputName(getEditorInputKey(documentId));

/** What the Editor stores between visits. The lines are stored once, in `values`. */
export const createEditorInput = ({ document, values, review }) => ({
  document: { ...document, lines: [] },
  values,
  review,
});

/** True for a never-saved draft in which nothing was described or typed. */
export const isBlankDraft = ({ document, values }) =>
  document.number === '' &&
  document.jobInput === null &&
  values.lines.length === 0 &&
  [values.notes, values.jobAddress, values.orderNumber].every(text => !text);

export const storeUnsavedDraft = (document, review) => (dispatch, getState) =>
  dispatch(
    setLocalValue(
      getLocalName(document.id),
      createEditorInput({
        document,
        values: toEditorValues(document, selectLocaleSettings(getState())),
        review: { ...EMPTY_REVIEW, ...review },
      }),
    ),
  );

export const discardUnsavedDraft = documentId => async (dispatch, getState) => {
  const account = dispatch(getOpenAccount());
  const input = selectLocalValue(getState(), getLocalName(documentId));
  await dispatch(setLocalValue(getLocalName(documentId), null));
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
