import { JOB_FILE_RETENTION_DAYS } from '@chalkbill/core';

import {
  getReleaseName,
  isReleaseExpired,
  listReleases,
  removeUnusedJobFiles,
} from '../documents/jobFiles.js';
import { reportBackgroundError, writeInBatches } from '../records/index.js';

const RETENTION_MS = JOB_FILE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

// Other phones cannot reverse a deletion that is still in this phone's queue.
const startRetention = (transaction, { documentId }) => {
  if (!transaction.getQueueEntry('documents', documentId)) {
    const name = getReleaseName(documentId);
    transaction.setLocal(name, {
      ...transaction.getLocal(name),
      expiresAt: transaction.getClock().now + RETENTION_MS,
    });
  }
};

// The document may have been released again while its files were being removed.
const removeExpiredRelease = (transaction, { documentId }) => {
  const name = getReleaseName(documentId);
  if (isReleaseExpired(transaction, transaction.getLocal(name))) {
    transaction.setLocal(name, null);
  }
};

const groupReleases = transaction => {
  const releases = listReleases(transaction);
  return {
    unstarted: releases.filter(({ expiresAt }) => expiresAt === null),
    expired: releases.filter(release => isReleaseExpired(transaction, release)),
  };
};

/**
 * Starts the retention period of newly released job files, and removes those whose
 * period has ended. Call it after the last page. A failure is reported instead of
 * thrown, because the records have synced; the next run tries again.
 */
export const expireJobFiles = account => async dispatch => {
  try {
    const { unstarted, expired } = await account.runTransaction(groupReleases);
    await writeInBatches(account, unstarted, startRetention);
    const fileIds = expired.flatMap(release => release.fileIds);
    await dispatch(removeUnusedJobFiles(account, fileIds));
    await writeInBatches(account, expired, removeExpiredRelease);
  } catch (error) {
    dispatch(reportBackgroundError(error));
  }
};
