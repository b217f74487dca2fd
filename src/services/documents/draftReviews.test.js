import { createLine } from '@chalkbill/core';

import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { discardUnsavedDraft, storeUnsavedDraft } from '../editor/index.js';
import { EMPTY_REVIEW, selectDraftReview } from './draftReviews.js';
import { buildDraft, deleteDocument, markSent } from './index.js';

const REVIEW = { ...EMPTY_REVIEW, assumptions: ['Two coats'] };

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

const createUnsavedDraft = async () => {
  const lines = [createLine({ description: 'Walls', unitPrice: 10000 })];
  const document = store.dispatch(buildDraft({ type: 'estimate', lines }));
  await store.dispatch(storeUnsavedDraft(document, REVIEW));
  return document.id;
};

const createSavedDraft = async () => {
  const document = await saveTestDocument(store);
  await store.dispatch(storeUnsavedDraft(document, REVIEW));
  return document.id;
};

const getReview = documentId => selectDraftReview(store.getState(), documentId);

it.each([
  ['an unsaved', createUnsavedDraft],
  ['a saved', createSavedDraft],
])(
  'keeps the review of %s draft when another is generated',
  async (_, createDraft) => {
    const documentId = await createDraft();

    await createUnsavedDraft();

    expect(getReview(documentId)).toMatchObject(REVIEW);
  },
);

it('removes the review of a sent document when another is generated', async () => {
  const documentId = await createSavedDraft();
  await store.dispatch(markSent(documentId, { channel: 'manual' }));

  await createUnsavedDraft();

  expect(getReview(documentId)).toEqual(EMPTY_REVIEW);
});

it('removes the review of a discarded draft', async () => {
  const documentId = await createUnsavedDraft();

  await store.dispatch(discardUnsavedDraft(documentId));

  expect(getReview(documentId)).toEqual(EMPTY_REVIEW);
});

it('removes the review of a deleted document', async () => {
  const documentId = await createSavedDraft();

  await store.dispatch(deleteDocument(documentId));

  expect(getReview(documentId)).toEqual(EMPTY_REVIEW);
});
