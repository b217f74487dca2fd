import {
  SPREADSHEET_NAMES,
  buildFullCopy,
  buildSpreadsheets,
} from '@chalkbill/core';

import { splitIntoBatches } from '../../repositories/index.js';
import {
  getOpenAccount,
  runForAccount,
  selectLocaleSettings,
  selectProfile,
  selectToday,
} from '../../store/index.js';
import { listMediaIds } from '../pdf/renderHtml.js';
import { readAllRecords } from '../records/index.js';
import { createExportProgress } from './exportProgress.js';

// Reading the records, and deriving each document's state.
const PREPARATION_STEP_COUNT = 2;
// A media record is up to 300 KB.
const MEDIA_BATCH_SIZE = 10;

/**
 * Returns {records: {[collection]: records, summaries}, unreadableCount}. `summaries`
 * omits any document that sync changed during the read.
 */
const readCollections = async (
  dispatch,
  { account, collections, onProgress },
) => {
  const summaryLists = await Promise.all(
    collections.map(collection => account.loadSummaries(collection)),
  );
  const initialSummaries = new Set(summaryLists.flat());
  const totalCount = initialSummaries.size;
  const records = {};
  let readCount = 0;
  const options = {
    onProgress: doneCount => onProgress?.(readCount + doneCount, totalCount),
  };
  for (const collection of collections) {
    records[collection] = await dispatch(
      runForAccount(account.uid, readAllRecords(collection, options)),
    );
    readCount += records[collection].length;
  }
  records.summaries = (await account.loadSummaries('documents')).filter(
    summary => initialSummaries.has(summary),
  );
  return { records, unreadableCount: Math.max(totalCount - readCount, 0) };
};

const readReferencedMedia = async (account, { profile, documents }) => {
  const ids = new Set(
    [profile.logoId, ...documents.flatMap(listMediaIds)].filter(Boolean),
  );
  const media = [];
  for (const batch of splitIntoBatches([...ids], MEDIA_BATCH_SIZE)) {
    media.push(...(await account.readLiveRecords('media', batch)));
  }
  return media;
};

/** Writes a CSV file for each of `names`, and resolves to {files, unreadableCount}. */
export const writeSpreadsheets =
  ({ names = SPREADSHEET_NAMES, period = null, onProgress }) =>
  async (dispatch, getState, services) => {
    const account = dispatch(getOpenAccount());
    const profile = selectProfile(getState());
    const today = selectToday(getState());
    const { locale } = selectLocaleSettings(getState());
    const { reportStepProgress, mapBatches } = createExportProgress({
      stepCount: PREPARATION_STEP_COUNT + names.length,
      onProgress,
    });
    const { records, unreadableCount } = await readCollections(dispatch, {
      account,
      collections: ['clients', 'documents'],
      onProgress: reportStepProgress,
    });
    const textsByName = await buildSpreadsheets(
      { ...records, profile },
      { names, period, today, locale, mapBatches },
    );
    const getDateLabel = name =>
      period && name !== 'clients' ? `${period.from} to ${period.to}` : today;
    const files = await Promise.all(
      Object.entries(textsByName).map(([name, text]) =>
        services.files.writeTemporaryFile({
          fileName: `Chalkbill ${name} ${getDateLabel(name)}.csv`,
          mimeType: 'text/csv',
          text,
        }),
      ),
    );
    return { files, unreadableCount };
  };

/** Writes the JSON copy, and resolves to {files, unreadableCount}. */
export const writeFullCopy =
  ({ onProgress } = {}) =>
  async (dispatch, getState, services) => {
    const account = dispatch(getOpenAccount());
    const profile = selectProfile(getState());
    const today = selectToday(getState());
    const { reportStepProgress, mapBatches } = createExportProgress({
      stepCount: PREPARATION_STEP_COUNT,
      onProgress,
    });
    const { records, unreadableCount } = await readCollections(dispatch, {
      account,
      collections: ['clients', 'documents', 'prices'],
      onProgress: reportStepProgress,
    });
    const media = await readReferencedMedia(account, { ...records, profile });
    const file = await services.files.writeTemporaryFile({
      fileName: `Chalkbill full copy ${today}.json`,
      mimeType: 'application/json',
      text: await buildFullCopy(
        { ...records, profile, media },
        { today, mapBatches },
      ),
    });
    return { files: [file], unreadableCount };
  };
