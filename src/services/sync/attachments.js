import { removeUnusedJobFiles } from '../documents/attachments.js';
import { listLostDocuments } from './notices.js';

/** Removes the job files that only `documents` used, unless a lost edit needs them. */
export const removeReplacedJobFiles =
  (account, documents) => async dispatch => {
    const lostDocuments = await account.runTransaction(listLostDocuments);
    for (const document of documents) {
      if (!lostDocuments.some(({ id }) => id === document.id)) {
        await dispatch(removeUnusedJobFiles(account, document, null));
      }
    }
  };
