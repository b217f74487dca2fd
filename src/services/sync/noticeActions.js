import { supersedeContent } from '@chalkbill/core';

import { runTransaction, selectLocalValue } from '../../store/index.js';
import { releasePhotos } from '../documents/attachments.js';
import { releaseJobFiles } from '../documents/jobFiles.js';
import { renumberDocument, syncNow } from './runSync.js';

export const dismissNotice = noticeId =>
  runTransaction(transaction => {
    const notice = transaction.getLocal(noticeId);
    transaction.setLocal(noticeId, null);
    if (notice?.kind === 'lostEdit' && notice.collection === 'documents') {
      releasePhotos(transaction, notice.record.printedPhotoIds);
      releaseJobFiles(transaction, notice.record, null);
    }
  });

/** Saves the lost content as a new edit. Activity, number and counters stay. */
const restoreLostEdit = ({ id, collection, record }) =>
  runTransaction(async transaction => {
    const current = await transaction.getRecord(collection, record.id);
    await transaction.saveRecord(collection, {
      ...supersedeContent(current, record),
      // The owner chose to replace `current`, so it does not become a lost edit.
      versionVector: current.versionVector,
    });
    transaction.setLocal(id, null);
  });

const retryRefusedRecord = notice => async dispatch => {
  await dispatch(dismissNotice(notice.id));
  await dispatch(syncNow());
};

const ACTIONS_BY_KIND = {
  lostEdit: restoreLostEdit,
  duplicateNumber: notice => renumberDocument(notice.recordId),
  refused: retryRefusedRecord,
};

/** Does nothing if the notice has gone, as after a double tap. */
export const runNoticeAction = noticeId => async (dispatch, getState) => {
  const notice = selectLocalValue(getState(), noticeId);
  if (notice) {
    await dispatch(ACTIONS_BY_KIND[notice.kind](notice));
  }
};
