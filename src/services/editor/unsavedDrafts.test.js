import { createLine } from '@chalkbill/core';

import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { selectProfile } from '../../store/index.js';
import { buildDraft, deleteDocument } from '../documents/index.js';
import { getEditorInputKey, selectUnsavedInput } from '../records/index.js';
import {
  discardUnsavedDraft,
  selectUnsavedDrafts,
  storeUnsavedDraft,
} from './unsavedDrafts.js';

const LINES = [createLine({ description: 'Walls', unitPrice: 10000 })];

const storeEstimate = async (store, fields) => {
  const document = store.dispatch(buildDraft({ type: 'estimate', ...fields }));
  await store.dispatch(storeUnsavedDraft(document));
  return document;
};

it('lists an unsaved draft after a relaunch', async () => {
  const { store, storage } = await createTestStore();
  const { id } = await storeEstimate(store, { lines: LINES });

  const relaunched = await createTestStore({ storage, profile: null });

  expect(selectUnsavedDrafts(relaunched.store.getState())).toEqual([
    { documentId: id, type: 'estimate', clientName: '', lineCount: 1 },
  ]);
});

it('takes no number for an unsaved draft', async () => {
  const { store } = await createTestStore();

  await storeEstimate(store, { lines: LINES });

  expect(selectProfile(store.getState()).nextEstimateNo).toBe(1);
});

it('does not list a blank draft', async () => {
  const { store } = await createTestStore();

  await storeEstimate(store);

  expect(selectUnsavedDrafts(store.getState())).toEqual([]);
});

it("removes a discarded draft's photos and audio", async () => {
  const { store, services } = await createTestStore();
  const { id } = await storeEstimate(store, {
    jobInput: {
      text: '',
      transcript: '',
      audioId: 'note.m4a',
      photoIds: ['wall.jpg'],
    },
  });

  await store.dispatch(discardUnsavedDraft(id));

  expect(selectUnsavedDrafts(store.getState())).toEqual([]);
  expect(services.mediaStore.removedIds.sort()).toEqual([
    'note.m4a',
    'wall.jpg',
  ]);
});

it('removes the unsaved changes of a deleted document', async () => {
  const { store } = await createTestStore();
  const document = await saveTestDocument(store);
  await store.dispatch(storeUnsavedDraft(document));

  await store.dispatch(deleteDocument(document.id));

  expect(
    selectUnsavedInput(store.getState(), getEditorInputKey(document.id)),
  ).toBeNull();
});
