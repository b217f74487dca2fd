import { UserFacingError } from '@chalkbill/core';

import { getErrorMessage } from '../../config/errorMessages.js';
import { createMutex } from '../../repositories/index.js';
import {
  getOpenAccount,
  selectStorageProblems,
  syncFailed,
  syncStarted,
  syncSucceeded,
} from '../../store/index.js';
import { eraseAccount } from '../session/index.js';
import { applyReply } from './applyReply.js';
import { buildRequest, listPushableEntries } from './buildRequest.js';
import { expireJobFiles } from './jobFiles.js';
import { LOCAL_NAMES } from './localNames.js';
import { deleteReleasedPhotos, hasPhotoDeletion } from './printedPhotos.js';
import { createRequestSender } from './requestSender.js';

// Keyed by the account's handle, so that nothing outlives a sign-out.
const runnersByAccount = new WeakMap();

const getRunner = account => {
  if (!runnersByAccount.has(account)) {
    runnersByAccount.set(account, {
      runExclusive: createMutex(),
      waitingRun: null,
      handledProblemKeys: new Set(),
    });
  }
  return runnersByAccount.get(account);
};

/** Pulls everything again, once for each record that the phone cannot read. */
const resetCursorForProblems = async (account, problems) => {
  const { handledProblemKeys } = getRunner(account);
  const newProblems = problems.filter(
    ({ kind, key }) => kind === 'record' && !handledProblemKeys.has(key),
  );
  if (newProblems.length > 0) {
    await account.runTransaction(transaction =>
      transaction.setLocal(LOCAL_NAMES.cursor, 0),
    );
    newProblems.forEach(({ key }) => handledProblemKeys.add(key));
  }
};

/** Makes one round trip, and resolves to whether more is left to push or pull. */
const exchangePage = (account, sendRequest, renumberIds) => async dispatch => {
  const { request, entries } = await account.runTransaction(buildRequest);
  const response = await sendRequest({ ...request, renumberIds });
  const { reply } = response;
  if (hasPhotoDeletion(reply.changes)) {
    // applyReply looks for each deleted photo in every document's summary.
    await account.loadSummaries('documents');
  }
  const hasPushableEntries = await account.runTransaction(async transaction => {
    await applyReply(transaction, { request, entries, ...response });
    return listPushableEntries(transaction).length > 0;
  });
  return (
    reply.hasMore ||
    hasPushableEntries ||
    dispatch(deleteReleasedPhotos(account))
  );
};

const exchangeAllPages =
  (account, renumberIds) => async (dispatch, getState, services) => {
    const sendRequest = createRequestSender(services);
    const dispatchWhileOpen = action => account.isOpen() && dispatch(action);
    dispatchWhileOpen(syncStarted());
    try {
      await resetCursorForProblems(account, selectStorageProblems(getState()));
      let hasMore = await dispatch(
        exchangePage(account, sendRequest, renumberIds),
      );
      while (hasMore) {
        hasMore = await dispatch(exchangePage(account, sendRequest, []));
      }
      await dispatch(expireJobFiles(account));
      dispatchWhileOpen(syncSucceeded());
    } catch (error) {
      const code = error instanceof UserFacingError ? error.code : 'internal';
      dispatchWhileOpen(syncFailed({ code, message: getErrorMessage(error) }));
      if (code === 'account-deleted') {
        await dispatch(eraseAccount(account.uid));
      }
      throw error;
    }
  };

/**
 * Resolves when a run that began after this call has pushed the queue and pulled
 * every page. Runs never overlap, and callers that have to wait share one run.
 */
export const runSync = account => dispatch => {
  const runner = getRunner(account);
  runner.waitingRun ??= runner.runExclusive(() => {
    runner.waitingRun = null;
    return dispatch(exchangeAllPages(account, []));
  });
  return runner.waitingRun;
};

/** Never rejects: a failure is shown by the sync status. */
export const syncNow = () => async dispatch => {
  try {
    await dispatch(runSync(dispatch(getOpenAccount())));
  } catch {
    // exchangeAllPages has stored the error.
  }
};

/** Asks the server for a new number for a document flagged as a duplicate. */
export const renumberDocument = documentId => async dispatch => {
  const account = dispatch(getOpenAccount());
  await getRunner(account).runExclusive(() =>
    dispatch(exchangeAllPages(account, [documentId])),
  );
};
