import { removeUnusedAttachments } from '../documents/attachments.js';
import { selectLostDocuments } from './selectors.js';

const listRecords = (versions, collection) =>
  versions
    .filter(version => version.collection === collection)
    .map(version => version.record);

const hasLostVersion = (lostDocuments, document) =>
  lostDocuments.some(({ id }) => id === document.id);

// The phone that deletes a document also deletes its printed photos, unaware
// that the document may be undeleted or restored here.
const undeleteUsedPhotos = async (account, photos, lostDocuments) => {
  const summaries = await account.loadSummaries('documents');
  const usedIds = new Set([
    ...summaries.flatMap(summary => summary.attachmentIds),
    ...lostDocuments.flatMap(document => document.printedPhotoIds),
  ]);
  await account.runTransaction(async transaction => {
    for (const photo of photos.filter(({ id }) => usedIds.has(id))) {
      if ((await transaction.getRecord('media', photo.id)).deleted) {
        await transaction.saveRecord('media', photo);
      }
    }
  });
};

/**
 * Removes the job files that only `replacedVersions` used, and undeletes the
 * photos among them that a document still shows.
 */
export const reconcileAttachments =
  (account, replacedVersions) => async (dispatch, getState) => {
    const lostDocuments = selectLostDocuments(getState());
    const photos = listRecords(replacedVersions, 'media');
    if (photos.length > 0) {
      await undeleteUsedPhotos(account, photos, lostDocuments);
    }
    for (const document of listRecords(replacedVersions, 'documents')) {
      if (!hasLostVersion(lostDocuments, document)) {
        // Printed photos are synced records, so only their remover deletes them.
        const jobFilesOnly = { ...document, printedPhotoIds: [] };
        await dispatch(removeUnusedAttachments(account, jobFilesOnly, null));
      }
    }
  };

/** Removes the photos and job files that only a dismissed lost edit still used. */
export const releaseLostDocument =
  (account, document) => async (dispatch, getState) => {
    if (!hasLostVersion(selectLostDocuments(getState()), document)) {
      await dispatch(removeUnusedAttachments(account, document, null));
    }
  };
