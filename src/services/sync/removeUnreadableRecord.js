import { runTransaction } from '../../store/index.js';
import { LOCAL_NAMES } from './localNames.js';

/**
 * Removes an unreadable record from the lists and totals; its raw text stays in
 * quarantine. The next sync pulls everything, and with it any copy on the server.
 */
export const removeUnreadableRecord = (collection, id) =>
  runTransaction(async transaction => {
    await transaction.dropUnreadableRecord(collection, id);
    transaction.setLocal(LOCAL_NAMES.cursor, 0);
  });
