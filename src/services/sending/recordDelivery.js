import { markReminded, markSent } from '../documents/index.js';
import { reportBackgroundError } from '../records/index.js';
import { storePriceQuestions } from './priceQuestions.js';

/** Marks a document as sent, and keeps the price book's questions for its detail screen. */
export const recordSend = (documentId, delivery) => async dispatch => {
  const { priceQuestions } = await dispatch(markSent(documentId, delivery));
  if (priceQuestions.length > 0) {
    await dispatch(storePriceQuestions(documentId, priceQuestions)).catch(
      error => dispatch(reportBackgroundError(error)),
    );
  }
};

/** A receipt has no activity entry. */
export const recordShare =
  ({ documentId, purpose }, printedVersion) =>
  async dispatch => {
    if (purpose === 'document') {
      await dispatch(
        recordSend(documentId, { channel: 'share', printedVersion }),
      );
    } else if (purpose === 'reminder') {
      await dispatch(markReminded(documentId, { channel: 'share' }));
    }
  };
