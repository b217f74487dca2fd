// A printed photo is a record of its own, shared by a document, its conversion and
// its lost edits. These functions keep it for as long as any of them shows it.
import { MAX_TRANSACTION_RECORDS } from '../../repositories/index.js';
import { selectLocalValue } from '../../store/index.js';
import { releasePhotos } from '../documents/attachments.js';
import { listPushableEntries } from './buildRequest.js';
import { LOCAL_NAMES } from './localNames.js';
import { listLostDocuments } from './notices.js';

/** `writtenDocumentIds` are the documents that `transaction` may have changed. */
const readUsedPhotoIds = async (transaction, writtenDocumentIds) => {
  const writtenIds = new Set(writtenDocumentIds);
  const writtenDocuments = await Promise.all(
    writtenDocumentIds.map(id =>
      transaction.getReadableRecord('documents', id),
    ),
  );
  return new Set([
    ...transaction
      .listStoredSummaries('documents')
      .filter(summary => !writtenIds.has(summary.id))
      .flatMap(summary => summary.attachmentIds),
    ...[...writtenDocuments, ...listLostDocuments(transaction)].flatMap(
      document => document.printedPhotoIds ?? [],
    ),
  ]);
};

export const hasPhotoDeletion = changes =>
  changes.some(
    ({ collection, record }) => collection === 'media' && record.deleted,
  );

/**
 * Undeletes the photos that `changes` deleted and a document on this phone still
 * shows. Runs in the transaction that applied them, which holds their last copy.
 */
export const undeleteUsedPhotos = async (
  transaction,
  { changes, replacedVersions },
) => {
  const photos = replacedVersions
    .filter(({ collection }) => collection === 'media')
    .map(({ record }) => record);
  if (photos.length === 0 || !hasPhotoDeletion(changes)) {
    return;
  }
  const usedIds = await readUsedPhotoIds(
    transaction,
    changes
      .filter(({ collection }) => collection === 'documents')
      .map(({ record }) => record.id),
  );
  for (const photo of photos.filter(({ id }) => usedIds.has(id))) {
    if ((await transaction.getRecord('media', photo.id)).deleted) {
      await transaction.saveRecord('media', photo);
      // A later page may still delete the document.
      releasePhotos(transaction, [photo.id]);
    }
  }
};

const deleteReleasedPhotoBatch = async transaction => {
  // A change made since the last push may have released a photo, and has no reply yet.
  if (listPushableEntries(transaction).length > 0) {
    return;
  }
  const releasedIds = transaction.getLocal(LOCAL_NAMES.releasedPhotoIds);
  const usedIds = await readUsedPhotoIds(transaction, []);
  for (const id of releasedIds.slice(0, MAX_TRANSACTION_RECORDS)) {
    if (
      !usedIds.has(id) &&
      (await transaction.getReadableRecord('media', id))
    ) {
      await transaction.deleteRecord('media', id);
    }
  }
  const remainingIds = releasedIds.slice(MAX_TRANSACTION_RECORDS);
  transaction.setLocal(
    LOCAL_NAMES.releasedPhotoIds,
    remainingIds.length > 0 ? remainingIds : null,
  );
};

/**
 * Deletes one batch of the released photos that nothing shows. Call it after the
 * last page; it resolves to whether another round trip is needed.
 */
export const deleteReleasedPhotos = account => async (dispatch, getState) => {
  if (selectLocalValue(getState(), LOCAL_NAMES.releasedPhotoIds) === null) {
    return false;
  }
  await account.loadSummaries('documents');
  await account.runTransaction(deleteReleasedPhotoBatch);
  return true;
};
