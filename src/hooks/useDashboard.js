import { shallowEqual, useSelector } from 'react-redux';

import {
  selectDashboardFigures,
  selectDocumentRows,
  selectRollup,
} from '../store/index.js';

const RECENT_CRITERIA = { limit: 5 };

const selectRecentDocuments = state =>
  selectDocumentRows(state, RECENT_CRITERIA).rows;

export const useDashboard = () => ({
  ...useSelector(selectDashboardFigures),
  recentDocuments: useSelector(selectRecentDocuments, shallowEqual),
  rollup: useSelector(selectRollup),
});
