import * as core from '@chalkbill/core';

import { getOpenAccount } from '../../store/index.js';
import { learnDocumentPrices } from '../prices/index.js';
import { reportBackgroundError } from '../records/index.js';
import { applyTransition } from './activity.js';

// The server wrote the entry. Adding it here moves the status without waiting for a sync.
const addServerEntry = (document, entry) =>
  !entry || document.activity.some(({ id }) => id === entry.id)
    ? document
    : { ...document, activity: [...document.activity, entry] };

const countSends = ({ activity }) =>
  activity.filter(({ kind }) => kind === 'sent').length;

/**
 * Every send ends here, so that the first one teaches the price book. For the
 * 'email' channel, `entry` is the activity entry in the server's reply.
 */
export const markSent =
  (id, { channel, entry, printedVersion }) =>
  async (dispatch, getState, { getTime }) => {
    const account = dispatch(getOpenAccount());
    let isFirstSend;
    const document = await dispatch(
      applyTransition(id, (stored, context) => {
        if (channel === 'email') {
          const emailed = addServerEntry(stored, entry);
          isFirstSend = countSends(emailed) <= 1;
          return emailed;
        }
        isFirstSend = countSends(stored) === 0;
        return core.markSent(stored, { channel, printedVersion }, context);
      }),
    );
    if (!isFirstSend) {
      return { document, priceQuestions: [] };
    }
    // The document has gone out, so a failure to learn must not read as a failed send.
    const priceQuestions = await learnDocumentPrices(
      account,
      document,
      getTime(),
    ).catch(error => {
      dispatch(reportBackgroundError(error));
      return [];
    });
    return { document, priceQuestions };
  };
