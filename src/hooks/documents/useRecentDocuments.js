import { shallowEqual, useSelector } from 'react-redux';

import { selectDocumentRows } from '../../store/index.js';

const RECENT_CRITERIA = { limit: 5 };

const selectRecentDocuments = state =>
  selectDocumentRows(state, RECENT_CRITERIA).rows;

export const useRecentDocuments = () =>
  useSelector(selectRecentDocuments, shallowEqual);
