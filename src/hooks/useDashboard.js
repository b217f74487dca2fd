import { getMonth, getMonthlyReceived } from '@chalkbill/core';
import { shallowEqual, useSelector } from 'react-redux';

import {
  selectDashboardFigures,
  selectDocumentRows,
  selectProfile,
  selectRollup,
  selectToday,
} from '../store/index.js';

const RECENT_CRITERIA = { limit: 5 };

const selectRecentDocuments = state =>
  selectDocumentRows(state, RECENT_CRITERIA).rows;

const selectMonthReceived = state =>
  getMonthlyReceived(selectRollup(state), {
    currency: selectProfile(state)?.currency,
    lastMonth: getMonth(selectToday(state)),
    monthCount: 1,
  })[0].received;

export const useDashboard = () => ({
  ...useSelector(selectDashboardFigures),
  recentDocuments: useSelector(selectRecentDocuments, shallowEqual),
  monthReceived: useSelector(selectMonthReceived),
  rollup: useSelector(selectRollup),
});
