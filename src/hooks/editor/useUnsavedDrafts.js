import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

import {
  discardUnsavedDraft,
  selectUnsavedDrafts,
} from '../../services/editor/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { discardDraft: discardUnsavedDraft };

export const useUnsavedDrafts = () => {
  // Compared by value, so typing in the Editor re-renders no screen under it.
  const drafts = useSelector(selectUnsavedDrafts, isEqual);
  const { discardDraft } = useAccountActions(ACTIONS);
  return { drafts, discardDraft };
};
