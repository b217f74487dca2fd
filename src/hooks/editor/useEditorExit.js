import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ROUTES } from '../../config/routes.js';
import { useSnackbar } from '../../context/index.js';

/**
 * Leaves the Editor for the document's detail screen once its Draft has gone out,
 * and tells an owner who leaves without saving that their typing is kept.
 */
export const useEditorExit = ({ draft, isDraft, isSheetOpen }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { showSnackbar } = useSnackbar();
  const [wasOpenedAsDraft] = useState(isDraft);
  const hasExitedRef = useRef(false);
  const documentId = draft.document.id;
  const shouldExit = wasOpenedAsDraft && !isDraft && isFocused && !isSheetOpen;

  const exitToDetail = () => {
    if (hasExitedRef.current || draft.hasUnsavedChanges()) {
      return;
    }
    hasExitedRef.current = true;
    const { name, params } = navigation.getState().routes.at(-2);
    if (name === ROUTES.DocumentDetail && params.documentId === documentId) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.DocumentDetail, { documentId });
    }
  };

  const handleSent = useEffectEvent(exitToDetail);
  const handleRemove = useEffectEvent(() => {
    if (draft.hasKeptInput()) {
      showSnackbar({
        message: draft.isStored
          ? 'Not saved yet. Your changes are kept for when you come back.'
          : 'Not saved yet. Tap New to pick it up again.',
        tone: 'info',
      });
    }
  });

  useEffect(() => {
    if (shouldExit) {
      handleSent();
    }
  }, [shouldExit]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => handleRemove()),
    [navigation],
  );

  return { exitToDetail };
};
