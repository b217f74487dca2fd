import {
  EMPTY_REVISION_MESSAGE,
  UserFacingError,
  createRateField,
  reviseRequestSchema,
  selectRelevantPrices,
  toRevisionLines,
} from '@chalkbill/core';

import { selectLocaleSettings, selectProfile } from '../../store/index.js';
import { parseRequest } from '../drafting/parseRequest.js';
import { listPrices } from '../prices/index.js';
import { syncNow } from '../sync/index.js';
import { parseFormLine } from './lineValues.js';

/** Builds reviseDocument's request, less its id. A line with an invalid quantity is sent as 1. */
export const buildRevisionRequest =
  ({ instruction, documentType, values }) =>
  async (dispatch, getState) => {
    const { currency } = values;
    const { locale } = selectLocaleSettings(getState());
    const { trade } = selectProfile(getState());
    const lines = values.lines
      .map(formLine => parseFormLine(formLine, { currency, locale }))
      .map(line => ({
        ...line,
        description: line.description.trim(),
        quantity: line.quantity ?? 1,
      }));
    const prices = await dispatch(listPrices());
    return {
      instruction,
      documentType,
      trade,
      currency,
      locale,
      taxRatePct: createRateField().safeParse(values.taxRatePct).data ?? 0,
      lines: toRevisionLines(lines),
      priceBook: selectRelevantPrices(prices, instruction, { trade, currency }),
    };
  };

/** Resolves to {changes, notices} with at least one change. */
export const requestRevision =
  request =>
  async (dispatch, getState, { api }) => {
    const revision = await api.reviseDocument(
      parseRequest(reviseRequestSchema, request),
    );
    if (revision.changes.length === 0) {
      throw new UserFacingError('empty-revision', EMPTY_REVISION_MESSAGE);
    }
    // The reply to a sync carries the new usage count.
    dispatch(syncNow());
    return revision;
  };
