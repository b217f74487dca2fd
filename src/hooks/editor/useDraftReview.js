import { isDraft } from '@chalkbill/core';
import { useState } from 'react';
import { useStore } from 'react-redux';

import {
  EMPTY_REVIEW,
  selectDraftReview,
  updateDraftReview,
} from '../../services/documents/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { updateDraftReview };

export const useDraftReview = document => {
  const store = useStore();
  const actions = useAccountActions(ACTIONS);
  // State updates ahead of storage, so a double tap cannot add an extra twice.
  const [review, setReview] = useState(() =>
    selectDraftReview(store.getState(), document.id),
  );

  const updateReview = changes => {
    const nextReview = { ...review, ...changes };
    setReview(nextReview);
    actions.updateDraftReview(document.id, nextReview);
  };

  return { review: isDraft(document) ? review : EMPTY_REVIEW, updateReview };
};
