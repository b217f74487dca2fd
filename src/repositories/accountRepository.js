import { PROFILE_ID } from '@chalkbill/core';

import { yieldToEventLoop } from './batches.js';
import { commitChanges, stageChanges } from './commit.js';
import { migrateAccount } from './format.js';
import { createAccountKeys, getQuarantineKey } from './keys.js';
import { createMutex } from './mutex.js';
import { isLiveRecord, readRecord, readRecords } from './records.js';
import { rebuildSnapshot } from './rebuild.js';
import {
  loadIndexPages,
  readLaunchSnapshot,
  readQueuePages,
  recoverByRebuild,
} from './snapshot.js';
import { createStorageError } from './storageErrors.js';
import { UNREADABLE, createValueStore } from './valueStore.js';

// Few enough that a save waiting behind one step is not noticeably delayed.
const PAGES_PER_LOAD_STEP = 4;

/**
 * Opens one account's data. `onChange({snapshot, records})` runs after each
 * commit or page load, and `onProblem(problem)` for each unreadable value.
 */
export const openAccountRepository = async ({
  storage,
  identity,
  onChange,
  onProblem,
}) => {
  const database = {
    keys: createAccountKeys(identity.uid),
    values: createValueStore(storage),
    reportProblem: onProblem,
  };
  const runExclusive = createMutex();
  let isOpen = true;
  let isRebuildPending = false;
  let snapshot = null;
  let queuePages = null;

  const publishSnapshot = (nextSnapshot, records = []) => {
    if (nextSnapshot !== snapshot || records.length > 0) {
      snapshot = nextSnapshot;
      onChange({ snapshot, records });
    }
  };

  // A failed rebuild leaves stored pages that `snapshot` does not describe, so
  // nothing else may run until one has succeeded.
  const runRebuild = async () => {
    isRebuildPending = true;
    queuePages = null;
    publishSnapshot(await rebuildSnapshot(database, snapshot.queue.revision));
    isRebuildPending = false;
  };

  const retryAfterRebuild = task =>
    recoverByRebuild(task(), () => runRebuild().then(task));

  const runWhileOpen = task =>
    runExclusive(async () => {
      if (!isOpen) {
        throw createStorageError('account-closed');
      }
      if (isRebuildPending) {
        await runRebuild();
      }
      return task();
    });

  const runTransaction = callback =>
    runWhileOpen(async () => {
      if (queuePages === null) {
        queuePages = await retryAfterRebuild(() =>
          readQueuePages(database, snapshot.queue.pageIds),
        );
      }
      const { drafts, result } = await stageChanges(
        { database, identity, snapshot, queuePages },
        callback,
      );
      const commit = await retryAfterRebuild(() =>
        commitChanges(database, snapshot, drafts),
      );
      queuePages = commit.queuePages;
      publishSnapshot(commit.snapshot, commit.records);
      return result;
    });

  const listMissingPages = collection =>
    snapshot.indexes[collection].pages.filter(page => !page.summaries);

  const loadNextPages = async collection => {
    const pages = listMissingPages(collection).slice(0, PAGES_PER_LOAD_STEP);
    publishSnapshot(
      await loadIndexPages(database, snapshot, collection, pages),
    );
  };

  /** Loads the rest of an index in short steps, and resolves to its summaries. */
  const loadSummaries = async collection => {
    while (listMissingPages(collection).length > 0) {
      await yieldToEventLoop();
      await runWhileOpen(() =>
        retryAfterRebuild(() => loadNextPages(collection)),
      );
    }
    return snapshot.indexes[collection].pages.flatMap(page => page.summaries);
  };

  await migrateAccount(database.values, database.keys);
  snapshot = await recoverByRebuild(readLaunchSnapshot(database), () =>
    rebuildSnapshot(database, 0),
  );
  const profile = await readRecord(database, 'profile', PROFILE_ID);

  const account = {
    uid: identity.uid,
    deviceId: identity.deviceId,
    isOpen: () => isOpen,
    runTransaction,
    loadSummaries,
    readLiveRecords: (collection, ids) =>
      runWhileOpen(async () =>
        (await readRecords(database, collection, ids)).filter(isLiveRecord),
      ),
    /** Resolves once every transaction that was requested earlier has ended. */
    close: () =>
      runExclusive(() => {
        isOpen = false;
      }),
  };
  return {
    account,
    snapshot,
    profile: isLiveRecord(profile) ? profile : null,
    isProfileUnreadable: profile === UNREADABLE,
  };
};

export const eraseAccountData = async (storage, uid) => {
  const values = createValueStore(storage);
  const { prefix } = createAccountKeys(uid);
  const allKeys = await values.listKeys();
  await values.removeKeys(
    allKeys.filter(
      key => key.startsWith(prefix) || key.startsWith(getQuarantineKey(prefix)),
    ),
  );
};
