import { useSelector } from 'react-redux';

import {
  dismissNotice,
  renumberDocument,
  runNoticeAction,
  selectSyncNotices,
} from '../../services/sync/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { dismissNotice, renumberDocument, runNoticeAction };

export const useSyncNotices = () => ({
  notices: useSelector(selectSyncNotices),
  ...useAccountActions(ACTIONS),
});
