import {
  assertImportFileSize,
  decodeImportFile,
  findDuplicateClients,
  findDuplicatePrices,
  readClients,
  readPrices,
} from '@chalkbill/core';
import { fromBase64 } from '@exodus/bytes/base64.js';

import {
  getOpenAccount,
  runForAccount,
  selectLocaleSettings,
} from '../../store/index.js';
import { saveClients } from '../clients/index.js';
import { savePrices } from '../prices/index.js';

const IMPORTERS = {
  clients: {
    readText: readClients,
    findDuplicates: findDuplicateClients,
    saveRecords: saveClients,
  },
  prices: {
    readText: readPrices,
    findDuplicates: findDuplicatePrices,
    saveRecords: savePrices,
  },
};

const readImportFile = async (files, file) => {
  try {
    assertImportFileSize(file.size);
    return decodeImportFile(fromBase64(await files.readBase64(file.uri)));
  } finally {
    await files.removeFile(file.uri);
  }
};

const compareWithSaved = async (account, collection, records) => {
  const savedRecords = await account.loadSummaries(collection);
  return {
    changed: [],
    ...IMPORTERS[collection].findDuplicates(records, savedRecords),
  };
};

/** Reads the picked `file` and removes that temporary copy. Saves nothing. */
export const previewImport =
  ({ collection, file, currency }) =>
  async (dispatch, getState, { files }) => {
    const account = dispatch(getOpenAccount());
    const { locale } = selectLocaleSettings(getState());
    const text = await readImportFile(files, file);
    const {
      [collection]: records,
      skipped,
      warnings = [],
      format = 'csv',
    } = IMPORTERS[collection].readText(text, { currency, locale });
    return {
      collection,
      fileName: file.name,
      format,
      records,
      skipped,
      warnings,
      ...(await compareWithSaved(account, collection, records)),
    };
  };

/** Compares with the saved records again, so that a retry after a failure adds nothing twice. */
export const saveImport =
  ({ collection, records }, { shouldUpdatePrices = false, onProgress } = {}) =>
  async dispatch => {
    const account = dispatch(getOpenAccount());
    const { added, changed } = await compareWithSaved(
      account,
      collection,
      records,
    );
    const updated = shouldUpdatePrices ? changed.map(({ price }) => price) : [];
    const thunk = IMPORTERS[collection].saveRecords([...added, ...updated], {
      addedCount: added.length,
      onProgress,
    });
    await dispatch(runForAccount(account.uid, thunk));
  };
